import { subDays } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';
import { omit, uniqBy } from 'es-toolkit';
import { getExcludedColumns } from '../../db/excluded-columns.ts';
import { enqueueJobs } from '../../db/job-queue.ts';
import { disruptions, type Disruption } from '../../db/schema/disruptions.ts';
import type { AppContext } from '../context.ts';
import { convertAlert } from './convert-alert.ts';
import { fanOutQueue } from './fan-out.ts';

// An alert that returns to its feed within this period is not pushed again.
const RETENTION_DAYS = 30;

export function listFeedDisruptions({
  liveData,
  clock,
}: Pick<AppContext, 'liveData' | 'clock'>): Disruption[] {
  const alerts = uniqBy(liveData.getAlerts(), ({ id }) => id);
  return alerts.flatMap((alert) => convertAlert(alert, clock.now()) ?? []);
}

/** Stores the feeds' alerts, and pushes those that are stored for the first time. */
export async function recordFeedDisruptions(context: AppContext): Promise<void> {
  const updatedAt = context.clock.now();
  const values = listFeedDisruptions(context).map((disruption) => ({
    ...disruption,
    updatedAt,
    isPushPending: true,
  }));
  if (values.length === 0) return;
  await context.database.transaction(async (transaction) => {
    const rows = await transaction
      .insert(disruptions)
      .values(values)
      .onConflictDoUpdate({
        target: disruptions.id,
        set: omit(getExcludedColumns(disruptions), ['id', 'isPushPending', 'recipientCount']),
      })
      .returning({ disruptionId: disruptions.id, isPushPending: disruptions.isPushPending });
    const payloads = rows
      .filter((row) => row.isPushPending)
      .map(({ disruptionId }) => ({ disruptionId }));
    await enqueueJobs(context.jobQueue, transaction, fanOutQueue, payloads);
  });
}

export async function deleteOldFeedDisruptions({ database, clock }: AppContext): Promise<void> {
  await database
    .delete(disruptions)
    .where(
      and(
        eq(disruptions.source, 'feed'),
        lt(disruptions.updatedAt, subDays(clock.now(), RETENTION_DAYS)),
      ),
    );
}

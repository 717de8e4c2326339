import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, inArray, lt, or } from 'drizzle-orm';
import { omit, uniqBy } from 'es-toolkit';
import type { Transaction } from '../../db/client.ts';
import { getExcludedColumns } from '../../db/excluded-columns.ts';
import { disruptions, type Disruption } from '../../db/schema/disruptions.ts';
import type { AppContext } from '../context.ts';
import { convertAlert } from './convert-alert.ts';
import { enqueueFanOuts } from './fan-out.ts';

// An alert that returns to its feed within this period is not pushed again.
const RETENTION_DAYS = 30;

export function listFeedDisruptions({
  liveData,
  clock,
}: Pick<AppContext, 'liveData' | 'clock'>): Disruption[] {
  const alerts = uniqBy(liveData.getAlerts(), ({ id }) => id);
  return alerts.flatMap((alert) => convertAlert(alert, clock.now()) ?? []);
}

/** Stores the feeds' alerts, and pushes the new ones. Its job runs on one instance at a time. */
export async function recordFeedDisruptions(context: AppContext): Promise<void> {
  const updatedAt = context.clock.now();
  const alerts = listFeedDisruptions(context);
  if (alerts.length === 0) return;
  await context.database.transaction(async (transaction) => {
    const newAlerts = await selectNewAlerts(transaction, alerts, updatedAt);
    await transaction
      .insert(disruptions)
      .values(alerts.map((alert) => ({ ...alert, updatedAt })))
      .onConflictDoUpdate({
        target: disruptions.id,
        set: omit(getExcludedColumns(disruptions), ['id', 'isPushPending', 'recipientCount']),
      });
    await enqueueFanOuts(
      context,
      transaction,
      newAlerts.map(({ id }) => id),
    );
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

/** Some feeds renumber their entities or reuse their IDs, so the content is compared too. */
async function selectNewAlerts(
  transaction: Transaction,
  alerts: Disruption[],
  now: Date,
): Promise<Disruption[]> {
  const recentTime = subHours(now, 1);
  const rows = await transaction
    .select()
    .from(disruptions)
    .where(
      and(
        eq(disruptions.source, 'feed'),
        or(
          inArray(
            disruptions.id,
            alerts.map(({ id }) => id),
          ),
          gt(disruptions.updatedAt, recentTime),
        ),
      ),
    );
  const recentContentKeys = new Set(
    rows.filter((row) => row.updatedAt > recentTime).map(getContentKey),
  );
  const lineIdsById = new Map(rows.map(({ id, lineIds }) => [id, lineIds]));
  return alerts.filter((alert) => {
    const isUpdate = lineIdsById.get(alert.id)?.some((lineId) => alert.lineIds.includes(lineId));
    return alert.lineIds.length > 0 && !isUpdate && !recentContentKeys.has(getContentKey(alert));
  });
}

function getContentKey({ lineIds, title, body }: Disruption): string {
  return JSON.stringify([lineIds.toSorted(), title.en, body.en]);
}

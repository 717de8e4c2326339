import { and, desc, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import { incidents, type Incident } from '../../db/schema/road-data.ts';
import type { AppContext } from '../context.ts';
import { saveIncidents } from '../traffic/incidents.ts';
import { recordAuditEntry } from './audit-log.ts';

export type IncidentDraft = Omit<Incident, 'source'>;

/** Lists current and planned incidents of every source, newest first. */
export async function listUnendedIncidents({ database, clock }: AppContext): Promise<Incident[]> {
  return database
    .select()
    .from(incidents)
    .where(hasNotEnded(clock.now()))
    .orderBy(desc(incidents.startAt));
}

export async function findStaffIncident(
  { database }: AppContext,
  id: string,
): Promise<Incident | undefined> {
  const [incident] = await database.select().from(incidents).where(isStaffIncident(id));
  return incident;
}

export async function saveStaffIncident(
  context: AppContext,
  staffEmail: string,
  draft: IncidentDraft,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const isNew = (await transaction.$count(incidents, isStaffIncident(draft.id))) === 0;
    await saveIncidents(transaction, [{ ...draft, source: 'staff' }]);
    const action = isNew ? 'Published a road incident' : 'Edited a road incident';
    await recordAuditEntry(context, transaction, { staffEmail, action, detail: draft.road });
  });
  await context.liveData.refresh('incidents');
}

export async function endStaffIncident(
  context: AppContext,
  staffEmail: string,
  id: string,
): Promise<void> {
  const now = context.clock.now();
  await context.database.transaction(async (transaction) => {
    const [incident] = await transaction
      .update(incidents)
      .set({ endAt: now })
      .where(and(isStaffIncident(id), hasNotEnded(now)))
      .returning();
    if (!incident) return;
    await recordAuditEntry(context, transaction, {
      staffEmail,
      action: 'Ended a road incident',
      detail: incident.road,
    });
  });
  await context.liveData.refresh('incidents');
}

function isStaffIncident(id: string): SQL | undefined {
  return and(eq(incidents.id, id), eq(incidents.source, 'staff'));
}

function hasNotEnded(now: Date): SQL | undefined {
  return or(isNull(incidents.endAt), gt(incidents.endAt, now));
}

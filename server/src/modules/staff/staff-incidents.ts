import { and, desc, eq, type SQL } from 'drizzle-orm';
import { incidents, type Incident } from '../../db/schema/road-data.ts';
import type { AppContext } from '../context.ts';
import { hasEnded, isUnended, type SaveOutcome } from '../disruptions/active-period.ts';
import { saveIncidents } from '../traffic/incidents.ts';
import { recordAuditEntry } from './audit-log.ts';

export type IncidentDraft = Omit<Incident, 'source'>;

/** Lists current and planned incidents of every source, newest first. */
export async function listUnendedIncidents({ database, clock }: AppContext): Promise<Incident[]> {
  return database
    .select()
    .from(incidents)
    .where(isUnended(incidents.endAt, clock.now()))
    .orderBy(desc(incidents.startAt));
}

export async function findStaffIncident(
  { database }: AppContext,
  id: string,
): Promise<Incident | undefined> {
  const [incident] = await database.select().from(incidents).where(isStaffIncident(id));
  return incident;
}

/** Publishes a draft, or updates the incident that has its ID unless that incident has ended. */
export async function saveStaffIncident(
  context: AppContext,
  staffEmail: string,
  draft: IncidentDraft,
): Promise<SaveOutcome> {
  const outcome = await context.database.transaction(async (transaction) => {
    const [stored] = await transaction
      .select()
      .from(incidents)
      .where(isStaffIncident(draft.id))
      .for('update');
    if (stored && hasEnded(stored, context.clock.now())) return 'already_ended';
    await saveIncidents(transaction, [{ ...draft, source: 'staff' }]);
    const action = stored ? 'Edited a road incident' : 'Published a road incident';
    await recordAuditEntry(context, transaction, { staffEmail, action, detail: draft.road });
    return stored ? 'updated' : 'published';
  });
  await context.liveData.refresh('incidents');
  return outcome;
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
      .where(and(isStaffIncident(id), isUnended(incidents.endAt, now)))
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

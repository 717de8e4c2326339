import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { getExcludedColumns } from '../../db/excluded-columns.ts';
import { incidents, type Incident } from '../../db/schema/road-data.ts';

/** Inserts or replaces by ID. `liveData.refresh('incidents')` then publishes the change at once. */
export async function saveIncidents(queryable: Queryable, rows: Incident[]): Promise<void> {
  if (rows.length === 0) return;
  await queryable
    .insert(incidents)
    .values(rows)
    .onConflictDoUpdate({ target: incidents.id, set: getExcludedColumns(incidents) });
}

export async function deleteIncident(queryable: Queryable, incidentId: string): Promise<void> {
  await queryable.delete(incidents).where(eq(incidents.id, incidentId));
}

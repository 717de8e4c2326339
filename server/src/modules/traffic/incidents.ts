import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Queryable } from '../../db/client.ts';
import { getExcludedColumns } from '../../db/excluded-columns.ts';
import { incidents, type Incident } from '../../db/schema/road-data.ts';

/** Inserts or replaces by ID. `liveData.refresh('incidents')` then publishes the change at once. */
export async function saveIncidents(queryable: Queryable, rows: Incident[]): Promise<void> {
  if (rows.length === 0) return;
  // Concurrent batches lock their rows in the same order, which prevents deadlocks.
  await queryable
    .insert(incidents)
    .values(sortBy(rows, ['id']))
    .onConflictDoUpdate({ target: incidents.id, set: getExcludedColumns(incidents) });
}

export async function deleteIncident(queryable: Queryable, incidentId: string): Promise<void> {
  await queryable.delete(incidents).where(eq(incidents.id, incidentId));
}

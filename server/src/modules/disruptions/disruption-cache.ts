import { and, eq } from 'drizzle-orm';
import type { Clock } from '../../clock.ts';
import type { Queryable } from '../../db/client.ts';
import { disruptions, type DisruptionRow } from '../../db/schema/disruptions.ts';
import { hasEnded, isUnended } from './active-period.ts';

/** An in-memory copy of the staff's disruptions, so they are served while PostgreSQL is down. */
export interface DisruptionCache {
  /** Returns the current and upcoming disruptions. */
  getRows(): DisruptionRow[];
  /** Keeps the previous copy when it rejects. */
  refresh(): Promise<void>;
}

export function createDisruptionCache(database: Queryable, clock: Clock): DisruptionCache {
  let snapshot: { sequence: number; rows: DisruptionRow[] } = { sequence: 0, rows: [] };
  let refreshCount = 0;
  return {
    getRows: () => snapshot.rows.filter((row) => !hasEnded(row, clock.now())),
    async refresh() {
      const sequence = ++refreshCount;
      const rows = await database
        .select()
        .from(disruptions)
        .where(and(eq(disruptions.source, 'staff'), isUnended(disruptions.endAt, clock.now())))
        .orderBy(disruptions.startAt);
      // A slow periodic refresh must not overwrite the refresh that follows a publication.
      if (sequence > snapshot.sequence) snapshot = { sequence, rows };
    },
  };
}

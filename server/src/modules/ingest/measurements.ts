import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { eq, gt, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { getExcludedColumns } from '../../db/excluded-columns.ts';
import {
  carParks,
  roadSpeeds,
  type CarPark,
  type SpeedMeasurement,
} from '../../db/schema/road-data.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';

const MAX_CLOCK_SKEW_MIN = 2;

type IngestContext = Pick<AppContext, 'database' | 'clock' | 'region'>;

/** Tolerates clock skew. A larger error, such as a wrong UTC offset, would hide stale data. */
function validateMeasurementTime(updatedAt: Date, now: Date): Date {
  if (updatedAt <= addMinutes(now, MAX_CLOCK_SKEW_MIN)) return min([updatedAt, now]);
  throw new ApiError(
    400,
    'invalid_request',
    `updatedAt=${updatedAt.toISOString()} is later than the server time ${now.toISOString()}`,
  );
}

/** A late request never overwrites a newer row, unless the clock was set back since that row. */
function getReplaceCondition(updatedAtColumn: Column, now: Date): SQL | undefined {
  return or(
    lte(updatedAtColumn, sql`excluded.updated_at`),
    gt(updatedAtColumn, addMinutes(now, MAX_CLOCK_SKEW_MIN)),
  );
}

export async function saveCarParks(
  { database, clock }: IngestContext,
  batch: CarPark[],
): Promise<void> {
  if (batch.length === 0) return;
  const now = clock.now();
  // Concurrent batches lock their rows in the same order, which prevents deadlocks.
  const rows = batch
    .map((carPark) => ({ ...carPark, updatedAt: validateMeasurementTime(carPark.updatedAt, now) }))
    .sort((a, b) => a.id.localeCompare(b.id));
  await database
    .insert(carParks)
    .values(rows)
    .onConflictDoUpdate({
      target: carParks.id,
      set: getExcludedColumns(carParks),
      setWhere: getReplaceCondition(carParks.updatedAt, now),
    });
}

export async function deleteCarPark({ database }: IngestContext, carParkId: string): Promise<void> {
  await database.delete(carParks).where(eq(carParks.id, carParkId));
}

export async function saveRoadSpeeds(
  { database, clock, region }: IngestContext,
  batch: { updatedAt: Date; speeds: SpeedMeasurement[] },
): Promise<{ unmatchedWayIds: number[] }> {
  const now = clock.now();
  const updatedAt = validateMeasurementTime(batch.updatedAt, now);
  const mainWayIds = new Set(region.mainRoads.map(({ wayId }) => wayId));
  const speeds = batch.speeds.filter(({ wayId }) => mainWayIds.has(wayId));
  // One JSON parameter: building a VALUES list of 10,000 rows would block the event loop.
  await database
    .insert(roadSpeeds)
    .select(
      sql`SELECT "wayId", direction, round("speedKph", 1), ${updatedAt.toISOString()}::timestamptz
          FROM json_to_recordset(${JSON.stringify(speeds)})
            AS speeds ("wayId" bigint, direction text, "speedKph" numeric)
          ORDER BY "wayId", direction`,
    )
    .onConflictDoUpdate({
      target: [roadSpeeds.wayId, roadSpeeds.direction],
      set: getExcludedColumns(roadSpeeds),
      setWhere: getReplaceCondition(roadSpeeds.updatedAt, now),
    });
  const wayIds = new Set(batch.speeds.map(({ wayId }) => wayId));
  return { unmatchedWayIds: [...wayIds].filter((wayId) => !mainWayIds.has(wayId)) };
}

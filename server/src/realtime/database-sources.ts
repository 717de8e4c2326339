import { max as getLatestDate } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';
import { desc, gt, gte, isNull, max, or } from 'drizzle-orm';
import type { Clock } from '../clock.ts';
import type { Database } from '../db/client.ts';
import {
  carParks,
  incidents,
  roadSpeeds,
  type CarPark,
  type Incident,
  type SpeedMeasurement,
} from '../db/schema/road-data.ts';
import { LIVE_DATA_MAX_AGE_MIN } from './max-age.ts';
import type { SourceDefinition } from './polled-source.ts';

export function defineCarParkSource(database: Database): SourceDefinition<CarPark> {
  return {
    kind: 'car_parks',
    async load() {
      const items = await database.select().from(carParks);
      const updatedAt =
        items.length > 0 ? getLatestDate(items.map((item) => item.updatedAt)) : null;
      return { items, updatedAt, unmatchedCount: 0 };
    },
  };
}

/** Leaves out the roads whose sensor stopped earlier, so that one timestamp describes all speeds. */
export function defineRoadSpeedSource(database: Database): SourceDefinition<SpeedMeasurement> {
  return {
    kind: 'road_speeds',
    async load() {
      const [latest] = await database
        .select({ updatedAt: max(roadSpeeds.updatedAt) })
        .from(roadSpeeds);
      if (!latest?.updatedAt) return { items: [], updatedAt: null, unmatchedCount: 0 };
      const items = await database
        .select({
          wayId: roadSpeeds.wayId,
          direction: roadSpeeds.direction,
          speedKph: roadSpeeds.speedKph,
        })
        .from(roadSpeeds)
        .where(gte(roadSpeeds.updatedAt, subMinutes(latest.updatedAt, LIVE_DATA_MAX_AGE_MIN)));
      return { items, updatedAt: latest.updatedAt, unmatchedCount: 0 };
    },
  };
}

/** Includes planned incidents, so that they start on time while PostgreSQL is down. */
export function defineIncidentSource(database: Database, clock: Clock): SourceDefinition<Incident> {
  return {
    kind: 'incidents',
    async load() {
      const now = clock.now();
      const items = await database
        .select()
        .from(incidents)
        .where(or(isNull(incidents.endAt), gt(incidents.endAt, now)))
        .orderBy(desc(incidents.startAt), incidents.id);
      return { items, updatedAt: now, unmatchedCount: 0 };
    },
  };
}

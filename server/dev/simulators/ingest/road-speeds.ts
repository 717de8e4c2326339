import { tz } from '@date-fns/tz';
import { isWeekend } from 'date-fns';
import { clamp } from 'es-toolkit';
import type { SpeedMeasurement } from '../../../src/db/schema/road-data.ts';
import type { Region } from '../../../src/region/region.ts';
import { getDistanceMeters, type LatLon } from '../../../src/routing/geo.ts';
import { getDrift, getLocalHour, getPeakWeight } from './daily-profile.ts';
import type { SimulatedIncident } from './road-incidents.ts';

const QUEUE_LENGTH_METERS = 600;
const CONGESTED_AREA_RADIUS_METERS = 6000;

/** 0 at night and about 1 at a weekday's rush hours. */
function getTrafficDemand(now: Date, timeZone: string): number {
  const hour = getLocalHour(now, timeZone);
  const daytimeDemand = 0.62 * getPeakWeight(hour - 14, 8);
  if (isWeekend(now, { in: tz(timeZone) })) return daytimeDemand;
  return Math.max(daytimeDemand, getPeakWeight(hour - 8.4, 1.5), getPeakWeight(hour - 17.8, 1.8));
}

/** A smooth field in [0, 1], so that adjacent ways are congested together. */
function getBottleneckWeight({ lat, lon }: LatLon): number {
  return ((2 + Math.sin(lat * 410 + lon * 90) + Math.sin(lon * 260 - lat * 130)) / 4) ** 2;
}

export function simulateRoadSpeeds(
  region: Pick<Region, 'mainRoads' | 'center' | 'timeZone'>,
  incidents: SimulatedIncident[],
  now: Date,
): SpeedMeasurement[] {
  const demand = getTrafficDemand(now, region.timeZone);
  return region.mainRoads.flatMap(
    ({ wayId, name, roadClass, speedLimitKph, directions, geometry }) => {
      const point = geometry[Math.floor(geometry.length / 2)];
      if (!point || roadClass === 'tertiary') return [];
      const centrality = getPeakWeight(
        getDistanceMeters(point, region.center),
        CONGESTED_AREA_RADIUS_METERS,
      );
      const queueSlowdowns = incidents
        .filter(({ road, endAt }) => road === name && (endAt === null || endAt > now))
        .map(
          (incident) =>
            (0.45 + (incident.delayMin ?? 0) / 22) *
            getPeakWeight(getDistanceMeters(point, incident), QUEUE_LENGTH_METERS),
        );
      const slowdown = Math.max(
        demand * (0.4 + 0.4 * centrality) * getBottleneckWeight(point),
        ...queueSlowdowns,
      );
      return directions.map((direction, index) => ({
        wayId,
        direction,
        speedKph: Math.round(
          speedLimitKph *
            clamp(0.95 - slowdown + 0.04 * getDrift(now, point.lat * 3 + index), 0.08, 1),
        ),
      }));
    },
  );
}

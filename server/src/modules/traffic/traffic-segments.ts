import { groupBy } from 'es-toolkit';
import type { SpeedMeasurement } from '../../db/schema/road-data.ts';
import { encodePolyline } from '../../http/polyline.ts';
import type { MainRoad } from '../../region/osm/main-roads.ts';
import type { LatLon } from '../../routing/geo.ts';
import type { TrafficSegment } from './schemas.ts';

const MIN_FLUID_SPEED_RATIO = 0.6;
const MIN_SLOW_SPEED_RATIO = 0.3;

interface MeasuredRoad {
  geometry: LatLon[];
  level: TrafficSegment['level'];
}

function getTrafficLevel(speedRatio: number): TrafficSegment['level'] {
  if (speedRatio >= MIN_FLUID_SPEED_RATIO) return 'fluid';
  return speedRatio >= MIN_SLOW_SPEED_RATIO ? 'slow' : 'jammed';
}

function getEndpointKey({ geometry, level }: MeasuredRoad, pointIndex: 0 | -1): string {
  const point = geometry.at(pointIndex);
  return `${level} ${point?.lat} ${point?.lon}`;
}

/** Joins consecutive roads of one level. OSM splits a street into many ways of a few points. */
function joinRoads(roads: MeasuredRoad[]): MeasuredRoad[] {
  const roadsByStart = groupBy(roads, (road) => getEndpointKey(road, 0));
  const roadsByEnd = groupBy(roads, (road) => getEndpointKey(road, -1));
  const remainingRoads = new Set(roads);
  const takeRoad = (candidates: MeasuredRoad[] = []): MeasuredRoad | undefined =>
    candidates.find((road) => remainingRoads.delete(road));

  return roads.flatMap((road) => {
    if (!remainingRoads.delete(road)) return [];
    const joined = { level: road.level, geometry: [...road.geometry] };
    for (;;) {
      const previous = takeRoad(roadsByEnd[getEndpointKey(joined, 0)]);
      const next = takeRoad(roadsByStart[getEndpointKey(joined, -1)]);
      if (!previous && !next) return [joined];
      if (previous) joined.geometry.unshift(...previous.geometry.slice(0, -1));
      if (next) joined.geometry.push(...next.geometry.slice(1));
    }
  });
}

/** A road gets the level of its slower direction. A road without a measurement is left out. */
export function createTrafficSegments(
  mainRoads: MainRoad[],
  measurements: SpeedMeasurement[],
): TrafficSegment[] {
  const minSpeedsByWayId = new Map<number, number>();
  for (const { wayId, speedKph } of measurements) {
    minSpeedsByWayId.set(wayId, Math.min(speedKph, minSpeedsByWayId.get(wayId) ?? Infinity));
  }
  const measuredRoads = mainRoads.flatMap(({ wayId, speedLimitKph, geometry }) => {
    const speedKph = minSpeedsByWayId.get(wayId);
    return speedKph === undefined
      ? []
      : [{ geometry, level: getTrafficLevel(speedKph / speedLimitKph) }];
  });
  return joinRoads(measuredRoads).map(({ geometry, level }) => ({
    geometry: encodePolyline(geometry),
    level,
  }));
}

import {
  EXTENT,
  getCorridorPoint,
  RAIL_STATIONS,
  RAILWAY,
  RIVER,
  type RailStation,
} from '../definition/geography.ts';
import { createClosedWay, type Feature } from './feature.ts';
import { createRectangle, getSignedDistance } from './polygon.ts';
import { getDotProduct, listSegments } from './vector.ts';

const TRACK_SPACING_METERS = 6;

/** The lateral offset of a platform's track. Odd platforms are south of the axis. */
export function getTrackOffset(platformNumber: number): number {
  const side = platformNumber % 2 === 1 ? -1 : 1;
  return side * (Math.ceil(platformNumber / 2) - 0.5) * TRACK_SPACING_METERS;
}

function createMainTrack(lateralOffset: number): Feature[] {
  const crossingSine = getDotProduct(RAILWAY.direction, RIVER.normal);
  const riverOffset = -getSignedDistance(RAILWAY.origin, RIVER) / crossingSine;
  const bridgeHalfLength = RIVER.halfWidth / crossingSine;
  const offsets = [
    EXTENT.minX,
    riverOffset - bridgeHalfLength,
    riverOffset + bridgeHalfLength,
    EXTENT.maxX,
  ];
  return listSegments(offsets).map((range, index) => ({
    points: range.map((offset) => getCorridorPoint(RAILWAY, offset, lateralOffset)),
    tags: { railway: 'rail', usage: 'main', ...(index === 1 && { bridge: 'yes', layer: '1' }) },
  }));
}

function createStation({ name, offset, platformCount, isStepFree }: RailStation): Feature[] {
  const sidings = Array.from({ length: platformCount - 2 }, (_, index) => {
    const mainOffset = getTrackOffset((index % 2) + 1);
    const sidingOffset = getTrackOffset(index + 3);
    return {
      points: [-300, -180, 180, 300].map((distance) =>
        getCorridorPoint(
          RAILWAY,
          offset + distance,
          Math.abs(distance) > 200 ? mainOffset : sidingOffset,
        ),
      ),
      tags: { railway: 'rail', service: 'siding' },
    };
  });
  return [
    { points: [getCorridorPoint(RAILWAY, offset)], tags: { railway: 'station', name } },
    createClosedWay(
      createRectangle(
        getCorridorPoint(RAILWAY, offset, -24),
        RAILWAY.direction,
        18 * platformCount,
        13,
      ),
      { building: 'train_station' },
    ),
    {
      points: [-1, 1].map((side) => getCorridorPoint(RAILWAY, offset, side * RAILWAY.halfWidth)),
      tags: { highway: 'footway', wheelchair: isStepFree ? 'yes' : 'no' },
    },
    ...sidings,
  ];
}

export function createRailway(): Feature[] {
  const stations = Object.values(RAIL_STATIONS).filter(
    ({ offset }) => offset > EXTENT.minX && offset < EXTENT.maxX,
  );
  return [
    ...[1, 2].map(getTrackOffset).flatMap(createMainTrack),
    ...stations.flatMap(createStation),
  ];
}

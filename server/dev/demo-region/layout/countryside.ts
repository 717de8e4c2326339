import KDBush from 'kdbush';
import { EXTENT, NATURAL_AREAS, RIVER } from '../definition/geography.ts';
import type { Random } from '../random.ts';
import { AIRPORT_GROUNDS } from './airport.ts';
import { createClosedWay, type Feature, type Tags } from './feature.ts';
import { splitIntoParcels } from './parcels.ts';
import {
  clipPolygon,
  containsPoint,
  flipHalfPlane,
  getCenter,
  insetPolygon,
  shiftHalfPlane,
  type Polygon,
} from './polygon.ts';
import { addVector, getDistance, getUnitVector, type Point } from './vector.ts';

const OUTLINE_VERTEX_COUNT = 120;
const FIELD_USES = [
  'farmland',
  'farmland',
  'farmland',
  'farmland',
  'farmland',
  'farmland',
  'meadow',
  'vineyard',
];

function createNaturalArea(
  { name, kind, center, radius }: (typeof NATURAL_AREAS)[number],
  random: Random,
): Feature {
  const frequencies = kind === 'wood' ? [2, 3, 5, 8, 13, 21] : [2, 3, 5];
  const harmonics = frequencies.map((frequency) => ({ frequency, phase: random.getFloat(0, 360) }));
  const outline = Array.from({ length: OUTLINE_VERTEX_COUNT }, (_, index) => {
    const angle = (360 * index) / OUTLINE_VERTEX_COUNT;
    const scale = harmonics.reduce(
      (sum, { frequency, phase }) =>
        sum + (0.42 / frequency) * getUnitVector(frequency * angle + phase).y,
      1,
    );
    return addVector(center, getUnitVector(angle), radius * scale);
  });
  return createClosedWay(outline, { natural: kind, name });
}

function isReserved(point: Point): boolean {
  return (
    containsPoint(AIRPORT_GROUNDS, point) ||
    NATURAL_AREAS.some(({ center, radius }) => getDistance(center, point) < radius)
  );
}

function createFields(blockCenters: Point[], random: Random): Feature[] {
  const blockIndex = new KDBush(blockCenters.length);
  for (const { x, y } of blockCenters) blockIndex.add(x, y);
  blockIndex.finish();
  const isNearBlock = (parcel: Polygon): boolean => {
    const center = getCenter(parcel);
    const radius = Math.max(...parcel.map((vertex) => getDistance(vertex, center)));
    return blockIndex.within(center.x, center.y, radius + 70).length > 0;
  };
  const { minX, maxX, minY, maxY } = EXTENT;
  const extent = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
  return [RIVER, flipHalfPlane(RIVER)]
    .map((side) => clipPolygon(extent, shiftHalfPlane(side, RIVER.halfWidth + 30)))
    .flatMap((bank) =>
      splitIntoParcels(bank, (parcel) => (isNearBlock(parcel) ? 110_000 : 650_000), random),
    )
    .filter((parcel) => !isNearBlock(parcel) && !parcel.some(isReserved))
    .map((parcel) => {
      const tags: Tags = {
        landuse: random.getBoolean(0.06) ? 'forest' : random.pickItem(FIELD_USES),
      };
      return createClosedWay(insetPolygon(parcel, 10), tags);
    });
}

/** Woods, lakes, and fields wherever no block is near. */
export function createCountryside(blockCenters: Point[], random: Random): Feature[] {
  return [
    ...createFields(blockCenters, random),
    ...NATURAL_AREAS.map((area) => createNaturalArea(area, random)),
  ];
}

import type { Landmark } from '../definition/landmarks.ts';
import type { Random } from '../random.ts';
import { createClosedWay, type Feature, type Tags } from './feature.ts';
import { splitIntoParcels } from './parcels.ts';
import {
  createRectangle,
  findLongestEdge,
  getArea,
  getCenter,
  insetPolygon,
  intersectHalfPlanes,
  listEdges,
  roundCorners,
  scalePolygon,
  type Polygon,
} from './polygon.ts';
import { interpolatePoint, sortByDistance } from './vector.ts';

const SETBACK_METERS = 8;
const MIN_POND_PARK_AREA = 50_000;

/** A rounded outline with irregular radii, at about `scale` times the size of `outline`. */
function createOrganicOutline(outline: Polygon, scale: number, random: Random): Polygon {
  const center = getCenter(outline);
  const controlPoints = roundCorners(outline).map((vertex) =>
    interpolatePoint(center, vertex, scale * random.getFloat(0.75, 1.15)),
  );
  return roundCorners(roundCorners(controlPoints));
}

export function createPark(outline: Polygon, tags: Tags, random: Random): Feature[] {
  const loop = createOrganicOutline(outline, 0.62, random);
  const entrancePaths = listEdges(outline)
    .filter((edge) => edge.streetName && edge.length > 40)
    .map(({ origin, end }) => {
      const entrance = interpolatePoint(origin, end, 0.5);
      return {
        points: [entrance, sortByDistance(loop, entrance)[0]!],
        tags: { highway: 'footway' },
      };
    });
  const features = [
    createClosedWay(insetPolygon(outline, SETBACK_METERS), tags),
    createClosedWay(loop, { highway: 'footway' }),
    ...entrancePaths,
  ];
  if (getArea(outline) < MIN_POND_PARK_AREA) return features;
  return [
    ...features,
    createClosedWay(createOrganicOutline(outline, 0.3, random), {
      natural: 'water',
      water: 'pond',
    }),
  ];
}

function createCampusBuildings(grounds: Polygon, random: Random): Feature[] {
  return splitIntoParcels(grounds, () => 11_000, random).map((parcel) => {
    const { direction, length } = findLongestEdge(parcel);
    const footprint = createRectangle(
      getCenter(parcel),
      direction,
      length * random.getFloat(0.5, 0.75),
      random.getFloat(22, 44),
    );
    return createClosedWay(intersectHalfPlanes(footprint, listEdges(scalePolygon(parcel, 0.85))), {
      building: 'yes',
    });
  });
}

export function createLandmark(
  outline: Polygon,
  landmark: Landmark,
  townName: string,
  random: Random,
): Feature[] {
  const tags = { ...landmark.tags, name: landmark.name, 'addr:city': townName };
  const grounds = insetPolygon(outline, SETBACK_METERS);
  switch (landmark.layout) {
    case 'park':
      return createPark(outline, tags, random);
    case 'grounds':
      return [createClosedWay(grounds, tags)];
    case 'campus':
      return [createClosedWay(grounds, tags), ...createCampusBuildings(grounds, random)];
    case 'monument':
      return [
        createClosedWay(grounds, { landuse: 'grass' }),
        createClosedWay(scalePolygon(grounds, 0.68), { ...tags, building: 'yes' }),
      ];
  }
}

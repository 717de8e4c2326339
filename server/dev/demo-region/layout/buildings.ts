import type { Town } from '../definition/geography.ts';
import type { Random } from '../random.ts';
import type { Block } from './blocks.ts';
import { createClosedWay, type Feature } from './feature.ts';
import {
  createRectangle,
  getArea,
  getCenter,
  getSignedDistance,
  intersectHalfPlanes,
  listEdges,
  shiftHalfPlane,
  flipHalfPlane,
  clipPolygon,
  type Edge,
  type Polygon,
} from './polygon.ts';
import { addVector, getDistance, getDotProduct, type Point } from './vector.ts';

interface Building {
  outline: Polygon;
  frontage: Edge;
  type: 'apartments' | 'house';
}

const MAIN_ROAD_SETBACK_METERS = 12;
const STREET_SETBACK_METERS = 5.5;
const CORNER_DEPTH_METERS = 14;
const HOUSE_SPACING_METERS = 31;
const MIN_BUILDING_AREA = 45;

function createFootprint(frontage: Edge, offset: number, width: number, depth: number): Polygon {
  const center = addVector(
    addVector(frontage.origin, frontage.direction, offset),
    frontage.normal,
    depth / 2,
  );
  return createRectangle(center, frontage.direction, width, depth);
}

/** Contiguous buildings around a courtyard. Each corner belongs to the frontage that ends there. */
function createTerraces(frontages: Edge[], random: Random): Building[] {
  return frontages.flatMap((frontage, frontageIndex) => {
    const nextFrontage = frontages[(frontageIndex + 1) % frontages.length];
    const limits = frontages
      .filter((other) => other !== frontage)
      .map((other) => {
        const isAlmostCollinear = getDotProduct(other.direction, frontage.direction) > 0.7;
        return other === nextFrontage || isAlmostCollinear
          ? other
          : shiftHalfPlane(other, CORNER_DEPTH_METERS);
      });
    const lotCount = Math.max(1, Math.round(frontage.length / random.getFloat(21, 30)));
    const width = frontage.length / lotCount;
    return Array.from({ length: lotCount }, (_, index): Building => {
      const depth = index === lotCount - 1 ? CORNER_DEPTH_METERS : random.getFloat(12, 22);
      const footprint = createFootprint(frontage, (index + 0.5) * width, width, depth);
      return { outline: intersectHalfPlanes(footprint, limits), frontage, type: 'apartments' };
    });
  });
}

function createHouses(frontages: Edge[], random: Random): Building[] {
  const houses: Building[] = [];
  const centers: Point[] = [];
  for (const frontage of frontages) {
    const lotCount = Math.floor(frontage.length / HOUSE_SPACING_METERS);
    for (let index = 0; index < lotCount; index++) {
      const offset = ((index + random.getFloat(0.4, 0.6)) * frontage.length) / lotCount;
      const buildingLine = { ...frontage, ...shiftHalfPlane(frontage, random.getFloat(2, 6)) };
      const outline = createFootprint(
        buildingLine,
        offset,
        random.getFloat(13, 22),
        random.getFloat(10, 14),
      );
      const center = getCenter(outline);
      const isInsideBlock = outline.every((corner) =>
        frontages.every((edge) => getSignedDistance(corner, edge) > 0),
      );
      if (!isInsideBlock || centers.some((other) => getDistance(other, center) < 24)) continue;
      houses.push({ outline, frontage, type: 'house' });
      centers.push(center);
    }
  }
  return houses;
}

function listFrontages(outline: Polygon, mainRoadNames: Set<string | undefined>): Edge[] {
  const buildableArea = listEdges(outline).reduce((polygon, edge) => {
    const setback = mainRoadNames.has(edge.streetName)
      ? MAIN_ROAD_SETBACK_METERS
      : STREET_SETBACK_METERS;
    return clipPolygon(polygon, shiftHalfPlane(edge, setback), edge.streetName);
  }, outline);
  return listEdges(buildableArea);
}

/** Numbers increase away from the town centre, odd on the left and even on the right. */
function assignHouseNumbers(town: Town, streetName: string, buildings: Building[]): Feature[] {
  const { origin, direction } = buildings[0]!.frontage;
  const forwardAxis = { origin: town.center, normal: direction };
  const axis =
    getSignedDistance(origin, forwardAxis) >= 0 ? forwardAxis : flipHalfPlane(forwardAxis);
  const lastNumbers = { left: -1, right: 0 };
  return buildings
    .map((building) => ({ building, offset: getSignedDistance(getCenter(building.outline), axis) }))
    .sort((a, b) => a.offset - b.offset)
    .map(({ building }, index) => {
      const side = getDotProduct(building.frontage.direction, axis.normal) > 0 ? 'left' : 'right';
      const hasSuffix = index % 23 === 14 && lastNumbers[side] > 0;
      if (!hasSuffix) lastNumbers[side] += 2;
      return createClosedWay(building.outline, {
        building: building.type,
        'addr:housenumber': `${lastNumbers[side]}${hasSuffix ? ' bis' : ''}`,
        'addr:street': streetName,
        'addr:postcode': town.postcode,
        'addr:city': town.name,
      });
    });
}

export function createBuildings(
  town: Town,
  blocks: Block[],
  mainRoads: Feature[],
  random: Random,
): Feature[] {
  const mainRoadNames = new Set(
    mainRoads
      .filter(({ tags }) => tags.highway === 'primary' || tags.highway === 'secondary')
      .map(({ tags }) => tags.name),
  );
  const buildingsByStreet = new Map<string, Building[]>();
  for (const { outline, use } of blocks) {
    if (use !== 'dense' && use !== 'detached') continue;
    const frontages = listFrontages(outline, mainRoadNames);
    for (const building of use === 'dense'
      ? createTerraces(frontages, random)
      : createHouses(frontages, random)) {
      const { streetName } = building.frontage;
      if (!streetName || getArea(building.outline) < MIN_BUILDING_AREA) continue;
      if (!buildingsByStreet.has(streetName)) buildingsByStreet.set(streetName, []);
      buildingsByStreet.get(streetName)!.push(building);
    }
  }
  return [...buildingsByStreet].flatMap(([streetName, buildings]) =>
    assignHouseNumbers(town, streetName, buildings),
  );
}

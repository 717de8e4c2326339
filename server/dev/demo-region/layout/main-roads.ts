import { RAILWAY, RIVER, type Town } from '../definition/geography.ts';
import type { Random } from '../random.ts';
import { clipCellsAtCorridor, moveOutOfCorridors, splitAtBridges } from './corridors.ts';
import type { Feature, Tags } from './feature.ts';
import type { Polygon } from './polygon.ts';
import type { StreetNameGenerator } from './street-names.ts';
import {
  addVector,
  getDistance,
  getUnitVector,
  interpolatePoint,
  listSegments,
  type Point,
} from './vector.ts';

/** A road that meets the river at a shallow angle ends at the quay. */
const MAX_BRIDGE_METERS = 290;

/**
 * Indexed by ring, then by radial. Radial 2n is avenue n, and odd radials are the streets between
 * two avenues. The last ring is the outer limit of the suburbs and has no road.
 */
export type JunctionGrid = Point[][];

interface MainRoadLayout {
  junctions: JunctionGrid;
  roads: Feature[];
  cells: Polygon[];
}

function createJunctions(town: Town, random: Random): JunctionGrid {
  const avenueScales = town.avenueAngles.map(() => random.getFloat(0.9, 1.1));
  return [...town.ringRadii, town.outerRadius].map((radius, ringIndex) => {
    const avenueJunctions = town.avenueAngles.map((angle, index) =>
      moveOutOfCorridors(
        addVector(
          town.center,
          getUnitVector(angle),
          radius * (ringIndex === 0 ? 1 : avenueScales[index]!) * random.getFloat(0.95, 1.05),
        ),
      ),
    );
    return avenueJunctions.flatMap((junction, index) => {
      const next = avenueJunctions[(index + 1) % avenueJunctions.length]!;
      const chordPoint = interpolatePoint(junction, next, random.getFloat(0.36, 0.64));
      // The first ring stays straight between avenues, which keeps the central cells convex.
      if (ringIndex === 0) return [junction, chordPoint];
      return [
        junction,
        moveOutOfCorridors(interpolatePoint(town.center, chordPoint, random.getFloat(1.02, 1.08))),
      ];
    });
  });
}

function createRadialRoads(
  town: Town,
  junctions: JunctionGrid,
  generateName: StreetNameGenerator,
): Feature[] {
  const getRadial = (radialIndex: number): Point[] => junctions.map((ring) => ring[radialIndex]!);
  const avenues = town.avenueAngles.map((_, index) => ({
    points: getRadial(2 * index),
    tags: {
      highway: town.place === 'city' ? 'primary' : 'secondary',
      name: generateName('Avenue'),
      maxspeed: '50',
      cycleway: 'lane',
    },
  }));
  const centralStreets = town.centralAvenueIndexes.map((index) => ({
    points: [town.center, junctions[0]![2 * index]!],
    tags: {
      highway: 'secondary',
      name: generateName(town.place === 'city' ? 'Cours' : 'Rue'),
      maxspeed: '30',
      cycleway: 'track',
    },
  }));
  const intermediateStreets = town.avenueAngles.map((_, index) => ({
    points: getRadial(2 * index + 1),
    tags: {
      highway: town.place === 'city' ? 'tertiary' : 'residential',
      name: generateName('Rue'),
    },
  }));
  return [...avenues, ...centralStreets, ...intermediateStreets];
}

function getRingTags(town: Town, ringIndex: number): Tags {
  if (town.place === 'town') return { highway: 'tertiary', maxspeed: '30' };
  if (ringIndex === town.ringRadii.length - 1) return { highway: 'primary', maxspeed: '70' };
  return { highway: 'secondary', maxspeed: '50', cycleway: 'track' };
}

/** The junctions of `ring` from one radial to another, counter-clockwise and inclusive. */
function sliceRing(ring: Point[], fromIndex: number, toIndex: number): Point[] {
  return [...ring, ...ring].slice(
    fromIndex,
    (toIndex > fromIndex ? toIndex : toIndex + ring.length) + 1,
  );
}

function createRingRoads(
  town: Town,
  junctions: JunctionGrid,
  generateName: StreetNameGenerator,
): Feature[] {
  return junctions.slice(0, -1).flatMap((ring, ringIndex) =>
    town.avenueAngles.map((_, index) => ({
      points: sliceRing(ring, 2 * index, 2 * index + 2),
      tags: { ...getRingTags(town, ringIndex), name: generateName('Boulevard') },
    })),
  );
}

function listCellOutlines(town: Town, junctions: JunctionGrid): Point[][] {
  const centralCells = town.centralAvenueIndexes.map((avenueIndex, index, avenueIndexes) => [
    town.center,
    ...sliceRing(
      junctions[0]!,
      2 * avenueIndex,
      2 * avenueIndexes[(index + 1) % avenueIndexes.length]!,
    ).filter((_, offset) => offset % 2 === 0),
  ]);
  const outerCells = listSegments(junctions).flatMap(([inner, outer]) =>
    inner.map((junction, index) => [
      junction,
      ...sliceRing(outer, index, index + 1),
      inner[(index + 1) % inner.length]!,
    ]),
  );
  return [...centralCells, ...outerCells];
}

function attachStreetNames(outline: Point[], roads: Feature[]): Polygon {
  return outline.map((point, index) => {
    const next = outline[(index + 1) % outline.length]!;
    const road = roads.find(({ points }) => points.includes(point) && points.includes(next));
    return { ...point, streetName: road?.tags.name };
  });
}

function isOverlongBridge({ points, tags }: Feature): boolean {
  return tags.bridge === 'yes' && getDistance(points[0]!, points.at(-1)!) > MAX_BRIDGE_METERS;
}

function isMinorRiverBridge({ tags }: Feature): boolean {
  return tags.name!.startsWith('Pont ') && !['primary', 'secondary'].includes(tags.highway!);
}

/** Lays out a town's avenues, boulevards and quays, and the convex cells between them. */
export function createMainRoads(
  town: Town,
  random: Random,
  generateName: StreetNameGenerator,
): MainRoadLayout {
  const junctions = createJunctions(town, random);
  const roads = [
    ...createRadialRoads(town, junctions, generateName),
    ...createRingRoads(town, junctions, generateName),
  ];
  const cells = listCellOutlines(town, junctions).map((outline) =>
    attachStreetNames(outline, roads),
  );
  const riverside = clipCellsAtCorridor(cells, RIVER, generateName);
  const trackside = clipCellsAtCorridor(riverside.cells, RAILWAY, generateName);
  const roadParts = roads
    .flatMap(splitAtBridges)
    .filter((part) => !isOverlongBridge(part) && !isMinorRiverBridge(part));
  return {
    junctions,
    roads: [...roadParts, ...riverside.roads, ...trackside.roads],
    cells: trackside.cells,
  };
}

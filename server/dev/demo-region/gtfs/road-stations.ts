import { LANDMARKS } from '../definition/landmarks.ts';
import { KEY_STATIONS, type StationLocation } from '../definition/networks.ts';
import type { RegionLayout } from '../layout/region-layout.ts';
import { shortenStreetName } from '../layout/street-names.ts';
import {
  getCumulativeDistances,
  getDistance,
  listSegments,
  sortByDistance,
  type Point,
} from '../layout/vector.ts';
import type { Station } from './feed.ts';
import { buildRoadGraph, type RoadNode } from './road-graph.ts';

const STOP_SPACING_METERS = 420;
const MAX_STOP_SHIFT_METERS = 130;
const LANDMARK_RADIUS_METERS = 190;

/** Shared by all lines, so that lines on one street serve the same stations. Names are unique. */
export interface StationRegistry {
  stationsByNode: Map<RoadNode, Station>;
  nodesByName: Map<string, RoadNode>;
}

function addStation(
  registry: StationRegistry,
  node: RoadNode,
  name: string,
  isStepFree?: boolean,
): void {
  registry.stationsByNode.set(node, { x: node.x, y: node.y, name, isStepFree });
  registry.nodesByName.set(name, node);
}

export function createStationRegistry({ roads, towns }: RegionLayout): StationRegistry {
  const registry: StationRegistry = { stationsByNode: new Map(), nodesByName: new Map() };
  const mainRoadNodes = buildRoadGraph(roads).filter(({ links }) =>
    links.some(({ highway }) => highway === 'primary' || highway === 'secondary'),
  );
  const getPoint = (location: StationLocation): Point => {
    if (!Array.isArray(location)) return location;
    const [town, ringIndex, radialIndex] = location;
    return towns.get(town)!.junctions[ringIndex]![radialIndex]!;
  };
  for (const [name, location] of Object.entries(KEY_STATIONS)) {
    const point = getPoint(location);
    const candidates = mainRoadNodes.filter(
      (node) => getDistance(node, point) < STOP_SPACING_METERS,
    );
    addStation(registry, sortByDistance(candidates, point)[0]!, name, true);
  }
  return registry;
}

/** A stop is named after a landmark next to it, or else after a cross street. */
function findStationName(
  registry: StationRegistry,
  node: RoadNode,
  path: RoadNode[],
): string | undefined {
  const landmarkNames = LANDMARKS.filter(
    (landmark) => getDistance(landmark, node) < LANDMARK_RADIUS_METERS,
  ).map(({ name }) => name);
  const crossStreetNames = node.links
    .filter(({ target }) => !path.includes(target))
    .map(({ streetName }) => shortenStreetName(streetName));
  // A name that extends a key station's name, such as "Université de Belrive", would be ambiguous.
  return [...landmarkNames, ...crossStreetNames].find(
    (name) =>
      !registry.nodesByName.has(name) &&
      !Object.keys(KEY_STATIONS).some((keyName) => name.includes(keyName)),
  );
}

/** Of every 12 bus stations, one is inaccessible and one has unknown accessibility. */
function getBusAccessibility(stationIndex: number): boolean | undefined {
  return stationIndex % 12 === 0 ? undefined : stationIndex % 12 !== 6;
}

/** Adds evenly spaced stations at junctions of `path`, between those that it already passes. */
export function addIntermediateStations(
  registry: StationRegistry,
  path: RoadNode[],
  isTram: boolean,
): void {
  const distances = getCumulativeDistances(path);
  const stationDistances = distances.filter((_, index) =>
    registry.stationsByNode.has(path[index]!),
  );
  for (const [from, to] of listSegments(stationDistances)) {
    const intervalCount = Math.round((to - from) / STOP_SPACING_METERS);
    for (let interval = 1; interval < intervalCount; interval++) {
      const targetDistance = from + ((to - from) * interval) / intervalCount;
      const candidate = path
        .map((node, index) => ({ node, shift: Math.abs(distances[index]! - targetDistance) }))
        .filter(({ shift }) => shift < MAX_STOP_SHIFT_METERS)
        .sort((a, b) => a.shift - b.shift)
        .map(({ node }) => ({ node, name: findStationName(registry, node, path) }))
        .find(({ name }) => name);
      if (candidate?.name)
        addStation(
          registry,
          candidate.node,
          candidate.name,
          isTram || getBusAccessibility(registry.nodesByName.size),
        );
    }
  }
}

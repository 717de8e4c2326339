import { getCorridorPoint, RAILWAY } from '../definition/geography.ts';
import {
  BUS_LINES,
  COACH_LINES,
  RAIL_LINES,
  TRAM_LINES,
  VALMONT_LINES,
  type RailLine,
  type RoadLine,
} from '../definition/networks.ts';
import { getTrackOffset } from '../layout/railway.ts';
import type { RegionLayout } from '../layout/region-layout.ts';
import {
  addVector,
  getCumulativeDistances,
  getDirection,
  listSegments,
  rotateLeft,
  type Point,
} from '../layout/vector.ts';
import type { Feed, Mode, Pattern, Route, Station } from './feed.ts';
import { findRoadPath, type RoadNode } from './road-graph.ts';
import {
  addIntermediateStations,
  createStationRegistry,
  type StationRegistry,
} from './road-stations.ts';

const KERB_OFFSET_METERS = 7;

function getCompassLetter({ x, y }: Point): string {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 'e' : 'w';
  return y > 0 ? 'n' : 's';
}

function createRoadPattern(
  path: RoadNode[],
  mode: Mode,
  stationsByNode: Map<RoadNode, Station>,
): Pattern {
  const distances = getCumulativeDistances(path);
  const stops = path.flatMap((node, index) => {
    const station = stationsByNode.get(node);
    if (!station) return [];
    const direction =
      index === 0 ? getDirection(node, path[1]!) : getDirection(path[index - 1]!, node);
    const position = addVector(node, rotateLeft(direction), -KERB_OFFSET_METERS);
    return [
      {
        ...position,
        station,
        platform: `${mode}-${getCompassLetter(direction)}`,
        distanceMeters: distances[index]!,
      },
    ];
  });
  return { stops, shape: path };
}

function createRoadRoutes(registry: StationRegistry, lines: RoadLine[], mode: Mode): Route[] {
  return lines.map(([shortName, color, schedule, via]) => {
    const viaNodes = via.map((name) => registry.nodesByName.get(name)!);
    const path = [
      viaNodes[0]!,
      ...listSegments(viaNodes).flatMap(([from, to]) => findRoadPath(from, to).slice(1)),
    ];
    if (mode !== 'coach') addIntermediateStations(registry, path, mode === 'tram');
    const servedStations = new Map(
      [...registry.stationsByNode].filter(([node]) => mode !== 'coach' || viaNodes.includes(node)),
    );
    const patterns = [path, path.toReversed()].map((nodes) =>
      createRoadPattern(nodes, mode, servedStations),
    );
    return { id: shortName, shortName, color, mode, schedule, patterns };
  });
}

function createRailRoute({ stations, ...line }: RailLine, lineIndex: number): Route {
  const patterns = [stations, stations.toReversed()].map((orderedStations, directionId) => {
    const stops = orderedStations.map(({ name, offset, platformCount, isStepFree }) => {
      const platformNumber = ((2 * lineIndex + directionId) % platformCount) + 1;
      return {
        ...getCorridorPoint(RAILWAY, offset, getTrackOffset(platformNumber)),
        station: { ...getCorridorPoint(RAILWAY, offset), name, isStepFree },
        platform: String(platformNumber),
        distanceMeters: Math.abs(offset - orderedStations[0]!.offset),
      };
    });
    return { stops, shape: stops };
  });
  return { ...line, mode: 'train', patterns };
}

/** The city network comes first. */
export function createFeeds(layout: RegionLayout): Feed[] {
  const registry = createStationRegistry(layout);
  return [
    {
      id: 'belrive',
      agencyName: 'Belrive Mobilités',
      routes: [
        ...createRoadRoutes(registry, TRAM_LINES, 'tram'),
        ...createRoadRoutes(registry, BUS_LINES, 'bus'),
      ],
    },
    {
      id: 'trains',
      agencyName: 'Trains du Val de Sérène',
      routes: RAIL_LINES.map(createRailRoute),
    },
    {
      id: 'coaches',
      agencyName: 'Cars du Val de Sérène',
      routes: createRoadRoutes(registry, COACH_LINES, 'coach'),
    },
    {
      id: 'valmont',
      agencyName: 'Valmont Bus',
      routes: createRoadRoutes(registry, VALMONT_LINES, 'bus'),
    },
  ];
}

import type { LatLon } from '../geo.ts';
import { listHeadsigns, listLinePatterns, listPatternStops } from './lookups.ts';
import { getPatternGeometry } from './rides.ts';
import type { Line, Pattern, Stop, Timetable } from './timetable.ts';

export interface DirectionStop {
  stop: Stop;
  /** The direction's main pattern does not serve the stop. */
  isBranch: boolean;
}

/** The patterns of one direction, merged into one diagram. */
export interface LineDirection {
  directionId: number;
  headsign: string;
  patterns: Set<Pattern>;
  stops: DirectionStop[];
  /** The main pattern's path, then one path per branch. */
  paths: LatLon[][];
}

/** Leaves out the stops of depot and school runs. */
const MIN_TRIP_SHARE = 0.05;

export function listLineDirections(timetable: Timetable, line: Line): LineDirection[] {
  const patterns = listLinePatterns(timetable, line).sort(
    (a, b) => b.tripCount * b.stopCount ** 2 - a.tripCount * a.stopCount ** 2,
  );
  const mainPattern = patterns[0]!;
  // direction_id is optional in GTFS.
  const hasDirectionIds = patterns.some((pattern) => pattern.directionId !== 0);
  const getDirectionId = (pattern: Pattern): number =>
    hasDirectionIds ? pattern.directionId : Number(isOpposite(timetable, pattern, mainPattern));
  return [0, 1].flatMap((directionId) => {
    const members = patterns.filter((pattern) => getDirectionId(pattern) === directionId);
    return members.length > 0 ? [mergePatterns(timetable, directionId, members)] : [];
  });
}

function isOpposite(timetable: Timetable, pattern: Pattern, otherPattern: Pattern): boolean {
  const [a, b] = [pattern, otherPattern].map((candidate) => {
    const stops = listPatternStops(timetable, candidate);
    return { lat: stops.at(-1)!.lat - stops[0]!.lat, lon: stops.at(-1)!.lon - stops[0]!.lon };
  });
  return a!.lat * b!.lat + a!.lon * b!.lon < 0;
}

function mergePatterns(
  timetable: Timetable,
  directionId: number,
  patterns: Pattern[],
): LineDirection {
  const mainPattern = patterns[0]!;
  const direction: LineDirection = {
    directionId,
    headsign: listHeadsigns(timetable, [{ pattern: mainPattern, position: 0 }])[0]!,
    patterns: new Set(patterns),
    stops: listPatternStops(timetable, mainPattern).map((stop) => ({ stop, isBranch: false })),
    paths: [getPatternGeometry(timetable, mainPattern)],
  };
  const tripShares = computeTripShares(timetable, patterns);
  const isRegular = (stop: Stop): boolean => tripShares.get(stop.stationIndex)! >= MIN_TRIP_SHARE;
  for (const pattern of patterns.slice(1)) {
    const stops = listPatternStops(timetable, pattern);
    const previousStopCount = direction.stops.length;
    insertBranchStops(direction.stops, stops.filter(isRegular));
    if (direction.stops.length === previousStopCount) continue;
    direction.paths.push(
      getPatternGeometry(
        timetable,
        pattern,
        stops.findIndex(isRegular),
        stops.findLastIndex(isRegular),
      ),
    );
  }
  return direction;
}

/** Returns the share of the trips that serve each station, by station index. */
function computeTripShares(timetable: Timetable, patterns: Pattern[]): Map<number, number> {
  const tripCount = patterns.reduce((count, pattern) => count + pattern.tripCount, 0);
  const shares = new Map<number, number>();
  for (const pattern of patterns) {
    for (const { stationIndex } of listPatternStops(timetable, pattern)) {
      shares.set(stationIndex, (shares.get(stationIndex) ?? 0) + pattern.tripCount / tripCount);
    }
  }
  return shares;
}

/** Inserts each run of new stops before the listed stop that follows it, or else at the end. */
function insertBranchStops(listedStops: DirectionStop[], stops: Stop[]): void {
  let newStops: DirectionStop[] = [];
  for (const stop of stops) {
    const index = listedStops.findIndex((listed) => listed.stop.stationIndex === stop.stationIndex);
    if (index < 0) {
      newStops.push({ stop, isBranch: true });
    } else {
      listedStops.splice(index, 0, ...newStops);
      newStops = [];
    }
  }
  listedStops.push(...newStops);
}

import {
  TRANSIT_MODES,
  type Line,
  type Station,
  type Timetable,
} from '../../routing/timetable/timetable.ts';
import { listTrainStops, type FeedPattern } from './group-patterns.ts';
import { groupStations } from './group-stations.ts';
import type { FeedStop } from './read-stops.ts';

export function buildStations(
  feedStops: FeedStop[],
  stopIndexById: Map<string, number>,
  lines: Line[],
  patterns: FeedPattern[],
): Pick<Timetable, 'stops' | 'stations' | 'stationIndexById'> {
  const groups = groupStations(feedStops, listTrainStops(patterns));
  const stationIndexById = new Map<string, number>();
  groups.forEach((group, stationIndex) => {
    for (const stop of group.stops) {
      const location = stop.parent ?? stop;
      for (const id of [location.id, ...location.childIds]) stationIndexById.set(id, stationIndex);
    }
  });

  const lineIndexesByStation = groups.map(() => new Set<number>());
  lines.forEach((line, lineIndex) => {
    for (const stop of line.patternIndexes.flatMap((index) => patterns[index]!.stops)) {
      lineIndexesByStation[stationIndexById.get(stop.id)!]!.add(lineIndex);
    }
  });

  const stations = groups.map(({ stops, ...group }, stationIndex): Station => {
    const lineIndexes = [...lineIndexesByStation[stationIndex]!];
    return {
      ...group,
      stopIndexes: stops.map((stop) => stopIndexById.get(stop.id)!),
      lineIndexes,
      modes: TRANSIT_MODES.filter((mode) =>
        lineIndexes.some((index) => lines[index]!.mode === mode),
      ),
    };
  });
  const stops = feedStops.map(({ id, name, lat, lon, platform, accessibility }) => {
    return { id, name, lat, lon, platform, accessibility, stationIndex: stationIndexById.get(id)! };
  });
  return { stops, stations, stationIndexById };
}

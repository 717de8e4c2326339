import type { Service } from '../../routing/timetable/calendar.ts';
import { createStringTable } from '../../routing/timetable/string-table.ts';
import type { Pattern, Timetable, Trips } from '../../routing/timetable/timetable.ts';
import type { FeedPattern, PatternTrip } from './group-patterns.ts';
import { packRows } from './sparse-rows.ts';

export function buildPatterns(
  feedPatterns: FeedPattern[],
  stopIndexById: Map<string, number>,
  lineIndexById: Map<string, number>,
): Pick<Timetable, 'patterns' | 'patternStops' | 'stopPatterns'> {
  const patterns: Pattern[] = [];
  const rows: { patternIndex: number; position: number; stopIndex: number }[] = [];
  let tripCount = 0;
  feedPatterns.forEach(({ route, directionId, stops, trips }, patternIndex) => {
    patterns.push({
      lineIndex: lineIndexById.get(route.id)!,
      directionId,
      stopOffset: rows.length,
      stopCount: stops.length,
      firstTripIndex: tripCount,
      tripCount: trips.length,
      maxDurationSeconds: trips.reduce((max, trip) => Math.max(max, trip.durationSeconds), 0),
    });
    stops.forEach((stop, position) => {
      rows.push({ patternIndex, position, stopIndex: stopIndexById.get(stop.id)! });
    });
    tripCount += trips.length;
  });

  const { offsets, sortedEntries } = packRows(stopIndexById.size, rows, (row) => row.stopIndex);
  return {
    patterns,
    patternStops: {
      stopIndexes: Int32Array.from(rows, (row) => row.stopIndex),
      flags: Uint8Array.from(feedPatterns.flatMap((pattern) => pattern.flags)),
    },
    stopPatterns: {
      offsets,
      patternIndexes: Int32Array.from(sortedEntries, (row) => row.patternIndex),
      positions: Int32Array.from(sortedEntries, (row) => row.position),
    },
  };
}

export function buildTrips(feedPatterns: FeedPattern[], services: Service[]): Trips {
  const trips = feedPatterns.flatMap((pattern) => pattern.trips);
  const serviceIndexes = new Map(services.map((service, index) => [service, index]));
  const createColumn = (getValue: (trip: PatternTrip) => number): Int32Array =>
    new Int32Array(trips.map(getValue));
  return {
    ids: createStringTable(trips.map((trip) => trip.id)),
    patternIndexes: new Int32Array(
      feedPatterns.flatMap((pattern, patternIndex) => pattern.trips.map(() => patternIndex)),
    ),
    serviceIndexes: createColumn((trip) => serviceIndexes.get(trip.feedTrip.service)!),
    startSeconds: createColumn((trip) => trip.startSeconds),
    profileOffsets: createColumn((trip) => trip.profileOffset),
    labelOffsets: createColumn((trip) => trip.labelOffset),
    shortNameIndexes: createColumn((trip) => trip.shortNameIndex),
    accessibility: new Uint8Array(trips.map((trip) => trip.feedTrip.accessibility)),
  };
}

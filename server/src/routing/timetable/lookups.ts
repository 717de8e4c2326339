import type { Line, Pattern, Station, Stop, Timetable } from './timetable.ts';
import { getPatternStopIndexes } from './trip-runs.ts';

export function findLine(timetable: Timetable, lineId: string): Line | undefined {
  const lineIndex = timetable.lineIndexById.get(lineId);
  return lineIndex === undefined ? undefined : timetable.lines[lineIndex];
}

/** `stopId` may be the ID of the station or of any of its stops. */
export function findStation(timetable: Timetable, stopId: string): Station | undefined {
  const stationIndex = timetable.stationIndexById.get(stopId);
  return stationIndex === undefined ? undefined : timetable.stations[stationIndex];
}

export function getPatternLine(timetable: Timetable, pattern: Pattern): Line {
  return timetable.lines[pattern.lineIndex]!;
}

export function getStopStation(timetable: Timetable, stop: Stop): Station {
  return timetable.stations[stop.stationIndex]!;
}

export function listLinePatterns(timetable: Timetable, line: Line): Pattern[] {
  return line.patternIndexes.map((patternIndex) => timetable.patterns[patternIndex]!);
}

export function listPatternStops(timetable: Timetable, pattern: Pattern): Stop[] {
  return [...getPatternStopIndexes(timetable, pattern)].map((index) => timetable.stops[index]!);
}

export function listStationLines(timetable: Timetable, station: Station): Line[] {
  return station.lineIndexes.map((lineIndex) => timetable.lines[lineIndex]!);
}

export function listStationStops(timetable: Timetable, station: Station): Stop[] {
  return station.stopIndexes.map((stopIndex) => timetable.stops[stopIndex]!);
}

export interface PatternPosition {
  pattern: Pattern;
  position: number;
}

/** Lists where the patterns pass `stopIndexes` with `flag` (CAN_BOARD or CAN_ALIGHT). */
export function listPatternPositions(
  timetable: Timetable,
  stopIndexes: readonly number[],
  flag: number,
): PatternPosition[] {
  const { offsets, patternIndexes, positions } = timetable.stopPatterns;
  const patternPositions: PatternPosition[] = [];
  for (const stopIndex of stopIndexes) {
    for (let row = offsets[stopIndex]!; row < offsets[stopIndex + 1]!; row++) {
      const pattern = timetable.patterns[patternIndexes[row]!]!;
      const position = positions[row]!;
      if (timetable.patternStops.flags[pattern.stopOffset + position]! & flag) {
        patternPositions.push({ pattern, position });
      }
    }
  }
  return patternPositions;
}

/** Lists the headsigns that trips show at `patternPositions`, the most frequent first. */
export function listHeadsigns(
  { trips, stopLabels, texts }: Timetable,
  patternPositions: PatternPosition[],
): string[] {
  const tripCounts = new Map<number, number>();
  for (const { pattern, position } of patternPositions) {
    const endTripIndex = pattern.firstTripIndex + pattern.tripCount;
    for (let tripIndex = pattern.firstTripIndex; tripIndex < endTripIndex; tripIndex++) {
      const textIndex = stopLabels[trips.labelOffsets[tripIndex]! + 2 * position + 1]!;
      tripCounts.set(textIndex, (tripCounts.get(textIndex) ?? 0) + 1);
    }
  }
  return [...tripCounts].sort((a, b) => b[1] - a[1]).map(([textIndex]) => texts[textIndex]!);
}

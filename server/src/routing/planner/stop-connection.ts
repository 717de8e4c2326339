import type { StopAccess } from '../raptor/transit-query.ts';
import type { Timetable, TransitMode } from '../timetable/timetable.ts';
import type { StreetSegment } from './itinerary.ts';

/** A way over streets between one end of the journey and a stop. */
export interface StopConnection extends StopAccess {
  /** In travel order. */
  getSegments(): StreetSegment[];
}

export interface StopConnections {
  access: StopConnection[];
  egress: StopConnection[];
}

export function isServedBy(timetable: Timetable, stopIndex: number, modes: TransitMode[]): boolean {
  const { offsets, patternIndexes } = timetable.stopPatterns;
  for (let entry = offsets[stopIndex]!; entry < offsets[stopIndex + 1]!; entry++) {
    const { lineIndex } = timetable.patterns[patternIndexes[entry]!]!;
    if (modes.includes(timetable.lines[lineIndex]!.mode)) return true;
  }
  return false;
}

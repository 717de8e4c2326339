import { CAN_ALIGHT, CAN_BOARD } from '../../routing/timetable/timetable.ts';
import { TextPool } from './pools.ts';
import { readBlockRows, type TableBlock } from './read-table.ts';

export const STOP_TIMES_TABLE = {
  fileName: 'stop_times.txt',
  requiredColumns: ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
  optionalColumns: ['stop_headsign', 'pickup_type', 'drop_off_type'],
} as const;

type Column = (typeof STOP_TIMES_TABLE)['requiredColumns' | 'optionalColumns'][number];
export type StopTimeBlock = TableBlock<Column>;

/** The offset of each value in a record. One object per row would take several times the memory. */
export const RECORD = {
  tripIndex: 0,
  lineNumber: 1,
  sequence: 2,
  stopIndex: 3,
  arrival: 4,
  departure: 5,
  flags: 6,
  headsignIndex: 7,
} as const;
export const RECORD_LENGTH = 8;
export const BLANK_TIME = -1;

// Types 2 and 3 (on request) allow boarding and alighting.
const NOT_AVAILABLE = 1;
const MAX_PICKUP_TYPE = 3;

export interface StopTimeRecords {
  records: Int32Array;
  /** What the `tripIndex` and the `headsignIndex` of these records refer to. */
  tripIds: string[];
  headsigns: string[];
  issues: string[];
}

export function parseStopTimeBlock(
  block: StopTimeBlock,
  stopIndexes: ReadonlyMap<string, number>,
): StopTimeRecords {
  const records = new Int32Array((block.lineFeedCount + 1) * RECORD_LENGTH);
  const tripIds = new TextPool();
  const headsigns = new TextPool();
  const issues: string[] = [];
  let offset = 0;

  const reportIssue = (message: string): number => issues.push(message);
  readBlockRows(block, reportIssue, (row, lineNumber) => {
    const arrival = row.arrival_time.getOptionalSeconds();
    const hasDwell = row.departure_time.getText() !== row.arrival_time.getText();
    const departure = hasDwell ? row.departure_time.getOptionalSeconds() : arrival;
    const canBoard = row.pickup_type.getOptionalInteger(MAX_PICKUP_TYPE) !== NOT_AVAILABLE;
    const canAlight = row.drop_off_type.getOptionalInteger(MAX_PICKUP_TYPE) !== NOT_AVAILABLE;
    records[offset + RECORD.tripIndex] = tripIds.internText(row.trip_id.getText());
    records[offset + RECORD.lineNumber] = lineNumber;
    records[offset + RECORD.sequence] = row.stop_sequence.getInteger();
    records[offset + RECORD.stopIndex] = row.stop_id.getReference(stopIndexes, 'stops.txt');
    records[offset + RECORD.arrival] = arrival ?? departure ?? BLANK_TIME;
    records[offset + RECORD.departure] = departure ?? arrival ?? BLANK_TIME;
    records[offset + RECORD.flags] = (canBoard ? CAN_BOARD : 0) | (canAlight ? CAN_ALIGHT : 0);
    records[offset + RECORD.headsignIndex] = headsigns.internText(row.stop_headsign.getText());
    offset += RECORD_LENGTH;
  });
  return {
    records: records.subarray(0, offset),
    tripIds: tripIds.toArray(),
    headsigns: headsigns.toArray(),
    issues,
  };
}

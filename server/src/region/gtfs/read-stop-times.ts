import { CAN_ALIGHT, CAN_BOARD } from '../../routing/timetable/timetable.ts';
import type { TextPool } from './pools.ts';
import type { FeedStop } from './read-stops.ts';
import { readTable, type FeedSource } from './read-table.ts';
import type { FeedTrip } from './read-trips.ts';

export const BLANK_TIME = -1;

export interface StopTime {
  lineNumber: number;
  sequence: number;
  stop: FeedStop;
  /** Seconds after the origin of the service day, or BLANK_TIME in both. */
  arrival: number;
  departure: number;
  flags: number;
  headsignIndex: number;
}

const STOP_TIMES_TABLE = {
  fileName: 'stop_times.txt',
  requiredColumns: ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
  optionalColumns: ['stop_headsign', 'pickup_type', 'drop_off_type'],
} as const;

// Types 2 and 3 (on request) allow boarding and alighting.
const NOT_AVAILABLE = 1;
const MAX_PICKUP_TYPE = 3;
const RECORD_LENGTH = 8;
const PAGE_LENGTH = 8192 * RECORD_LENGTH;
const NO_RECORD = -1;

/**
 * Holds millions of rows as integer records, linked by trip, because the file may list them in any
 * order and one object per row would take several times the memory.
 */
export class StopTimeStore {
  readonly #pages: Int32Array[] = [];
  #length = 0;
  readonly #lastAddresses: Int32Array;
  readonly #stops: FeedStop[];

  constructor(tripCount: number, stops: FeedStop[]) {
    this.#lastAddresses = new Int32Array(tripCount).fill(NO_RECORD);
    this.#stops = stops;
  }

  addStopTime(trip: FeedTrip, stopTime: StopTime): void {
    const offset = this.#length % PAGE_LENGTH;
    if (offset === 0) this.#pages.push(new Int32Array(PAGE_LENGTH));
    const records = this.#pages.at(-1)!;
    records[offset] = this.#lastAddresses[trip.index]!;
    records[offset + 1] = stopTime.lineNumber;
    records[offset + 2] = stopTime.sequence;
    records[offset + 3] = stopTime.stop.index;
    records[offset + 4] = stopTime.arrival;
    records[offset + 5] = stopTime.departure;
    records[offset + 6] = stopTime.flags;
    records[offset + 7] = stopTime.headsignIndex;
    this.#lastAddresses[trip.index] = this.#length;
    this.#length += RECORD_LENGTH;
  }

  /** Returns the stop times of `trip`, sorted by `stop_sequence`. */
  listStopTimes(trip: FeedTrip): StopTime[] {
    const stopTimes: StopTime[] = [];
    let address = this.#lastAddresses[trip.index]!;
    while (address !== NO_RECORD) {
      const records = this.#pages[Math.floor(address / PAGE_LENGTH)]!;
      const offset = address % PAGE_LENGTH;
      stopTimes.push({
        lineNumber: records[offset + 1]!,
        sequence: records[offset + 2]!,
        stop: this.#stops[records[offset + 3]!]!,
        arrival: records[offset + 4]!,
        departure: records[offset + 5]!,
        flags: records[offset + 6]!,
        headsignIndex: records[offset + 7]!,
      });
      address = records[offset]!;
    }
    return stopTimes.reverse().sort((a, b) => a.sequence - b.sequence);
  }
}

export async function readStopTimes(
  source: FeedSource,
  trips: Map<string, FeedTrip>,
  stops: Map<string, FeedStop>,
  texts: TextPool,
): Promise<StopTimeStore> {
  const store = new StopTimeStore(trips.size, [...stops.values()]);
  // Consecutive rows mostly repeat these values, and comparing them is cheaper than hashing them.
  let trip: FeedTrip | undefined;
  let headsign = '';
  let headsignIndex = 0;
  await readTable(source, STOP_TIMES_TABLE, (row, lineNumber) => {
    if (trip?.id !== row.trip_id.getText()) trip = row.trip_id.getReference(trips, 'trips.txt');
    if (headsign !== row.stop_headsign.getText()) {
      headsign = row.stop_headsign.getText();
      headsignIndex = texts.internText(headsign);
    }
    const arrival = row.arrival_time.getOptionalSeconds();
    const hasDwell = row.departure_time.getText() !== row.arrival_time.getText();
    const departure = hasDwell ? row.departure_time.getOptionalSeconds() : arrival;
    const canBoard = row.pickup_type.getOptionalInteger(MAX_PICKUP_TYPE) !== NOT_AVAILABLE;
    const canAlight = row.drop_off_type.getOptionalInteger(MAX_PICKUP_TYPE) !== NOT_AVAILABLE;
    store.addStopTime(trip, {
      lineNumber,
      sequence: row.stop_sequence.getInteger(),
      stop: row.stop_id.getReference(stops, 'stops.txt'),
      arrival: arrival ?? departure ?? BLANK_TIME,
      departure: departure ?? arrival ?? BLANK_TIME,
      flags: (canBoard ? CAN_BOARD : 0) | (canAlight ? CAN_ALIGHT : 0),
      headsignIndex,
    });
  });
  return store;
}

import type { FeedStop } from './read-stops.ts';
import type { FeedTrip } from './read-trips.ts';
import { RECORD, RECORD_LENGTH } from './stop-time-records.ts';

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

const PAGE_LENGTH = 8192 * RECORD_LENGTH;
const NO_ADDRESS = -1;
/** A stored record holds the address of its trip's previous record instead of the trip's index. */
const PREVIOUS_ADDRESS = RECORD.tripIndex;

/** Holds millions of records, linked by trip, because the file may list them in any order. */
export class StopTimeStore {
  readonly #pages: Int32Array[] = [];
  #length = 0;
  readonly #lastAddresses: Int32Array;
  readonly #stops: FeedStop[];

  constructor(tripCount: number, stops: FeedStop[]) {
    this.#lastAddresses = new Int32Array(tripCount).fill(NO_ADDRESS);
    this.#stops = stops;
  }

  get recordCount(): number {
    return this.#length / RECORD_LENGTH;
  }

  /** Copies the record at `start` of `records`, with the index of its headsign in the timetable. */
  addRecord(trip: FeedTrip, records: Int32Array, start: number, headsignIndex: number): void {
    const offset = this.#length % PAGE_LENGTH;
    if (offset === 0) this.#pages.push(new Int32Array(PAGE_LENGTH));
    const page = this.#pages[this.#pages.length - 1]!;
    for (let index = 0; index < RECORD_LENGTH; index++)
      page[offset + index] = records[start + index]!;
    page[offset + RECORD.headsignIndex] = headsignIndex;
    page[offset + PREVIOUS_ADDRESS] = this.#lastAddresses[trip.index]!;
    this.#lastAddresses[trip.index] = this.#length;
    this.#length += RECORD_LENGTH;
  }

  /** Returns the stop times of `trip`, sorted by `stop_sequence`. */
  listStopTimes(trip: FeedTrip): StopTime[] {
    const stopTimes: StopTime[] = [];
    let address = this.#lastAddresses[trip.index]!;
    while (address !== NO_ADDRESS) {
      const page = this.#pages[Math.floor(address / PAGE_LENGTH)]!;
      const offset = address % PAGE_LENGTH;
      stopTimes.push({
        lineNumber: page[offset + RECORD.lineNumber]!,
        sequence: page[offset + RECORD.sequence]!,
        stop: this.#stops[page[offset + RECORD.stopIndex]!]!,
        arrival: page[offset + RECORD.arrival]!,
        departure: page[offset + RECORD.departure]!,
        flags: page[offset + RECORD.flags]!,
        headsignIndex: page[offset + RECORD.headsignIndex]!,
      });
      address = page[offset + PREVIOUS_ADDRESS]!;
    }
    return sortBySequence(stopTimes.reverse());
  }
}

/** Most feeds list a trip's rows in order, and checking that is faster than sorting. */
function sortBySequence(stopTimes: StopTime[]): StopTime[] {
  const isSorted = stopTimes.every(
    ({ sequence }, index) => index === 0 || stopTimes[index - 1]!.sequence <= sequence,
  );
  return isSorted ? stopTimes : stopTimes.sort((a, b) => a.sequence - b.sequence);
}

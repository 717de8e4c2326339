import { UNREACHABLE } from '../timetable/timetable.ts';

/** The least value offered for each index, with constant-time insertion and no allocation. */
export class MinimumMap {
  /** UNREACHABLE for an absent index. */
  readonly values: Int32Array;
  /** The first `size` entries are the present indexes, in insertion order. */
  readonly indexes: Int32Array;
  size = 0;

  constructor(capacity: number) {
    this.values = new Int32Array(capacity).fill(UNREACHABLE);
    this.indexes = new Int32Array(capacity);
  }

  offerValue(index: number, value: number): void {
    const currentValue = this.values[index]!;
    if (value >= currentValue) return;
    if (currentValue === UNREACHABLE) this.indexes[this.size++] = index;
    this.values[index] = value;
  }

  listIndexes(): Int32Array {
    return this.indexes.subarray(0, this.size);
  }

  clear(): void {
    for (let entry = 0; entry < this.size; entry++) this.values[this.indexes[entry]!] = UNREACHABLE;
    this.size = 0;
  }
}

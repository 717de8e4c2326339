import { MAX_RIDE_COUNT } from './transit-query.ts';

/** Per round and index, the least value reached with at most that many rides. */
export class RoundLabels {
  /** The label of a round and an index is at `round * width + index`. */
  values = new Int32Array(0);
  width = 0;
  #length = 0;

  /** Discards all rounds and returns round 0 for the caller to initialize. */
  reset(width: number): Int32Array {
    const capacity = (MAX_RIDE_COUNT + 1) * width;
    if (capacity > this.values.length) this.values = new Int32Array(capacity);
    this.width = width;
    this.#length = width;
    return this.values.subarray(0, width);
  }

  /** Copies the previous round when `round` is first used. */
  prepareRound(round: number): void {
    const start = round * this.width;
    if (start < this.#length) return;
    this.values.copyWithin(start, start - this.width, start);
    this.#length += this.width;
  }

  /** Also lowers the later rounds, where an extra ride is then kept only if it gains time. */
  lowerLabel(firstLabel: number, value: number): void {
    const { values, width } = this;
    values[firstLabel] = value;
    for (
      let label = firstLabel + width;
      label < this.#length && value < values[label]!;
      label += width
    ) {
      values[label] = value;
    }
  }
}

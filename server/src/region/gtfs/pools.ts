const INITIAL_CAPACITY = 1024;
const FNV_PRIME = 16_777_619;

/** Returns `array`, or a larger copy when it is shorter than `minLength`. */
function ensureCapacity(array: Int32Array, minLength: number): Int32Array {
  if (minLength <= array.length) return array;
  const largerArray = new Int32Array(2 * minLength);
  largerArray.set(array);
  return largerArray;
}

/** Stores each distinct integer sequence once. */
export class SequencePool {
  #values: Int32Array = new Int32Array(INITIAL_CAPACITY);
  #length = 0;
  readonly #entries = new Map<number, { offset: number; length: number }>();

  /** Returns the offset of `sequence` in `toArray()`. */
  internSequence(sequence: number[]): number {
    let hash = 0;
    for (let index = 0; index < sequence.length; index++) {
      hash = Math.imul(hash ^ sequence[index]!, FNV_PRIME);
    }
    // A hash collision moves on to the next key.
    for (let entry = this.#entries.get(hash); entry; entry = this.#entries.get(++hash)) {
      if (entry.length === sequence.length && this.#hasValuesAt(entry.offset, sequence)) {
        return entry.offset;
      }
    }

    const offset = this.#length;
    this.#length += sequence.length;
    this.#values = ensureCapacity(this.#values, this.#length);
    this.#values.set(sequence, offset);
    this.#entries.set(hash, { offset, length: sequence.length });
    return offset;
  }

  toArray(): Int32Array {
    return this.#values.slice(0, this.#length);
  }

  #hasValuesAt(offset: number, sequence: number[]): boolean {
    for (let index = 0; index < sequence.length; index++) {
      if (this.#values[offset + index] !== sequence[index]) return false;
    }
    return true;
  }
}

/** Stores each distinct text once. Index 0 is the empty text. */
export class TextPool {
  readonly #indexes = new Map([['', 0]]);
  #lastText = '';
  #lastIndex = 0;

  /** Returns the index of `text` in `toArray()`. */
  internText(text: string): number {
    // Consecutive rows mostly repeat a value, and comparing it is cheaper than hashing it.
    if (text !== this.#lastText) {
      this.#lastText = text;
      this.#lastIndex = this.#indexes.get(text) ?? this.#addText(text);
    }
    return this.#lastIndex;
  }

  #addText(text: string): number {
    // A parsed value is a slice that would keep its whole CSV block in memory.
    this.#indexes.set(Buffer.from(text).toString(), this.#indexes.size);
    return this.#indexes.size - 1;
  }

  toArray(): string[] {
    return [...this.#indexes.keys()];
  }
}

/** The deduplicated arrays of the Timetable, which all feeds add to. */
export interface Pools {
  timeProfiles: SequencePool;
  stopLabels: SequencePool;
  texts: TextPool;
}

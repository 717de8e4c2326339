import { findLowerBound } from './binary-search.ts';

/** Strings as UTF-8 in typed arrays, which worker threads share instead of copying. */
export interface StringTable {
  bytes: Uint8Array;
  /** String `i` is `bytes[offsets[i]]` to `bytes[offsets[i + 1] - 1]`. */
  offsets: Int32Array;
  sortedIndexes: Int32Array;
}

export function createStringTable(values: string[]): StringTable {
  const offsets = new Int32Array(values.length + 1);
  values.forEach((value, index) => {
    offsets[index + 1] = offsets[index]! + Buffer.byteLength(value);
  });
  const sortedIndexes = [...values.keys()].sort((a, b) => (values[a]! < values[b]! ? -1 : 1));
  return {
    bytes: new TextEncoder().encode(values.join('')),
    offsets,
    sortedIndexes: Int32Array.from(sortedIndexes),
  };
}

const decoder = new TextDecoder();

export function getString({ bytes, offsets }: StringTable, index: number): string {
  return decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]));
}

export function findStringIndex(table: StringTable, value: string): number | undefined {
  const { sortedIndexes } = table;
  const rank = findLowerBound(
    0,
    sortedIndexes.length,
    (candidate) => getString(table, sortedIndexes[candidate]!) >= value,
  );
  const index = sortedIndexes[rank];
  return index !== undefined && getString(table, index) === value ? index : undefined;
}

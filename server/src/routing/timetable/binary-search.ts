/** Returns the first index in [start, end) that satisfies the monotonic `predicate`, or `end`. */
export function findLowerBound(
  start: number,
  end: number,
  predicate: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns a function that calls `compute` only when its arguments differ from the last call's. */
export function memoizeLast<Arguments extends unknown[], Result>(
  compute: (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  let lastCall: { values: Arguments; result: Result } | undefined;
  return (...values) => {
    if (
      lastCall?.values.length !== values.length ||
      lastCall.values.some((value, index) => value !== values[index])
    ) {
      lastCall = { values, result: compute(...values) };
    }
    return lastCall.result;
  };
}

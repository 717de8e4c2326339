import { formatTimer, getDelayMinutes, getMinutesUntil } from './time';

it.each([
  [29, 0],
  [30, 1],
  [240, 4],
  [-20, 0],
  [-60, -1],
])('rounds a delay of %d s to %d min', (delaySeconds, expected) => {
  expect(getDelayMinutes(0, delaySeconds * 1000)).toBe(expected);
});

it('rounds a countdown down', () => {
  expect(getMinutesUntil(119_000, 0)).toBe(1);
});

it.each([
  [-5, '0:00'],
  [24, '0:24'],
  [2832, '47:12'],
  [3661, '1:01:01'],
])('formats a timer of %d s as %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

import { addMinutes } from 'date-fns';
import fc from 'fast-check';

import { TEST_NOW, testRegion } from '@test/testRegion';

import { findPeriodError, getInitialPeriod } from './bookingPeriod';

const { limits } = testRegion;

function buildPeriod(leadTimeMin, durationMin) {
  const startAt = addMinutes(TEST_NOW, leadTimeMin);
  return { startAt, endAt: addMinutes(startAt, durationMin) };
}

it.each([
  [14, 60, 'car_start_too_soon'],
  [15, 60, undefined],
  [15, 59, 'car_duration_too_short'],
  [15, -30, 'car_duration_too_short'],
  [15, 72 * 60, undefined],
  [15, 72 * 60 + 1, 'car_duration_too_long'],
])(
  'gives a start in %d min and a duration of %d min the code %s',
  (leadTimeMin, durationMin, expectedCode) => {
    const error = findPeriodError(buildPeriod(leadTimeMin, durationMin), TEST_NOW, limits);

    expect(error?.code).toBe(expectedCode);
  },
);

it('suggests a correction that is valid', () => {
  const minutes = fc.integer({ min: -600, max: 6000 });
  fc.assert(
    fc.property(minutes, minutes, (leadTimeMin, durationMin) => {
      const period = buildPeriod(leadTimeMin, durationMin);
      const correction = findPeriodError(period, TEST_NOW, limits)?.correction ?? period;
      expect(findPeriodError(correction, TEST_NOW, limits)).toBeNull();
    }),
    { seed: 7 },
  );
});

it('postpones a requested start that leaves no time to confirm, and keeps its duration', () => {
  const { startAt, endAt } = buildPeriod(15, 90);
  const request = { startAt: startAt.toISOString(), endAt: endAt.toISOString() };

  expect(getInitialPeriod(request, TEST_NOW, limits)).toEqual(buildPeriod(19, 90));
});

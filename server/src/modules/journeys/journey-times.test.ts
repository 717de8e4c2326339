import { expect, it } from 'vitest';
import { getJourneyTimes } from './journey-times.ts';

function createLeg(mode, startTime, endTime) {
  return {
    mode,
    startAt: `2026-12-01T${startTime}Z`,
    endAt: `2026-12-01T${endTime}Z`,
    transit: mode === 'walk' ? undefined : {},
  };
}

it.each([
  [true, 'bus', '08:12:59'],
  [false, 'bus', '08:13:00'],
  [true, 'train', '08:15:59'],
  [false, 'train', '08:16:00'],
])('sets isTightChange=%s for a %s at %s that is reached at 08:12', (expected, mode, startTime) => {
  const { legs } = getJourneyTimes([
    createLeg('tram', '08:00:00', '08:10:00'),
    createLeg('walk', '08:10:00', '08:12:00'),
    createLeg(mode, startTime, '08:30:00'),
  ]);

  expect(legs[2].transit.isTightChange).toBe(expected);
});

it('does not count the first boarding as a change', () => {
  const { legs } = getJourneyTimes([
    createLeg('walk', '08:00:00', '08:05:00'),
    createLeg('bus', '08:05:00', '08:30:00'),
  ]);

  expect(legs[1].transit.isTightChange).toBe(false);
});

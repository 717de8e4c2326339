import type { Leg } from '@/shared/api';
import { buildTramJourney, buildTransitLeg, toEpochMs } from '@test/journeyBuilders';

import { createProgress } from './progress';
import { updateReminders, type Reminder } from './reminders';

function buildTrainLegs(arrivalTime: string): Leg[] {
  return [
    buildTransitLeg(
      [
        ['Nantes', '08:00', [0, 0]],
        ['Angers', arrivalTime, [80_000, 0]],
      ],
      { mode: 'train' },
    ),
  ];
}

function updateAboard(previous: Reminder[], legs: Leg[], time: string, lagMs = 0): Reminder[] {
  return updateReminders(previous, legs, {
    ...createProgress(toEpochMs(time)),
    distanceMeters: 5000,
    lagMs,
  });
}

function buildAlightReminder(time: string): Reminder {
  return { kind: 'alight', legIndex: 0, timeMs: toEpochMs(time) };
}

it('reminds to leave 2 min ahead, and to alight just after the stop before the last', () => {
  const [leave, alight] = updateReminders(
    [],
    buildTramJourney().legs,
    createProgress(toEpochMs('08:41')),
  );

  expect(leave).toEqual({ kind: 'leave', legIndex: 0, timeMs: toEpochMs('08:43') });
  expect(alight?.timeMs).toBeCloseTo(toEpochMs('08:54:12'), -3);
});

it('reminds 3 min before arrival when the previous stop is much earlier', () => {
  expect(updateAboard([], buildTrainLegs('08:40'), '08:10')).toEqual([
    buildAlightReminder('08:37'),
  ]);
});

it('adds the lag measured by position when the vehicle has no live data', () => {
  expect(updateAboard([], buildTrainLegs('08:40'), '08:10', 120_000)).toEqual([
    buildAlightReminder('08:39'),
  ]);
});

it('drops the alighting reminder of a cancelled ride', () => {
  const legs = buildTrainLegs('08:40').map((leg) => ({
    ...leg,
    transit: leg.transit && { ...leg.transit, isCancelled: true },
  }));

  expect(updateAboard([buildAlightReminder('08:37')], legs, '08:10')).toEqual([]);
});

it.each([
  {
    behaviour: 'moves a pending reminder with a delay',
    now: '08:20',
    arrival: '08:45',
    expected: '08:42',
  },
  {
    behaviour: 'ignores a shift of a few seconds',
    now: '08:20',
    arrival: '08:40:05',
    expected: '08:37',
  },
  {
    behaviour: 'delivers at once a pending reminder that moves into the past',
    now: '08:36',
    arrival: '08:38',
    expected: '08:36:01',
  },
  {
    behaviour: 'does not repeat a delivered reminder after a short delay',
    now: '08:37:30',
    arrival: '08:41',
    expected: '08:37',
  },
  {
    behaviour: 'repeats a delivered reminder after a long delay',
    now: '08:38',
    arrival: '08:50',
    expected: '08:47',
  },
])('$behaviour', ({ now, arrival, expected }) => {
  const reminders = updateAboard([buildAlightReminder('08:37')], buildTrainLegs(arrival), now);

  expect(reminders).toEqual([buildAlightReminder(expected)]);
});

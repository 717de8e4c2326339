import fc from 'fast-check';

import type { Leg } from '@/shared/api';
import {
  buildStreetLeg,
  buildTramJourney,
  buildTransitLeg,
  toEpochMs,
  toLatLon,
} from '@test/journeyBuilders';
import { addGap, addNoise, createTrace, type Trace, type Waypoint } from '@test/positionTraces';

import { getInstruction } from './instruction';
import { advanceProgress, createProgress } from './progress';
import { compareRoutePoints } from './routePoint';

const STEP_MS = 5000;
const STEP_COUNT = 360;
const PROPERTY_OPTIONS = { seed: 8, numRuns: 100 };

const tramLegs = buildTramJourney().legs;
const tramWaypoints: Waypoint[] = [
  ['08:45', [0, -300]],
  ['08:49', [0, 0]],
  ['08:50', [0, 0]],
  ['08:56', [1800, 0]],
  ['09:00', [1800, 300]],
];

// The bus passes B twice and covers the street between B and C in both directions.
const loopLegs = [
  buildTransitLeg([
    ['A', '08:45', [0, 0]],
    ['B', '08:47', [600, 0]],
    ['C', '08:49', [600, 600]],
    ['B', '08:51', [600, 0]],
    ['D', '08:53', [1200, 0]],
  ]),
  buildStreetLeg(['D', '08:53', [1200, 0]], ['E', '08:57', [1200, 300]]),
];
const loopWaypoints: Waypoint[] = [
  ['08:45', [0, 0]],
  ['08:47', [600, 0]],
  ['08:49', [600, 600]],
  ['08:51', [600, 0]],
  ['08:53', [1200, 0]],
  ['08:57', [1200, 300]],
];

/** Replays 08:42 to 09:12 in steps of 5 s. */
function replayTrace(legs: Leg[], trace: Trace) {
  let progress = createProgress(toEpochMs('08:42'));
  return Array.from({ length: STEP_COUNT }, (_, stepIndex) => {
    const timeMs = toEpochMs('08:42') + stepIndex * STEP_MS;
    const offset = trace(timeMs, stepIndex);
    const previous = progress;
    progress = advanceProgress(
      legs,
      progress,
      timeMs,
      offset && { ...toLatLon(offset), accuracyMeters: 25, timeMs },
    );
    return {
      timeMs,
      isBackward: compareRoutePoints(progress, previous) < 0,
      ...getInstruction(legs, progress, timeMs),
    };
  });
}

type Steps = ReturnType<typeof replayTrace>;

function describeStep(step: Steps[number]): string {
  return step.kind === 'ride' ? `${step.stopCount} stops` : step.kind;
}

function listInstructions(steps: Steps): string[] {
  return steps.map(describeStep).filter((label, index, labels) => label !== labels[index - 1]);
}

function getInstructionAt(steps: Steps, time: string): string | undefined {
  return steps.filter(({ timeMs }) => timeMs === toEpochMs(time)).map(describeStep)[0];
}

const TRAM_INSTRUCTIONS = [
  'leave',
  'follow_street',
  'board',
  '3 stops',
  '2 stops',
  'alight',
  'follow_street',
  'arrive',
];

it('gives each instruction once, in order, along an exact trace', () => {
  expect(listInstructions(replayTrace(tramLegs, createTrace(tramWaypoints)))).toEqual(
    TRAM_INSTRUCTIONS,
  );
});

it('gives the same instructions from the timetable alone', () => {
  expect(listInstructions(replayTrace(tramLegs, () => null))).toEqual(TRAM_INSTRUCTIONS);
});

it('follows the timetable when the position is far from the route', () => {
  expect(listInstructions(replayTrace(tramLegs, () => [5000, 5000]))).toEqual(TRAM_INSTRUCTIONS);
});

it('keeps the boarding instruction while the traveller waits for a late vehicle', () => {
  const trace = createTrace([
    ['08:45', [0, -300]],
    ['08:49', [0, 0]],
  ]);

  expect(getInstructionAt(replayTrace(tramLegs, trace), '08:58')).toBe('board');
});

it('does not announce the alighting stop while the vehicle stands at the stop before it', () => {
  const trace = createTrace([
    ...tramWaypoints.slice(0, 3),
    ['08:54', [1210, 0]],
    ['08:57', [1210, 0]],
    ['08:59', [1800, 0]],
  ]);

  const steps = replayTrace(tramLegs, trace);

  expect([getInstructionAt(steps, '08:57'), getInstructionAt(steps, '08:58')]).toEqual([
    '2 stops',
    'alight',
  ]);
});

it('follows a traveller who boards an earlier vehicle', () => {
  const trace = createTrace([
    ['08:42', [0, -300]],
    ['08:44', [0, 0]],
    ['08:45', [0, 0]],
    ['08:51', [1800, 0]],
  ]);

  expect(getInstructionAt(replayTrace(tramLegs, trace), '08:48')).toBe('2 stops');
});

it('ignores a position on the route hours before departure', () => {
  const timeMs = toEpochMs('06:30');

  const progress = advanceProgress(tramLegs, createProgress(toEpochMs('06:00')), timeMs, {
    ...toLatLon([0, 0]),
    accuracyMeters: 10,
    timeMs,
  });

  expect(progress).toMatchObject({ legIndex: 0, distanceMeters: 0, lagMs: 0 });
});

it('keeps the measured lag of a late vehicle through a tunnel', () => {
  const lateTrace = createTrace([
    ...tramWaypoints.slice(0, 2),
    ['08:53', [0, 0]],
    ['08:59', [1800, 0]],
  ]);

  const steps = replayTrace(tramLegs, addGap(lateTrace, toEpochMs('08:54'), Infinity));

  expect([getInstructionAt(steps, '08:56'), getInstructionAt(steps, '08:58')]).toEqual([
    '2 stops',
    'alight',
  ]);
});

it('announces alighting when the first fix after a tunnel is already at the alighting stop', () => {
  const fastTrace = createTrace([
    ...tramWaypoints.slice(0, 3),
    ['08:53:30', [1800, 0]],
    ['08:57', [1800, 300]],
  ]);

  const steps = replayTrace(
    tramLegs,
    addGap(fastTrace, toEpochMs('08:50:30'), toEpochMs('08:53:30')),
  );

  expect(getInstructionAt(steps, '08:53:30')).toBe('alight');
});

it('ignores a single fix that jumps far ahead along the route', () => {
  const trace = createTrace(tramWaypoints);

  const steps = replayTrace(tramLegs, (timeMs) =>
    timeMs === toEpochMs('08:51') ? [1500, 0] : trace(timeMs),
  );

  expect(getInstructionAt(steps, '08:51:30')).toBe('3 stops');
});

it('skips the rides that ended while the app was in the background', () => {
  const progress = advanceProgress(
    tramLegs,
    { ...createProgress(toEpochMs('08:50')), legIndex: 1 },
    toEpochMs('08:58'),
    null,
  );

  expect(progress.legIndex).toBe(2);
});

it('counts both visits of the stop that a loop line passes twice', () => {
  expect(listInstructions(replayTrace(loopLegs, createTrace(loopWaypoints)))).toEqual([
    'board',
    '4 stops',
    '3 stops',
    '2 stops',
    'alight',
    'follow_street',
    'arrive',
  ]);
});

it('stays aboard while the vehicle passes the walk that later retraces its route', () => {
  const legs = [
    ...tramLegs.slice(0, 2),
    buildStreetLeg(['Gare Nord', '08:56', [1800, 0]], ['Office', '09:00', [1500, 10]]),
  ];

  const steps = replayTrace(
    legs,
    createTrace([...tramWaypoints.slice(0, 4), ['09:00', [1500, 10]]]),
  );

  expect([getInstructionAt(steps, '08:55:45'), getInstructionAt(steps, '08:58')]).toEqual([
    'alight',
    'follow_street',
  ]);
});

describe.each([
  {
    name: 'a straight line',
    legs: tramLegs,
    waypoints: tramWaypoints,
    lastHop: ['08:54', '08:56'] as const,
  },
  {
    name: 'a loop line',
    legs: loopLegs,
    waypoints: loopWaypoints,
    lastHop: ['08:51', '08:53'] as const,
  },
])('with GPS noise and a tunnel gap on $name', ({ legs, waypoints, lastHop }) => {
  const errorMeters = fc.integer({ min: -30, max: 30 });
  const replayedSteps = fc
    .record({
      errors: fc.array(fc.tuple(errorMeters, errorMeters), { minLength: 40, maxLength: 60 }),
      gapStartMs: fc.integer({ min: toEpochMs('08:45'), max: toEpochMs('08:56') }),
      gapMs: fc.integer({ min: 0, max: 6 * 60_000 }),
    })
    .map(({ errors, gapStartMs, gapMs }) =>
      replayTrace(
        legs,
        addNoise(addGap(createTrace(waypoints), gapStartMs, gapStartMs + gapMs), errors),
      ),
    );

  it('never moves backwards, and arrives', () => {
    fc.assert(
      fc.property(replayedSteps, (steps) => {
        expect(steps.some((step) => step.isBackward)).toBe(false);
        expect(steps.at(-1)?.kind).toBe('arrive');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('first announces alighting between the last two stops', () => {
    fc.assert(
      fc.property(replayedSteps, (steps) => {
        const alertTimeMs = steps.find((step) => step.kind === 'alight')?.timeMs;
        expect(alertTimeMs).toBeGreaterThan(toEpochMs(lastHop[0]));
        expect(alertTimeMs).toBeLessThan(toEpochMs(lastHop[1]));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

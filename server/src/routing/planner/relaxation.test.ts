import { expect, it } from 'vitest';
import { createPlanRequest, createTestPlanner } from '../../../test/support/planner.ts';
import { createItinerary } from './itinerary.ts';
import { findRelaxation } from './relaxation.ts';

const LOOSEST = { modes: ['transit', 'train'], maxWalkMin: 30, stepFree: false };
const planner = await createTestPlanner(
  `R1  A 08:00  B 08:05  C 08:10  D 08:15
   L1  E 09:00  F 09:05`,
  { inaccessibleStops: ['B', 'C', 'D'] },
);

it.each([
  ['modes', { to: 'D', modes: ['transit'] }],
  ['maxWalkMin', { to: 'E' }],
  ['modesAndWalk', { to: 'E', modes: ['transit'] }],
  ['stepFree', { to: 'D', modes: ['transit'], stepFree: true }],
  ['stepFree', { to: 'D', stepFree: true }],
  [undefined, { to: 'F' }],
])('names the preference %s for the search %o', (expected, options) => {
  const request = createPlanRequest(planner, { from: 'A', departAt: '07:55', ...options });

  expect(findRelaxation(planner, request, LOOSEST, [])?.preference).toBe(expected);
});

it.each([
  ['maxWalkMin', ['transit', 'train', 'taxi']],
  [undefined, ['taxi']],
])('names the preference %s when the modes %o find only a taxi', (expected, modes) => {
  const request = createPlanRequest(planner, { from: 'A', to: 'E', departAt: '07:55', modes });
  const taxi = createItinerary([{ mode: 'taxi' }]);

  expect(findRelaxation(planner, request, LOOSEST, [taxi])?.preference).toBe(expected);
});

import { expect, it } from 'vitest';
import { createTestPlanner, planJourneys } from '../../../test/support/planner.ts';

async function findJourneys(timetableText, options) {
  const planner = await createTestPlanner(timetableText);
  return planJourneys(planner, { from: 'A', to: 'D', departAt: '07:55', ...options }).journeys;
}

it('does not ride one stop when walking is as fast', async () => {
  const journeys = await findJourneys('L1  A 08:00  B 08:25', { to: 'B', maxWalkMin: 30 });

  expect(journeys).toEqual(['walk B']);
});

it('does not change for one last stop when walking there is as fast', async () => {
  const journeys = await findJourneys(
    `L1  A 08:00  B 08:05  C 08:10
     L2  C 08:28  D 08:31`,
    { maxWalkMin: 20 },
  );

  expect(journeys).toEqual(['A 08:00 L1 C 08:10, walk D']);
});

it('does not alight early to arrive later', async () => {
  const journeys = await findJourneys('L1  A 08:00  B 08:05  C 08:10  D 08:15', { maxWalkMin: 30 });

  expect(journeys).toEqual(['A 08:00 L1 D 08:15']);
});

it('does not offer a change shorter than the minimum change time', async () => {
  const journeys = await findJourneys(`
    L1  A 08:00  B 08:05
    L2  B 08:06  D 08:11
    L2  B 08:07  D 08:12`);

  expect(journeys).toEqual(['A 08:00 L1 B 08:05, B 08:07 L2 D 08:12']);
});

it('drops a change that only lets the traveller leave a minute later', async () => {
  const journeys = await findJourneys(`
    L1  A 08:00  B 08:05  C 08:10  D 08:15
    L2  A 08:01  E 08:06
    L3  E 08:10  D 08:15`);

  expect(journeys).toEqual(['A 08:00 L1 D 08:15']);
});

const SLOW_DIRECT_TIMETABLE = `
  L1  A 08:00  B 08:20  C 08:40  D 09:00
  L2  A 08:05  E 08:10
  L3  E 08:15  D 08:20`;

it('drops a far slower direct ride when optimizing for time', async () => {
  const journeys = await findJourneys(SLOW_DIRECT_TIMETABLE);

  expect(journeys).toEqual(['A 08:05 L2 E 08:10, E 08:15 L3 D 08:20']);
});

it('keeps a far slower direct ride when optimizing for changes', async () => {
  const journeys = await findJourneys(SLOW_DIRECT_TIMETABLE, { optimize: 'fewest_changes' });

  expect(journeys).toContain('A 08:00 L1 D 09:00');
});

it('drops a night spent at a change that gains minutes on a morning departure', async () => {
  const journeys = await findJourneys(
    `L1  A 00:30  B 00:35
     L1  A 06:00  B 06:05
     L2  B 06:00  C 06:05  D 06:10
     L2  B 06:10  C 06:15  D 06:20`,
    { departAt: '00:15' },
  );

  expect(journeys).toEqual(['A 06:00 L1 B 06:05, B 06:10 L2 D 06:20']);
});

it('offers one way to reach the same train', async () => {
  const journeys = await findJourneys(
    `L1  A 08:20  B 08:25
     R1  B 08:30  C 08:35  E 08:40  F 08:45  D 08:50`,
    { maxWalkMin: 20 },
  );

  expect(journeys).toEqual(['A 08:20 L1 B 08:25, B 08:30 R1 D 08:50']);
});

it('offers one of two parallel lines that show the same times', async () => {
  const journeys = await findJourneys(`
    L1  A 08:00:10  B 08:05  D 08:15:10
    L2  A 08:00:40  B 08:06  D 08:15:40`);

  expect(journeys).toEqual(['A 08:00:40 L2 D 08:15:40']);
});

it('drops a change that arrives seconds sooner, although it is the earliest arrival', async () => {
  const journeys = await findJourneys(`
    L1  A 08:00  B 08:05  C 08:10  D 08:15:50
    L2  B 08:08  C 08:11  D 08:15:10`);

  expect(journeys).toEqual(['A 08:00 L1 D 08:15:50']);
});

it('rides one slow stop when the walk would exceed maxWalkMin', async () => {
  const journeys = await findJourneys('L1  A 08:00  B 08:25', { to: 'B', maxWalkMin: 15 });

  expect(journeys).toEqual(['A 08:00 L1 B 08:25']);
});

it('walks between two rides instead of riding one slow stop', async () => {
  const journeys = await findJourneys(
    `L1  A 08:00  F 08:03  B 08:05
     L2  B 08:10  C 08:30
     L3  C 08:35  E 08:38  D 08:40`,
    { maxWalkMin: 20 },
  );

  expect(journeys).toEqual(['A 08:00 L1 B 08:05, walk C, C 08:35 L3 D 08:40']);
});

const LONG_WAY_TIMETABLE = `
  L1  A 08:00  B 08:10  D 08:20
  L2  A 08:30  C 09:00  D 09:30
  L1  A 09:20  B 09:30  D 09:40`;

it('drops a long way round that gains little on a later departure', async () => {
  const journeys = await findJourneys(LONG_WAY_TIMETABLE);

  expect(journeys).toEqual(['A 08:00 L1 D 08:20', 'A 09:20 L1 D 09:40']);
});

it('lists a long way round second when it is the earliest arrival', async () => {
  const journeys = await findJourneys(LONG_WAY_TIMETABLE, { departAt: '08:05' });

  expect(journeys.slice(0, 2)).toEqual(['A 09:20 L1 D 09:40', 'A 08:30 L2 D 09:30']);
});

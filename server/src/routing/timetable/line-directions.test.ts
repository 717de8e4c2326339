import { expect, it } from 'vitest';
import { parseTimetable } from '../../../test/support/timetable.ts';
import { listLineDirections } from './line-directions.ts';

async function listDiagrams(text) {
  const timetable = await parseTimetable(text);
  return listLineDirections(timetable, timetable.lines[0]).map(({ stops }) =>
    stops.map(({ stop, isBranch }) => (isBranch ? `(${stop.name})` : stop.name)).join(' '),
  );
}

it('separates the two directions of a feed without direction_id', async () => {
  const diagrams = await listDiagrams(`
    L1  A 08:00  B 08:10  C 08:20
    L1  C 09:00  B 09:10  A 09:20
  `);

  expect(diagrams).toEqual(['A B C', 'C B A']);
});

it('merges branches and short trips into the main pattern', async () => {
  const diagrams = await listDiagrams(`
    L1  A 08:00  B 08:10  C 08:20  D 08:30
    L1  A 09:00  X 09:10  C 09:20
    L1  C 10:00  Y 10:10
  `);

  expect(diagrams).toEqual(['A B (X) C D (Y)']);
});

it('omits a stop that fewer than 5% of the trips serve', async () => {
  const diagrams = await listDiagrams(
    `${'L1  A 08:00  B 08:10\n'.repeat(20)}L1  B 23:00  Depot 23:10`,
  );

  expect(diagrams).toEqual(['A B']);
});

import { expect, it } from 'vitest';
import { createLineSearch } from './line-search.ts';

const searchLines = createLineSearch(
  [
    { shortName: '10', longName: 'Gare - Saint-Étienne', mode: 'bus' },
    { shortName: '1', longName: 'Beaujoire - Jamet', mode: 'tram' },
    { shortName: 'C1', longName: 'Haluchère - Gare', mode: 'bus' },
  ].map((line) => ({ ...line, agencyName: 'Naolib' })),
);

it.each([
  ['', ['10', '1', 'C1']],
  ['1', ['1', '10']],
  ['tram 1', ['1']],
  ['ligne c1', ['C1']],
  ['haluchere', ['C1']],
  ['st etienne', ['10']],
  ['airport', []],
])('answers "%s" with %j', (query, expected) => {
  expect(searchLines(query).map((line) => line.shortName)).toEqual(expected);
});

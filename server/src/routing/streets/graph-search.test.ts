import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseStreetMap, STREET } from '../../../test/support/osm-map.ts';
import { getDistanceMeters, getPathLengthMeters } from '../geo.ts';

const DRAWING = `
  A    B      C   D
   E      F  G      H
  I   J        K   L`;
const WAY_NAMES = 'AB BC CD EF FG GH IJ JK KL AE EI BF FJ CG GK DH HL'.split(' ');
const LETTERS = [...'ABCDEFGHIJKL'];
const SETTINGS = { seed: 1, numRuns: 150 };

const letter = fc.constantFrom(...LETTERS);

function generateWays(tagOptions) {
  return fc.record(
    Object.fromEntries(WAY_NAMES.map((name) => [name, fc.constantFrom(...tagOptions)])),
  );
}

/** Bellman-Ford over the drawing, independent of the street graph. Stairs take twice as long. */
function computeWalkSeconds(points, ways, from, to) {
  const seconds = Object.fromEntries(LETTERS.map((name) => [name, name === from ? 0 : Infinity]));
  for (let round = 0; round < LETTERS.length; round++) {
    for (const [[first, second], tags] of Object.entries(ways)) {
      const waySeconds =
        getDistanceMeters(points[first], points[second]) * (tags.highway === 'steps' ? 1.5 : 0.75);
      seconds[first] = Math.min(seconds[first], seconds[second] + waySeconds);
      seconds[second] = Math.min(seconds[second], seconds[first] + waySeconds);
    }
  }
  return seconds[to];
}

it('finds the same walking time as a brute-force search', () => {
  const ways = generateWays([STREET, { highway: 'footway' }, { highway: 'steps' }]);
  fc.assert(
    fc.property(ways, letter, letter, (ways, from, to) => {
      const { router, points, findPath } = parseStreetMap(DRAWING, { ways });
      fc.pre([from, to].every((name) => router.linkPoint(points[name], 'walk')?.offsetMeters < 1));

      const errorSeconds =
        findPath(from, to, 'walk').durationSeconds - computeWalkSeconds(points, ways, from, to);

      expect(Math.abs(errorSeconds)).toBeLessThan(1);
    }),
    SETTINGS,
  );
});

it.each(['walk', 'bike', 'car'])(
  'gives one %s duration by A*, forward and reverse search',
  (profile) => {
    const ways = generateWays([
      STREET,
      { highway: 'primary' },
      { ...STREET, oneway: 'yes' },
      { highway: 'secondary', oneway: '-1' },
    ]);
    fc.assert(
      fc.property(ways, letter, letter, (ways, from, to) => {
        const { router, points, findPath } = parseStreetMap(DRAWING, { ways });
        const expected = findPath(from, to, profile);
        fc.pre(expected !== null);

        for (const [direction, point, target] of [
          ['forward', from, to],
          ['reverse', to, from],
        ]) {
          const targets = router.linkTargets([points[target]], profile);
          const query = { point: points[point], direction, targets, maxDurationSeconds: 3600 };
          const path = router.searchTargets(query).getPath(0);

          expect(Math.abs(path.durationSeconds - expected.durationSeconds)).toBeLessThanOrEqual(1);
          expect(Math.abs(path.distanceMeters - getPathLengthMeters(path.geometry))).toBeLessThan(
            1,
          );
        }
      }),
      SETTINGS,
    );
  },
);

import { expect, it } from 'vitest';
import { parseStreetMap, STREET } from '../../../test/support/osm-map.ts';

function createJunction(restriction) {
  return parseStreetMap(
    `
         G
         D----E
    A----B----C`,
    {
      ways: { AB: STREET, BC: STREET, BD: STREET, CED: STREET, DG: STREET },
      relations: [{ type: 'restriction', ...restriction }],
    },
  );
}

const NO_LEFT_TURN = { restriction: 'no_left_turn', members: { AB: 'from', B: 'via', BD: 'to' } };

it('drives round the block instead of making a forbidden turn', () => {
  expect(createJunction(NO_LEFT_TURN).findRoute('A', 'G', 'car')).toBe('ABCEDG');
});

it('allows the opposite turn', () => {
  expect(createJunction(NO_LEFT_TURN).findRoute('G', 'A', 'car')).toBe('GDBA');
});

it('forbids every turn but the mandatory one', () => {
  const { findRoute } = createJunction({
    restriction: 'only_straight_on',
    members: { AB: 'from', B: 'via', BC: 'to' },
  });

  expect(findRoute('A', 'G', 'car')).toBe('ABCEDG');
});

it('forbids a sequence through a via way, but not its beginning', () => {
  const { findRoute } = createJunction({
    restriction: 'no_left_turn',
    members: { AB: 'from', BD: 'via', DG: 'to' },
  });

  expect([findRoute('A', 'G', 'car'), findRoute('A', 'D', 'car')]).toEqual(['ABCEDG', 'ABD']);
});

it('applies a restriction to a search from the destination', () => {
  const { router, points, formatGeometry } = createJunction(NO_LEFT_TURN);

  const search = router.searchTargets({
    point: points.G,
    direction: 'reverse',
    targets: router.linkTargets([points.A], 'car'),
    maxDurationSeconds: 600,
  });

  expect(formatGeometry(search.getPath(0).geometry)).toBe('ABCEDG');
});

it('ignores a restriction that exempts cars', () => {
  const { findRoute } = createJunction({ ...NO_LEFT_TURN, except: 'bicycle;motorcar' });

  expect(findRoute('A', 'G', 'car')).toBe('ABDG');
});

it('ignores a mandatory turn into a way that the extract lacks', () => {
  const { findRoute } = createJunction({
    restriction: 'only_right_turn',
    members: { AB: 'from', B: 'via', BZ: 'to' },
  });

  expect(findRoute('A', 'G', 'car')).toBe('ABDG');
});

import tokens from '@vialo/design-tokens/tokens.json';

import { getContrastRatio, getReadableTextColor } from './color';

const MIN_TEXT_CONTRAST = 4.5;
const ACCENT_NAMES = ['brand', 'success', 'warning', 'danger'] as const;

it('computes the WCAG ratio of black on white as 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each([
  ['#007A45', '#FFFFFF'],
  ['#FFCD1C', '#14171F'],
  ['#0BBBEF', '#14171F'],
])('writes on the line colour %s in %s', (fillColor, expected) => {
  expect(getReadableTextColor(fillColor)).toBe(expected);
});

describe.each(['light', 'dark'] as const)('the %s tokens', (scheme) => {
  const colors = tokens.colors[scheme];

  it.each(['text', 'text-secondary', ...ACCENT_NAMES] as const)(
    'keep %s readable on every surface',
    (name) => {
      const ratios = [colors.background, colors.surface, colors['surface-muted']].map((surface) =>
        getContrastRatio(colors[name], surface),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(ACCENT_NAMES)('keep %s readable on its subtle variant', (name) => {
    expect(getContrastRatio(colors[name], colors[`${name}-subtle`])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

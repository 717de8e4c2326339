import tokens from '@vialo/design-tokens/tokens.json';

import { getPinAppearance } from './pinAppearance';

const { danger, warning } = tokens.colors.light;

describe('getPinAppearance', () => {
  it.each([
    ['bike', 4, tokens.modes.bike],
    ['bike', 3, warning],
    ['dock', 1, warning],
    ['bike', 0, danger],
    ['car', 1, tokens.modes.car],
    ['car_park', 0, danger],
  ] as const)('fills a %s pin that counts %i with %s', (kind, count, expectedColor) => {
    expect(getPinAppearance({ id: '1', lat: 0, lon: 0, kind, count }).fillColor).toBe(
      expectedColor,
    );
  });
});

import { buildSession, toUtcString } from '@test/mobilityBuilders';

import { estimateExtendedPriceCents } from './extensionEstimate';

it.each([
  ['12:01', 1575],
  ['13:00', 1800],
  ['19:00', null],
])('estimates 3 h at 1350 cents, extended from 12:00 to %s, as %s', (time, expectedCents) => {
  const tariff = { intervalMin: 30, dailyMaxCents: 4500 };
  const endAt = new Date(toUtcString(time));

  expect(estimateExtendedPriceCents(buildSession('car'), endAt, tariff)).toBe(expectedCents);
});

import { addSeconds } from 'date-fns';

import { buildSession, dropOffLocation, pickupLocation, toUtcString } from '@test/mobilityBuilders';
import { TEST_NOW } from '@test/testRegion';

import { getPickupEtaMin, isSessionForLeg } from './sessionState';

it.each([
  [-90, 3],
  [59, 3],
  [60, 2],
  [299, 0],
  [300, null],
])('%d s after an ETA of 3 min, the ETA is %s', (ageSeconds, expectedEtaMin) => {
  const session = buildSession('taxi', { tracking: { etaMin: 3, position: null } });

  expect(getPickupEtaMin(session, addSeconds(TEST_NOW, ageSeconds), 5)).toBe(expectedEtaMin);
});

const morning = { startAt: toUtcString('09:10'), endAt: toUtcString('09:30') };
const evening = { startAt: toUtcString('18:10'), endAt: toUtcString('18:30') };

it.each([
  ['bike', { bike: { fromStationId: '1' } }, true],
  ['bike', { bike: { fromStationId: '2' } }, false],
  ['car', { ...morning, car: { stationId: '1' } }, true],
  ['car', { ...evening, car: { stationId: '1' } }, false],
  ['taxi', { to: dropOffLocation }, true],
  ['taxi', { to: pickupLocation }, false],
  ['carpool', morning, true],
  ['carpool', evening, false],
  ['carpool', { ...morning, bookable: 'ticket' }, false],
])('matches a %s session with the leg %j: %s', (service, leg, expected) => {
  expect(isSessionForLeg(buildSession(service), { bookable: service, ...leg })).toBe(expected);
});

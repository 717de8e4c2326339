import { expect, it } from 'vitest';
import { createSource, encodeEntities } from '../../test/support/gtfs-realtime.ts';
import { parseTime, parseTimetable } from '../../test/support/timetable.ts';
import { decodeAlerts } from './gtfs-alerts.ts';

const timetable = await parseTimetable(`
  R1  A.1 08:00  B 08:10
  L1  B 08:15  C 08:20
`);

function decodeAlert(fields) {
  const alert = { informedEntity: [{ routeId: 'L1' }], ...fields };
  return decodeAlerts(encodeEntities([{ alert }]), createSource(timetable));
}

it('reads the texts and an open-ended period', () => {
  const { alerts } = decodeAlert({
    headerText: { translation: [{ text: 'Travaux', language: 'fr' }, { text: 'Works' }] },
    activePeriod: [{ start: parseTime('08:00') }],
  });

  expect(alerts).toMatchObject([
    {
      id: 'test:e1',
      title: [
        { text: 'Travaux', language: 'fr' },
        { text: 'Works', language: null },
      ],
      body: [],
      activePeriods: [{ startAt: new Date('2026-12-01T08:00+01:00'), endAt: null }],
    },
  ]);
});

it.each([
  [{ stopId: 'A.1' }, [], ['test:A']],
  [{ routeId: 'L1', stopId: 'B' }, ['test:L1'], ['test:B']],
  [{ trip: { tripId: 't1' } }, ['test:R1'], []],
  [{ routeType: 2 }, ['test:R1'], []],
  [{ agencyId: 'city' }, ['test:R1', 'test:L1'], []],
  [{ agencyId: 'city', stopId: 'C' }, [], ['test:C']],
])('resolves the selector %j', (selector, lineIds, stopIds) => {
  expect(decodeAlert({ informedEntity: [selector] }).alerts).toMatchObject([{ lineIds, stopIds }]);
});

it.each([{ routeId: 'unknown' }, { agencyId: 'unknown' }, {}])(
  'counts the selector %j as unmatched',
  (selector) => {
    expect(decodeAlert({ informedEntity: [selector] })).toMatchObject({
      alerts: [],
      unmatchedCount: 1,
    });
  },
);

it.each([
  [{ severityLevel: 'INFO', effect: 'NO_SERVICE' }, 'info'],
  [{ effect: 'NO_SERVICE' }, 'severe'],
  [{ effect: 'ADDITIONAL_SERVICE' }, 'info'],
  [{}, 'warning'],
])('rates %j as %s', (fields, severity) => {
  expect(decodeAlert(fields).alerts).toMatchObject([{ severity }]);
});

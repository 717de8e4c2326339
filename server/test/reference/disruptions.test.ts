import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { prepareRegion } from '../../dev/prepare-region.ts';
import { getReferencePath } from '../../dev/reference-data.ts';
import { convertAlert } from '../../src/modules/disruptions/convert-alert.ts';
import { toDisruptionResponse } from '../../src/modules/disruptions/disruptions.ts';
import { disruptionSchema } from '../../src/modules/disruptions/schemas.ts';
import { decodeAlerts } from '../../src/realtime/gtfs-alerts.ts';
import { loadRegion } from '../../src/region/region-file.ts';

const CAPTURE_TIME = new Date(1_791_795_832_000);

const { timetable } = await loadRegion(await prepareRegion(getReferencePath('nantes/region.json')));
const bytes = await readFile(getReferencePath('gtfs-rt/naolib-alerts.pb'));
const { alerts } = decodeAlerts(bytes, { timetable, feedId: 'naolib', now: CAPTURE_TIME });
const disruptions = alerts
  .flatMap((alert) => convertAlert(alert, CAPTURE_TIME) ?? [])
  .map((disruption) => disruptionSchema.encode(toDisruptionResponse(timetable, disruption, 'en')));

it('converts every matched Naolib alert that has a text', () => {
  const expectedCount = alerts.filter(({ title, body }) => title.length + body.length > 0).length;

  expect(expectedCount).toBeGreaterThan(20);
  expect(disruptions).toHaveLength(expectedCount);
});

it('leaves no HTML tag or entity in a title or body', () => {
  expect(disruptions.filter(({ title, body }) => /<\/?\w+[^>]*>|&\w+;/.test(title + body))).toEqual(
    [],
  );
});

it('keeps the lines, period and line breaks of a diversion', () => {
  expect(disruptions.find(({ title }) => title.startsWith('Travaux quais Langlois'))).toMatchObject(
    {
      lines: [{ shortName: '50' }, { shortName: '81' }],
      startAt: '2026-08-31T03:00:00.000Z',
      body: expect.stringContaining('30 juillet 2027\n\nTravaux de voirie'),
    },
  );
});

import { describe, expect, it } from 'vitest';
import { getDistanceMeters } from '../../src/routing/geo.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context, clock } = await createTestApp();

async function getLiveLine(lineId) {
  await context.liveData.refresh();
  return (await app.inject(`/lines/${lineId}`)).json();
}

it('finds a line by its mode and name', async () => {
  const response = await app.inject({ url: '/lines', query: { query: 'tram 2' } });

  expect(response.json().lines).toMatchObject([{ id: 'belrive:2', shortName: '2', mode: 'tram' }]);
});

describe('GET /lines/{id}', () => {
  it('lists both directions from terminus to terminus', async () => {
    const { directions } = await getLiveLine('belrive:1');

    expect(
      directions.map(({ headsign, stops }) => [stops[0].name, stops.at(-1).name, headsign]),
    ).toEqual([
      ['Université', 'Grand Sud', 'Grand Sud'],
      ['Grand Sud', 'Université', 'Université'],
    ]);
  });

  it("gives each stop but the last its direction's next departure", async () => {
    const [{ stops }] = (await getLiveLine('belrive:1')).directions;

    const departure = { line: '1', direction: 'Grand Sud', isRealtime: true };
    expect(stops.map((stop) => stop.nextDeparture)).toMatchObject([
      ...stops.slice(1).map(() => departure),
      null,
    ]);
  });

  it('moves its vehicles between polls', async () => {
    const [before] = (await getLiveLine('belrive:1')).directions;
    clock.set('2027-03-16T08:42:00+01:00');

    const [after] = (await getLiveLine('belrive:1')).directions;

    const vehicle = before.vehicles.at(-1);
    const distanceMeters = getDistanceMeters(
      vehicle,
      after.vehicles.find(({ id }) => id === vehicle.id),
    );
    expect(distanceMeters).toBeGreaterThan(50);
    expect(distanceMeters).toBeLessThan(1000);
  });

  it('marks the stop that an alert closes as not served', async () => {
    await context.liveData.refresh('alerts');
    const { lineIds, stopIds } = context.liveData
      .getAlerts()
      .find(({ id }) => id === 'belrive:stop-closure');

    const [{ stops }] = (await getLiveLine(lineIds[0])).directions;

    expect(stops.filter((stop) => stop.nextDeparture?.isCancelled).map((stop) => stop.id)).toEqual(
      stopIds,
    );
  });

  it('answers 404 for an unknown line', async () => {
    expect((await app.inject('/lines/unknown')).json()).toMatchObject({
      status: 404,
      code: 'line_not_found',
    });
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { createTestApp } from '../support/test-app.ts';

const { app, context, clock, simulators } = await createTestApp();

const MAIN_STATION = 'trains:gare-de-belrive';
// It leaves the main station at 09:11, from platform 1.
const TRAIN_ID = 'trains:TER1-0-daily-0900';

async function runScenario(id, values = {}) {
  await simulators.gtfsRealtime.scenarios.find((scenario) => scenario.id === id).run(values);
  await context.liveData.refresh('trip_updates');
}

async function listDepartures(stopId, query) {
  return (await app.inject({ url: `/stops/${stopId}/departures`, query })).json().departures;
}

async function findTrainDeparture() {
  const departures = await listDepartures(MAIN_STATION, { mode: 'train' });
  return departures.find((departure) => departure.tripId === TRAIN_ID);
}

function listDistinctValues(rows, key) {
  return [...new Set(rows.map((row) => row[key]))].sort();
}

beforeEach(() => runScenario('reset-trips'));

describe('GET /stops/{id}', () => {
  it("returns the whole station for any feed's ID", async () => {
    const stop = (await app.inject('/stops/belrive:gare-de-belrive')).json();

    expect(stop).toMatchObject({
      id: MAIN_STATION,
      name: 'Gare de Belrive',
      modes: ['train', 'tram', 'bus', 'coach'],
    });
    expect(stop.lines.find((line) => line.id === 'belrive:1').directions.sort()).toEqual([
      'Grand Sud',
      'Université',
    ]);
  });

  it.each(['', '/departures', '/arrivals'])('answers 404 for /stops/unknown%s', async (path) => {
    const response = await app.inject(`/stops/unknown${path}`);

    expect(response.json()).toMatchObject({ status: 404, code: 'stop_not_found' });
  });
});

describe('GET /stops/{id}/departures', () => {
  it("shows a delayed train's platform and both times", async () => {
    await runScenario('delay-trip', { tripId: TRAIN_ID, minutes: '4' });

    expect(await findTrainDeparture()).toMatchObject({
      scheduledAt: '2027-03-16T08:11:00.000Z',
      expectedAt: '2027-03-16T08:15:00.000Z',
      platform: '1',
      isRealtime: true,
      isCancelled: false,
    });
  });

  it('keeps a cancelled train listed', async () => {
    await runScenario('cancel-trip');

    const [departure] = await listDepartures(MAIN_STATION, { mode: 'train' });

    expect(departure).toMatchObject({ mode: 'train', isCancelled: true });
  });

  it('shows a changed platform', async () => {
    clock.set('2027-03-16T09:09:00+01:00');
    await runScenario('change-platform', { tripId: TRAIN_ID });

    expect(await findTrainDeparture()).toMatchObject({ platform: '2', isPlatformChanged: true });
  });

  it('returns to the schedule when live data is older than 5 minutes', async () => {
    await runScenario('delay-trip', { tripId: TRAIN_ID, minutes: '4' });

    clock.set('2027-03-16T08:46:01+01:00');

    expect(await findTrainDeparture()).toMatchObject({
      expectedAt: '2027-03-16T08:11:00.000Z',
      isRealtime: false,
    });
  });

  it('merges all feeds in order of expected time', async () => {
    const departures = await listDepartures(MAIN_STATION, { limit: 200 });

    const times = departures.map((departure) => departure.expectedAt);
    expect(listDistinctValues(departures, 'mode')).toEqual(['bus', 'coach', 'train', 'tram']);
    expect(times).toEqual(times.toSorted());
  });

  it('has no live data for coaches', async () => {
    const departures = await listDepartures(MAIN_STATION, { mode: 'coach' });

    expect(listDistinctValues(departures, 'isRealtime')).toEqual([false]);
  });

  it('applies dateTime, limit and lineId', async () => {
    const query = { dateTime: '2030-06-01T12:00:00+02:00', limit: 3, lineId: 'belrive:2' };

    const departures = await listDepartures('belrive:republique', query);

    const expectedRow = {
      line: '2',
      serviceDate: '2030-06-01',
      scheduledAt: expect.stringContaining('T10:'),
    };
    expect(departures).toMatchObject([expectedRow, expectedRow, expectedRow]);
  });

  it.each([{ limit: 0 }, { limit: 501 }, { dateTime: '2027-02-30T08:00:00Z' }, { mode: 'plane' }])(
    'rejects %j',
    async (query) => {
      const response = await app.inject({ url: `/stops/${MAIN_STATION}/departures`, query });

      expect(response.statusCode).toBe(400);
    },
  );
});

it('lists arrivals at a terminus with their origin', async () => {
  const response = await app.inject('/stops/belrive:grand-sud/arrivals?lineId=belrive:1&limit=1');

  expect(response.json().arrivals).toMatchObject([
    { origin: 'Université', direction: 'Grand Sud' },
  ]);
});

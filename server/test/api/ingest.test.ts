import { addMinutes } from 'date-fns';
import { afterEach, describe, expect, it } from 'vitest';
import { carParks, incidents, roadSpeeds } from '../../src/db/schema/road-data.ts';
import { createTestApp, TEST_START_TIME } from '../support/test-app.ts';

const { app, context, clock } = await createTestApp();
const headers = { authorization: `Bearer ${context.config.INGEST_TOKEN}` };

const CAR_PARK = {
  id: 'halles',
  name: 'Halles',
  lat: 47,
  lon: 2,
  free: 112,
  capacity: 400,
  updatedAt: getTime(0),
};
const INCIDENT = {
  id: '1',
  type: 'accident',
  road: 'Quai Sud',
  text: 'Voie fermée',
  lat: 47,
  lon: 2,
  startAt: getTime(-10),
};
const SPEED = { wayId: context.region.mainRoads[0].wayId, direction: 'forward', speedKph: 5 };

function getTime(offsetMinutes) {
  return addMinutes(TEST_START_TIME, offsetMinutes).toISOString();
}

function putBatch(resource, payload) {
  return app.inject({ method: 'PUT', url: `/ingest/${resource}`, headers, payload });
}

function putCarParks(...overrides) {
  return putBatch('car-parks', {
    carParks: overrides.map((fields) => ({ ...CAR_PARK, ...fields })),
  });
}

function putIncident(fields = {}) {
  return putBatch('incidents', { incidents: [{ ...INCIDENT, ...fields }] });
}

function putSpeeds(speeds, updatedAt = getTime(0)) {
  return putBatch('road-speeds', { updatedAt, speeds });
}

async function listCarParks() {
  return (await app.inject('/nearby?lat=47&lon=2&kinds=car_park,park_and_ride')).json().places;
}

async function getTraffic() {
  return (await app.inject('/traffic')).json();
}

afterEach(async () => {
  for (const table of [carParks, incidents, roadSpeeds]) await context.database.delete(table);
  for (const kind of ['car_parks', 'incidents', 'road_speeds'])
    await context.liveData.refresh(kind);
});

describe('ingest authentication', () => {
  it.each([
    'PUT car-parks',
    'DELETE car-parks/1',
    'PUT road-speeds',
    'PUT incidents',
    'DELETE incidents/1',
  ])('refuses %s with another token', async (route) => {
    const [method, path] = route.split(' ');

    const response = await app.inject({
      method,
      url: `/ingest/${path}`,
      headers: { authorization: 'Bearer other' },
    });

    expect(response.json()).toMatchObject({ status: 401, code: 'unauthenticated' });
  });
});

describe('before anything is ingested', () => {
  it('has no traffic', async () => {
    expect(await getTraffic()).toEqual({ updatedAt: null, segments: [], incidents: [] });
  });

  it('does not offer car parks as a kind of place', async () => {
    const response = await app.inject('/nearby?lat=47&lon=2');

    expect(response.json().availableKinds).toEqual(['stop', 'poi', 'bike_station', 'car_station']);
  });
});

describe('car parks', () => {
  it('publishes a count with its time and the park-and-ride flag', async () => {
    await putCarParks({ isParkAndRide: true, updatedAt: getTime(-7) });

    expect(await listCarParks()).toMatchObject([
      { kind: 'park_and_ride', free: 112, capacity: 400, updatedAt: getTime(-7) },
    ]);
  });

  it('keeps the newest count when requests arrive out of order', async () => {
    await putCarParks({ free: 3, updatedAt: getTime(-3) });
    await putCarParks({ free: 1, updatedAt: getTime(-1) });
    await putCarParks({ free: 2, updatedAt: getTime(-2) });

    expect(await listCarParks()).toMatchObject([{ free: 1 }]);
  });

  it('offers no spaces in a closed car park', async () => {
    await putCarParks({ isOpen: false });

    expect(await listCarParks()).toMatchObject([{ free: 0, isOpen: false }]);
  });

  it('accepts a sender whose clock is a minute ahead', async () => {
    await putCarParks({ updatedAt: getTime(1) });

    expect(await listCarParks()).toMatchObject([{ updatedAt: getTime(0) }]);
  });

  it.each([
    [{ id: 'other', free: 401 }, 'carParks/1/free must not exceed capacity'],
    [{ id: 'other', parkAndRide: true }, 'parkAndRide'],
    [{ id: 'other', updatedAt: getTime(60) }, 'is later than the server time'],
    [{}, 'id="halles" occurs twice'],
  ])('stores nothing from a batch with %j', async (fields, expectedDetail) => {
    const response = await putCarParks({}, fields);

    expect(response.json()).toMatchObject({
      status: 400,
      detail: expect.stringContaining(expectedDetail),
    });
    expect(await context.database.$count(carParks)).toBe(0);
  });

  it('deletes one car park', async () => {
    await putCarParks({}, { id: 'other' });

    await app.inject({ method: 'DELETE', url: '/ingest/car-parks/halles', headers });

    expect(await listCarParks()).toMatchObject([{ id: 'other' }]);
  });
});

describe('road speeds', () => {
  it('publishes known ways and reports unknown ones', async () => {
    const response = await putSpeeds([SPEED, { ...SPEED, wayId: 9_000_000_000 }]);

    expect(response.json()).toEqual({ unmatchedWayIds: [9_000_000_000] });
    expect(await getTraffic()).toMatchObject({
      updatedAt: getTime(0),
      segments: [{ level: 'jammed' }],
    });
  });

  it('keeps the newest speed when requests arrive out of order', async () => {
    await putSpeeds([SPEED], getTime(-3));
    await putSpeeds([{ ...SPEED, speedKph: 50 }], getTime(-1));
    await putSpeeds([SPEED], getTime(-2));

    expect((await getTraffic()).segments).toMatchObject([{ level: 'fluid' }]);
  });

  it('drops a sensor that stopped reporting while others continue', async () => {
    await putSpeeds([SPEED], getTime(-6));
    await putSpeeds([{ ...SPEED, direction: 'backward', speedKph: 50 }]);

    expect((await getTraffic()).segments).toMatchObject([{ level: 'fluid' }]);
  });

  it.each([
    [60, 1],
    [61, 0],
  ])('after %i minutes without data shows %i segments', async (ageMinutes, expectedCount) => {
    await putSpeeds([SPEED], getTime(-ageMinutes));

    const traffic = await getTraffic();

    expect(traffic.segments).toHaveLength(expectedCount);
    expect(traffic.updatedAt).toBe(getTime(-ageMinutes));
  });
});

describe('incidents', () => {
  it('publishes plain text in both languages', async () => {
    await putIncident();

    expect((await getTraffic()).incidents).toEqual([
      {
        ...INCIDENT,
        id: 'ingest:1',
        text: { en: 'Voie fermée', fr: 'Voie fermée' },
        delayMin: null,
        endAt: null,
      },
    ]);
  });

  it('replaces the incident that has the same ID', async () => {
    await putIncident();

    await putIncident({ delayMin: 9 });

    expect((await getTraffic()).incidents).toMatchObject([{ delayMin: 9 }]);
  });

  it.each([
    [9, 0],
    [10, 1],
    [19, 1],
    [20, 0],
  ])(
    'at minute %i lists %i incidents that last from minute 10 to 20',
    async (minute, expectedCount) => {
      await putIncident({ startAt: getTime(10), endAt: getTime(20) });

      clock.set(getTime(minute));

      expect((await getTraffic()).incidents).toHaveLength(expectedCount);
    },
  );

  it('refuses an end before the start', async () => {
    const response = await putIncident({ endAt: getTime(-11) });

    expect(response.json().detail).toContain('endAt must not precede startAt');
  });

  it('deletes an incident', async () => {
    await putIncident();

    await app.inject({ method: 'DELETE', url: '/ingest/incidents/1', headers });

    expect((await getTraffic()).incidents).toEqual([]);
  });
});

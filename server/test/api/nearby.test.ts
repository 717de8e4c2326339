import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestApp } from '../support/test-app.ts';

const { app, context, clock, simulators, faults } = await createTestApp();
await simulators.ingest.pushAll();

function requestNearby(query = {}) {
  return app.inject({ url: '/nearby', query: { lat: 47, lon: 2, ...query } });
}

async function listPlaces(query) {
  return (await requestNearby(query)).json().places;
}

async function getNearestBikeStation() {
  return (await listPlaces({ kinds: 'bike_station' }))[0];
}

describe('GET /nearby', () => {
  it('lists the places of every kind within the radius, nearest first', async () => {
    const places = await listPlaces({ radiusMeters: 120 });

    expect(places.map(({ kind, name }) => `${kind} ${name}`)).toEqual([
      'stop République',
      'bike_station République',
      'car_station République',
      'poi Square Edmond Aubry',
      'car_park Parking République',
      'poi Hôtel de Ville',
    ]);
  });

  it("lists a stop's modes and lines", async () => {
    const [stop] = await listPlaces({ kinds: 'stop' });

    expect(stop).toMatchObject({ id: 'belrive:republique', modes: ['tram', 'bus'] });
    expect(stop.lines[0]).toMatchObject({ shortName: '1', color: '#007A45' });
  });

  it('applies the limit to each requested kind', async () => {
    const places = await listPlaces({ kinds: 'stop,park_and_ride', radiusMeters: 5000, limit: 2 });

    expect(places.map(({ kind }) => kind)).toEqual([
      'stop',
      'stop',
      'park_and_ride',
      'park_and_ride',
    ]);
  });

  it("gives no places outside the region, but still the region's kinds", async () => {
    const response = await requestNearby({ lat: 10, lon: 10 });

    expect(response.json()).toEqual({
      places: [],
      availableKinds: ['stop', 'poi', 'bike_station', 'car_station', 'car_park', 'park_and_ride'],
    });
  });

  it('counts one bike fewer and one dock more after a bike is taken', async () => {
    simulators.gbfs.inventories.bike.takeVehicle('101');
    onTestFinished(() => simulators.gbfs.inventories.bike.returnVehicle('101', '1'));

    await context.liveData.refresh('bike_stations');

    expect(await getNearestBikeStation()).toMatchObject({ bikes: 8, docks: 8 });
  });

  it('keeps the last counts and their time while the GBFS source is down', async () => {
    await context.liveData.refresh('bike_stations');
    const updatedAt = clock.now().toISOString();
    faults.set('gbfs', { mode: 'fail' });
    clock.advance(10 * 60_000);

    await context.liveData.refresh('bike_stations');

    expect(await getNearestBikeStation()).toMatchObject({ bikes: 9, docks: 7, updatedAt });
  });

  it.each([
    { lat: 91 },
    { lon: 'east' },
    { kinds: 'stop,castle' },
    { radiusMeters: 0 },
    { limit: 1001 },
  ])('refuses %j and names the parameter', async (query) => {
    const response = await requestNearby(query);

    expect(response.json()).toMatchObject({
      status: 400,
      detail: expect.stringContaining(Object.keys(query)[0]),
    });
  });
});

import { expect, it } from 'vitest';
import { createTestApp } from '../support/test-app.ts';

const { app } = await createTestApp();
const VALMONT = { lat: '47.04562', lon: '2.2491' };

async function searchLocations(query, position = {}) {
  const response = await app.inject({ url: '/geocoding/search', query: { query, ...position } });
  return response.json().results;
}

it('favours the centre of the region when no position is given', async () => {
  const [result] = await searchLocations('12 av victor hugo');

  expect(result).toMatchObject({
    kind: 'address',
    name: '12 Avenue Victor Hugo',
    locality: 'Belrive',
    distanceMeters: null,
  });
});

it('reads empty lat and lon parameters as no position', async () => {
  const [result] = await searchLocations('12 av victor hugo', { lat: '', lon: '' });

  expect(result).toMatchObject({ locality: 'Belrive', distanceMeters: null });
});

it("favours the traveller's position and gives the distance from it", async () => {
  const [result] = await searchLocations('12 av victor hugo', VALMONT);

  expect(result.locality).toBe('Valmont');
  expect(result.distanceMeters).toBeLessThan(100);
});

it('gives a stop its modes and line badges', async () => {
  const [result] = await searchLocations('gare');

  expect(result).toMatchObject({ kind: 'stop', name: 'Gare de Belrive' });
  expect(result.modes).toEqual(expect.arrayContaining(['train', 'tram']));
  expect(result.lines).toContainEqual(expect.objectContaining({ shortName: '1', mode: 'tram' }));
});

it('starts the badges of a stop with one line of each mode', async () => {
  const [{ lines }] = await searchLocations('gare');

  expect(lines.slice(0, 3).map(({ mode }) => mode)).toEqual(['train', 'tram', 'bus']);
});

it('gives a stop an ID that the stop route accepts', async () => {
  const [result] = await searchLocations('republique');

  const response = await app.inject(`/stops/${encodeURIComponent(result.id)}`);

  expect(response.json()).toMatchObject({ name: 'République' });
});

it('gives a point of interest its category and street', async () => {
  const results = await searchLocations('grand theatre');

  expect(results.find(({ kind }) => kind === 'poi')).toMatchObject({
    category: 'culture',
    address: expect.any(String),
  });
});

it('names the address at a position', async () => {
  const response = await app.inject({ url: '/geocoding/reverse', query: VALMONT });

  expect(response.json().result).toMatchObject({ kind: 'address', locality: 'Valmont' });
});

it('names nothing far from the region', async () => {
  const response = await app.inject('/geocoding/reverse?lat=0&lon=0');

  expect(response.json()).toEqual({ result: null });
});

it.each(['search', 'search?query=gare&lat=47', 'reverse?lat=91&lon=0'])(
  'rejects /geocoding/%s',
  async (url) => {
    expect((await app.inject(`/geocoding/${url}`)).statusCode).toBe(400);
  },
);

import { expect, it } from 'vitest';
import { getPointAt } from '../../src/routing/geo.ts';
import { prepareRegion } from '../../dev/prepare-region.ts';
import { getReferencePath } from '../../dev/reference-data.ts';
import { createGeocoder } from '../../src/region/geocoding/geocoder.ts';
import { loadRegion } from '../../src/region/region-file.ts';

const region = await loadRegion(await prepareRegion(getReferencePath('nantes/region.json')));
const geocoder = createGeocoder(region.geocoding, region.timetable.stations);
const findFirst = (query) => geocoder.searchLocations(query, region.center)[0];

it.each([
  ['gare de nantes', 'stop', /Nantes$/],
  ['rennes', 'stop', /^(Gare de )?Rennes$/],
  ['paris', 'stop', /Paris Montparnasse/],
  ['comerce', 'stop', /^Commerce$/],
  ['airport', 'stop', /^Aéroport$/],
  ['aeroport nantes', 'stop', /^Aéroport$/],
  ['rue lafayette', 'street', /^Rue La Fayette$/],
  ['neustrie bouguenais', 'stop', /^Neustrie$/],
  ['st etienne de montluc', 'town', /^Saint-Étienne-de-Montluc$/],
  ['12 crebilon nantes', 'address', /^12 Rue Crébillon$/],
  ['bd guisthau', 'street', /^Boulevard Gabriel Guist'Hau$/],
  ['cours des 50 otages', 'street', /^Cours des Cinquante Otages$/],
  ['musee darts', 'poi', /^Musée d'arts de Nantes$/],
  ['chateau', 'poi', /^Château des Ducs de Bretagne$/],
])('ranks the expected result first for "%s"', (query, kind, name) => {
  expect(findFirst(query)).toMatchObject({ kind, name: expect.stringMatching(name) });
});

it('finds every hundredth address by its own label', () => {
  const { houseNumbers, coordinates } = region.geocoding.addresses;
  expect(houseNumbers.length).toBeGreaterThan(54_000);

  for (let index = 0; index < houseNumbers.length; index += 100) {
    const address = geocoder.findLocationAt(getPointAt(coordinates, index));
    const [result] = geocoder.searchLocations(`${address.name} ${address.locality ?? ''}`, address);
    expect.soft(result?.id).toBe(address.id);
  }
});

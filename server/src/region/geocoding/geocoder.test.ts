import { describe, expect, it } from 'vitest';
import { parseOsmMap, STREET } from '../../../test/support/osm-map.ts';
import { buildGeocodingData } from './build-geocoding-data.ts';
import { createGeocoder } from './geocoder.ts';

const { osm, points } = parseOsmMap(
  `
                                  X
  A-a---b---c---B
  C-------------D    N
  E-------------F
  G-------------H     I---------J   K---------L R
  m
                                  Y`,
  {
    ways: {
      AB: { ...STREET, name: 'Rue Crébillon' },
      CD: { ...STREET, name: "Boulevard Gabriel Guist'Hau" },
      EF: { ...STREET, name: 'Avenue Saint-Étienne' },
      GH: { ...STREET, name: 'Rue du 14 Juillet' },
      IJ: { ...STREET, name: 'Rue de la Paix' },
      KL: { ...STREET, name: 'Rue de la Paix' },
      XY: {},
    },
    nodes: {
      a: { 'addr:housenumber': '12' },
      b: { 'addr:housenumber': '12B' },
      c: { 'addr:housenumber': '20' },
      G: { 'addr:housenumber': '3', 'addr:street': 'rue du 14 juillet' },
      H: { 'addr:housenumber': '5-7', 'addr:street': 'Rue du 14 Juillet' },
      m: { tourism: 'museum', name: 'Musée d’arts' },
      N: { place: 'city', name: 'Nantes' },
      R: { place: 'town', name: 'Rezé' },
    },
    relations: [
      {
        type: 'associatedStreet',
        name: 'Rue Crébillon',
        members: { a: 'house', b: 'house', c: 'house', z: 'house' },
      },
      {
        boundary: 'administrative',
        admin_level: '8',
        name: 'Rezé',
        members: { XY: 'outer', YZ: 'outer' },
      },
    ],
  },
);
const rennesStation = {
  id: 'rail:1',
  name: 'Rennes',
  aliases: ['Parvis Nord'],
  lat: 1,
  lon: 0,
  lineIndexes: [0],
  modes: ['train'],
};
const geocoder = createGeocoder(buildGeocodingData(osm), [rennesStation]);

const searchNames = (query) => geocoder.searchLocations(query, points.N).map(({ name }) => name);
const searchLocalities = (query, focus) =>
  geocoder.searchLocations(query, focus).map(({ locality }) => locality);

describe('search', () => {
  it.each([
    ['case and accents', 'RUE CREBILLON', 'Rue Crébillon'],
    ['an unfinished word', 'creb', 'Rue Crébillon'],
    ['a missing letter', 'crebilon', 'Rue Crébillon'],
    ['swapped letters', 'gabirel', "Boulevard Gabriel Guist'Hau"],
    ['a typo in an unfinished word', 'crebul', 'Rue Crébillon'],
    ['the wrong street type', 'avenue crebillon', 'Rue Crébillon'],
    ['"bd" and an omitted apostrophe', 'bd guisthau', "Boulevard Gabriel Guist'Hau"],
    ['"av", "st" and an omitted hyphen', 'av st etienne', 'Avenue Saint-Étienne'],
    ['another kind of apostrophe', "musee d'arts", 'Musée d’arts'],
    ['the English word', 'museum', 'Musée d’arts'],
    ['a number in words', 'quatorze juillet', 'Rue du 14 Juillet'],
    ['"gare de" before a station', 'gare de rennes', 'Rennes'],
    ['a postcode, town and country', '12 rue Crébillon, 44000 Nantes, France', '12 Rue Crébillon'],
    ['the house number last', 'rue crebillon 20', '20 Rue Crébillon'],
    ['a compound house number', '5-7 rue du 14 juillet', '5-7 Rue du 14 Juillet'],
    ['a number in the street name', '3 rue du 14 juillet', '3 Rue du 14 Juillet'],
  ])('tolerates %s', (_, query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  it.each(['12B', '12bis', '12 BIS', '12 b'])('reads house number "%s" as 12B', (houseNumber) => {
    const [result] = geocoder.searchLocations(`${houseNumber} rue Crébillon`, points.N);

    expect(result).toMatchObject({ kind: 'address', name: '12B Rue Crébillon', ...points.b });
  });

  it('offers the closest house number and the street for an unknown number', () => {
    expect(searchNames('22 rue crebillon')).toEqual(['20 Rue Crébillon', 'Rue Crébillon']);
  });

  it('does not read the number in a street name as a house number', () => {
    expect(searchNames('rue du 14 juillet')).toEqual(['Rue du 14 Juillet']);
  });

  it('ranks the nearer of two streets with one name first', () => {
    expect(searchLocalities('rue de la paix', points.I)).toEqual(['Nantes', 'Rezé']);
    expect(searchLocalities('rue de la paix', points.L)).toEqual(['Rezé', 'Nantes']);
  });

  it('narrows by a trailing town name', () => {
    expect(searchLocalities('rue de la paix reze', points.I)).toEqual(['Rezé']);
  });

  it('finds a town without listing everything in it', () => {
    expect(searchNames('nantes')).toEqual(['Nantes']);
  });

  it('shows a grouped station under the name that matched', () => {
    expect(geocoder.searchLocations('parvis', points.N)).toMatchObject([
      { id: 'rail:1', name: 'Parvis Nord' },
    ]);
  });

  it.each(['', ' - ', '🚋', 'zzzz', 'rue zzzz', 'constructor'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchNames(query)).toEqual([]);
    },
  );

  it('finds stops in a region without an extract', () => {
    const stopGeocoder = createGeocoder(buildGeocodingData(null), [rennesStation]);

    expect(stopGeocoder.searchLocations('ren', points.N)).toMatchObject([
      { kind: 'stop', locality: null },
    ]);
  });
});

describe('reverse', () => {
  it.each([
    ['the nearest address', points.c, '20 Rue Crébillon'],
    ['the street where no address is near', points.F, 'Avenue Saint-Étienne'],
    ['a stop outside the extract', { lat: 1.001, lon: 0 }, 'Rennes'],
  ])('gives %s', (_, point, expected) => {
    expect(geocoder.findLocationAt(point).name).toBe(expected);
  });

  it('gives nothing far from all data', () => {
    expect(geocoder.findLocationAt({ lat: 90, lon: 180 })).toBeNull();
  });
});

import { expect, it } from 'vitest';
import { parseOsmMap, STREET } from '../../../test/support/osm-map.ts';
import { extractFacilities } from './facilities.ts';
import { extractMainRoads } from './main-roads.ts';
import { getWayPaths } from './osm-extract.ts';
import { extractPointsOfInterest } from './points-of-interest.ts';

const DRAWING = `
  A   B
    x     y
  D   C`;

it('splits a way at a node that the extract lacks', () => {
  const { osm, formatGeometry } = parseOsmMap(DRAWING, { ways: { ABZCD: STREET } });

  expect(getWayPaths(osm, osm.ways[0]).map(formatGeometry)).toEqual(['AB', 'CD']);
});

it('locates a multipolygon point of interest at its centre', () => {
  const { osm, formatGeometry } = parseOsmMap(DRAWING, {
    ways: { ABC: {}, CDA: {} },
    relations: [
      {
        type: 'multipolygon',
        leisure: 'park',
        name: 'Parc',
        members: { ABC: 'outer', CDA: 'outer' },
      },
    ],
  });

  expect(formatGeometry(extractPointsOfInterest(osm))).toBe('x');
});

it('lists a point of interest once when it is both a node and an outline', () => {
  const { osm } = parseOsmMap(DRAWING, {
    ways: { ABCDA: { building: 'yes', name: 'Musée' } },
    nodes: { x: { tourism: 'museum', name: 'Musée' }, y: { amenity: 'bench', name: 'Banc' } },
  });

  expect(extractPointsOfInterest(osm)).toMatchObject([
    { name: 'Musée', category: 'culture', isLandmark: true },
  ]);
});

it('reads public facilities with their capacity', () => {
  const { osm } = parseOsmMap(DRAWING, {
    nodes: {
      A: { amenity: 'bicycle_rental', name: 'Dock', capacity: '15' },
      B: { amenity: 'car_sharing', name: 'Bay', capacity: 'several' },
      C: { amenity: 'parking', name: 'Relay', capacity: '400', park_ride: 'tram' },
      D: { amenity: 'parking', name: 'Staff', access: 'private' },
    },
  });

  expect(extractFacilities(osm)).toMatchObject({
    bikeStations: [{ name: 'Dock', capacity: 15 }],
    carStations: [{ name: 'Bay', capacity: null }],
    carParks: [{ name: 'Relay', capacity: 400, isParkAndRide: true }],
  });
});

it('reads main roads with their directions and limit in km/h', () => {
  const { osm, getId } = parseOsmMap(DRAWING, {
    ways: {
      AB: { highway: 'trunk_link', ref: 'A4', oneway: 'yes', maxspeed: '50 mph' },
      CD: STREET,
    },
  });

  expect(extractMainRoads(osm)).toMatchObject([
    {
      wayId: getId('AB'),
      name: 'A4',
      roadClass: 'trunk',
      speedLimitKph: 80,
      directions: ['forward'],
    },
  ]);
});

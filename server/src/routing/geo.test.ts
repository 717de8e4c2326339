import { expect, it } from 'vitest';
import { getBearingDegrees, getDistanceMeters } from './geo.ts';

it('measures a quarter meridian as 10,008 km', () => {
  expect(getDistanceMeters({ lat: 0, lon: 5 }, { lat: 90, lon: 5 }) / 1000).toBeCloseTo(10_008, 0);
});

it('halves a degree of longitude at latitude 60', () => {
  expect(getDistanceMeters({ lat: 60, lon: 0 }, { lat: 60, lon: 1 })).toBeCloseTo(55_597, 0);
});

it('measures bearings clockwise from north', () => {
  expect(getBearingDegrees({ lat: 60, lon: 0 }, { lat: 60.001, lon: -0.002 })).toBeCloseTo(315);
});

import { assert, double, property } from 'fast-check';

import { getDistanceMeters } from '@/shared/map';

import { getSearchArea } from './searchArea';

const generateNumber = (min: number, max: number) => double({ min, max, noNaN: true });

describe('getSearchArea', () => {
  it('contains the corners of any viewport', () => {
    const containsCorners = property(
      generateNumber(-65, 65),
      generateNumber(-170, 170),
      generateNumber(0.0001, 2),
      (lat, lon, span) => {
        const bounds = { south: lat - span, north: lat + span, west: lon - span, east: lon + span };

        const area = getSearchArea({ lat, lon }, bounds);

        for (const offset of [-span, span]) {
          const corner = { lat: lat + offset, lon: lon + offset };
          expect(getDistanceMeters(area, corner)).toBeLessThanOrEqual(area.radiusMeters);
        }
      },
    );
    assert(containsCorners, { seed: 1 });
  });

  it('is the same after a pan of a few metres', () => {
    expect(getSearchArea({ lat: 47.2143, lon: -1.5539 })).toEqual(
      getSearchArea({ lat: 47.2144, lon: -1.5538 }),
    );
  });
});

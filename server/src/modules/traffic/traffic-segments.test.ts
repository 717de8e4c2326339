import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { createTrafficSegments } from './traffic-segments.ts';

/** Way n runs from longitude n to n + 1, with a limit of 50 km/h. */
function describeSegments(wayIds, speeds) {
  const roads = wayIds.map((wayId) => ({
    wayId,
    speedLimitKph: 50,
    geometry: [
      { lat: 0, lon: wayId },
      { lat: 0, lon: wayId + 1 },
    ],
  }));
  const measurements = speeds.map(([wayId, speedKph, direction = 'forward']) => ({
    wayId,
    speedKph,
    direction,
  }));
  return createTrafficSegments(roads, measurements).map(
    ({ level, geometry }) => `${level} ${polyline.decode(geometry).map(([, lon]) => lon)}`,
  );
}

describe('createTrafficSegments', () => {
  it.each([
    [30, 'fluid'],
    [29, 'slow'],
    [15, 'slow'],
    [14, 'jammed'],
    [0, 'jammed'],
  ])('shows %i km/h on a 50 km/h road as %s', (speedKph, expectedLevel) => {
    expect(describeSegments([1], [[1, speedKph]])).toEqual([`${expectedLevel} 1,2`]);
  });

  it('shows the slower direction of a road', () => {
    expect(
      describeSegments(
        [1],
        [
          [1, 5, 'backward'],
          [1, 50, 'forward'],
        ],
      ),
    ).toEqual(['jammed 1,2']);
  });

  it('leaves out a road without a measurement', () => {
    expect(describeSegments([1, 2], [[2, 50]])).toEqual(['fluid 2,3']);
  });

  it('joins consecutive ways of one level, in any input order', () => {
    expect(
      describeSegments(
        [2, 4, 3, 1],
        [
          [1, 50],
          [2, 45],
          [3, 40],
          [4, 5],
        ],
      ),
    ).toEqual(['fluid 1,2,3,4', 'jammed 4,5']);
  });
});

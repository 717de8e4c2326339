import { describe, expect, it } from 'vitest';
import { parseStreetMap, STREET } from '../../../test/support/osm-map.ts';
import { buildStreetGraph } from '../../region/streets/build-street-graph.ts';
import { createRoadSpeeds } from './road-speeds.ts';
import { createStreetRouter } from './street-router.ts';

describe('findPath', () => {
  it('includes the walk to the street and along part of one edge', () => {
    const { findPath } = parseStreetMap(
      `
      A-------y---B
         x`,
      { ways: { AB: STREET } },
    );

    expect(findPath('x', 'y', 'walk')).toMatchObject({
      distanceMeters: 200,
      durationSeconds: 150,
      isApproximate: false,
    });
  });

  it('drives round the block to a point behind it on a one-way street', () => {
    const { findRoute } = parseStreetMap(
      `
      A-x-y-B
      D-----C`,
      { ways: { AB: { ...STREET, oneway: 'yes' }, BCDA: STREET } },
    );

    expect(findRoute('y', 'x', 'car')).toBe('yBCDAx');
  });

  it('gives nothing beyond maxDurationSeconds', () => {
    const { findRoute } = parseStreetMap('A----B\nD----C', { ways: { ABCD: STREET } });

    expect(findRoute('A', 'D', 'walk', { maxDurationSeconds: 226 })).toBe('ABCD');
    expect(findRoute('A', 'D', 'walk', { maxDurationSeconds: 224 })).toBeNull();
  });
});

describe('linking', () => {
  const drawing = `
    A----B----C----D----E
    F----x----G`;
  const streets = { AB: STREET, BC: STREET, CD: STREET, DE: STREET };

  it.each([
    ['a motorway', { AFGC: { highway: 'motorway' } }],
    ['a tunnel', { AFGC: { ...STREET, tunnel: 'yes' } }],
    ['a tiny isolated component', { FG: STREET }],
    ['a one-way street with no way out', { AFG: { ...STREET, oneway: 'yes' } }],
  ])('skips %s', (_, ways) => {
    const { router, points, formatGeometry } = parseStreetMap(drawing, {
      ways: { ...streets, ...ways },
    });

    expect(formatGeometry([router.linkPoint(points.x, 'car')])).toBe('B');
  });

  it('skips a nearer street on the other bank of a river', () => {
    const { router, points, formatGeometry } = parseStreetMap('ARx    C\nBS     D', {
      ways: { AB: STREET, CD: STREET, RS: { waterway: 'river' } },
    });
    const link = router.linkPoint({ ...points.x, lat: points.x.lat - 1e-6 }, 'walk');

    expect(formatGeometry([link])).toBe('C');
  });

  it('keeps a second large component', () => {
    const { findRoute } = parseStreetMap(drawing, { ways: { ...streets, Fx: STREET, xG: STREET } });

    expect(findRoute('F', 'G', 'walk')).toBe('FxG');
  });
});

describe('outside the extract', () => {
  const router = createStreetRouter(buildStreetGraph(null));
  const ends = { from: { lat: 0, lon: 0 }, to: { lat: 0.009, lon: 0 } };

  it('walks an approximate straight line with a detour factor', () => {
    expect(router.findPath({ ...ends, profile: 'walk' })).toEqual({
      distanceMeters: 1301,
      durationSeconds: 976,
      geometry: [ends.from, ends.to],
      steps: [],
      isApproximate: true,
    });
  });

  it.each(['bike', 'car'])('guesses no %s route', (profile) => {
    expect(router.findPath({ ...ends, profile })).toBeNull();
  });

  it('never walks straight between two linked points that no street joins', () => {
    const { findPath } = parseStreetMap('A----B\nC----D', { ways: { AB: STREET, CD: STREET } });

    expect(findPath('A', 'C', 'walk')).toBeNull();
  });

  it('never walks straight across a mapped river to an unlinked point', () => {
    const { findRoute } = parseStreetMap(
      `
        A----B               y
      R~~~~~~~~S

        x`,
      { ways: { AB: STREET, RS: { waterway: 'river' } } },
    );

    expect([findRoute('A', 'x', 'walk'), findRoute('A', 'y', 'walk')]).toEqual([null, 'Ay']);
  });
});

describe('searchTargets', () => {
  const { router, points, formatGeometry } = parseStreetMap(
    `
    u         A----B-------------------------z
                   C`,
    { ways: { ABz: STREET, BC: STREET } },
  );
  const targets = router.linkTargets([points.C, points.u, points.z], 'walk');
  const searchFrom = (point, direction = 'forward') =>
    router.searchTargets({ point, direction, targets, maxDurationSeconds: 300 });

  it('reaches the linked and unlinked targets within the limit', () => {
    expect(searchFrom(points.A).reachedTargets).toEqual([
      { targetIndex: 0, distanceMeters: 200, durationSeconds: 150 },
      { targetIndex: 1, distanceMeters: 260, durationSeconds: 195 },
    ]);
  });

  it('gives the paths of a reverse search in travel order', () => {
    const search = searchFrom(points.A, 'reverse');

    expect([0, 1].map((index) => formatGeometry(search.getPath(index).geometry))).toEqual([
      'CBA',
      'uA',
    ]);
  });

  it('keeps its paths after another search', () => {
    const search = searchFrom(points.A);

    searchFrom(points.z);

    expect(formatGeometry(search.getPath(0).geometry)).toBe('ABC');
  });
});

describe('live road speeds', () => {
  const { graph, getId, findRoute } = parseStreetMap(
    `
    A-B---------C-D
           E`,
    { ways: { AB: STREET, BC: STREET, CD: STREET, BEC: STREET } },
  );
  const roadSpeeds = createRoadSpeeds(graph, [
    { wayId: getId('BC'), direction: 'forward', speedKph: 0 },
  ]);

  it('diverts a car round congestion', () => {
    expect(findRoute('A', 'D', 'car', { roadSpeeds })).toBe('ABECD');
  });

  it('leaves the opposite direction free', () => {
    expect(findRoute('D', 'A', 'car', { roadSpeeds })).toBe('DCBA');
  });

  it('leaves searches without live speeds unchanged', () => {
    expect(findRoute('A', 'D', 'car')).toBe('ABCD');
  });
});

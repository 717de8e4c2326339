import { describe, expect, it } from 'vitest';
import { parseStreetMap, STREET } from '../../../../test/support/osm-map.ts';

/** Tests whether the route from A to D takes the tagged way BxC instead of a long detour. */
function takesShortcut(profile, wayTags, nodeTags = undefined) {
  const { findRoute } = parseStreetMap(
    `
    A-B-x-C-D
      |   |
      |   |
      E---F`,
    {
      ways: { AB: STREET, BxC: { ...STREET, ...wayTags }, CD: STREET, BEFC: STREET },
      nodes: { x: nodeTags },
    },
  );
  return findRoute('A', 'D', profile).includes('x');
}

describe('way tags', () => {
  it.each([
    ['walk', { highway: 'steps' }],
    ['walk', { oneway: '-1' }],
    ['walk', { access: 'no', foot: 'yes' }],
    ['stepFree', { highway: 'footway' }],
    ['bike', { oneway: 'yes' }],
    ['bike', { oneway: '-1', 'oneway:bicycle': 'no' }],
    ['bike', { oneway: '-1', cycleway: 'opposite_lane' }],
    ['bike', { motor_vehicle: 'no' }],
    ['car', { oneway: 'yes' }],
    ['car', { access: 'no', motorcar: 'yes' }],
    ['car', { highway: 'motorway' }],
  ])('%s uses %j', (profile, tags) => {
    expect(takesShortcut(profile, tags)).toBe(true);
  });

  it.each([
    ['walk', { highway: 'motorway' }],
    ['walk', { highway: 'trunk', oneway: 'yes', maxspeed: '90' }],
    ['walk', { highway: 'construction' }],
    ['walk', { foot: 'no' }],
    ['walk', { access: 'private' }],
    ['stepFree', { highway: 'steps' }],
    ['stepFree', { wheelchair: 'no' }],
    ['bike', { oneway: '-1' }],
    ['bike', { highway: 'steps' }],
    ['bike', { highway: 'motorway' }],
    ['bike', { bicycle: 'no' }],
    ['car', { oneway: '-1', 'oneway:bicycle': 'no' }],
    ['car', { highway: 'pedestrian' }],
    ['car', { highway: 'busway' }],
    ['car', { motor_vehicle: 'no', bus: 'yes' }],
    ['car', { access: 'private' }],
  ])('%s avoids %j', (profile, tags) => {
    expect(takesShortcut(profile, tags)).toBe(false);
  });
});

describe('barriers', () => {
  it.each([
    ['walk', { barrier: 'bollard' }, true],
    ['bike', { barrier: 'bollard' }, true],
    ['car', { barrier: 'bollard' }, false],
    ['car', { barrier: 'toll_booth' }, true],
    ['walk', { barrier: 'gate', access: 'private' }, false],
    ['walk', { barrier: 'stile' }, true],
    ['stepFree', { barrier: 'stile' }, false],
  ])('%s passes %j: %s', (profile, tags, expected) => {
    expect(takesShortcut(profile, {}, tags)).toBe(expected);
  });
});

describe('bike', () => {
  it('prefers a longer cycle path to a main road', () => {
    const { findRoute } = parseStreetMap(
      `
      A-B---------------C-D
                E`,
      { ways: { ABCD: { highway: 'primary' }, BEC: { highway: 'cycleway' } } },
    );

    expect(findRoute('A', 'D', 'bike')).toBe('ABECD');
  });

  it('is pushed at walking speed along a footway', () => {
    const { findPath } = parseStreetMap('A----B', { ways: { AB: { highway: 'footway' } } });

    expect(findPath('A', 'B', 'bike').durationSeconds).toBe(75);
  });
});

describe('car', () => {
  it('goes round a roundabout in its direction', () => {
    const { findRoute } = parseStreetMap(
      `
      A-B---C-D
        E   F`,
      { ways: { AB: STREET, CD: STREET, BEFCB: { ...STREET, junction: 'roundabout' } } },
    );

    expect([findRoute('A', 'D', 'car'), findRoute('D', 'A', 'car')]).toEqual(['ABEFCD', 'DCBA']);
  });

  it('enters a destination-only street but does not drive through it', () => {
    const { findRoute } = parseStreetMap(
      `
      A-B-x-------------C-D
                E`,
      { ways: { AB: STREET, CD: STREET, BEC: STREET, BxC: { ...STREET, access: 'destination' } } },
    );

    expect([findRoute('A', 'x', 'car'), findRoute('A', 'D', 'car')]).toEqual(['ABx', 'ABECD']);
  });
});

import { expect, it } from 'vitest';
import { parseStreetMap, STREET } from '../../../test/support/osm-map.ts';

const nameStreet = (name) => ({ ...STREET, name });

function formatSteps({ steps }) {
  return steps.map(
    (step) => `${step.maneuver} ${step.streetName ?? step.wayType} ${step.distanceMeters}`,
  );
}

it('gives one step per street, with its turn', () => {
  const { findPath } = parseStreetMap(
    `
    A----B----C
              D----E----F`,
    {
      ways: {
        AB: nameStreet('First'),
        BC: nameStreet('First'),
        CD: nameStreet('Second'),
        DE: nameStreet('Third'),
        EF: { highway: 'footway' },
      },
    },
  );

  expect(formatSteps(findPath('A', 'F', 'walk'))).toEqual([
    'depart First 200',
    'right Second 100',
    'left Third 100',
    'continue footpath 100',
  ]);
});

it('gives no step for a short crossing', () => {
  const { findPath } = parseStreetMap('A----BC----D', {
    ways: { AB: nameStreet('First'), BC: nameStreet('Square'), CD: nameStreet('First') },
  });

  expect(formatSteps(findPath('A', 'D', 'walk'))).toEqual(['depart First 220']);
});

it('announces stairs, however short', () => {
  const { findPath } = parseStreetMap('A----BC----D', {
    ways: { AB: nameStreet('First'), BC: { highway: 'steps' }, CD: nameStreet('First') },
  });

  expect(formatSteps(findPath('A', 'D', 'walk'))).toContain('continue stairs 20');
});

it('names a pavement after the street beside it', () => {
  const { findPath } = parseStreetMap('AC\nBD', {
    ways: { AB: nameStreet('First'), CD: { highway: 'footway' } },
  });

  expect(formatSteps(findPath('C', 'D', 'walk'))).toEqual(['depart First 100']);
});

import { expect, it } from 'vitest';
import { parseOsmMap, STREET } from '../../../test/support/osm-map.ts';
import { createShapeTracer } from './shape-tracer.ts';

function traceHops({ osm, points, formatGeometry }, mode, stopLetters) {
  const stops = [...stopLetters].map((letter) => points[letter]);
  return createShapeTracer(osm)(mode, stops).map(formatGeometry);
}

const town = parseOsmMap(
  `
            B

  A                   C                    z


            T`,
  { ways: { ABC: { highway: 'busway', access: 'no' }, ATC: { railway: 'tram' } } },
);

it.each([
  ['bus', 'ABC'],
  ['tram', 'ATC'],
  ['ferry', 'AC'],
])('traces a %s along %s', (mode, expected) => {
  expect(traceHops(town, mode, 'AC')).toEqual([expected]);
});

it('draws a straight hop to a stop outside the extract', () => {
  expect(traceHops(town, 'bus', 'ACz')).toEqual(['ABC', 'Cz']);
});

it('draws straight hops without an extract', () => {
  expect(traceHops({ ...town, osm: null }, 'bus', 'AC')).toEqual(['AC']);
});

it('follows the rails to the edge of the extract on the way to a distant station', () => {
  const map = parseOsmMap(
    `
    A-------------------B
                                  C                              z`,
    { ways: { ABC: { railway: 'rail' } } },
  );

  expect(traceHops(map, 'train', 'AzA')).toEqual(['ABCz', 'zCBA']);
});

it('uses the carriageway of its direction when the other one is nearer', () => {
  const oneWay = { ...STREET, oneway: 'yes' };
  const map = parseOsmMap('xAC\n\n\nyBD', { ways: { BA: oneWay, CD: oneWay } });

  expect(traceHops(map, 'bus', 'xy')).toEqual(['CD']);
});

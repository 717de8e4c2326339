import { expect, it } from 'vitest';
import { parseStreetMap, STREET } from '../../../test/support/osm-map.ts';
import { computeFootpaths } from './footpaths.ts';
import { linkStops } from './stop-links.ts';

const DRAWING = `
  A-B-C-D                                        z
    E F`;
const WAYS = { AB: STREET, BC: { highway: 'steps' }, CD: STREET };

it('gives both directions, with a longer step-free time round stairs', () => {
  const { graph, points } = parseStreetMap(DRAWING, { ways: { ...WAYS, BEFC: STREET } });

  expect(computeFootpaths(graph, [points.A, points.D, points.z])).toEqual([
    { fromStopIndex: 0, toStopIndex: 1, walkSeconds: 120, stepFreeSeconds: 240 },
    { fromStopIndex: 1, toStopIndex: 0, walkSeconds: 120, stepFreeSeconds: 240 },
  ]);
});

it('gives no step-free time when every path has stairs', () => {
  const { graph, points } = parseStreetMap(DRAWING, { ways: WAYS });

  expect(computeFootpaths(graph, [points.A, points.D])[0].stepFreeSeconds).toBeNull();
});

it('lists the stops that are far from every street as unlinked', () => {
  const { graph, points } = parseStreetMap(DRAWING, { ways: WAYS });

  expect(linkStops(graph, [points.A, points.z]).unlinkedStopIndexes).toEqual([1]);
});

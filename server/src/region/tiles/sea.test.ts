import type { Polygon } from 'geojson';
import { describe, expect, it } from 'vitest';
import { createExtractBuilder } from '../osm/extract-builder.ts';
import { isInsideRing } from './ring-geometry.ts';
import { getSeaFeatures } from './sea.ts';

/** A node is written as one digit of longitude and one of latitude. The bounds are 1 to 8. */
function createSeaPredicate(...coastlines: string[]) {
  const builder = createExtractBuilder();
  for (let id = 0; id < 100; id++) {
    builder.addElement({ type: 'node', id, lon: Math.floor(id / 10), lat: id % 10 });
  }
  for (const [id, nodes] of coastlines.entries()) {
    const refs = nodes.split(' ').map(Number);
    builder.addElement({ type: 'way', id, refs, tags: { natural: 'coastline' } });
  }
  const features = getSeaFeatures(builder.buildExtract(), [[1, 1, 8, 8]]);
  const rings = features.flatMap(({ geometry }) => (geometry as Polygon).coordinates);
  return (lon: number, lat: number) =>
    rings.filter((ring) => isInsideRing([lon, lat], ring)).length === 1;
}

describe('getSeaFeatures', () => {
  it('fills the right side of a coastline up to the corners of the bounds', () => {
    const isSea = createSeaPredicate('45 95', '05 45');

    expect([isSea(1.1, 1.1), isSea(7.9, 1.1), isSea(4, 6)]).toEqual([true, true, false]);
  });

  it('leaves an island dry', () => {
    const isSea = createSeaPredicate('05 45 95', '32 52 54 34 32');

    expect([isSea(4, 3), isSea(6, 3)]).toEqual([false, true]);
  });

  it('fills only the strait between two coasts', () => {
    const isSea = createSeaPredicate('06 46 96', '93 43 03');

    expect([isSea(4, 7), isSea(4, 4.5), isSea(4, 2)]).toEqual([false, true, false]);
  });

  it('leaves an island dry when the bounds cut it', () => {
    const isSea = createSeaPredicate('05 45 95', '53 33 30 50 53');

    expect([isSea(4, 2), isSea(2, 2), isSea(4, 7)]).toEqual([false, true, false]);
  });
});

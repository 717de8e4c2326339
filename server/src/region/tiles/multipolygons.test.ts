import { describe, expect, it } from 'vitest';
import { createExtractBuilder } from '../osm/extract-builder.ts';
import { assemblePolygons } from './multipolygons.ts';
import { isInsideRing } from './ring-geometry.ts';

const MISSING_WAY_ID = 999;

/** Each member is a role and then its nodes, written as one digit of longitude and one of latitude. */
function assembleRelation(...members: string[]) {
  const builder = createExtractBuilder();
  for (let id = 0; id < 100; id++) {
    builder.addElement({ type: 'node', id, lon: Math.floor(id / 10), lat: id % 10 });
  }
  const ways = members.map((member, id) => {
    const [role = '', ...nodes] = member.split(' ');
    builder.addElement({ type: 'way', id, refs: nodes.map(Number) });
    return { type: 'way' as const, ref: id, role };
  });
  const missingWay = { type: 'way' as const, ref: MISSING_WAY_ID, role: 'outer' };
  return assemblePolygons(builder.buildExtract(), {
    id: 1,
    tags: {},
    members: [...ways, missingWay],
  });
}

const formatRing = (ring: number[][]) => ring.map((position) => position.join('')).join(' ');

describe('assemblePolygons', () => {
  it('joins members of any order and direction into a ring', () => {
    const polygons = assembleRelation('outer 00 40', 'outer 00 04 44', 'outer 44 40');

    expect(polygons.flat().map(formatRing)).toEqual(['40 44 04 00 40']);
  });

  it('assigns a hole to the outer ring that contains it', () => {
    const polygons = assembleRelation(
      'outer 00 30 33 03 00',
      'outer 50 90 94 54 50',
      'inner 61 71 72 61',
    );

    expect(polygons.map((rings) => rings.length)).toEqual([1, 2]);
  });

  it('fills a river between two banks whose connecting members are missing', () => {
    const polygons = assembleRelation('outer 00 54 90', 'outer 02 56 92');

    const [ring] = polygons.flat();
    expect(polygons).toHaveLength(1);
    expect(isInsideRing([5, 5], ring!)).toBe(true);
    expect(isInsideRing([5, 3], ring!)).toBe(false);
  });

  it('returns no polygon when every outer member is missing', () => {
    expect(assembleRelation('inner 61 71 72 61')).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';
import { RIVER, SEED } from './definition/geography.ts';
import { createFeeds } from './gtfs/create-feeds.ts';
import { getSignedDistance } from './layout/polygon.ts';
import { createRegionLayout } from './layout/region-layout.ts';
import { getPointKey, listSegments } from './layout/vector.ts';

const layout = createRegionLayout(SEED);

function countReachableNodes(arcs) {
  const targetsByNode = new Map();
  for (const [from, to] of arcs) targetsByNode.set(from, [...(targetsByNode.get(from) ?? []), to]);
  const reachedNodes = new Set([getPointKey({ x: 0, y: 0 })]);
  for (const node of reachedNodes)
    targetsByNode.get(node)?.forEach((target) => reachedNodes.add(target));
  return reachedNodes.size;
}

function listArcs(roads, { obeysOneWays }) {
  return roads.flatMap(({ points, tags }) => {
    const arcs = listSegments(points.map(getPointKey));
    return obeysOneWays && tags.oneway === 'yes'
      ? arcs
      : [...arcs, ...arcs.map((arc) => arc.toReversed())];
  });
}

describe('the demo region', () => {
  it('connects every street and path to the city centre', () => {
    const arcs = listArcs(
      layout.roads.filter(({ tags }) => tags.highway !== 'motorway'),
      { obeysOneWays: false },
    );

    expect(countReachableNodes(arcs)).toBe(new Set(arcs.flat()).size);
  });

  it('lets a car drive from the centre to every road and back', () => {
    const roads = layout.roads.filter(({ tags }) =>
      /motorway|primary|secondary|tertiary|residential/.test(tags.highway),
    );
    const arcs = listArcs(roads, { obeysOneWays: true });
    const nodeCount = new Set(arcs.flat()).size;

    expect(countReachableNodes(arcs)).toBe(nodeCount);
    expect(countReachableNodes(arcs.map((arc) => arc.toReversed()))).toBe(nodeCount);
  });

  it('has only bridges in the river', () => {
    const structures = [
      ...layout.roads,
      ...layout.otherFeatures.filter(({ tags }) => tags.building),
    ];

    const structuresInRiver = structures.filter(
      ({ points, tags }) =>
        !tags.bridge && points.some((point) => Math.abs(getSignedDistance(point, RIVER)) < 80),
    );

    expect(structuresInRiver).toEqual([]);
  });

  it('gives no two buildings the same address', () => {
    const addresses = layout.otherFeatures
      .filter(({ tags }) => tags['addr:housenumber'])
      .map(({ tags }) => `${tags['addr:housenumber']} ${tags['addr:street']} ${tags['addr:city']}`);

    expect(addresses.length).toBeGreaterThan(20_000);
    expect(new Set(addresses).size).toBe(addresses.length);
  });

  it('has no line that passes a junction twice', () => {
    const routes = createFeeds(layout).flatMap((feed) => feed.routes);

    const loopingRoutes = routes.filter(
      ({ patterns: [{ shape }] }) => new Set(shape).size < shape.length,
    );

    expect(loopingRoutes.map(({ id }) => id)).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';
import { createRandom } from '../../dev/demo-region/random.ts';
import { getReferencePath } from '../../dev/reference-data.ts';
import { readOsm } from '../../src/region/osm/read-osm.ts';
import { buildStreetGraph } from '../../src/region/streets/build-street-graph.ts';
import { getDistanceMeters } from '../../src/routing/geo.ts';
import { createStreetRouter } from '../../src/routing/streets/street-router.ts';

const osm = await readOsm(getReferencePath('nantes/nantes.osm.pbf'));
const router = createStreetRouter(buildStreetGraph(osm));

describe.each([
  ['Nantes', { lat: 47.2143, lon: -1.5559 }, 2500],
  ['Saint-Étienne-de-Montluc', { lat: 47.2765, lon: -1.7805 }, 800],
])('%s', (_, center, radiusMeters) => {
  const addresses = osm.taggedNodes.filter(
    (node) => node.tags['addr:housenumber'] && getDistanceMeters(node, center) < radiusMeters,
  );
  const random = createRandom(1);
  const pairs = Array.from({ length: 100 }, () => ({
    from: random.pickItem(addresses),
    to: random.pickItem(addresses),
  }));

  it.each(['walk', 'stepFree', 'bike', 'car'])(
    'finds the same %s route by A* and Dijkstra',
    (profile) => {
      for (const { from, to } of pairs) {
        const targets = router.linkTargets([to], profile);
        const search = router.searchTargets({
          point: from,
          direction: 'forward',
          targets,
          maxDurationSeconds: 4 * 3600,
        });

        const path = router.findPath({ from, to: targets.points[0], profile });

        expect(path.isApproximate).toBe(false);
        expect(
          Math.abs(path.durationSeconds - search.getPath(0).durationSeconds),
        ).toBeLessThanOrEqual(1);
      }
    },
  );

  it('has no stairs in a step-free route', () => {
    const steps = pairs.flatMap((pair) => router.findPath({ ...pair, profile: 'stepFree' }).steps);

    expect(steps.filter((step) => step.wayType === 'stairs')).toEqual([]);
  });
});

import tokens from '@vialo/design-tokens/tokens.json';

import { buildPins } from '../../test/mapBuilders';
import { createClusterQuery } from './pinClusters';

const BOUNDS = { west: 1.9, south: 46.9, east: 2.1, north: 47.1 };

function queryPins(kinds, zoom, bounds = BOUNDS) {
  return createClusterQuery(buildPins(kinds, 50))(bounds, zoom);
}

describe('createClusterQuery', () => {
  it('leaves a few pins as dots when zoomed out', () => {
    expect(queryPins(['stop', 'stop'], 12).placedPins).toMatchObject([
      { size: 'dot' },
      { size: 'dot' },
    ]);
  });

  it.each([6, 20])('counts %i pins in a cluster that splits at its expansion zoom', (pinCount) => {
    const kinds = Array(pinCount).fill('stop');
    const [cluster] = queryPins(kinds, 10).clusters;

    const { placedPins, clusters } = queryPins(kinds, cluster.expansionZoom);

    expect(cluster.pinCount).toBe(pinCount);
    expect(placedPins.length + clusters.length).toBeGreaterThan(1);
  });

  it("counts a cluster's pins by the colour of their kind", () => {
    const [cluster] = queryPins(['bike', 'bike', 'bike', 'bike', 'car', 'car'], 10).clusters;

    expect(cluster.pinCountsByColor).toEqual({ [tokens.modes.bike]: 4, [tokens.modes.car]: 2 });
  });

  it("keeps an incident's icon when zoomed out", () => {
    expect(queryPins(['incident'], 8).placedPins).toMatchObject([{ size: 'pill' }]);
  });

  it('clusters two incidents that would overlap', () => {
    expect(queryPins(['incident', 'incident'], 8)).toMatchObject({
      placedPins: [],
      clusters: [{ pinCount: 2 }],
    });
  });

  it.each([12, 16])('omits a pin outside the bounds at zoom %i', (zoom) => {
    expect(queryPins(['stop'], zoom, { ...BOUNDS, east: 1.95 }).placedPins).toEqual([]);
  });
});

import type { MapPin } from '@/shared/map/mapTypes';

import { createClusterQuery } from './pinClusters';

/** The pins are 5 m apart, from south to north. */
function queryPins(pinCount: number, zoom: number) {
  const pins = Array.from({ length: pinCount }, (_, index): MapPin => ({
    id: String(index),
    kind: 'stop',
    lat: 47 + index * 0.000045,
    lon: 2,
  }));
  return createClusterQuery(pins)([1.9, 46.9, 2.1, 47.1], zoom);
}

describe('createClusterQuery', () => {
  it('leaves a few dots at their own positions', () => {
    expect(queryPins(2, 12).placedPins.map(({ offsetPixels }) => offsetPixels)).toEqual([0, 0]);
  });

  it('stacks a few pills that touch, the northernmost on top', () => {
    const { placedPins } = queryPins(3, 14);

    expect(placedPins.map(({ pin, offsetPixels }) => [pin.id, offsetPixels])).toEqual([
      ['2', -34],
      ['1', 0],
      ['0', 34],
    ]);
  });

  it.each([4, 6, 20])(
    'counts %i pins in a cluster that splits at its expansion zoom',
    (pinCount) => {
      const [cluster] = queryPins(pinCount, 14).clusters;

      const { placedPins, clusters } = queryPins(pinCount, cluster.expansionZoom);

      expect(cluster.pinCount).toBe(pinCount);
      expect(placedPins.length + clusters.length).toBeGreaterThan(1);
    },
  );
});

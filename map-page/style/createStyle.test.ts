import { encode } from '@googlemaps/polyline-codec';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildMapState } from '../../test/mapBuilders';
import { createStyle } from './createStyle';

const geometry = encode([
  [47.2, -1.5],
  [47.3, -1.6],
]);

const view = {
  showsOverview: true,
  markerFeatures: { type: 'FeatureCollection', features: [] },
};

describe('createStyle', () => {
  it.each(['light', 'dark'] as const)(
    'is valid with every layer in the %s theme',
    (colorScheme) => {
      const state = buildMapState({
        colorScheme,
        showsCyclePaths: true,
        routes: [{ geometry, pattern: 'solid', hasRingEnds: true }],
        traffic: [{ geometry, level: 'slow' }],
      });

      expect(
        validateStyleMin(createStyle(state, { maxZoom: 15, overviewMaxZoom: 8 }, view)),
      ).toEqual([]);
    },
  );

  it('splits the archive at the last ready-made zoom level', () => {
    const { sources } = createStyle(buildMapState(), { maxZoom: 15, overviewMaxZoom: 8 }, view);

    expect(sources).toMatchObject({
      overview: { maxzoom: 8 },
      basemap: { minzoom: 9, maxzoom: 15 },
    });
  });

  it('uses one source when every zoom level is ready-made', () => {
    const { sources } = createStyle(buildMapState(), { maxZoom: 8, overviewMaxZoom: 8 }, view);

    expect(sources).not.toHaveProperty('overview');
    expect(sources.basemap).toMatchObject({ minzoom: 0, maxzoom: 8 });
  });
});

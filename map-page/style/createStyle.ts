import type { StyleSpecification, VectorSourceSpecification } from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';

import type { BasemapMetadata } from '../archives';
import { getBasemapLayers } from './basemapLayers';
import { getLocalLabelLayers, getTownLabelLayer } from './labelLayers';
import { getRouteFeatures, getTrafficFeatures } from './overlayFeatures';
import {
  getCyclePathLayers,
  getRouteLineLayers,
  getRouteStopLayers,
  getTrafficLayers,
} from './overlayLayers';
import { getPalette } from './palette';

/**
 * The `overview` source enlarges the ready-made zoom levels, so that the map is not blank outside
 * the street extract. Inside it, the `earth` polygon of the `basemap` source covers the overview.
 */
export function createStyle(
  state: MapState,
  metadata: BasemapMetadata,
  showsOverview = true,
): StyleSpecification {
  const { maxZoom, overviewMaxZoom } = metadata;
  const palette = getPalette(state.colorScheme);
  const basemapSources: Record<string, VectorSourceSpecification> =
    overviewMaxZoom !== undefined && overviewMaxZoom < maxZoom
      ? {
          overview: createBasemapSource('overview', 0, overviewMaxZoom),
          basemap: createBasemapSource('pmtiles', overviewMaxZoom + 1, maxZoom),
        }
      : { basemap: createBasemapSource('pmtiles', 0, maxZoom) };
  const basemapSourceIds = showsOverview ? Object.keys(basemapSources) : ['basemap'];

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...basemapSources,
      'cycle-paths': { type: 'vector', url: 'pmtiles://cycle-paths' },
      traffic: { type: 'geojson', data: getTrafficFeatures(state) },
      routes: { type: 'geojson', data: getRouteFeatures(state) },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': palette.land } },
      ...basemapSourceIds.flatMap((source) => getBasemapLayers(source, palette)),
      ...(state.showsCyclePaths ? getCyclePathLayers(palette) : []),
      ...getTrafficLayers(),
      ...getLocalLabelLayers('basemap', palette),
      ...getRouteLineLayers(),
      ...basemapSourceIds.map((source) =>
        getTownLabelLayer(source, basemapSources[source]?.maxzoom ?? maxZoom, palette),
      ),
      ...getRouteStopLayers(palette),
    ],
  };
}

function createBasemapSource(
  protocol: string,
  minzoom: number,
  maxzoom: number,
): VectorSourceSpecification {
  return { type: 'vector', tiles: [`${protocol}://basemap/{z}/{x}/{y}`], minzoom, maxzoom };
}

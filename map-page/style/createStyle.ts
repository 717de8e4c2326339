import type { FeatureCollection } from 'geojson';
import type {
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';

import type { BasemapMetadata } from '../archives';
import { getBasemapLayers } from './basemapLayers';
import { getLocalLabelLayers, getTownLabelLayer } from './labelLayers';
import { getMarkerLayers } from './nameLayers';
import { getRouteFeatures, getTrafficFeatures } from './overlayFeatures';
import {
  getCyclePathLayers,
  getNetworkLayer,
  getRouteLineLayers,
  getRouteStopLayers,
  getTrafficLayers,
} from './overlayLayers';
import { getPalette, type Palette } from './palette';

/** The parts of the style that depend on the camera. */
export interface ViewState {
  /** The overview's tiles are large, so they are loaded only when some of them would be visible. */
  showsOverview: boolean;
  markerFeatures: FeatureCollection;
}

/**
 * The `overview` source enlarges the ready-made zoom levels, so that the map is not blank outside
 * the street extract. Inside it, the `earth` polygon of the `basemap` source covers the overview.
 */
export function createStyle(
  state: MapState,
  metadata: BasemapMetadata,
  { showsOverview, markerFeatures }: ViewState,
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
      ...(state.showsCyclePaths && {
        'cycle-paths': { type: 'vector', url: 'pmtiles://cycle-paths' },
      }),
      traffic: { type: 'geojson', data: getTrafficFeatures(state) },
      routes: { type: 'geojson', data: getRouteFeatures(state) },
      markers: { type: 'geojson', data: markerFeatures },
    },
    layers: [
      getBackgroundLayer(palette),
      ...basemapSourceIds.flatMap((source) => getBasemapLayers(source, palette)),
      ...(state.showsCyclePaths ? getCyclePathLayers(palette) : []),
      ...getTrafficLayers(),
      getNetworkLayer(),
      ...getLocalLabelLayers('basemap', palette),
      ...getRouteLineLayers(),
      ...basemapSourceIds.map((source) =>
        getTownLabelLayer(source, basemapSources[source]?.maxzoom ?? maxZoom, palette),
      ),
      ...getRouteStopLayers(palette),
      ...getMarkerLayers(palette),
    ],
  };
}

/** Single fields are too small for the tiles of a whole region, so the land takes their colour. */
function getBackgroundLayer({ field, land }: Palette): LayerSpecification {
  return {
    id: 'background',
    type: 'background',
    paint: { 'background-color': ['interpolate', ['linear'], ['zoom'], 9, field, 10, land] },
  };
}

function createBasemapSource(
  protocol: string,
  minzoom: number,
  maxzoom: number,
): VectorSourceSpecification {
  return { type: 'vector', tiles: [`${protocol}://basemap/{z}/{x}/{y}`], minzoom, maxzoom };
}

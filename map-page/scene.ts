import { Map as MapLibreMap } from 'maplibre-gl';
import type { GeoJSONSource, StyleSpecification } from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';

import type { BasemapZoomLevels } from './archives';
import { sendMessage } from './bridge';
import { createCamera } from './camera';
import { createMarkerLayer } from './pins/markerLayer';
import { createStyle } from './style/createStyle';
import { getRouteFeatures, getTrafficFeatures } from './style/overlayFeatures';
import { getPalette } from './style/palette';

export interface Scene {
  applyChanges: (changes: Partial<MapState>) => void;
}

const MIN_ZOOM = 3;
const MAX_ZOOM = 19;

export async function createScene(
  initialState: MapState,
  zoomLevels: BasemapZoomLevels,
): Promise<Scene> {
  let state = initialState;
  applyPageTheme(state);
  const map = createMap(createStyle(state, zoomLevels));
  const camera = createCamera(map, () => state);
  const markerLayer = createMarkerLayer(map, () => state, camera.zoomToPoint);

  function applyChanges(changes: Partial<MapState>): void {
    state = { ...state, ...changes };
    const hasChanged = (...keys: (keyof MapState)[]): boolean => keys.some((key) => key in changes);

    if (hasChanged('colorScheme')) applyPageTheme(state);
    // MapLibre applies only the difference from the current style.
    if (hasChanged('colorScheme', 'showsCyclePaths')) map.setStyle(createStyle(state, zoomLevels));
    if (hasChanged('routes')) {
      void map.getSource<GeoJSONSource>('routes')?.setData(getRouteFeatures(state));
    }
    if (hasChanged('traffic')) {
      void map.getSource<GeoJSONSource>('traffic')?.setData(getTrafficFeatures(state));
    }

    if (hasChanged('camera')) camera.applyTarget();
    else if (hasChanged('padding', 'selectedPinId')) camera.keepContentVisible();

    if (hasChanged('pins', 'isClustered')) markerLayer.indexPins();
    markerLayer.renderMarkers();
  }

  await map.once('style.load');
  return { applyChanges };
}

function createMap(style: StyleSpecification): MapLibreMap {
  const map = new MapLibreMap({
    container: 'map',
    style,
    // The style is validated by its tests.
    validateStyle: false,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // The app draws the attribution, clear of its sheets.
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    fadeDuration: 150,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.getCanvas().setAttribute('aria-hidden', 'true');

  map.on('click', ({ lngLat }) =>
    sendMessage({ type: 'mapPress', point: { lat: lngLat.lat, lon: lngLat.lng } }),
  );
  map.on('error', (event) => {
    const isMissingOverviewTile = 'sourceId' in event && event.sourceId === 'overview';
    if (!isMissingOverviewTile) sendMessage({ type: 'failed', reason: event.error.message });
  });
  map.on('load', () => sendMessage({ type: 'loaded' }));
  map.on('render', () => map.getContainer().setAttribute('aria-busy', 'true'));
  map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));
  return map;
}

function applyPageTheme({ colorScheme }: MapState): void {
  for (const [name, color] of Object.entries(getPalette(colorScheme))) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

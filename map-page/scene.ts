import { isEqual } from 'es-toolkit';
import { LngLatBounds, Map as MapLibreMap } from 'maplibre-gl';
import type { GeoJSONSource, LngLatBoundsLike, StyleSpecification } from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';

import { MISSING_TILE_MESSAGE, type BasemapMetadata } from './archives';
import { sendMessage } from './bridge';
import { createCamera } from './camera';
import { createMarkerLayer } from './pins/markerLayer';
import { createStyle, type ViewState } from './style/createStyle';
import { getRouteFeatures, getTrafficFeatures } from './style/overlayFeatures';
import { getPalette } from './style/palette';

export interface Scene {
  applyChanges: (changes: Partial<MapState>) => void;
}

const MIN_ZOOM = 3;
const MAX_ZOOM = 19;

export async function createScene(
  initialState: MapState,
  metadata: BasemapMetadata,
): Promise<Scene> {
  let state = initialState;
  const view: ViewState = {
    showsOverview: false,
    markerFeatures: { type: 'FeatureCollection', features: [] },
  };
  // A phone can discard the WebGL context in the background, and MapLibre drops its style with it.
  let hasStyle = true;
  applyPageTheme(state);
  const map = createMap(createStyle(state, metadata, view));
  const camera = createCamera(map, () => state);
  const markerLayer = createMarkerLayer(map, () => state, camera.zoomToPoint);

  function updateStyle(): void {
    // MapLibre applies only the difference from the current style.
    if (hasStyle) map.setStyle(createStyle(state, metadata, view));
  }

  function updateSource(sourceId: string, data: GeoJSON.GeoJSON): void {
    if (hasStyle) void map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }

  function updateOverview(): void {
    if (view.showsOverview === isOverviewVisible(map, metadata)) return;
    view.showsOverview = !view.showsOverview;
    updateStyle();
  }

  function updateMarkerFeatures(): void {
    const markerFeatures = markerLayer.getFeatures();
    if (isEqual(markerFeatures, view.markerFeatures)) return;
    view.markerFeatures = markerFeatures;
    updateSource('markers', markerFeatures);
  }

  function applyChanges(changes: Partial<MapState>): void {
    state = { ...state, ...changes };
    const hasChanged = (...keys: (keyof MapState)[]): boolean => keys.some((key) => key in changes);

    if (hasChanged('colorScheme')) applyPageTheme(state);
    if (hasChanged('colorScheme', 'showsCyclePaths')) updateStyle();
    if (hasChanged('routes')) updateSource('routes', getRouteFeatures(state));
    if (hasChanged('traffic')) updateSource('traffic', getTrafficFeatures(state));

    if (hasChanged('camera')) camera.applyTarget();
    else if (hasChanged('padding', 'selectedPinId')) camera.keepContentVisible();

    if (hasChanged('pins', 'isClustered')) markerLayer.indexPins();
    markerLayer.renderMarkers();
    updateMarkerFeatures();
  }

  await map.once('style.load');
  updateOverview();
  updateMarkerFeatures();
  map.on('move', updateOverview);
  map.on('moveend', updateMarkerFeatures);
  map.on('webglcontextlost', () => (hasStyle = false));
  map.on('webglcontextrestored', async () => {
    await map.once('style.load');
    hasStyle = true;
    updateStyle();
  });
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
    // MapLibre requests the parent of a failed tile on the next camera update.
    if (event.error.message === MISSING_TILE_MESSAGE) map.fire('move');
    else sendMessage({ type: 'failed', reason: event.error.message });
  });
  map.on('load', () => sendMessage({ type: 'loaded' }));
  map.on('render', () => map.getContainer().setAttribute('aria-busy', 'true'));
  map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));
  return map;
}

function isOverviewVisible(map: MapLibreMap, { coverage }: BasemapMetadata): boolean {
  const corners = map.getBounds().toArray();
  const coversViewport = (box: LngLatBoundsLike): boolean =>
    corners.every((corner) => LngLatBounds.convert(box).contains(corner));
  return coverage !== undefined && !coverage.some(coversViewport);
}

function applyPageTheme({ colorScheme }: MapState): void {
  for (const [name, color] of Object.entries(getPalette(colorScheme))) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

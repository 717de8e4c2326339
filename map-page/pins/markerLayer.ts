import type { FeatureCollection } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';
import type { MapBounds, MapPoint } from '@/shared/map/mapTypes';

import { sendMessage } from '../bridge';
import { getClusterContent, getPinContent } from './markerContent';
import { getMarkerFeatures } from './markerFeatures';
import { createMarkerSet } from './markerSet';
import type { MarkerSpecification } from './markerSet';
import { createClusterQuery, type ClusterQuery, type PinCluster } from './pinClusters';
import { placePin, type PlacedPin } from './pinPlacement';

interface MarkerLayer {
  indexPins: () => void;
  renderMarkers: () => void;
  getFeatures: () => FeatureCollection;
}

const Z_INDEXES = { dot: 1, pill: 2, user: 3, cluster: 4, selected: 5 };
const OVERSCAN_PIXELS = 80;

/** Pins are DOM buttons, so that screen readers reach them. Only those in view are rendered. */
export function createMarkerLayer(
  map: MapLibreMap,
  getState: () => MapState,
  zoomToPoint: (point: MapPoint, zoom: number) => void,
): MarkerLayer {
  const setMarkers = createMarkerSet(map);
  let queryPins = createPinQuery(getState());
  let markers: MarkerSpecification[] = [];

  function createClusterMarker(cluster: PinCluster): MarkerSpecification {
    return {
      key: `cluster:${cluster.lat},${cluster.lon}`,
      point: cluster,
      content: getClusterContent(cluster, getState().clusterLabel),
      zIndex: Z_INDEXES.cluster,
      onPress: () => zoomToPoint(cluster, cluster.expansionZoom + 0.3),
    };
  }

  function renderMarkers(): void {
    const { pins, selectedPinId, isClustered, userPosition } = getState();
    const { placedPins, clusters } = queryPins(getRenderedBounds(map), map.getZoom());
    const selectedPin = pins.find(({ id }) => id === selectedPinId);
    // The selected pin is drawn even while a cluster contains it.
    if (selectedPin && !placedPins.some(({ pin }) => pin.id === selectedPinId)) {
      placedPins.push(placePin(selectedPin, 'pill'));
    }
    markers = [
      ...placedPins.map((placedPin) => ({
        ...createPinMarker(placedPin, placedPin.pin.id === selectedPinId),
        isMoveAnimated: !isClustered,
      })),
      ...clusters.map(createClusterMarker),
    ];
    setMarkers(userPosition ? [...markers, createUserMarker(userPosition)] : markers);
  }

  map.on('move', renderMarkers);
  renderMarkers();

  return {
    renderMarkers,
    getFeatures: () => getMarkerFeatures(map, markers),
    indexPins() {
      queryPins = createPinQuery(getState());
    },
  };
}

function createPinQuery({ pins, isClustered }: MapState): ClusterQuery {
  if (isClustered) return createClusterQuery(pins);
  return () => ({ placedPins: pins.map((pin) => placePin(pin, 'pill')), clusters: [] });
}

function createPinMarker(placedPin: PlacedPin, isSelected: boolean): MarkerSpecification {
  const { pin, point, offsetPixels } = placedPin;
  const size = isSelected ? 'selected' : placedPin.size;
  return {
    point,
    offsetPixels,
    key: `pin:${pin.id}`,
    content: getPinContent(pin, size),
    zIndex: Z_INDEXES[size],
    onPress: () => sendMessage({ type: 'pinPress', pinId: pin.id }),
  };
}

function createUserMarker(point: MapPoint): MarkerSpecification {
  return {
    key: 'user',
    point,
    content: { shape: 'user' },
    zIndex: Z_INDEXES.user,
    isMoveAnimated: true,
  };
}

function getRenderedBounds(map: MapLibreMap): MapBounds {
  const { width, height } = map.getCanvas();
  const right = width / map.getPixelRatio() + OVERSCAN_PIXELS;
  const bottom = height / map.getPixelRatio() + OVERSCAN_PIXELS;
  const southWest = map.unproject([-OVERSCAN_PIXELS, bottom]);
  const northEast = map.unproject([right, -OVERSCAN_PIXELS]);
  return { west: southWest.lng, south: southWest.lat, east: northEast.lng, north: northEast.lat };
}

import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';
import type { MapPin, MapPoint } from '@/shared/map/mapTypes';

import { sendMessage } from '../bridge';
import { getPinContent } from './markerContent';
import { createMarkerSet } from './markerSet';
import type { MarkerSpecification } from './markerSet';
import { createClusterQuery, MIN_PILL_ZOOM, placePin } from './pinClusters';
import type { ClusterQuery, PinCluster, PlacedPin } from './pinClusters';

interface MarkerLayer {
  indexPins: () => void;
  renderMarkers: () => void;
}

const Z_INDEXES = { dot: 1, pill: 2, cluster: 3, user: 4, selected: 5 };
const OVERSCAN_PIXELS = 80;

/** Pins are DOM buttons, so that screen readers reach them. Only those in view are rendered. */
export function createMarkerLayer(
  map: MapLibreMap,
  getState: () => MapState,
  zoomToPoint: (point: MapPoint, zoom: number) => void,
): MarkerLayer {
  const setMarkers = createMarkerSet(map);
  let queryPins = createPinQuery(getState());

  function createClusterMarker(cluster: PinCluster): MarkerSpecification {
    const text = String(cluster.pinCount);
    return {
      key: `cluster:${cluster.lat},${cluster.lon}`,
      point: cluster,
      content: { className: 'cluster', text, label: `${text} ${getState().clusterLabel}` },
      zIndex: Z_INDEXES.cluster,
      onPress: () => zoomToPoint(cluster, cluster.expansionZoom + 0.3),
    };
  }

  function renderMarkers(): void {
    const { pins, selectedPinId, isClustered, userPosition } = getState();
    const { placedPins, clusters } = queryPins(getRenderedBox(map), map.getZoom());
    const size = isClustered && map.getZoom() < MIN_PILL_ZOOM ? 'dot' : 'pill';
    const isSelected = (pin: MapPin): boolean => pin.id === selectedPinId;
    // The selected pin is drawn even while a cluster contains it.
    const extraPins = placedPins.some(({ pin }) => isSelected(pin)) ? [] : pins.filter(isSelected);
    setMarkers([
      ...[...placedPins, ...extraPins.map(placePin)].map((placedPin) => ({
        ...createPinMarker(placedPin, isSelected(placedPin.pin) ? 'selected' : size),
        isMoveAnimated: !isClustered,
      })),
      ...clusters.map(createClusterMarker),
      ...(userPosition ? [createUserMarker(userPosition)] : []),
    ]);
  }

  map.on('move', renderMarkers);
  renderMarkers();

  return {
    renderMarkers,
    indexPins() {
      queryPins = createPinQuery(getState());
    },
  };
}

function createPinQuery({ pins, isClustered }: MapState): ClusterQuery {
  if (isClustered) return createClusterQuery(pins);
  return () => ({ placedPins: pins.map(placePin), clusters: [] });
}

function createPinMarker(
  { pin, ...placement }: PlacedPin,
  size: 'dot' | 'pill' | 'selected',
): MarkerSpecification {
  return {
    ...placement,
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
    content: { className: 'user' },
    zIndex: Z_INDEXES.user,
    isMoveAnimated: true,
  };
}

function getRenderedBox(map: MapLibreMap): [number, number, number, number] {
  const { width, height } = map.getCanvas();
  const right = width / map.getPixelRatio() + OVERSCAN_PIXELS;
  const bottom = height / map.getPixelRatio() + OVERSCAN_PIXELS;
  const southWest = map.unproject([-OVERSCAN_PIXELS, bottom]);
  const northEast = map.unproject([right, -OVERSCAN_PIXELS]);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

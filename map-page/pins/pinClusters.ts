import { countBy, memoize } from 'es-toolkit';
import Supercluster from 'supercluster';

import { isInsideBounds } from '@/shared/map/mapBounds';
import type { MapBounds, MapPin, MapPoint } from '@/shared/map/mapTypes';

import { getPinAppearance } from './pinAppearance';
import { placePin, placePins, type PlacedPin } from './pinPlacement';

export interface PinCluster extends MapPoint {
  pinCount: number;
  pinCountsByColor: Record<string, number>;
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

export type ClusterQuery = (
  bounds: MapBounds,
  zoom: number,
) => { placedPins: PlacedPin[]; clusters: PinCluster[] };

/** Below this zoom level, pins are clustered. */
const MIN_PILL_ZOOM = 14;

// Dots are small, so they are grouped only where they are many. Pills are grouped when they touch.
const CLUSTER_OPTIONS = {
  dot: { radius: 64, minPoints: 6, maxZoom: MIN_PILL_ZOOM - 1 },
  pill: { radius: 42, minPoints: 2, maxZoom: MIN_PILL_ZOOM - 1 },
};

export function createClusterQuery(pins: MapPin[]): ClusterQuery {
  const queryClusters = createZoomedOutQuery(pins);
  const getPlacedPins = memoize((zoom: number) => placePins(pins, zoom));

  return (bounds, zoom) => {
    if (zoom < MIN_PILL_ZOOM) return queryClusters(bounds, zoom);
    // Half zoom levels keep the pins from changing on every frame of a pinch.
    const placedPins = getPlacedPins(Math.floor(zoom * 2) / 2);
    return {
      placedPins: placedPins.filter(({ point }) => isInsideBounds(point, bounds)),
      clusters: [],
    };
  };
}

function createZoomedOutQuery(pins: MapPin[]): ClusterQuery {
  // Incidents matter most when zoomed out, so they keep their icon.
  const size = pins.some(({ kind }) => kind === 'incident') ? 'pill' : 'dot';
  const index = new Supercluster<MapPin>(CLUSTER_OPTIONS[size]).load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
      properties: pin,
    })),
  );
  const countPinsByColor = memoize((clusterId: number) =>
    countBy(index.getLeaves(clusterId, Infinity), ({ properties }) => getKindColor(properties)),
  );

  return ({ west, south, east, north }, zoom) => {
    const placedPins: PlacedPin[] = [];
    const clusters: PinCluster[] = [];
    for (const { properties, geometry } of index.getClusters([west, south, east, north], zoom)) {
      if ('cluster_id' in properties) {
        const [lon = 0, lat = 0] = geometry.coordinates;
        clusters.push({
          lat,
          lon,
          pinCount: properties.point_count,
          pinCountsByColor: countPinsByColor(properties.cluster_id),
          expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
        });
      } else {
        placedPins.push(placePin(properties, size));
      }
    }
    return { placedPins, clusters };
  };
}

/** Ignores the warning colour of a low count. */
function getKindColor(pin: MapPin): string {
  return getPinAppearance({ ...pin, count: undefined }).fillColor;
}

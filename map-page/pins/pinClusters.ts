import Supercluster from 'supercluster';

import type { MapPin, MapPoint } from '@/shared/map/mapTypes';

export interface PinCluster extends MapPoint {
  pinCount: number;
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

export interface PlacedPin {
  pin: MapPin;
  point: MapPoint;
  /** The vertical distance from `point`, for a pin in a stack. */
  offsetPixels: number;
}

interface ClusterResult {
  placedPins: PlacedPin[];
  clusters: PinCluster[];
}

export type ClusterQuery = (box: [number, number, number, number], zoom: number) => ClusterResult;

/** Below this zoom level, a pin that is not in a cluster is a dot. */
export const MIN_PILL_ZOOM = 14;

// Dots are small, so they are grouped only where they are many. Pills are grouped when they touch.
const DOT_OPTIONS = { radius: 64, minPoints: 5, maxZoom: MIN_PILL_ZOOM - 1 };
const PILL_OPTIONS = { radius: 42, minPoints: 2, minZoom: MIN_PILL_ZOOM, maxZoom: 19 };
const STACK_SPACING_PIXELS = 34;
/** At `MIN_PILL_ZOOM`. Each further zoom level allows one more pin. */
const MAX_STACK_SIZE = 3;

/** A stop often has a bike station beside it, so a small group is stacked instead of counted. */
export function createClusterQuery(pins: MapPin[]): ClusterQuery {
  const points = pins.map((pin) => ({
    type: 'Feature' as const,
    geometry: { type: 'Point' as const, coordinates: [pin.lon, pin.lat] },
    properties: { pin },
  }));
  const dotIndex = new Supercluster<{ pin: MapPin }>(DOT_OPTIONS).load(points);
  const pillIndex = new Supercluster<{ pin: MapPin }>(PILL_OPTIONS).load(points);

  return (box, zoom) => {
    const index = zoom < MIN_PILL_ZOOM ? dotIndex : pillIndex;
    const result: ClusterResult = { placedPins: [], clusters: [] };
    for (const { properties, geometry } of index.getClusters(box, zoom)) {
      if (!('cluster_id' in properties)) {
        result.placedPins.push(placePin(properties.pin));
        continue;
      }
      const { cluster_id: clusterId, point_count: pinCount } = properties;
      const [lon = 0, lat = 0] = geometry.coordinates;
      const stackZoom = MIN_PILL_ZOOM + Math.max(0, pinCount - MAX_STACK_SIZE);
      if (zoom >= stackZoom) {
        const members = index.getLeaves(clusterId, pinCount).map((leaf) => leaf.properties.pin);
        result.placedPins.push(...stackPins(members, { lat, lon }));
      } else {
        const expansionZoom = Math.min(stackZoom, index.getClusterExpansionZoom(clusterId));
        result.clusters.push({ lat, lon, pinCount, expansionZoom });
      }
    }
    return result;
  };
}

export function placePin(pin: MapPin): PlacedPin {
  return { pin, point: pin, offsetPixels: 0 };
}

function stackPins(pins: MapPin[], point: MapPoint): PlacedPin[] {
  const middleIndex = (pins.length - 1) / 2;
  return pins
    .sort((left, right) => right.lat - left.lat)
    .map((pin, index) => ({
      pin,
      point,
      offsetPixels: (index - middleIndex) * STACK_SPACING_PIXELS,
    }));
}

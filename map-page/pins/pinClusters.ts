import Supercluster from 'supercluster';

import type { MapPin, MapPoint } from '@/shared/map/mapTypes';

export interface PinCluster extends MapPoint {
  pinCount: number;
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

interface ClusterResult {
  pins: MapPin[];
  clusters: PinCluster[];
}

export type ClusterQuery = (box: [number, number, number, number], zoom: number) => ClusterResult;

/** Below this zoom level, a pin that is not in a cluster is a dot. */
export const MIN_PILL_ZOOM = 15;

// Dots are small, so they are grouped only where they are many. Pills are grouped when they touch.
const DOT_OPTIONS = { radius: 72, minPoints: 7, maxZoom: MIN_PILL_ZOOM - 1 };
const PILL_OPTIONS = { radius: 30, minPoints: 2, minZoom: MIN_PILL_ZOOM, maxZoom: 18 };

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
    const result: ClusterResult = { pins: [], clusters: [] };
    for (const { properties, geometry } of index.getClusters(box, zoom)) {
      if ('cluster_id' in properties) {
        const [lon = 0, lat = 0] = geometry.coordinates;
        const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
        result.clusters.push({ lat, lon, pinCount: properties.point_count, expansionZoom });
      } else {
        result.pins.push(properties.pin);
      }
    }
    return result;
  };
}

import polyline from '@mapbox/polyline';
import type { LatLon } from '../routing/geo.ts';

export function encodePolyline(points: readonly LatLon[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

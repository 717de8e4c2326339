import polylineCodec from '@googlemaps/polyline-codec';
import type { LatLon } from '../routing/geo.ts';

export function encodePolyline(points: readonly LatLon[]): string {
  return polylineCodec.encode(points.map(({ lat, lon }) => [lat, lon]));
}

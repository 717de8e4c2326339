import { encode } from '@googlemaps/polyline-codec';

import { getLineFill } from '@/entities/line/@x/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { getRouteBounds, type MapCamera, type MapRoute } from '@/shared/map';

const STREET_ZOOM = 15;

/** Returns the route of a ride and the camera that frames it. An unknown route is a straight line. */
export function getRideMap({
  service,
  from,
  to,
  geometry,
}: Pick<MobilitySession, 'service' | 'from' | 'to' | 'geometry'>): {
  camera: MapCamera;
  routes: MapRoute[];
} {
  if (!to || service === 'car') return { camera: { center: from, zoom: STREET_ZOOM }, routes: [] };
  const route: MapRoute = {
    geometry: geometry ?? encode([from, to].map(({ lat, lon }) => [lat, lon])),
    pattern: geometry ? 'solid' : 'approximate',
    color: service === 'taxi' ? undefined : getLineFill(service),
    hasRingEnds: true,
    endNames: service === 'carpool' ? [from.label, to.label] : undefined,
  };
  return { camera: { bounds: getRouteBounds([route]) }, routes: [route] };
}

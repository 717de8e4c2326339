import type { Journey, Leg } from '@/shared/api';
import type { MapPin, MapRoute } from '@/shared/map';

import { getLegFill, isRide } from './legs';

function createLegRoute(leg: Leg): MapRoute {
  if (!isRide(leg)) {
    return { geometry: leg.geometry, pattern: leg.isApproximate ? 'approximate' : 'dotted' };
  }
  return {
    geometry: leg.geometry,
    pattern: 'solid',
    // Taxi yellow has too little contrast on the light map, so a taxi uses the default colour.
    color: leg.mode === 'taxi' ? undefined : getLegFill(leg),
    hasRingEnds: true,
    stops: leg.transit?.intermediateStops.map(({ lat, lon, name }) => ({ lat, lon, name })),
  };
}

/** The `MapView` props that draw a journey. */
export function createJourneyLayers({ legs, from, to }: Journey): {
  routes: MapRoute[];
  pins: MapPin[];
} {
  return {
    routes: legs.map(createLegRoute),
    pins: [
      { id: 'origin', kind: 'origin', lat: from.lat, lon: from.lon },
      { id: 'destination', kind: 'destination', lat: to.lat, lon: to.lon },
    ],
  };
}

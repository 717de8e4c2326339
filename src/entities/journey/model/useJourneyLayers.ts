import { useMemo } from 'react';

import type { Journey, Leg } from '@/shared/api';
import type { MapPin, MapRoute } from '@/shared/map';
import { useTheme, type Theme } from '@/shared/ui';

import { getLegStroke, isRide } from './legs';

/** The stop of a change is named once, by the ride that starts there. */
function getEndNames(leg: Leg, laterLegs: Leg[]): MapRoute['endNames'] {
  if (!leg.transit && !leg.bike) return undefined;
  const isChangeStop = laterLegs.find(isRide)?.fromName === leg.toName;
  return isChangeStop ? [leg.fromName] : [leg.fromName, leg.toName];
}

function createLegRoute(leg: Leg, laterLegs: Leg[], theme: Theme): MapRoute {
  if (!isRide(leg)) {
    return { geometry: leg.geometry, pattern: leg.isApproximate ? 'approximate' : 'dotted' };
  }
  return {
    geometry: leg.geometry,
    pattern: 'solid',
    // Taxi yellow has too little contrast on the light map, so a taxi uses the default colour.
    color: leg.mode === 'taxi' ? undefined : getLegStroke(leg, theme),
    hasRingEnds: true,
    endNames: getEndNames(leg, laterLegs),
    stops: leg.transit?.intermediateStops.map(({ lat, lon, name }) => ({ lat, lon, name })),
  };
}

/** The `MapView` props that draw a journey. */
export function useJourneyLayers({ legs, from, to }: Journey): {
  routes: MapRoute[];
  pins: MapPin[];
} {
  const theme = useTheme();
  const routes = useMemo(
    () => legs.map((leg, index) => createLegRoute(leg, legs.slice(index + 1), theme)),
    [legs, theme],
  );
  return {
    routes,
    pins: [
      { id: 'origin', kind: 'origin', lat: from.lat, lon: from.lon },
      { id: 'destination', kind: 'destination', lat: to.lat, lon: to.lon },
    ],
  };
}

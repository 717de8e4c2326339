import { useState } from 'react';

import { useRegionPosition } from '@/entities/location';
import type { JourneyLocation } from '@/shared/api';
import { getDistanceMeters } from '@/shared/map';
import type { JourneyEndpoint } from '@/shared/navigation';

/** GPS noise below this distance must not replace the offer that the traveller is reading. */
const MIN_MOVEMENT_METERS = 50;

/** Resolves `current` to the device's position. Its empty label makes the server add the address. */
export function useRideLocations({
  from,
  to,
}: Record<'from' | 'to', JourneyEndpoint | null>): Record<'from' | 'to', JourneyLocation | null> {
  const { position } = useRegionPosition();
  const [stablePosition, setStablePosition] = useState(position);
  if (
    position &&
    (!stablePosition || getDistanceMeters(position, stablePosition) > MIN_MOVEMENT_METERS)
  ) {
    setStablePosition(position);
  }

  const currentLocation = stablePosition && {
    lat: stablePosition.lat,
    lon: stablePosition.lon,
    label: '',
  };
  return {
    from: from === 'current' ? currentLocation : from,
    to: to === 'current' ? currentLocation : to,
  };
}

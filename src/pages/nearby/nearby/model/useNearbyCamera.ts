import { useState } from 'react';

import { useRegion } from '@/shared/api';
import type { MapPoint, MapViewport } from '@/shared/map';

interface NearbyCamera {
  camera: { center: MapPoint; zoom: number; revision: number };
  viewport: MapViewport | undefined;
  setViewport: (viewport: MapViewport) => void;
  moveCamera: (center: MapPoint, zoom?: number) => void;
}

export const STREET_ZOOM = 15;

/** Starts on the city centre, and moves to the first position unless the user has moved the map. */
export function useNearbyCamera(position: MapPoint | null): NearbyCamera {
  const region = useRegion();
  const [camera, setCamera] = useState({ center: region.center, zoom: STREET_ZOOM, revision: 0 });
  const [viewport, setViewport] = useState<MapViewport>();
  const [hadPosition, setHadPosition] = useState(false);

  function moveCamera({ lat, lon }: MapPoint, zoom = STREET_ZOOM): void {
    setCamera(({ revision }) => ({ center: { lat, lon }, zoom, revision: revision + 1 }));
  }

  if (position && !hadPosition) {
    setHadPosition(true);
    if (!viewport?.isUserGesture) moveCamera(position);
  }

  return { camera, viewport, setViewport, moveCamera };
}

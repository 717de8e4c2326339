import { useState } from 'react';

import type { MapCamera, MapViewport } from './mapTypes';

interface FollowingCamera {
  camera: MapCamera;
  isPaused: boolean;
  resumeFollowing: () => void;
  onViewportChange: (viewport: MapViewport) => void;
}

/** Follows a moving `target` until the user moves the map. */
export function useFollowingCamera(target: MapCamera): FollowingCamera {
  // While the user explores the map, the camera keeps its value so that it is not applied.
  const [pausedCamera, setPausedCamera] = useState<MapCamera | null>(null);
  const [revision, setRevision] = useState(0);
  const camera = pausedCamera ?? { ...target, revision };

  return {
    camera,
    isPaused: pausedCamera !== null,
    resumeFollowing() {
      setPausedCamera(null);
      setRevision(revision + 1);
    },
    onViewportChange({ isUserGesture }) {
      if (isUserGesture) setPausedCamera(camera);
    },
  };
}

import { useRegion, type Region } from '@/shared/api';
import { useUserLocation, type PermissionState, type Position } from '@/shared/device';

type PositionProblem = Exclude<PermissionState, 'granted'> | 'unavailable' | 'outside';

interface RegionPosition {
  /** Null unless the device is inside the region. */
  position: Position | null;
  status: 'locating' | 'available' | PositionProblem;
  requestPermission: () => Promise<PermissionState>;
}

function isInsideBounds({ lat, lon }: Position, bounds: Region['bounds']): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function useRegionPosition({ isWatching = false } = {}): RegionPosition {
  const { bounds } = useRegion();
  const { permission, position, isLocating, requestPermission } = useUserLocation({ isWatching });

  function getStatus(): RegionPosition['status'] {
    if (isLocating || permission === undefined) return 'locating';
    if (permission !== 'granted') return permission;
    if (!position) return 'unavailable';
    return isInsideBounds(position, bounds) ? 'available' : 'outside';
  }

  const status = getStatus();
  return { status, position: status === 'available' ? position : null, requestPermission };
}

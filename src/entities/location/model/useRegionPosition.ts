import { useRegion } from '@/shared/api';
import { useUserLocation, type PermissionState, type Position } from '@/shared/device';
import { isInsideBounds } from '@/shared/map';

type PositionProblem = Exclude<PermissionState, 'granted'> | 'unavailable' | 'outside';

interface RegionPosition {
  /** Null unless the device is inside the region. */
  position: Position | null;
  status: 'locating' | 'available' | PositionProblem;
  requestPermission: () => Promise<PermissionState>;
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

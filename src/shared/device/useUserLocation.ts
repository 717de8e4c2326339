import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsScreenActive } from '../clock';
import { useDeviceServices } from './deviceServices';
import type { Position } from './location';
import { usePermission, type Permission } from './usePermission';

const POSITION_QUERY_KEY = ['device', 'position'];
const POSITION_MAX_AGE_MS = 30_000;

interface UserLocation extends Permission {
  position: Position | null;
  /** Device time of the last fix, in epoch milliseconds. */
  positionUpdatedAt: number;
  /** True until the permission and, if it is granted, the first fix or its failure are known. */
  isLocating: boolean;
}

/** Never prompts by itself. With `isWatching`, follows the position while the screen is active. */
export function useUserLocation({ isWatching = false } = {}): UserLocation {
  const { location } = useDeviceServices();
  const queryClient = useQueryClient();
  const { permission, requestPermission } = usePermission('location');
  const isGranted = permission === 'granted';
  const isEnabled = useIsScreenActive() && isGranted;

  const { data, dataUpdatedAt, isPending, isError } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => location.getPosition(),
    enabled: isEnabled,
    staleTime: POSITION_MAX_AGE_MS,
    refetchInterval: POSITION_MAX_AGE_MS,
    meta: { isAccountIndependent: true },
  });

  useEffect(() => {
    if (!isWatching || !isEnabled) return undefined;
    return location.watchPosition((position) => {
      queryClient.setQueryData(POSITION_QUERY_KEY, position);
    });
  }, [isEnabled, isWatching, location, queryClient]);

  return {
    permission,
    requestPermission,
    position: isGranted && !isError ? (data ?? null) : null,
    positionUpdatedAt: dataUpdatedAt,
    isLocating: permission === undefined || (isGranted && isPending),
  };
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDeviceServices } from './deviceServices';
import type { PermissionState } from './permissionState';

export interface Permission {
  /** Undefined until the system has answered. */
  permission: PermissionState | undefined;
  /** Shows the system prompt, or opens the system settings when the permission is blocked. */
  requestPermission: () => Promise<PermissionState>;
}

/** Reads a permission without prompting, and again whenever the app returns to the foreground. */
export function usePermission(
  serviceName: 'localNotifications' | 'location' | 'push' | 'scanner',
): Permission {
  const deviceServices = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: ['device', 'permission', serviceName],
    queryFn: () =>
      serviceName === 'push'
        ? deviceServices.push.permissionState()
        : deviceServices[serviceName].getPermissionState(),
    staleTime: 0,
    meta: { isAccountIndependent: true },
  });

  const requestPermission = useCallback(async () => {
    if (permission === 'blocked') {
      await deviceServices.openSystemSettings();
      return permission;
    }
    const nextPermission = await deviceServices[serviceName].requestPermission();
    queryClient.setQueryData(['device', 'permission', serviceName], nextPermission);
    // Local and push notifications share one system permission.
    void queryClient.invalidateQueries({ queryKey: ['device', 'permission'] });
    return nextPermission;
  }, [deviceServices, permission, queryClient, serviceName]);

  return { permission, requestPermission };
}

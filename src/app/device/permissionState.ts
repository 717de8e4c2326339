import type { PermissionState } from '@/shared/device';

interface PermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

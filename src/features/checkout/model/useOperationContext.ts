import { useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/shared/device';

import type { OperationContext } from './operations';

export function useOperationContext(): OperationContext {
  return { queryClient: useQueryClient(), secureStorage: useDeviceServices().secureStorage };
}

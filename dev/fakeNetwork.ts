import { AxiosError } from 'axios';

import { httpClient } from '@/shared/api';
import type { NetworkMonitor } from '@/shared/device';

import { useFakeDeviceStore } from './fakeDeviceStore';

// Fails API requests only, so the app's bundle can still be reloaded in the fake airplane mode.
httpClient.interceptors.request.use((config) => {
  if (useFakeDeviceStore.getState().isOffline) {
    throw new AxiosError('The fake device is offline', AxiosError.ERR_NETWORK, config);
  }
  return config;
});

export const fakeNetwork: NetworkMonitor = {
  subscribe(onChange) {
    onChange(!useFakeDeviceStore.getState().isOffline);
    return useFakeDeviceStore.subscribe((state) => onChange(!state.isOffline));
  },
};

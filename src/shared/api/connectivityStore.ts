import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  isApiReachable: boolean;
}

export const useConnectivityStore = create<Connectivity>(() => ({
  hasNetwork: true,
  isApiReachable: true,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => !state.hasNetwork || !state.isApiReachable);
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getLiveness, useConnectivityStore, useIsOffline } from '@/shared/api';
import { useIsScreenActive } from '@/shared/clock';
import type { NetworkMonitor } from '@/shared/device';

const PROBE_INTERVAL_MS = 5_000;

// sendRequest records the outcome in the connectivity store, so the result itself is unused.
function probeApi(): void {
  getLiveness().catch(() => undefined);
}

function recordNetworkState(hasNetwork: boolean): void {
  if (hasNetwork === useConnectivityStore.getState().hasNetwork) return;
  // Requests that failed without a network say nothing about the API.
  useConnectivityStore.setState({ hasNetwork, isApiReachable: true });
}

/** Tracks the network, the API's reachability and the app state for the banner and for Query. */
export function useConnectivityMonitor(network: NetworkMonitor): void {
  const isAppActive = useIsScreenActive();
  const isOffline = useIsOffline();
  const needsProbe = useConnectivityStore((state) => state.hasNetwork && !state.isApiReachable);

  useEffect(() => network.subscribe(recordNetworkState), [network]);
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useEffect(() => {
    if (!needsProbe || !isAppActive) return undefined;
    const timer = setInterval(probeApi, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive, needsProbe]);
}

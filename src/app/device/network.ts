import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/shared/device';

// NetInfo's reachability check calls a Google server; the app probes its own API instead.
configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  subscribe: (onChange) => addEventListener((state) => onChange(state.isConnected !== false)),
};

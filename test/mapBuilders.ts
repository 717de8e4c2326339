import type { MapState } from '@/shared/map/mapMessages';

export function buildMapState(overrides: Partial<MapState> = {}): MapState {
  return {
    colorScheme: 'light',
    camera: { center: { lat: 47.2, lon: -1.5 }, zoom: 14 },
    padding: { top: 0, bottom: 0 },
    routes: [],
    pins: [{ id: 'bike', kind: 'bike', lat: 47.2, lon: -1.5, count: 7 }],
    isClustered: false,
    selectedPinId: null,
    userPosition: null,
    traffic: [],
    showsCyclePaths: false,
    clusterLabel: 'places',
    ...overrides,
  };
}

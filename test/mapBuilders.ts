import { METERS_PER_DEGREE } from '@/shared/map/distance';
import type { MapState } from '@/shared/map/mapMessages';
import type { MapPin, MapPinKind } from '@/shared/map/mapTypes';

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

/** Returns one pin of each kind, in a row from south to north. */
export function buildPins(kinds: MapPinKind[], spacingMeters: number): MapPin[] {
  return kinds.map((kind, index) => ({
    id: String(index),
    kind,
    lat: 47 + (index * spacingMeters) / METERS_PER_DEGREE,
    lon: 2,
  }));
}

import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { NearbyKind } from '@/shared/api';
import { createStorageOptions } from '@/shared/storage';

interface LayersState {
  kinds: NearbyKind[];
  showsCyclePaths: boolean;
}

const DEFAULT_LAYERS: LayersState = {
  kinds: ['stop', 'bike_station', 'car_park', 'park_and_ride', 'car_station'],
  showsCyclePaths: false,
};

export const useLayersStore = create<LayersState>()(
  persist(() => DEFAULT_LAYERS, createStorageOptions({ name: 'nearbyLayers', version: 1 })),
);

export function toggleKind(kind: NearbyKind): void {
  useLayersStore.setState(({ kinds }) => ({
    kinds: kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind],
  }));
}

export function resetKinds(): void {
  useLayersStore.setState({ kinds: DEFAULT_LAYERS.kinds });
}

export function toggleCyclePaths(): void {
  useLayersStore.setState(({ showsCyclePaths }) => ({ showsCyclePaths: !showsCyclePaths }));
}

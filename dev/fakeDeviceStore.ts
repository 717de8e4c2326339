import { create } from 'zustand';

import type { PermissionState, Position } from '@/shared/device';

export interface FakeDeviceState {
  isOffline: boolean;
  cameraPermission: PermissionState;
  locationPermission: PermissionState;
  pushPermission: PermissionState;
  /** The user's answer to the next system permission prompt. */
  promptResult: PermissionState;
  /** Null selects a position near the centre of the served region. */
  position: Position | null;
}

export const useFakeDeviceStore = create<FakeDeviceState>(() => ({
  isOffline: false,
  cameraPermission: 'undetermined',
  locationPermission: 'granted',
  pushPermission: 'undetermined',
  promptResult: 'granted',
  position: null,
}));

export function answerPermissionPrompt(
  key: 'cameraPermission' | 'locationPermission' | 'pushPermission',
): PermissionState {
  const state = useFakeDeviceStore.getState();
  if (state[key] === 'granted' || state[key] === 'blocked') return state[key];
  useFakeDeviceStore.setState({ [key]: state.promptResult });
  return state.promptResult;
}

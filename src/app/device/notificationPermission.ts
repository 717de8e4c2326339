import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionState } from '@/shared/device';

import { toPermissionState } from './permissionState';

const WAS_REQUESTED_KEY = 'vialo.wasNotificationPermissionRequested';

/** Android 13 reports `denied` before the first prompt too, so the app records its requests. */
export async function getNotificationPermission(): Promise<PermissionState> {
  const state = toPermissionState(await getPermissionsAsync());
  if (state !== 'denied') return state;
  return (await AsyncStorage.getItem(WAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

export async function requestNotificationPermission(): Promise<PermissionState> {
  await AsyncStorage.setItem(WAS_REQUESTED_KEY, 'true');
  return toPermissionState(await requestPermissionsAsync());
}

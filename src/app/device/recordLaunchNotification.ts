import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import type { Notification } from 'expo-notifications';

const STORAGE_KEY = 'vialo.launchNotifications';
const MAX_KEY_COUNT = 20;

/**
 * Returns false if `notification` has launched the app before. Android keeps the intent that
 * created a task, and expo-notifications reports its tap again when Recents restarts that task.
 */
export async function recordLaunchNotification({ request, date }: Notification): Promise<boolean> {
  // Reminders reuse their identifiers.
  const key = `${request.identifier}@${date}`;
  try {
    const keys: string[] = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
    if (keys.includes(key)) return false;
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([key, ...keys].slice(0, MAX_KEY_COUNT)));
  } catch (error) {
    // A repeated tap is less harmful than a lost one.
    captureException(error);
  }
  return true;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { SecureStorage } from '../device';

const ACCOUNT_ID_KEY = 'vialo.accountId';
const TOKEN_KEY = 'vialo.sessionToken';

/** An `accountId` without a `token` is an expired session, whose cached data stays readable. */
interface Session {
  accountId: string | null;
  token: string | null;
}

export const useSessionStore = create<Session>(() => ({ accountId: null, token: null }));

export function useAccountId(): string | null {
  return useSessionStore((session) => session.accountId);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.token !== null);
}

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  const accountId = await AsyncStorage.getItem(ACCOUNT_ID_KEY);
  useSessionStore.setState({ accountId, token: null });
  // The iOS keychain outlives an uninstall, so a token without an account ID is ignored.
  if (accountId) useSessionStore.setState({ token: await secureStorage.getItem(TOKEN_KEY) });
}

export async function saveSession(
  secureStorage: SecureStorage,
  session: { accountId: string; token: string },
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, session.token);
  await AsyncStorage.setItem(ACCOUNT_ID_KEY, session.accountId);
  useSessionStore.setState(session);
}

export async function expireSession(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.setState({ token: null });
  await secureStorage.removeItem(TOKEN_KEY);
}

export async function clearSession(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.setState({ accountId: null, token: null });
  await AsyncStorage.removeItem(ACCOUNT_ID_KEY);
  await secureStorage.removeItem(TOKEN_KEY);
}

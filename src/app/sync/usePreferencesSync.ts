import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { useAccount, useSaveAccount } from '@/entities/account';
import { DEFAULT_PREFERENCES, setPreferences, usePreferencesStore } from '@/entities/preferences';
import { useIsOffline, type Preferences } from '@/shared/api';
import { useIsSignedIn, useSignOutHandler } from '@/shared/auth';
import { createStorageOptions } from '@/shared/storage';

interface SyncState {
  /** The last value that phone and server shared. It tells which side has changed since. */
  syncedPreferences: Preferences | null;
}

const useSyncStore = create<SyncState>()(
  persist(
    (): SyncState => ({ syncedPreferences: null }),
    createStorageOptions({ name: 'syncedPreferences', version: 1 }),
  ),
);

function resetPreferences(): void {
  useSyncStore.setState({ syncedPreferences: null });
  setPreferences(DEFAULT_PREFERENCES);
}

/** Uploads edits made on this phone, also those made offline, and otherwise follows the account. */
export function usePreferencesSync(): void {
  const { data: account, dataUpdatedAt } = useAccount();
  const { mutate } = useSaveAccount({ isBackground: true });
  const { preferences } = usePreferencesStore();
  const { syncedPreferences } = useSyncStore();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const accountPreferences = account?.preferences;

  useSignOutHandler({ clear: resetPreferences });

  // `dataUpdatedAt` retries a failed upload after each refresh of the account.
  useEffect(() => {
    if (!accountPreferences || !isSignedIn) return;
    const hasLocalEdit = syncedPreferences !== null && !isEqual(preferences, syncedPreferences);

    if (hasLocalEdit && !isEqual(preferences, accountPreferences)) {
      if (!isOffline) mutate({ preferences });
    } else if (!isEqual(accountPreferences, syncedPreferences)) {
      useSyncStore.setState({ syncedPreferences: accountPreferences });
      setPreferences(accountPreferences);
    }
  }, [
    accountPreferences,
    dataUpdatedAt,
    isOffline,
    isSignedIn,
    mutate,
    preferences,
    syncedPreferences,
  ]);
}

import { useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useDeviceServices } from '../device';
import { clearSession, useAccountId, useSessionStore } from './sessionStore';

interface SignOutHandler {
  /** Sends unsent data before sign-out and before deletion. A rejection is shown to the user. */
  upload?: () => Promise<unknown>;
  /** Frees what the server reserves for this device. Runs on sign-out, after every upload. */
  release?: () => Promise<unknown>;
  /** Removes the account's data from the device on sign-out, deletion and account change. */
  clear?: (accountId: string) => Promise<unknown> | void;
}

const handlers = new Set<SignOutHandler>();

export function useSignOutHandler(handler: SignOutHandler): void {
  useEffect(() => {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  }, [handler]);
}

export async function uploadPendingData(): Promise<void> {
  await Promise.all([...handlers].map((handler) => handler.upload?.()));
}

export async function prepareSignOut(): Promise<void> {
  await uploadPendingData();
  await Promise.all([...handlers].map((handler) => handler.release?.()));
}

function clearAccountQueries(queryCache: QueryCache): void {
  for (const query of queryCache.findAll({
    predicate: ({ meta }) => !meta?.isAccountIndependent,
  })) {
    // Only a reset reaches the screens that show the query; a removal leaves their data in place.
    if (query.getObserversCount() > 0) query.reset();
    else queryCache.remove(query);
  }
}

/** Refetches in an effect, by which time the queries that need a token have been disabled. */
export function useRefetchAfterSignOut(): void {
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  useEffect(() => {
    if (!accountId)
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [accountId, queryClient]);
}

/** Returns a function that removes the session and all personal data from the device. */
export function useClearAccountData(): () => Promise<void> {
  const { secureStorage } = useDeviceServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const { accountId } = useSessionStore.getState();
    if (!accountId) return;
    const registeredHandlers = [...handlers];
    await clearSession(secureStorage);
    clearAccountQueries(queryClient.getQueryCache());
    await Promise.all(registeredHandlers.map((handler) => handler.clear?.(accountId)));
  }, [queryClient, secureStorage]);
}

import { useQueryClient, type Query } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useDeviceServices } from '../device';
import { clearSession, useSessionStore } from './sessionStore';

interface SignOutHandler {
  /** Runs while the token is valid. A rejection warns the user, who may still sign out. */
  prepare?: () => Promise<unknown>;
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

/** Runs every `prepare` handler and rejects with the first failure. */
export async function prepareSignOut(): Promise<void> {
  await Promise.all([...handlers].map((handler) => handler.prepare?.()));
}

function isAccountQuery(query: Query): boolean {
  return !query.meta?.isAccountIndependent;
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
    queryClient.removeQueries({
      predicate: (query) => isAccountQuery(query) && query.getObserversCount() === 0,
    });
    void queryClient.resetQueries({ predicate: isAccountQuery });
    await Promise.all(registeredHandlers.map((handler) => handler.clear?.(accountId)));
  }, [queryClient, secureStorage]);
}

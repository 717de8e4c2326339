import { captureException } from '@sentry/react-native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useIsScreenActive, useNow } from '@/shared/clock';

import { expiryStore, recordExpiries, validationStore } from './localRecords';
import { applyLocalState, type WalletTicket } from './ticketState';
import { useWalletQuery, type CachedWallet } from './walletQuery';

/** Applies the local state to `wallet`, and records each expiry that this makes visible. */
export function useLocalTickets(
  wallet: CachedWallet | undefined,
  now: Date,
): WalletTicket[] | undefined {
  const validations = validationStore.useRecords();
  const expiries = expiryStore.useRecords();
  const tickets = useMemo(() => {
    if (!validations.isLoaded || !expiries.isLoaded) return undefined;
    const localState = { validations: validations.records, expiries: expiries.records };
    return wallet?.tickets.map((ticket) => applyLocalState(ticket, localState, now));
  }, [expiries, now, validations, wallet]);

  useEffect(() => {
    if (tickets) recordExpiries(tickets).catch(captureException);
  }, [tickets]);
  return tickets;
}

export interface WalletState {
  query: UseQueryResult<CachedWallet>;
  /** In every state, with local validations applied. Undefined until loaded. */
  tickets: WalletTicket[] | undefined;
}

export function useWallet(now: Date, pollingIntervalMs?: number): WalletState {
  const query = useWalletQuery({
    subscribed: useIsScreenActive(),
    refetchInterval: pollingIntervalMs,
  });
  return { query, tickets: useLocalTickets(query.data, now) };
}

/** Returns the active and unused tickets that this device holds. */
export function useUsableTickets(): WalletTicket[] {
  const { query, tickets = [] } = useWallet(useNow());
  if (query.data?.isOnOtherDevice) return [];
  return tickets.filter(({ state }) => state === 'active' || state === 'unused');
}

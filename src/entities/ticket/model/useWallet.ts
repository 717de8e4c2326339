import { captureException } from '@sentry/react-native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useClockValue, useIsScreenActive } from '@/shared/clock';

import { expiryStore, recordExpiries, validationStore } from './localRecords';
import { applyLocalState, type WalletTicket } from './ticketState';
import { useWalletQuery, type CachedWallet } from './walletQuery';

/** Applies the local state to `wallet`, and records each expiry that this makes visible. */
export function useLocalTickets(
  wallet: CachedWallet | undefined,
  tickIntervalMs?: number,
): WalletTicket[] | undefined {
  const validations = validationStore.useRecords();
  const expiries = expiryStore.useRecords();
  const tickets = useClockValue((now) => {
    if (!validations.isLoaded || !expiries.isLoaded) return undefined;
    const localState = { validations: validations.records, expiries: expiries.records };
    return wallet?.tickets.map((ticket) => applyLocalState(ticket, localState, now));
  }, tickIntervalMs);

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

interface WalletOptions {
  pollingIntervalMs?: number;
  /** The interval at which tickets are checked for expiry. */
  tickIntervalMs?: number;
}

export function useWallet({ pollingIntervalMs, tickIntervalMs }: WalletOptions = {}): WalletState {
  const query = useWalletQuery({
    subscribed: useIsScreenActive(),
    refetchInterval: pollingIntervalMs,
  });
  return { query, tickets: useLocalTickets(query.data, tickIntervalMs) };
}

/** Returns the active and unused tickets that this device holds. */
export function useUsableTickets(): WalletTicket[] {
  const { query, tickets = [] } = useWallet();
  if (query.data?.isOnOtherDevice) return [];
  return tickets.filter(({ state }) => state === 'active' || state === 'unused');
}

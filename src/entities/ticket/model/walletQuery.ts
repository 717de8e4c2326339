import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { omit, unionBy } from 'es-toolkit';

import {
  getGetWalletQueryKey,
  getPersistOptions,
  getWallet,
  type Purchase,
  type Ticket,
  type Wallet,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import { getNow } from '@/shared/clock';
import { useDeviceServices, type SecureStorage } from '@/shared/device';

import { removeFalseExpiries } from './localRecords';
import { addQrSeeds, replaceQrSeeds } from './qrSeeds';
import type { WalletTicket } from './ticketState';

export type CachedWallet = Omit<Wallet, 'tickets'> & {
  tickets: WalletTicket[];
  /** In server time, because the response has just corrected the app's clock. */
  receivedAt: string;
};

const queryKey = getGetWalletQueryKey();

function omitSeeds(tickets: Ticket[]): WalletTicket[] {
  return tickets.map((ticket) => omit(ticket, ['qrSeed']));
}

/** Moves the seeds of a response to secure storage, and returns the part that may be cached. */
async function receiveWallet(secureStorage: SecureStorage, wallet: Wallet): Promise<CachedWallet> {
  await replaceQrSeeds(secureStorage, wallet.tickets);
  await removeFalseExpiries(wallet.tickets);
  return { ...wallet, tickets: omitSeeds(wallet.tickets), receivedAt: getNow().toISOString() };
}

/** Replaces the generated `useGetWallet`, which would put the seeds in the query cache. */
export function useWalletQuery(options: {
  subscribed: boolean;
  refetchInterval?: number;
}): UseQueryResult<CachedWallet> {
  const { secureStorage } = useDeviceServices();
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => receiveWallet(secureStorage, await getWallet(undefined, signal)),
    enabled: useIsSignedIn(),
    ...getPersistOptions('wallet', 1),
    ...options,
  });
}

export function getCachedWallet(queryClient: QueryClient): CachedWallet | undefined {
  return queryClient.getQueryData(queryKey);
}

async function updateWallet(
  queryClient: QueryClient,
  update: (wallet: CachedWallet) => CachedWallet,
): Promise<void> {
  // A response in flight predates the update and would revert it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<CachedWallet>(queryKey, (wallet) => wallet && update(wallet));
  void queryClient.invalidateQueries({ queryKey });
}

/** Makes the tickets usable even if the connection is lost before the next refresh. */
export async function savePurchase(
  queryClient: QueryClient,
  secureStorage: SecureStorage,
  purchase: Purchase,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await addQrSeeds(secureStorage, purchase.tickets);
  await updateWallet(queryClient, (wallet) => ({
    ...wallet,
    tickets: unionBy(wallet.tickets, omitSeeds(purchase.tickets), ({ id }) => id),
    pendingPurchases: wallet.pendingPurchases.filter(({ id }) => id !== purchase.id),
  }));
}

export async function saveWallet(
  queryClient: QueryClient,
  secureStorage: SecureStorage,
  wallet: Wallet,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  const cachedWallet = await receiveWallet(secureStorage, wallet);
  await updateWallet(queryClient, () => cachedWallet);
}

export function removeTicket(queryClient: QueryClient, ticketId: string): Promise<void> {
  return updateWallet(queryClient, (wallet) => ({
    ...wallet,
    tickets: wallet.tickets.filter(({ id }) => id !== ticketId),
  }));
}

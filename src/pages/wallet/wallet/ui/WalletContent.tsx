import type { ReactElement } from 'react';

import { QueryFallback } from '@/entities/billing';
import { RefreshErrorNotice } from '@/entities/live-data';
import { ActiveSessionCards } from '@/entities/mobility-session';
import { isActiveTicket, useWallet } from '@/entities/ticket';
import { PendingRequestCards } from '@/features/checkout';
import { MoveTicketsCard } from '@/features/move-tickets';
import { useIsSignedIn } from '@/shared/auth';
import { ListSkeleton, Skeleton } from '@/shared/ui';

import { ActiveTicketCard } from './ActiveTicketCard';
import { FareCapCards } from './FareCapCards';
import { OfflineStatus } from './OfflineStatus';
import { OtherDeviceTickets, UnusedTickets } from './TicketSections';

const POLLING_INTERVAL_MS = 30_000;

const SKELETON = (
  <>
    <Skeleton className="mt-3 h-5 w-32" />
    <ListSkeleton rowCount={2} />
  </>
);

export function WalletContent(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const { query, tickets } = useWallet({ pollingIntervalMs: POLLING_INTERVAL_MS });
  const wallet = query.data;

  if (!wallet || !tickets) {
    return (
      <>
        <ActiveSessionCards />
        <PendingRequestCards />
        <QueryFallback query={query} skeleton={SKELETON} />
      </>
    );
  }
  return (
    <>
      {wallet.isOnOtherDevice ? (
        <MoveTicketsCard movesLeft={wallet.movesLeft} />
      ) : (
        tickets
          .filter(isActiveTicket)
          .map((ticket) => <ActiveTicketCard key={ticket.id} ticket={ticket} />)
      )}
      <ActiveSessionCards />
      <PendingRequestCards serverPurchases={wallet.pendingPurchases} />
      {wallet.isOnOtherDevice ? (
        <OtherDeviceTickets tickets={tickets} />
      ) : (
        <UnusedTickets tickets={tickets} />
      )}
      <FareCapCards fareCaps={wallet.fareCaps} />
      {isSignedIn && (
        <RefreshErrorNotice error={query.error} hasData onRetry={() => void query.refetch()} />
      )}
      <OfflineStatus dataUpdatedAt={query.dataUpdatedAt} />
    </>
  );
}

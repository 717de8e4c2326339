import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '@/entities/billing';
import { TicketButton, type WalletState } from '@/entities/ticket';
import { MoveTicketsCard } from '@/features/move-tickets';
import { useAppNavigation } from '@/shared/navigation';
import {
  ActionBar,
  Button,
  EmptyState,
  NavigationHeader,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/shared/ui';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton className="h-[560px] rounded-sheet" />
  </SkeletonGroup>
);

/** Has no stripes and no code, so that it cannot pass for a valid ticket. */
export function InactiveTicketScreen({
  wallet: { query, tickets },
  ticketId,
}: {
  wallet: WalletState;
  ticketId: string;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const header = <NavigationHeader icon="close" title={t('validation.title')} />;

  if (!tickets || query.data?.isOnOtherDevice) {
    return (
      <Screen header={header}>
        {query.data?.isOnOtherDevice ? (
          <MoveTicketsCard movesLeft={query.data.movesLeft} />
        ) : (
          <QueryFallback query={query} skeleton={SKELETON} />
        )}
      </Screen>
    );
  }

  const ticket = tickets.find(({ id }) => id === ticketId);
  const hasTripsLeft = ticket?.state === 'unused';
  const footer = (
    <ActionBar>
      {hasTripsLeft ? (
        <TicketButton ticket={ticket} />
      ) : (
        <Button
          label={t('buy.title')}
          onPress={() => navigation.replace('BuyTicket', { productId: ticket?.productId })}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <View className="grow justify-center">
        <EmptyState
          icon="timer-sand-complete"
          color="text-secondary"
          title={t(hasTripsLeft ? 'validation.tripEndedTitle' : 'validation.expiredTitle')}
          message={
            hasTripsLeft
              ? t('validation.tripEndedMessage', { count: ticket.tripsLeft })
              : t('validation.expiredMessage')
          }
        />
      </View>
    </Screen>
  );
}

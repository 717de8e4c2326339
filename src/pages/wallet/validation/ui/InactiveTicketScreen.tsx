import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '@/entities/billing';
import { TicketButton, type WalletState, type WalletTicket } from '@/entities/ticket';
import { MoveTicketsCard } from '@/features/move-tickets';
import { useAppNavigation, useOpenTab } from '@/shared/navigation';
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

interface NextStep {
  title: string;
  message: string;
  button: ReactElement;
}

/** Offers the ticket's next trip, then the other unused tickets, then a purchase. */
function useNextStep(tickets: WalletTicket[], ticketId: string): NextStep {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const ticket = tickets.find(({ id }) => id === ticketId);
  const unusedCount = tickets.filter(({ state }) => state === 'unused').length;

  if (ticket?.state === 'unused') {
    return {
      title: t('validation.tripEndedTitle'),
      message: t('validation.tripEndedMessage', { count: ticket.tripsLeft }),
      button: <TicketButton ticket={ticket} />,
    };
  }
  if (unusedCount > 0) {
    return {
      title: t('validation.expiredTitle'),
      message: t('validation.otherTickets', { count: unusedCount }),
      button: <Button label={t('validation.openWallet')} onPress={() => openTab('Wallet')} />,
    };
  }
  return {
    title: t('validation.expiredTitle'),
    message: t('validation.expiredMessage'),
    button: (
      <Button
        label={t('buy.title')}
        onPress={() => navigation.replace('BuyTicket', { productId: ticket?.productId })}
      />
    ),
  };
}

/** Has no stripes and no code, so that it cannot pass for a valid ticket. */
export function InactiveTicketScreen({
  wallet: { query, tickets },
  ticketId,
}: {
  wallet: WalletState;
  ticketId: string;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const { title, message, button } = useNextStep(tickets ?? [], ticketId);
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

  return (
    <Screen header={header} footer={<ActionBar>{button}</ActionBar>}>
      <View className="grow justify-center">
        <EmptyState
          icon="timer-sand-complete"
          color="text-secondary"
          title={title}
          message={message}
        />
      </View>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/entities/billing';
import { TicketButton, useWallet } from '@/entities/ticket';
import { MoveTicketsCard } from '@/features/move-tickets';
import type { ScreenProps } from '@/shared/navigation';
import {
  ActionBar,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
} from '@/shared/ui';

import { RefundRow } from './RefundRow';
import { TicketSummary } from './TicketSummary';

export function TicketDetailPage({ navigation, route }: ScreenProps<'TicketDetail'>): ReactElement {
  const { t } = useTranslation('wallet');
  const { query, tickets } = useWallet();
  const ticket = tickets?.find(
    ({ id, state }) => id === route.params.ticketId && state !== 'expired',
  );
  const header = <NavigationHeader title={t('detail.title')} />;

  function renderFallback(): ReactElement {
    if (query.data?.isOnOtherDevice) return <MoveTicketsCard movesLeft={query.data.movesLeft} />;
    if (!tickets) return <QueryFallback query={query} />;
    return (
      <EmptyState
        icon="ticket-outline"
        title={t('detail.goneTitle')}
        message={t('detail.goneMessage')}
        action={{ label: t('detail.openHistory'), onPress: () => navigation.replace('History') }}
      />
    );
  }

  if (!ticket || query.data?.isOnOtherDevice)
    return <Screen header={header}>{renderFallback()}</Screen>;
  const footer = (
    <ActionBar>
      <TicketButton ticket={ticket} replacesScreen />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <TicketSummary ticket={ticket} />
      <ListCard>
        <ListRow
          leading={<Icon name="receipt-text-outline" size={22} />}
          title={t('receipt.title')}
          hasChevron
          onPress={() => navigation.navigate('Receipt', { lineId: ticket.lineId })}
        />
        <RefundRow ticket={ticket} />
      </ListCard>
    </Screen>
  );
}

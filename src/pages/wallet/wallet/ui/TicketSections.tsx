import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isActiveTicket, ProductIcon, useTicketText, type WalletTicket } from '@/entities/ticket';
import { useIsOffline } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Card, EmptyState, ListCard, ListRow, SectionHeader } from '@/shared/ui';

import { groupTickets } from '../model/groupTickets';
import { UnusedTicketCard } from './UnusedTicketCard';

interface TicketSectionProps {
  tickets: WalletTicket[];
}

function NoTickets(): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  return (
    <Card isPadded={false}>
      <EmptyState
        icon="ticket-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          isDisabled: isOffline,
          onPress: () => navigation.navigate('BuyTicket'),
        }}
      />
    </Card>
  );
}

export function UnusedTickets({ tickets }: TicketSectionProps): ReactElement | null {
  const { t } = useTranslation('wallet');
  const groups = groupTickets(tickets.filter(({ state }) => state === 'unused'));

  if (groups.length === 0) return tickets.some(isActiveTicket) ? null : <NoTickets />;
  return (
    <>
      <SectionHeader title={t('sections.ready')} />
      {groups.map((group) => (
        <UnusedTicketCard key={group.key} group={group} />
      ))}
    </>
  );
}

export function OtherDeviceTickets({ tickets }: TicketSectionProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatNetwork, formatProduct } = useTicketText();
  return (
    <>
      <SectionHeader title={t('sections.otherDevice')} />
      <ListCard>
        {groupTickets(tickets).map(({ key, ticket: { product, tripsLeft }, count }) => (
          <ListRow
            key={key}
            leading={<ProductIcon product={product} />}
            title={formatProduct(product, count)}
            subtitle={
              product.trips > 1
                ? t('ticket.tripsLeft', { count: tripsLeft })
                : formatNetwork(product)
            }
          />
        ))}
      </ListCard>
    </>
  );
}

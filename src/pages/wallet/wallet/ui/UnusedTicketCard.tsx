import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ProductIcon, TicketButton, useTicketText } from '@/entities/ticket';
import { joinDetails, joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Card, ListRow, SegmentedProgress } from '@/shared/ui';

import type { TicketGroup } from '../model/groupTickets';

/** Below this width, measured in scaled points, the button moves under the ticket's name. */
const MIN_ROW_LAYOUT_WIDTH = 300;

export function UnusedTicketCard({
  group: { ticket, count },
}: {
  group: TicketGroup;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatNetwork, formatProduct, formatValidity } = useTicketText();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { product, tripsLeft } = ticket;
  const hasSeveralTrips = product.trips > 1;
  const title = formatProduct(product);
  const terms = hasSeveralTrips
    ? [
        t('ticket.tripsLeft', { count: tripsLeft }),
        t('ticket.validityPerTrip', { validity: formatValidity(product) }),
      ]
    : [formatNetwork(product)];
  const details = [count > 1 && t('ticket.count', { count }), ...terms];

  return (
    <Card isPadded={false} className="px-4 py-1.5">
      <View
        className={
          width / fontScale < MIN_ROW_LAYOUT_WIDTH ? 'pb-2.5' : 'flex-row items-center gap-2'
        }
      >
        <View className="shrink grow">
          <ListRow
            aria-label={joinSpoken([title, ...details])}
            isInset={false}
            leading={<ProductIcon product={product} />}
            title={title}
            subtitle={joinDetails(details)}
            onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
          />
        </View>
        <TicketButton
          ticket={ticket}
          size="small"
          aria-label={joinSpoken([t('ticket.validate'), title])}
        />
      </View>
      {hasSeveralTrips && (
        <View className="pb-2.5">
          <SegmentedProgress total={product.trips} filled={tripsLeft} />
        </View>
      )}
    </Card>
  );
}

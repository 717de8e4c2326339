import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getTimeLeft,
  Perforation,
  TICKET_COLORS,
  TicketStripes,
  useTicketText,
  type ActiveTicket,
} from '@/entities/ticket';
import { useClockValue } from '@/shared/clock';
import { addAlpha, joinSpoken, useStartOfToday } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, Text, Touchable } from '@/shared/ui';

const TEXT_COLOR = TICKET_COLORS.text;
const SECONDARY_TEXT_COLOR = addAlpha(TEXT_COLOR, 0.88);
const NOTCH_CLASS = 'h-5 w-5 rounded-full bg-background';

function ValidBadge(): ReactElement {
  const { t } = useTranslation('wallet');
  return (
    <View
      className="flex-row items-center gap-1.5 rounded-full px-2.5 py-0.5"
      style={{ backgroundColor: TEXT_COLOR }}
    >
      <Icon name="circle" size={8} customColor={TICKET_COLORS.status} />
      <Text variant="caption" weight="semibold" customColor={TICKET_COLORS.status}>
        {t('ticket.valid')}
      </Text>
    </View>
  );
}

function TimeLeft({ ticket }: { ticket: ActiveTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const { count, unit } = useClockValue((now) => getTimeLeft(ticket, now));
  return (
    <View className="items-end">
      <Text variant="display" customColor={TEXT_COLOR} isTabular>
        {count > 0 ? count : '<1'}
      </Text>
      <Text variant="caption" customColor={SECONDARY_TEXT_COLOR}>
        {t(`ticket.timeLeft.${unit}`, { count })}
      </Text>
    </View>
  );
}

function CardFooter({ tripsText }: { tripsText: string | false }): ReactElement {
  const { t } = useTranslation('wallet');
  return (
    <>
      <View className="-mx-2.5 flex-row items-center gap-1.5">
        <View className={NOTCH_CLASS} />
        <View className="flex-1">
          <Perforation color={addAlpha(TEXT_COLOR, 0.4)} />
        </View>
        <View className={NOTCH_CLASS} />
      </View>
      <View className="flex-row items-center gap-2 px-4 pb-3.5 pt-1">
        <Icon name="qrcode" customColor={TEXT_COLOR} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" customColor={TEXT_COLOR}>
            {t('ticket.show')}
          </Text>
          {tripsText ? (
            <Text variant="caption" customColor={SECONDARY_TEXT_COLOR}>
              {tripsText}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" customColor={TEXT_COLOR} />
      </View>
    </>
  );
}

export function ActiveTicketCard({ ticket }: { ticket: ActiveTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatExpiry, formatNetwork, formatProduct, formatSpokenTimeLeft } = useTicketText();
  const navigation = useAppNavigation();
  const { product, tripsLeft } = ticket;
  const today = useStartOfToday();
  const name = formatProduct(product);
  const expiry = formatExpiry(ticket, today);
  const timeLeft = useClockValue((now) => formatSpokenTimeLeft(ticket, now));
  const trips = product.trips > 1 && t('ticket.tripsLeft', { count: tripsLeft });

  return (
    <Touchable
      feedback="scale"
      aria-label={joinSpoken([
        t('ticket.show'),
        name,
        `${t('ticket.valid')} ${expiry}`,
        timeLeft,
        trips,
      ])}
      onPress={() => navigation.navigate('Validation', { ticketId: ticket.id })}
      className="overflow-hidden rounded-card"
    >
      <TicketStripes />
      <View className="gap-3 px-4 pb-2 pt-4">
        <View className="flex-row items-center justify-between gap-3">
          <ValidBadge />
          <Text customColor={SECONDARY_TEXT_COLOR} className="shrink text-right">
            {expiry}
          </Text>
        </View>
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <Text variant="title" customColor={TEXT_COLOR}>
              {name}
            </Text>
            <Text customColor={SECONDARY_TEXT_COLOR}>{formatNetwork(product)}</Text>
          </View>
          <TimeLeft ticket={ticket} />
        </View>
      </View>
      <CardFooter tripsText={trips} />
    </Touchable>
  );
}

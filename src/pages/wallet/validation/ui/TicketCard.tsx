import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Perforation, useTicketText, type ActiveTicket } from '@/entities/ticket';
import { useStartOfToday } from '@/shared/lib';
import { Badge, DetailRow, Text, useIsLargeText, useTheme } from '@/shared/ui';

import { ExpiryCountdown } from './ExpiryCountdown';
import { RotatingQrCode } from './RotatingQrCode';

export function TicketCard({ ticket }: { ticket: ActiveTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatInstant, formatNetwork, formatProduct } = useTicketText();
  const { colors } = useTheme();
  const today = useStartOfToday();
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-4 rounded-sheet bg-surface p-5">
      <View className="items-center gap-1">
        <Badge label={t('ticket.valid')} tone="success" icon="circle-medium" />
        <Text role="heading" variant="title" className="text-center">
          {formatProduct(ticket.product)}
        </Text>
        <Text variant="caption" color="text-secondary" className="text-center">
          {formatNetwork(ticket.product)}
        </Text>
      </View>
      <RotatingQrCode ticket={ticket} />
      <Perforation color={colors['border-strong']} />
      <View className={`items-center gap-4 ${isLargeText ? '' : 'flex-row'}`}>
        <ExpiryCountdown ticket={ticket} />
        <View className={`gap-1.5 ${isLargeText ? 'self-stretch' : 'flex-1'}`}>
          <DetailRow
            label={t('validation.validatedAt')}
            value={formatInstant(ticket.activatedAt, today)}
          />
          <DetailRow
            label={t('validation.validUntil')}
            value={formatInstant(ticket.expiresAt, today)}
          />
          {ticket.product.trips > 1 && (
            <DetailRow label={t('ticket.tripsLeftLabel')} value={String(ticket.tripsLeft)} />
          )}
        </View>
      </View>
    </View>
  );
}

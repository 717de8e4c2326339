import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Perforation, ProductIcon, useTicketText, type WalletTicket } from '@/entities/ticket';
import { useLanguage } from '@/shared/i18n';
import { useFormatters, useStartOfToday } from '@/shared/lib';
import { Card, DetailRow, SegmentedProgress, Text, useTheme } from '@/shared/ui';

export function TicketSummary({ ticket }: { ticket: WalletTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const language = useLanguage();
  const { colors } = useTheme();
  const { formatDayAndTime, formatLongDate, formatMoney } = useFormatters();
  const today = useStartOfToday();
  const { formatNetwork, formatProduct, formatValidity } = useTicketText();
  const { activatedAt, product, purchasedAt, tripsLeft } = ticket;
  return (
    <Card className="gap-4">
      <View className="items-center gap-1 pt-2">
        <ProductIcon product={product} size={56} />
        <Text role="heading" variant="title" className="mt-1 text-center">
          {formatProduct(product)}
        </Text>
        <Text color="text-secondary" className="text-center">
          {product.description[language]}
        </Text>
      </View>
      {product.trips > 1 ? (
        <SegmentedProgress total={product.trips} filled={tripsLeft} />
      ) : (
        <Perforation color={colors['border-strong']} />
      )}
      <View className="gap-2.5">
        {product.trips > 1 && (
          <DetailRow label={t('ticket.tripsLeftLabel')} value={String(tripsLeft)} />
        )}
        <DetailRow label={t('detail.network')} value={formatNetwork(product)} />
        <DetailRow label={t('detail.validity')} value={formatValidity(product)} />
        {activatedAt ? (
          <DetailRow
            label={t('detail.lastValidation')}
            value={formatDayAndTime(activatedAt, today)}
          />
        ) : null}
        <DetailRow label={t('detail.purchasedAt')} value={formatLongDate(purchasedAt)} />
        <DetailRow label={t('detail.price')} value={formatMoney(product.priceCents)} />
      </View>
    </Card>
  );
}

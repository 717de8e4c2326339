import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  StatementLineIcon,
  useCardLabel,
  useSpokenLineText,
  useVatLabel,
} from '@/entities/billing';
import { Perforation } from '@/entities/ticket';
import type { Receipt, StatementLine } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useFormatters } from '@/shared/lib';
import { Badge, Card, DetailRow, Text, useTheme } from '@/shared/ui';

const STATUS_TONES = {
  unsettled: 'brand',
  charging: 'warning',
  refunding: 'warning',
  paid: 'success',
  credited: 'success',
  nothingDue: 'neutral',
} as const;

function getStatus(
  { settlement, amountCents }: StatementLine,
  paidAt: string | null,
): keyof typeof STATUS_TONES {
  if (settlement !== 'settled') return settlement;
  if (amountCents < 0) return 'credited';
  // A settled charge without a payment was free, or was cancelled by its credits.
  return paidAt ? 'paid' : 'nothingDue';
}

export function ReceiptCard({
  receipt: { card, line, paidAt },
}: {
  receipt: Receipt;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const language = useLanguage();
  const { colors } = useTheme();
  const { formatLongDate, formatMoney, formatTime } = useFormatters();
  const getCardLabel = useCardLabel('spoken');
  const getSpokenText = useSpokenLineText();
  const getVatLabel = useVatLabel();
  const status = getStatus(line, paidAt);

  return (
    <Card className="gap-4">
      <View className="items-center gap-2 pt-2">
        <StatementLineIcon line={line} size={56} />
        <View>
          <Text
            role="heading"
            aria-label={getSpokenText(line.description[language])}
            variant="heading"
            className="text-center"
          >
            {line.description[language]}
          </Text>
          {line.note && (
            <Text
              aria-label={getSpokenText(line.note[language])}
              variant="caption"
              color="text-secondary"
              className="text-center"
            >
              {line.note[language]}
            </Text>
          )}
        </View>
        <Text variant="hero" color={line.amountCents < 0 ? 'success' : 'text'}>
          {formatMoney(line.amountCents)}
        </Text>
        <Badge label={t(`receipt.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <Perforation color={colors['border-strong']} />
      <View className="gap-2.5">
        <DetailRow
          label={t('receipt.date')}
          value={`${formatLongDate(line.createdAt)}, ${formatTime(line.createdAt)}`}
        />
        <DetailRow label={getVatLabel(line.vatPercent)} value={formatMoney(line.vatCents)} />
        {card && <DetailRow label={t('receipt.card')} value={getCardLabel(card)} />}
        {paidAt ? <DetailRow label={t('receipt.paidAt')} value={formatLongDate(paidAt)} /> : null}
      </View>
    </Card>
  );
}

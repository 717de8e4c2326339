import { tz } from '@date-fns/tz';
import { format, isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePendingValidations, useTicketText } from '@/entities/ticket';
import type { FareCap } from '@/shared/api';
import { joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';
import { Card, IconCircle, ListRow, SectionHeader, Text } from '@/shared/ui';

interface FareCapCardProps {
  fareCap: FareCap;
  /** Today's validations that the server has not received, and so has not counted. */
  pendingCount: number;
}

function FareCapCard({ fareCap, pendingCount }: FareCapCardProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const { formatNetwork } = useTicketText();
  const { capCents, countedCents, creditedCents } = fareCap;
  const spentCents = Math.min(countedCents, capCents);
  const cap = t('fareCap.ofCap', { amount: formatMoney(capCents) });
  const pendingText = pendingCount > 0 && t('fareCap.pending', { count: pendingCount });

  function getMessage(): string {
    if (spentCents < capCents)
      return t('fareCap.remaining', { amount: formatMoney(capCents - spentCents) });
    return creditedCents > 0
      ? t('fareCap.credited', { amount: formatMoney(creditedCents) })
      : t('fareCap.reached');
  }

  return (
    <Card
      aria-label={joinSpoken([
        t('fareCap.title'),
        formatNetwork(fareCap),
        `${formatMoney(spentCents)} ${cap}`,
        getMessage(),
        pendingText,
      ])}
      isPadded={false}
      className="px-4 pb-3.5 pt-1.5"
    >
      <ListRow
        isInset={false}
        leading={<IconCircle name="piggy-bank-outline" color="success" />}
        title={formatNetwork(fareCap)}
        trailing={
          <View className="items-end">
            <Text weight="semibold" isTabular>
              {formatMoney(spentCents)}
            </Text>
            <Text variant="caption" color="text-secondary">
              {cap}
            </Text>
          </View>
        }
      />
      <View className="h-1.5 flex-row rounded-full bg-border">
        <View className="rounded-full bg-success" style={{ flex: spentCents }} />
        <View style={{ flex: capCents - spentCents }} />
      </View>
      <Text
        variant="caption"
        color={spentCents < capCents ? 'text-secondary' : 'success'}
        className="mt-2"
      >
        {getMessage()}
      </Text>
      {pendingText ? (
        <Text variant="caption" color="text-secondary">
          {pendingText}
        </Text>
      ) : null}
    </Card>
  );
}

/** A cached Wallet can hold the progress of an earlier day, which is left out. */
export function FareCapCards({ fareCaps }: { fareCaps: FareCap[] }): ReactElement | null {
  const { t } = useTranslation('wallet');
  const zoneOptions = { in: tz(useFormatters().timeZone) };
  const today = useStartOfToday();
  const todayDate = format(today, 'yyyy-MM-dd', zoneOptions);
  const pendingCount = usePendingValidations().filter(({ validatedAt }) =>
    isSameDay(validatedAt, today, zoneOptions),
  ).length;
  const todayCaps = fareCaps.filter(({ date }) => date === todayDate);

  if (todayCaps.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('fareCap.title')} />
      {todayCaps.map((fareCap, index) => (
        <FareCapCard key={index} fareCap={fareCap} pendingCount={pendingCount} />
      ))}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListTariffs, type Offer } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { Skeleton, SkeletonGroup, Text } from '@/shared/ui';

interface TariffRowProps {
  label: string;
  spokenLabel?: string;
  amountCents: number;
}

function TariffRow({ label, spokenLabel = label, amountCents }: TariffRowProps): ReactElement {
  const amount = useFormatters().formatMoney(amountCents);
  return (
    <View
      accessible
      aria-label={joinSpoken([spokenLabel, amount])}
      className="flex-row items-center gap-3"
    >
      <Text color="text-secondary" className="flex-1">
        {label}
      </Text>
      <Text weight="semibold" isTabular>
        {amount}
      </Text>
    </View>
  );
}

export function TariffRows({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const { data, isPending } = useListTariffs();
  const tariff = data?.tariffs.find(({ service }) => service === 'bike');

  if (isPending) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-[19px] w-full" />
        <Skeleton className="h-[19px] w-full" />
      </SkeletonGroup>
    );
  }
  if (!tariff) return <TariffRow label={t('bike.tariff.from')} amountCents={offer.priceCents} />;

  const { baseCents, intervalMin, intervalCents, dailyMaxCents } = tariff;
  return (
    <View className="gap-2">
      {baseCents > 0 && <TariffRow label={t('bike.tariff.base')} amountCents={baseCents} />}
      <TariffRow
        label={t('bike.tariff.interval', { duration: formatDuration(intervalMin) })}
        spokenLabel={t('bike.tariff.interval', { duration: formatSpokenDuration(intervalMin) })}
        amountCents={intervalCents}
      />
      {dailyMaxCents !== null && (
        <TariffRow label={t('bike.tariff.dailyMax')} amountCents={dailyMaxCents} />
      )}
    </View>
  );
}

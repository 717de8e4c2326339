import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListTariffs, type Offer } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Text } from '@/shared/ui';

function TariffRow({
  label,
  amountCents,
}: {
  label: string;
  amountCents: number | null;
}): ReactElement | null {
  const { formatMoney } = useFormatters();
  if (!amountCents) return null;
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text color="text-secondary" className="flex-1">
        {label}
      </Text>
      <Text weight="semibold" isTabular>
        {formatMoney(amountCents)}
      </Text>
    </View>
  );
}

export function TariffRows({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatDuration } = useFormatters();
  const tariff = useListTariffs().data?.tariffs.find(({ service }) => service === 'bike');
  if (!tariff) return <TariffRow label={t('bike.tariff.from')} amountCents={offer.priceCents} />;

  const duration = formatDuration(tariff.intervalMin);
  return (
    <View className="gap-2">
      <TariffRow label={t('bike.tariff.base')} amountCents={tariff.baseCents} />
      <TariffRow
        label={t('bike.tariff.interval', { duration })}
        amountCents={tariff.intervalCents}
      />
      <TariffRow label={t('bike.tariff.dailyMax')} amountCents={tariff.dailyMaxCents} />
    </View>
  );
}

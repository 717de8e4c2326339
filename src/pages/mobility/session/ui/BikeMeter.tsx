import { differenceInSeconds } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MobilitySession, RunningCost } from '@/shared/api';
import { useNow } from '@/shared/clock';
import { formatTimer, useFormatters } from '@/shared/lib';

import { FigureTile } from './FigureTile';

export function BikeMeter({
  session: { startAt, runningCost },
}: {
  session: MobilitySession;
}): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatDuration, formatMoney, formatSpokenDuration } = useFormatters();
  const durationSeconds = Math.max(0, differenceInSeconds(useNow(1000), startAt));

  // Only the server computes amounts. Offline, its last one becomes a lower bound.
  function renderCost({ amountCents, untilMin }: RunningCost): ReactElement {
    const amount = formatMoney(amountCents);
    return durationSeconds > untilMin * 60 ? (
      <FigureTile value={`${amount}+`} spokenValue={amount} label={t('bike.costAtLeast')} />
    ) : (
      <FigureTile
        value={amount}
        label={t('bike.costUntil', { duration: formatDuration(untilMin) })}
        spokenLabel={t('bike.costUntil', { duration: formatSpokenDuration(untilMin) })}
      />
    );
  }

  return (
    <View className="flex-row gap-2">
      <FigureTile
        value={formatTimer(durationSeconds)}
        spokenValue={formatSpokenDuration(Math.floor(durationSeconds / 60))}
        label={t('bike.rideTime')}
      />
      {runningCost && renderCost(runningCost)}
    </View>
  );
}

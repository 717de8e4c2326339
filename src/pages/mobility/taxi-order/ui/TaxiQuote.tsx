import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModeCircle } from '@/entities/line';
import { getErrorMessage, type Offer } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { ListRow, Notice, Skeleton, SkeletonGroup, Text, useIsLargeText } from '@/shared/ui';

function QuoteSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="flex-row items-center gap-3 py-1">
        <Skeleton className="h-10 w-10 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-3 w-2/5" />
        </View>
        <Skeleton className="h-6 w-16" />
      </View>
    </SkeletonGroup>
  );
}

function QuoteRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const { formatArrivalTime, formatDuration, formatMoney, formatSpokenDuration } = useFormatters();
  const isLargeText = useIsLargeText();
  const { waitMin, endAt } = offer;
  const arrival = endAt && t('session.arriveAt', { time: formatArrivalTime(endAt) });
  const price = formatMoney(offer.priceCents);
  const priceLabel = t(offer.isEstimate ? 'taxi.estimatedFare' : 'taxi.fixedFare');

  function getTitle(formatWait: (minutes: number) => string): string {
    return waitMin === null
      ? t('ui:mode.taxi')
      : t('taxi.wait', { duration: formatWait(Math.max(1, waitMin)) });
  }

  return (
    <View
      accessible
      aria-label={joinSpoken([getTitle(formatSpokenDuration), arrival, priceLabel, price])}
      className={isLargeText ? '-mt-1.5' : '-my-1.5 flex-row items-center gap-3'}
    >
      <View aria-hidden className={isLargeText ? '' : 'flex-1'}>
        <ListRow
          isInset={false}
          leading={<ModeCircle mode="taxi" />}
          title={getTitle(formatDuration)}
          subtitle={arrival}
        />
      </View>
      <View className={isLargeText ? 'flex-row flex-wrap items-center gap-x-3' : 'items-end'}>
        <Text variant="title" isTabular>
          {price}
        </Text>
        <Text variant="micro" weight="regular" color="text-secondary">
          {priceLabel}
        </Text>
      </View>
    </View>
  );
}

interface TaxiQuoteProps {
  query: UseQueryResult<Offer[]>;
  offer: Offer | undefined;
}

export function TaxiQuote({ query, offer }: TaxiQuoteProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  if (offer) return <QuoteRow offer={offer} />;
  if (query.isPending) return <QuoteSkeleton />;

  const action = {
    label: t('ui:action.retry'),
    onPress: () => void query.refetch(),
    isPending: query.isFetching,
  };
  return query.error ? (
    <Notice tone="danger" title={getErrorMessage(query.error)} action={action} />
  ) : (
    <Notice
      tone="warning"
      title={t('taxi.emptyTitle')}
      message={t('taxi.emptyMessage')}
      action={action}
    />
  );
}

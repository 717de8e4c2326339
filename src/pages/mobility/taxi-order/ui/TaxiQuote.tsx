import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModeCircle } from '@/entities/line';
import { getErrorMessage, type Offer } from '@/shared/api';
import { joinDetails, useFormatters } from '@/shared/lib';
import { ListRow, Notice, Skeleton, SkeletonGroup, Text } from '@/shared/ui';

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
  const { formatArrivalTime, formatDistance, formatDuration, formatMoney } = useFormatters();
  const { waitMin, endAt, distanceMeters } = offer;
  return (
    <View accessible className="-my-1.5">
      <ListRow
        isInset={false}
        leading={<ModeCircle mode="taxi" />}
        title={
          waitMin === null
            ? t('ui:mode.taxi')
            : t('taxi.wait', { duration: formatDuration(Math.max(1, waitMin)) })
        }
        subtitle={joinDetails([
          endAt && t('session.arriveAt', { time: formatArrivalTime(endAt) }),
          distanceMeters !== null && formatDistance(distanceMeters),
        ])}
        trailing={
          <View className="items-end">
            <Text variant="title" isTabular>
              {formatMoney(offer.priceCents)}
            </Text>
            <Text variant="micro" weight="regular" color="text-secondary">
              {t(offer.isEstimate ? 'taxi.estimatedFare' : 'taxi.fixedFare')}
            </Text>
          </View>
        }
      />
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

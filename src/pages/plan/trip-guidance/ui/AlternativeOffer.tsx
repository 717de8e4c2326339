import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRide, LegBar, useJourneyText } from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import { usePreferencesStore } from '@/entities/preferences';
import { startTrip, type ActiveTrip } from '@/features/guide-trip';
import {
  getErrorMessage,
  searchJourneys,
  usePollingOptions,
  type Journey,
  type JourneyProblem,
} from '@/shared/api';
import { useUserLocation } from '@/shared/device';
import { joinDetails, useFormatters } from '@/shared/lib';
import { Button, Notice, showToast, Skeleton, SkeletonGroup, Text } from '@/shared/ui';

import {
  createAlternativeSearch,
  getReplanningStart,
  joinAlternative,
  selectAlternative,
} from '../model/replanning';

function AlternativeSummary({
  alternative,
  nowMs,
}: {
  alternative: Journey;
  nowMs: number;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatTime, formatArrivalTime, formatDay, getDayOffset } = useFormatters();
  const { formatCost } = useJourneyText();
  const getLineLabel = useLineLabel();
  const { arriveAt, legs } = alternative;
  const ride = legs.find(isRide);
  // The traveller's ticket usually covers other scheduled legs, so only a booking's cost is shown.
  const hasBooking = legs.some((leg) => leg.bookable !== 'none' && !leg.transit);
  return (
    <>
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">{t('alternative.title')}</Text>
        <Text weight="semibold" isTabular>
          {joinDetails([
            t('arriveAt', { time: formatArrivalTime(arriveAt) }),
            getDayOffset(arriveAt, nowMs) !== 0 && formatDay(arriveAt, nowMs),
            hasBooking && formatCost(alternative),
          ])}
        </Text>
      </View>
      <LegBar legs={legs} />
      {ride && (
        <Text variant="caption" color="text-secondary">
          {t('alternative.firstRide', {
            line: getLineLabel(ride.mode, ride.line),
            time: formatTime(ride.startAt),
            stop: ride.fromName,
          })}
        </Text>
      )}
    </>
  );
}

interface AlternativeOfferProps {
  trip: ActiveTrip;
  problem: JourneyProblem;
}

export function AlternativeOffer({ trip, problem }: AlternativeOfferProps): ReactElement {
  const { t } = useTranslation(['guidance', 'plan', 'ui']);
  const { position } = useUserLocation();
  const preferences = usePreferencesStore((state) => state.preferences);
  const start = getReplanningStart(trip, problem, {
    position,
    label: t('plan:form.currentLocation'),
  });
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    // The key omits the position, which changes with every fix. Each poll uses the latest one.
    queryKey: [
      'journeys',
      'alternative',
      trip.startedAtMs,
      problem,
      trip.progress.legIndex,
      start.kind,
      start.dateTime,
    ],
    queryFn: ({ signal }) =>
      searchJourneys(createAlternativeSearch(start, trip.journey.to, preferences), { signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    ...usePollingOptions(),
  });
  const alternative = data && selectAlternative(data.journeys, start, trip.journey);

  function acceptAlternative(journey: Journey): void {
    const progress = start.kind === 'after_ride' ? { ...trip.progress, legIndex: 0 } : undefined;
    startTrip(joinAlternative(journey, start), { progress });
    showToast({ tone: 'success', message: t('alternative.accepted') });
  }

  if (alternative) {
    return (
      <View className="gap-2.5">
        <AlternativeSummary alternative={alternative} nowMs={trip.progress.updatedAtMs} />
        <Button
          label={t('alternative.accept')}
          isPending={isPlaceholderData}
          onPress={() => acceptAlternative(alternative)}
        />
      </View>
    );
  }
  if (data || error) {
    return (
      <Notice
        tone="neutral"
        title={t(error ? 'alternative.failed' : 'alternative.none')}
        message={error ? getErrorMessage(error) : t('alternative.noneHint')}
        action={{ label: t('ui:action.retry'), onPress: refetch, isPending: isFetching }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton className="h-5 w-3/5" />
      <Skeleton className="h-7 rounded-lg" />
      <Skeleton className="h-[52px] rounded-control" />
    </SkeletonGroup>
  );
}

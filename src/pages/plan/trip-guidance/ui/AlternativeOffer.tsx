import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRide, LegBar, useJourneyText } from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import { PreferencesChip } from '@/features/edit-preferences';
import { getTripProgress, startTrip, type TripStage } from '@/features/guide-trip';
import { getErrorMessage, type Journey } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';
import { Button, Notice, showToast, Skeleton, SkeletonGroup, Text } from '@/shared/ui';

import { joinAlternative, selectAlternative, type ReplanningStart } from '../model/replanning';
import { useAlternativeSearch } from '../model/useAlternativeSearch';

function AlternativeSummary({ alternative }: { alternative: Journey }): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatTime, formatArrivalTime, formatDay, getDayOffset } = useFormatters();
  const { formatCost } = useJourneyText();
  const getLineLabel = useLineLabel();
  const today = useStartOfToday();
  const { arriveAt, legs } = alternative;
  const ride = legs.find(isRide);
  // The traveller's ticket usually covers other scheduled legs, so only a booking's cost is shown.
  const hasBooking = legs.some((leg) => leg.bookable !== 'none' && !leg.transit);

  function listDetails(form: 'written' | 'spoken'): (string | false)[] {
    return [
      t('arriveAt', { time: formatArrivalTime(arriveAt) }),
      getDayOffset(arriveAt, today) !== 0 && formatDay(arriveAt, today),
      hasBooking && formatCost(alternative, form),
    ];
  }

  return (
    <>
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">{t('alternative.title')}</Text>
        <Text weight="semibold" isTabular aria-label={joinSpoken(listDetails('spoken'))}>
          {joinDetails(listDetails('written'))}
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
  stage: TripStage;
  start: ReplanningStart;
}

export function AlternativeOffer({ stage, start }: AlternativeOfferProps): ReactElement {
  const { t } = useTranslation(['guidance', 'ui']);
  const { data, error, isFetching, isPlaceholderData, refetch } = useAlternativeSearch(
    stage,
    start,
  );
  const alternative = data && selectAlternative(data.journeys, start, stage.journey);

  function acceptAlternative(journey: Journey): void {
    const rideProgress = start.kind === 'after_ride' ? getTripProgress() : undefined;
    startTrip(joinAlternative(journey, start), {
      progress: rideProgress && { ...rideProgress, legIndex: 0 },
    });
    showToast({ tone: 'success', message: t('alternative.accepted') });
  }

  if (alternative) {
    return (
      <View className="gap-2.5">
        <AlternativeSummary alternative={alternative} />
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
      <>
        <Notice
          tone="neutral"
          title={t(error ? 'alternative.failed' : 'alternative.none')}
          message={error ? getErrorMessage(error) : t('alternative.noneHint')}
          action={{ label: t('ui:action.retry'), onPress: refetch, isPending: isFetching }}
        />
        {!error && (
          <View className="flex-row">
            <PreferencesChip />
          </View>
        )}
      </>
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

import { isAfter } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Journey } from '@/shared/api';
import { getNow, useClockValue } from '@/shared/clock';
import { triggerHaptic } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Button, ConfirmDialog } from '@/shared/ui';

import { startTrip, useActiveTrip } from '../model/activeTripStore';
import { isOnDemand, postponeJourney } from '../model/postponeJourney';

interface StartTripButtonProps {
  journey: Journey;
  /** The device time at which the journey's live times were received. */
  dataUpdatedAt: number;
  variant: 'primary' | 'secondary';
}

export function StartTripButton({
  journey,
  dataUpdatedAt,
  variant,
}: StartTripButtonProps): ReactElement {
  const { t } = useTranslation('guidance');
  const navigation = useAppNavigation();
  const hasEnded = useClockValue((now) => !isOnDemand(journey) && isAfter(now, journey.arriveAt));
  const [isConfirming, setIsConfirming] = useState(false);
  const unfinishedJourneyId = useActiveTrip((trip) =>
    trip.progress.legIndex < trip.journey.legs.length ? trip.journey.id : null,
  );
  const isCurrentTrip = unfinishedJourneyId === journey.id;

  function startGuidance(): void {
    setIsConfirming(false);
    triggerHaptic('success');
    startTrip(postponeJourney(journey, getNow()), {
      ageMs: Math.max(0, Date.now() - dataUpdatedAt),
    });
    navigation.navigate('TripGuidance');
  }

  function handlePress(): void {
    if (isCurrentTrip) navigation.navigate('TripGuidance');
    else if (unfinishedJourneyId) setIsConfirming(true);
    else startGuidance();
  }

  return (
    <>
      <Button
        label={t(isCurrentTrip ? 'resume' : 'start')}
        icon="navigation"
        variant={variant}
        size="small"
        isDisabled={!isCurrentTrip && hasEnded}
        onPress={handlePress}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('replace.title')}
        message={t('replace.message')}
        confirmLabel={t('replace.confirm')}
        onConfirm={startGuidance}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

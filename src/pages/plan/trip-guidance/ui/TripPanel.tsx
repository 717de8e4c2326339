import { millisecondsToMinutes } from 'date-fns';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StaleDataNotice, useJourneyText } from '@/entities/journey';
import { findTripProblem, type ActiveTrip } from '@/features/guide-trip';
import { useIsOffline } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';
import { Notice } from '@/shared/ui';

import { AlternativeOffer } from './AlternativeOffer';
import { ArrivalSummary } from './ArrivalSummary';
import { PermissionNotice } from './PermissionNotice';
import { TicketExpiryNotice } from './TicketExpiryNotice';
import { TripActions } from './TripActions';

function ProblemAlert({ message }: { message: string }): ReactElement {
  useEffect(() => {
    triggerHaptic('error');
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Notice tone="danger" title={message} />;
}

/** The collapsed sheet's content, in order of priority, since large text can push its end out. */
export function TripPanel({ trip }: { trip: ActiveTrip }): ReactElement {
  const { formatProblem } = useJourneyText();
  const isOffline = useIsOffline();
  const { journey, progress, refreshedAtMs } = trip;
  const problem = findTripProblem(trip);
  const isUnderway = progress.legIndex < journey.legs.length;

  if (problem) {
    return (
      <>
        <ProblemAlert message={formatProblem(problem, journey)} />
        <AlternativeOffer trip={trip} problem={problem} />
        <TripActions trip={trip} variant="tonal" />
      </>
    );
  }
  return (
    <>
      <ArrivalSummary trip={trip} />
      <TicketExpiryNotice trip={trip} />
      <TripActions trip={trip} variant="primary" />
      {isUnderway && isOffline && (
        <StaleDataNotice ageMinutes={millisecondsToMinutes(progress.updatedAtMs - refreshedAtMs)} />
      )}
      {isUnderway && <PermissionNotice />}
    </>
  );
}

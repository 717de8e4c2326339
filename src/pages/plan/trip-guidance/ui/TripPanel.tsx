import { millisecondsToMinutes } from 'date-fns';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { LegBar, StaleDataNotice, useJourneyText } from '@/entities/journey';
import { useActiveTrip, type TripStage } from '@/features/guide-trip';
import { useIsOffline } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';
import { Notice, Text } from '@/shared/ui';

import { findReplanningStart } from '../model/replanning';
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

function TripAgeNotice(): ReactElement {
  const ageMinutes = useActiveTrip(({ progress, refreshedAtMs }) =>
    millisecondsToMinutes(progress.updatedAtMs - refreshedAtMs),
  );
  return <StaleDataNotice ageMinutes={ageMinutes ?? 0} />;
}

/** The collapsed sheet's content, in order of priority, since large text can push its end out. */
export function TripPanel({ stage }: { stage: TripStage }): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatProblem } = useJourneyText();
  const isOffline = useIsOffline();
  const replanningStart = useActiveTrip(findReplanningStart);
  const { journey, legIndex } = stage;

  if (replanningStart) {
    return (
      <>
        <ProblemAlert message={formatProblem(replanningStart.problem, journey)} />
        <AlternativeOffer stage={stage} start={replanningStart} />
        <TripActions stage={stage} variant="tonal" />
      </>
    );
  }
  if (legIndex === journey.legs.length) {
    return (
      <>
        <Text variant="title">{t('complete')}</Text>
        <LegBar legs={journey.legs} />
        <TripActions stage={stage} variant="primary" />
      </>
    );
  }
  return (
    <>
      <ArrivalSummary stage={stage} />
      <TicketExpiryNotice stage={stage} />
      <TripActions stage={stage} variant="primary" />
      {isOffline && <TripAgeNotice />}
      <PermissionNotice />
    </>
  );
}

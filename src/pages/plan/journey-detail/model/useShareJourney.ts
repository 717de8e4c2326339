import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { createJourneyLink, isRide, useJourneyText } from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import type { Journey, Leg } from '@/shared/api';
import { ceilToMinute, joinDetails, useFormatters } from '@/shared/lib';
import { showToast } from '@/shared/ui';

// The sender's position stays private: the recipient plans from their own, to arrive at the same time.
function createLink(
  { from, to, departAt, arriveAt }: Journey,
  isFromCurrentPosition: boolean,
): string {
  if (!isFromCurrentPosition)
    return createJourneyLink({ from, to, time: { timeMode: 'depart_at', dateTime: departAt } });
  const dateTime = new Date(ceilToMinute(arriveAt)).toISOString();
  return createJourneyLink({ to, time: { timeMode: 'arrive_by', dateTime } });
}

export function useShareJourney(journey: Journey, isFromCurrentPosition: boolean): () => void {
  const { t } = useTranslation('plan');
  const { formatTime, formatDate, formatDuration } = useFormatters();
  const { formatTimeRange } = useJourneyText();
  const getLineLabel = useLineLabel();

  function describeRide(leg: Leg): string {
    return t('share.ride', {
      time: formatTime(leg.startAt),
      line: getLineLabel(leg.mode, leg.line),
      from: leg.fromName,
      to: leg.toName,
    });
  }

  return () => {
    const lines = [
      t('share.title', { destination: journey.to.label }),
      joinDetails([
        formatDate(journey.departAt),
        formatTimeRange(journey),
        formatDuration(journey.durationMin),
      ]),
      ...journey.legs.filter(isRide).map(describeRide),
      createLink(journey, isFromCurrentPosition),
    ];
    Share.share({ message: lines.join('\n') }).catch(() =>
      showToast({ tone: 'danger', message: t('share.failed') }),
    );
  };
}

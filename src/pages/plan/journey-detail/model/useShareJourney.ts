import { startOfMinute, subSeconds } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { createJourneyLink, isRide, useJourneyText } from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import type { Journey, Leg } from '@/shared/api';
import { ceilToMinute, joinDetails, useFormatters } from '@/shared/lib';
import { showToast } from '@/shared/ui';

/** A link rounds its coordinates, which can lengthen the first walk by a second or two. */
const DEPARTURE_MARGIN_SECONDS = 5;

function createDepartureLink({ from, to, departAt }: Journey): string {
  const dateTime = startOfMinute(subSeconds(departAt, DEPARTURE_MARGIN_SECONDS)).toISOString();
  return createJourneyLink({ from, to, time: { timeMode: 'depart_at', dateTime } });
}

/** Omits the sender's position: the recipient plans from their own, to arrive at the same time. */
function createArrivalLink({ to, arriveAt }: Journey): string {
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
      isFromCurrentPosition ? createArrivalLink(journey) : createDepartureLink(journey),
    ];
    Share.share({ message: lines.join('\n') }).catch(() =>
      showToast({ tone: 'danger', message: t('share.failed') }),
    );
  };
}

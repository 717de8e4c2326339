import { useTranslation } from 'react-i18next';

import { getDepartureDelayMinutes, getLegMinutes, useJourneyText } from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import type { Journey, Leg } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';

/** The accessibility label of a journey card, without its badges. */
export function useSpokenJourney(journey: Journey): string {
  const { t } = useTranslation('plan');
  const { formatTime, formatArrivalTime, formatSpokenDuration, formatSpokenDelay } =
    useFormatters();
  const { formatChanges, formatCost, formatEmissions } = useJourneyText();
  const getLineLabel = useLineLabel();

  function describeLeg(leg: Leg): string {
    const label = getLineLabel(leg.mode, leg.line);
    if (!leg.transit) return `${label} ${formatSpokenDuration(getLegMinutes(leg))}`;
    const delayMinutes = getDepartureDelayMinutes(leg);
    return delayMinutes === null ? label : `${label} ${formatSpokenDelay(delayMinutes)}`;
  }

  return joinSpoken([
    t('journey.spokenTimes', {
      departure: formatTime(journey.departAt),
      arrival: formatArrivalTime(journey.arriveAt),
    }),
    formatSpokenDuration(journey.durationMin),
    ...journey.legs.map(describeLeg),
    formatChanges(journey),
    formatCost(journey),
    formatEmissions(journey),
  ]);
}

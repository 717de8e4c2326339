import { useTranslation } from 'react-i18next';

import { useLineLabel } from '@/entities/line/@x/journey';
import type { Journey, Leg } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';

import { getDepartureDelayMinutes, getLegMinutes } from './legs';
import { useJourneyText } from './useJourneyText';

/** The accessibility label of a journey in a list. */
export function useSpokenJourney(journey: Journey): string {
  const { t } = useTranslation('plan');
  const { formatSpokenDuration, formatSpokenDelay } = useFormatters();
  const { formatSpokenTimes, formatChanges, formatCost } = useJourneyText();
  const getLineLabel = useLineLabel();

  function describeLeg(leg: Leg): string {
    const label = getLineLabel(leg.mode, leg.line);
    if (!leg.transit) return `${label} ${formatSpokenDuration(getLegMinutes(leg))}`;
    const delayMinutes = getDepartureDelayMinutes(leg);
    return delayMinutes === null ? label : `${label} ${formatSpokenDelay(delayMinutes)}`;
  }

  return joinSpoken([
    formatSpokenTimes(journey),
    formatSpokenDuration(journey.durationMin),
    ...journey.legs.map(describeLeg),
    formatChanges(journey),
    formatCost(journey, 'spoken'),
    journey.co2Grams !== null && t('journey.spokenEmissions', { count: journey.co2Grams }),
  ]);
}

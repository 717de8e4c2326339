import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLineLabel } from '@/entities/line/@x/journey';
import type { Leg } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';

import { getLegMinutes, isRide } from '../model/legs';
import { useJourneyText } from '../model/useJourneyText';
import { Disclosure } from './Disclosure';

export function StreetLegDetails({ leg }: { leg: Leg }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDuration, formatSpokenDuration, formatDistance, formatSpokenDistance } =
    useFormatters();
  const { formatDirection } = useJourneyText();
  const getLineLabel = useLineLabel();
  const minutes = getLegMinutes(leg);
  const duration = formatDuration(minutes);
  const approximation = leg.isApproximate && t('leg.approximate');

  return (
    <Disclosure
      summary={joinDetails([
        isRide(leg) ? duration : t('leg.walk', { duration }),
        formatDistance(leg.distanceMeters),
        approximation,
      ])}
      spokenSummary={joinSpoken([
        getLineLabel(leg.mode),
        formatSpokenDuration(minutes),
        formatSpokenDistance(leg.distanceMeters),
        approximation,
      ])}
      rows={(leg.directions ?? []).map((direction) => ({
        label: formatDirection(direction),
        value: formatDistance(direction.distanceMeters),
        spokenValue: formatSpokenDistance(direction.distanceMeters),
      }))}
    />
  );
}

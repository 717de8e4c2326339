import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegion, type PreferenceRelaxation } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { EmptyState } from '@/shared/ui';

const RELAXATION_ICONS = {
  modes: 'tune-variant',
  maxWalkMin: 'walk',
  modesAndWalk: 'tune-variant',
  stepFree: 'wheelchair-accessibility',
} as const;

interface NoJourneysProps {
  relaxation: PreferenceRelaxation | null;
  searchTime: number | string;
  hasDirectJourneys: boolean;
  onRelax: (relaxation: PreferenceRelaxation) => void;
}

export function NoJourneys({
  relaxation,
  searchTime,
  hasDirectJourneys,
  onRelax,
}: NoJourneysProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatLongDate, getDayOffset, timeZone } = useFormatters();
  const lastServiceDate = parseISO(useRegion().lastServiceDate, { in: tz(timeZone) });

  if (getDayOffset(searchTime, lastServiceDate) > 0) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('results.afterTimetable.title')}
        message={t('results.afterTimetable.message', { date: formatLongDate(lastServiceDate) })}
      />
    );
  }

  if (!relaxation) {
    const reason = hasDirectJourneys ? 'onlyDirect' : 'none';
    return (
      <EmptyState
        icon="map-marker-path"
        title={t(`results.${reason}.title`)}
        message={t(`results.${reason}.message`)}
      />
    );
  }

  const { preference, preferences } = relaxation;
  const values = { minutes: preferences.maxWalkMin };
  return (
    <EmptyState
      icon={RELAXATION_ICONS[preference]}
      title={t(`relaxation.${preference}.title`)}
      message={t(`relaxation.${preference}.message`, values)}
      action={{
        label: t(`relaxation.${preference}.action`, values),
        onPress: () => onRelax(relaxation),
      }}
    />
  );
}

import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegion, type Journey, type PreferenceRelaxation } from '@/shared/api';
import { useFormatters, useStartOfToday } from '@/shared/lib';
import { EmptyState } from '@/shared/ui';

import type { SearchCriteria } from '../model/useJourneyResults';

const RELAXATION_ICONS = {
  modes: 'tune-variant',
  maxWalkMin: 'walk',
  modesAndWalk: 'tune-variant',
  stepFree: 'wheelchair-accessibility',
} as const;

function getDirectOnlyReason(
  { preferences }: SearchCriteria,
  directJourneys: Journey[],
): 'transitExcluded' | 'walkable' | 'onlyDirect' {
  if (!preferences.modes.includes('transit')) return 'transitExcluded';
  return directJourneys.some(({ directMode }) => directMode === 'walk') ? 'walkable' : 'onlyDirect';
}

/** The changes that a search without results can offer. */
export interface SearchActions {
  applyRelaxation: (relaxation: PreferenceRelaxation) => void;
  enableTransit: () => void;
  pickEndpoint: (field: 'from' | 'to') => void;
  resetTime: () => void;
}

interface NoJourneysProps {
  criteria: SearchCriteria;
  relaxation: PreferenceRelaxation | null;
  directJourneys: Journey[];
  actions: SearchActions;
}

export function NoJourneys({
  criteria,
  relaxation,
  directJourneys,
  actions,
}: NoJourneysProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatLongDate, getDayOffset, timeZone } = useFormatters();
  const today = useStartOfToday();
  const lastServiceDate = parseISO(useRegion().lastServiceDate, { in: tz(timeZone) });

  if (getDayOffset(criteria.time?.dateTime ?? today, lastServiceDate) > 0) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('results.afterTimetable.title')}
        message={t('results.afterTimetable.message', { date: formatLongDate(lastServiceDate) })}
        action={criteria.time && { label: t('time.now'), onPress: actions.resetTime }}
      />
    );
  }

  if (!relaxation && directJourneys.length > 0) {
    const reason = getDirectOnlyReason(criteria, directJourneys);
    return (
      <EmptyState
        icon={reason === 'walkable' ? 'walk' : 'map-marker-path'}
        title={t(`results.${reason}.title`)}
        message={t(`results.${reason}.message`)}
        action={
          reason === 'transitExcluded'
            ? { label: t('results.transitExcluded.action'), onPress: actions.enableTransit }
            : undefined
        }
      />
    );
  }

  if (!relaxation) {
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('results.none.title')}
        message={t('results.none.message')}
        action={{
          label: t('results.changeDestination'),
          onPress: () => actions.pickEndpoint('to'),
        }}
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
        onPress: () => actions.applyRelaxation(relaxation),
      }}
    />
  );
}

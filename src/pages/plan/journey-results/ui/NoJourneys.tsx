import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreferenceRelaxation } from '@/shared/api';
import { EmptyState } from '@/shared/ui';

const RELAXATION_ICONS = {
  modes: 'tune-variant',
  maxWalkMin: 'walk',
  stepFree: 'wheelchair-accessibility',
} as const;

interface NoJourneysProps {
  relaxation: PreferenceRelaxation | null;
  hasDirectJourneys: boolean;
  onRelax: (relaxation: PreferenceRelaxation) => void;
}

export function NoJourneys({
  relaxation,
  hasDirectJourneys,
  onRelax,
}: NoJourneysProps): ReactElement {
  const { t } = useTranslation('plan');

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

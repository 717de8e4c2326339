import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, useIsLargeText } from '@/shared/ui';

interface IncidentListButtonProps {
  count: number;
  onPress: () => void;
}

/** With large text it shows the count alone, which leaves room for the legend. */
export function IncidentListButton({ count, onPress }: IncidentListButtonProps): ReactElement {
  const { t } = useTranslation('live');
  const isLargeText = useIsLargeText();
  const label = t('traffic.incidents', { count });
  return (
    <Chip
      isFloating
      icon="format-list-bulleted"
      label={isLargeText ? String(count) : label}
      aria-label={label}
      onPress={onPress}
    />
  );
}

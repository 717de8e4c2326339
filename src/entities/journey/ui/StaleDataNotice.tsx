import { millisecondsToMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/lib';
import { Notice } from '@/shared/ui';

export function StaleDataNotice({ ageMs }: { ageMs: number }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDuration } = useFormatters();
  const age = formatDuration(Math.max(1, millisecondsToMinutes(ageMs)));
  return (
    <Notice
      tone="warning"
      icon="history"
      title={t('journey.staleTitle', { age })}
      message={t('journey.staleMessage')}
    />
  );
}

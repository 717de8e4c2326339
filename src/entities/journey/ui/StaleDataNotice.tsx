import { millisecondsToMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataAgeValue } from '@/shared/clock';
import { useFormatters } from '@/shared/lib';
import { Notice } from '@/shared/ui';

export function StaleDataNotice({ ageMinutes }: { ageMinutes: number }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatSpokenDuration } = useFormatters();
  const age = formatSpokenDuration(Math.max(1, ageMinutes));
  return (
    <Notice
      tone="warning"
      icon="history"
      title={t('journey.staleTitle', { age })}
      message={t('journey.staleMessage')}
    />
  );
}

export function StaleResponseNotice({ dataUpdatedAt }: { dataUpdatedAt: number }): ReactElement {
  const ageMinutes = useDataAgeValue(dataUpdatedAt, millisecondsToMinutes);
  return <StaleDataNotice ageMinutes={ageMinutes} />;
}

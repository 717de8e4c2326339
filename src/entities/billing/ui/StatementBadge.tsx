import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Statement } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Badge } from '@/shared/ui';

const STATE_TONES = {
  open: 'brand',
  closed: 'warning',
  paid: 'success',
  failed: 'danger',
} as const;

export function StatementBadge({
  statement: { state, paidAt },
}: {
  statement: Statement;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatDayAndMonth } = useFormatters();
  const label = paidAt
    ? t('statement.paidOn', { date: formatDayAndMonth(paidAt) })
    : t(`statement.state.${state}`);
  return <Badge label={label} tone={STATE_TONES[state]} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineAgeText } from '@/entities/billing';
import { usePendingValidations } from '@/entities/ticket';
import { Notice } from '@/shared/ui';

export function OfflineStatus({ dataUpdatedAt }: { dataUpdatedAt: number }): ReactElement | null {
  const { t } = useTranslation('wallet');
  const ageText = useOfflineAgeText(dataUpdatedAt);
  const count = usePendingValidations().length;

  if (!ageText) return null;
  const uploadText = count > 0 ? ` ${t('offline.pendingValidations', { count })}` : '';
  return (
    <Notice
      tone="neutral"
      icon="history"
      title={ageText}
      message={t('offline.noPurchases') + uploadText}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '@/shared/navigation';
import { EmptyState } from '@/shared/ui';

export function EmptyHistory(): ReactElement {
  const { t } = useTranslation('wallet');
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="history"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{ label: t('history.emptyAction'), onPress: () => openTab('Plan') }}
    />
  );
}

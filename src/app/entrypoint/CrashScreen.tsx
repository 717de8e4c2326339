import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui';

import { FallbackLayout } from './FallbackLayout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation(['common', 'ui']);
  return (
    <FallbackLayout>
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('ui:action.retry'), onPress: () => resetErrorBoundary() }}
      />
    </FallbackLayout>
  );
}

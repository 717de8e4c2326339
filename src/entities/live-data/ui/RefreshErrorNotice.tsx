import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '@/shared/api';
import { Notice } from '@/shared/ui';

interface RefreshErrorNoticeProps {
  error: unknown;
  /** Whether an earlier response is still shown. */
  hasData: boolean;
  onRetry: () => void;
}

export function RefreshErrorNotice({
  error,
  hasData,
  onRetry,
}: RefreshErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation(['live', 'ui']);
  const isOffline = useIsOffline();
  // The offline banner already says that live updates are paused.
  if (!error || (isOffline && hasData)) return null;
  return (
    <Notice
      tone="warning"
      title={t(hasData ? 'status.refreshFailed' : 'ui:state.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('ui:action.retry'), onPress: onRetry }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountId, useIsSignedIn, useRequireSignIn } from '@/shared/auth';
import { Notice } from '@/shared/ui';

/** Renders nothing unless the token has expired. Place it above cached personal data. */
export function SessionExpiredNotice(): ReactElement | null {
  const { t } = useTranslation('account');
  const accountId = useAccountId();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();

  if (!accountId || isSignedIn) return null;
  return (
    <Notice
      tone="brand"
      icon="account-clock-outline"
      title={t('expired.title')}
      message={t('expired.message')}
      onPress={() => requireSignIn('expired')}
    />
  );
}

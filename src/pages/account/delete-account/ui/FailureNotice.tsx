import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/features/checkout';
import { ApiError, getErrorMessage, hasErrorCode } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { useAppNavigation, useOpenTab } from '@/shared/navigation';
import { Notice, useLiveRegion, type Action } from '@/shared/ui';

/** Says why the deletion failed, and links to the screen that resolves it. */
export function FailureNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation(['account', 'wallet']);
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  function describeFailure(): { message: string; action?: Action } {
    if (error instanceof ApiError && error.code === 'balance_due') {
      const amount = formatMoney(Number(error.parameters.balanceCents));
      return {
        message: t('deletion.blockers.balance_due', { amount }),
        action: {
          label: t('wallet:balance.payNow'),
          onPress: () => navigation.navigate('PayBalance'),
        },
      };
    }
    if (hasErrorCode(error, 'session_in_progress')) {
      return {
        message: t('deletion.blockers.session_in_progress'),
        action: { label: t('deletion.openWallet'), onPress: () => openTab('Wallet') },
      };
    }
    const isPaymentPending = hasErrorCode(error, 'payment_in_progress');
    return {
      message: isPaymentPending
        ? t('deletion.blockers.payment_in_progress')
        : getErrorMessage(error),
    };
  }

  const title = t(isRefusal(error) ? 'deletion.refused' : 'deletion.unconfirmed');
  useLiveRegion(title);
  return <Notice tone="danger" title={title} {...describeFailure()} />;
}

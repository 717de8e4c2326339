import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBillingSummary, usePaymentMethods } from '@/entities/billing';
import { getErrorMessage, useIsOffline } from '@/shared/api';
import { useIsSignedIn, useRequireSignIn } from '@/shared/auth';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Notice, Text, useLiveRegion, type Action } from '@/shared/ui';

import { useAddCard } from '../model/useAddCard';
import type { CheckoutState } from '../model/useCheckout';

const SIGN_IN_REASONS = {
  purchaseTickets: 'ticket',
  payBalance: 'account',
  createSession: 'booking',
} as const;

interface Prerequisite {
  /** Overrides the props of the button. */
  action: Partial<Action>;
  reason?: string;
}

/** Returns the first thing that keeps the user from paying, or null. */
function useUnmetPrerequisite({
  operationName,
  paymentOptions,
}: CheckoutState): Prerequisite | null {
  const { t } = useTranslation(['wallet', 'ui']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const { data: summary } = useBillingSummary();
  const { data: paymentMethodList, error, refetch } = usePaymentMethods();
  const { addCard, isPending } = useAddCard(paymentOptions.selectOption);

  function replaceAction(action: Action, reason?: string): Prerequisite {
    return {
      action: { 'aria-label': undefined, icon: undefined, isDisabled: false, ...action },
      reason,
    };
  }

  if (isOffline) return { action: { isDisabled: true }, reason: t('checkout.offline') };
  if (!isSignedIn) {
    return replaceAction({
      label: t('checkout.signIn'),
      onPress: () => requireSignIn(SIGN_IN_REASONS[operationName]),
    });
  }
  if (!paymentMethodList) {
    if (!error) return { action: { isDisabled: true } };
    return replaceAction(
      { label: t('ui:action.retry'), onPress: () => void refetch() },
      t('checkout.cardsUnavailable'),
    );
  }
  if (summary?.isBlocked && operationName !== 'payBalance') {
    return replaceAction(
      { label: t('checkout.settleBalance'), onPress: () => navigation.navigate('PayBalance') },
      t('checkout.blocked'),
    );
  }
  if (paymentOptions.selectedId) return null;
  return replaceAction({
    label: t('checkout.addCard'),
    icon: 'credit-card-plus-outline',
    isPending,
    onPress: addCard,
  });
}

function PendingNotice({ status }: { status: 'unconfirmed' | 'notReceived' }): ReactElement {
  const { t } = useTranslation('wallet');
  const title = t(`pending.${status}.title`);
  useLiveRegion(title);
  return (
    <Notice
      tone={status === 'unconfirmed' ? 'brand' : 'warning'}
      icon={status === 'unconfirmed' ? 'clock-outline' : undefined}
      title={title}
      message={t(`pending.${status}.message`)}
    />
  );
}

function OutcomeNotice({
  checkout: { error, status },
}: {
  checkout: CheckoutState;
}): ReactElement | null {
  if (error)
    return <Notice tone="danger" icon="alert-circle-outline" title={getErrorMessage(error)} />;
  return status && status !== 'sending' ? <PendingNotice status={status} /> : null;
}

interface CheckoutButtonProps extends Omit<Action, 'isPending'> {
  checkout: CheckoutState;
  pendingLabel?: string;
}

/** Leads through connection, sign-in, an unpaid balance and a first card before it calls `onPress`. */
export function CheckoutButton({
  checkout,
  pendingLabel,
  ...action
}: CheckoutButtonProps): ReactElement {
  const prerequisite = useUnmetPrerequisite(checkout);
  const busyAction = checkout.isBusy && { isPending: true, label: pendingLabel ?? action.label };
  return (
    <View className="gap-2">
      <OutcomeNotice checkout={checkout} />
      <Button {...action} {...(prerequisite?.action ?? busyAction)} />
      {prerequisite?.reason ? (
        <Text variant="caption" color="text-secondary" className="text-center">
          {prerequisite.reason}
        </Text>
      ) : null}
    </View>
  );
}

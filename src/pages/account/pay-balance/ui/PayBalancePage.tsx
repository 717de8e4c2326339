import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, StatementRow, useBillingSummary, useCardLabel } from '@/entities/billing';
import {
  CheckoutBar,
  CheckoutButton,
  PaymentChoice,
  SuccessScreen,
  useCheckout,
} from '@/features/checkout';
import type { Payment } from '@/shared/api';
import { useIsScreenActive } from '@/shared/clock';
import { useFormatters } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import { Button, ListCard, NavigationHeader, Notice, Screen } from '@/shared/ui';

import { BalanceIntroduction } from './BalanceIntroduction';
import { BalanceSkeleton } from './BalanceSkeleton';

// A scheduled retry or a new card can settle the balance while this screen is open.
const POLLING_INTERVAL_MS = 5_000;

export function PayBalancePage({ navigation }: ScreenProps<'PayBalance'>): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const getCardLabel = useCardLabel('spoken');
  const query = useBillingSummary(useIsScreenActive() ? POLLING_INTERVAL_MS : undefined);
  const [payment, setPayment] = useState<Payment>();
  const checkout = useCheckout('payBalance', { onSuccess: setPayment });
  const summary = query.data;
  const isSettled = summary !== undefined && !summary.isBlocked && summary.balanceCents <= 0;
  const header = <NavigationHeader icon="close" />;

  // After a 402 the cached summary can still show no balance, so only a fresh one confirms that.
  if (payment || (isSettled && !query.isStale)) {
    const message = payment
      ? t('balance.paidMessage', {
          amount: formatMoney(payment.amountCents),
          card: getCardLabel(payment.card),
        })
      : t('balance.settledMessage');
    return (
      <SuccessScreen
        title={t('balance.paidTitle')}
        message={message}
        actions={<Button label={t('checkout.done')} onPress={navigation.goBack} />}
      />
    );
  }
  if (!summary || isSettled) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<BalanceSkeleton />} />
      </Screen>
    );
  }

  const amount = formatMoney(summary.balanceCents);
  const isPaidElsewhere = summary.isPaymentInProgress && !checkout.isBusy;
  const footer = (
    <CheckoutBar checkout={checkout} summary={{ label: t('statement.total'), value: amount }}>
      {isPaidElsewhere && (
        <Notice
          tone="brand"
          icon="clock-outline"
          title={t('statement.state.closed')}
          message={t('balance.inProgress')}
        />
      )}
      <CheckoutButton
        checkout={checkout}
        label={t('balance.payNow')}
        pendingLabel={t('checkout.paying')}
        isDisabled={isPaidElsewhere}
        onPress={() =>
          checkout.submit(
            { expectedAmountCents: summary.balanceCents },
            t('balance.paymentDescription', { amount }),
          )
        }
      />
    </CheckoutBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <BalanceIntroduction summary={summary} />
      {summary.failedStatements.length > 0 && (
        <ListCard>
          {summary.failedStatements.map((statement) => (
            <StatementRow key={statement.id} statement={statement} />
          ))}
        </ListCard>
      )}
      <PaymentChoice checkout={checkout} />
    </Screen>
  );
}

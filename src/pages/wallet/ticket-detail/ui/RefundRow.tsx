import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateBilling } from '@/entities/billing';
import { removeTicket, uploadPendingValidations, type WalletTicket } from '@/entities/ticket';
import { isRefusal } from '@/features/checkout';
import { getErrorMessage, getGetWalletQueryKey, refundTicket, useIsOffline } from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import { useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { ConfirmDialog, Icon, ListRow, showToast } from '@/shared/ui';

/** Rejects only when the server has refused the refund. */
async function requestRefund(ticketId: string): Promise<'done' | 'unconfirmed'> {
  try {
    await refundTicket(ticketId);
    return 'done';
  } catch (error) {
    if (isRefusal(error)) throw error;
    return 'unconfirmed';
  }
}

export function RefundRow({ ticket }: { ticket: WalletTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const amount = formatMoney(ticket.product.priceCents);
  const wasValidated = ticket.validations.length > 0;

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await uploadPendingValidations();
      return requestRefund(ticket.id);
    },
    // A ticket that may be refunded must not be validated offline. A refresh restores it if it is not.
    async onSuccess(outcome) {
      setIsConfirming(false);
      navigation.goBack();
      showToast({
        tone: outcome === 'done' ? 'success' : 'neutral',
        message: t(`refund.${outcome}`, { amount }),
      });
      await removeTicket(queryClient, ticket.id);
      void invalidateBilling(queryClient);
    },
    onError(error) {
      setIsConfirming(false);
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      void queryClient.invalidateQueries({ queryKey: getGetWalletQueryKey() });
    },
  });

  return (
    <>
      <ListRow
        leading={<Icon name="cash-refund" size={22} />}
        title={t('refund.action')}
        subtitle={
          wasValidated ? t('errors.ticket_already_validated') : isOffline && t('refund.offline')
        }
        isDisabled={wasValidated || isOffline}
        onPress={() => requireSignIn('expired', () => setIsConfirming(true))}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('refund.confirmTitle')}
        message={t('refund.confirmMessage', { amount })}
        confirmLabel={t('refund.confirm', { amount })}
        cancelLabel={t('refund.cancel')}
        isPending={isPending}
        onConfirm={mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

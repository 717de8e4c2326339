import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelSession, getErrorMessage, type ApiError, type MobilitySession } from '@/shared/api';
import { triggerHaptic, useFormatters } from '@/shared/lib';
import { Button, ConfirmDialog, FieldError } from '@/shared/ui';

import { useSessionAction } from '../model/useSessionAction';

const FEE_CHANGED_CODE = 'cancellation_fee_changed';

interface CancelButtonProps extends Pick<ComponentProps<typeof Button>, 'className' | 'size'> {
  session: MobilitySession;
}

export function CancelButton({ session, ...buttonProps }: CancelButtonProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatMoney } = useFormatters();
  const cancellation = useSessionAction(session.id, (acceptedFeeCents: number) =>
    cancelSession(session.id, { acceptedFeeCents }),
  );
  const [isOpen, setIsOpen] = useState(false);
  // Polling never changes the dialog's fee, or a press could accept one that was not read.
  const [shownFee, setShownFee] = useState({ amountCents: 0, hasChanged: false });

  const { cancellationFeeCents } = session;
  const { error } = cancellation;
  const isFree = shownFee.amountCents === 0;
  const fee = formatMoney(shownFee.amountCents);

  function getTitle(): string {
    if (session.service === 'taxi')
      return t(shownFee.hasChanged ? 'cancel.driverAssigned' : 'cancel.taxiTitle');
    return t(shownFee.hasChanged ? 'cancel.feeChanged' : 'cancel.title');
  }

  function openDialog(): void {
    cancellation.reset();
    setShownFee({ amountCents: cancellationFeeCents, hasChanged: false });
    setIsOpen(true);
  }

  function handleError({ code, parameters }: ApiError): void {
    triggerHaptic('warning');
    if (code === FEE_CHANGED_CODE)
      setShownFee({ amountCents: Number(parameters.feeCents), hasChanged: true });
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant="secondary"
        label={
          cancellationFeeCents > 0
            ? t('cancel.withFee', { fee: formatMoney(cancellationFeeCents) })
            : t('cancel.free')
        }
        isDisabled={cancellation.isDisabled}
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isOpen}
        isDestructive
        isPending={cancellation.isPending}
        title={getTitle()}
        message={isFree ? t('cancel.freeMessage') : t('cancel.feeMessage', { fee })}
        confirmLabel={isFree ? t('cancel.confirmFree') : t('cancel.confirmFee', { fee })}
        cancelLabel={t('cancel.keep')}
        onConfirm={() => cancellation.mutate(shownFee.amountCents, { onError: handleError })}
        onCancel={() => setIsOpen(false)}
      >
        {error && error.code !== FEE_CHANGED_CODE && (
          <FieldError message={getErrorMessage(error)} />
        )}
      </ConfirmDialog>
    </>
  );
}

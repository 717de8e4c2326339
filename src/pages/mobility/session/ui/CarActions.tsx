import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRideTimeText } from '@/entities/mobility-session';
import { getErrorMessage, pickUpCar, returnCar, type MobilitySession } from '@/shared/api';
import { Button, ConfirmDialog, FieldError, showToast } from '@/shared/ui';

import { useCanChangeSession, useSessionAction } from '../model/useSessionAction';
import { CancelButton } from './CancelButton';
import { ExtensionSheet } from './ExtensionSheet';

interface CarActionsProps {
  session: MobilitySession;
  /** The booking has not started yet. */
  isEarly: boolean;
}

function PickUpButton({ session: { id, startAt }, isEarly }: CarActionsProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatShortDateTime } = useRideTimeText();
  const pickup = useSessionAction(id, async () => {
    const session = await pickUpCar(id);
    if (session.state === 'in_progress') showToast({ tone: 'success', message: t('car.opened') });
    return session;
  });
  const label = t(pickup.isPending ? 'car.opening' : 'car.pickUp');

  return (
    <>
      {pickup.error && <FieldError message={getErrorMessage(pickup.error)} />}
      <Button
        icon="lock-open-variant-outline"
        label={isEarly ? t('car.pickUpFrom', { time: formatShortDateTime(startAt) }) : label}
        isPending={pickup.isPending}
        isDisabled={isEarly || pickup.isDisabled}
        onPress={pickup.mutate}
      />
    </>
  );
}

function ReturnButton({ session: { id, from } }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const carReturn = useSessionAction(id, () => returnCar(id));
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog(): void {
    setIsOpen(false);
    carReturn.reset();
  }

  return (
    <>
      <Button
        icon="lock-outline"
        label={t('car.return.action')}
        isDisabled={carReturn.isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        isPending={carReturn.isPending}
        title={t('car.return.title')}
        message={t('car.return.message', { station: from.label })}
        confirmLabel={t('car.return.confirm')}
        cancelLabel={t('car.return.cancel')}
        onConfirm={() => carReturn.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      >
        {carReturn.error && <FieldError message={getErrorMessage(carReturn.error)} />}
      </ConfirmDialog>
    </>
  );
}

export function CarActions({ session, isEarly }: CarActionsProps): ReactElement {
  const { t } = useTranslation('mobility');
  const canChangeSession = useCanChangeSession();
  const [isExtending, setIsExtending] = useState(false);
  const { actions } = session;

  return (
    <View className="gap-2">
      {actions.includes('pick_up') && <PickUpButton session={session} isEarly={isEarly} />}
      {actions.includes('return') && <ReturnButton session={session} />}
      <View className="flex-row flex-wrap gap-2">
        {actions.includes('extend') && (
          <Button
            variant="secondary"
            label={t('car.extend.action')}
            size="small"
            isDisabled={!canChangeSession}
            onPress={() => setIsExtending(true)}
            className="grow"
          />
        )}
        {actions.includes('cancel') && (
          <CancelButton session={session} size="small" className="grow" />
        )}
      </View>
      {isExtending && <ExtensionSheet session={session} onClose={() => setIsExtending(false)} />}
    </View>
  );
}

import { captureException } from '@sentry/react-native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountId } from '@/shared/auth';
import { getNow } from '@/shared/clock';
import { useDeviceServices } from '@/shared/device';
import { triggerHaptic } from '@/shared/lib';
import { showToast } from '@/shared/ui';

import { expiryStore, validationStore } from './localRecords';
import { readQrSeed } from './qrSeeds';
import { applyLocalState, type WalletTicket } from './ticketState';

// A second tap can arrive before the first one has rendered, so the stores decide.
function isStillUnused(ticket: WalletTicket): boolean {
  const localState = {
    validations: validationStore.getRecords(),
    expiries: expiryStore.getRecords(),
  };
  return applyLocalState(ticket, localState, getNow()).state === 'unused';
}

/** Stores a validation on the device, without any request, then calls `onValidated`. */
export function useValidateTicket(
  ticket: WalletTicket,
  onValidated: (ticketId: string) => void,
): { validateTicket: () => void; isPending: boolean } {
  const { t } = useTranslation('wallet');
  const { crypto, secureStorage } = useDeviceServices();
  const accountId = useAccountId();

  const { mutate, isPending } = useMutation({
    scope: { id: 'validation' },
    async mutationFn(pressedTicket: WalletTicket) {
      const ticketId = pressedTicket.id;
      // Without its seed, the ticket would spend a trip and have no code to show.
      if (!accountId || !(await readQrSeed(secureStorage, ticketId))) {
        showToast({ tone: 'danger', message: t('validation.missingCode') });
        return;
      }
      if (!isStillUnused(pressedTicket)) return;
      const validatedAt = getNow().toISOString();
      await validationStore.saveRecord({
        id: crypto.createUuid(),
        accountId,
        ticketId,
        validatedAt,
        isUploaded: false,
      });
      triggerHaptic('success');
      onValidated(ticketId);
    },
    onError(error) {
      captureException(error);
      showToast({ tone: 'danger', message: t('validation.saveFailed') });
    },
  });
  return { validateTicket: () => mutate(ticket), isPending };
}

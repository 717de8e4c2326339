import { captureException } from '@sentry/react-native';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { max } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useAccountId } from '@/shared/auth';
import { getNow } from '@/shared/clock';
import { useDeviceServices } from '@/shared/device';
import { triggerHaptic } from '@/shared/lib';
import { showToast } from '@/shared/ui';

import { expiryStore, validationStore } from './localRecords';
import { readQrSeed } from './qrSeeds';
import { applyLocalState, type WalletTicket } from './ticketState';
import { getCachedWallet } from './walletQuery';

// A second tap can arrive before the first one has rendered, so the stores decide.
function isStillUnused(ticket: WalletTicket): boolean {
  const localState = {
    validations: validationStore.getRecords(),
    expiries: expiryStore.getRecords(),
  };
  return applyLocalState(ticket, localState, getNow()).state === 'unused';
}

// A device clock that fell behind while offline would backdate the validation and shorten a pass.
function getValidationTime(queryClient: QueryClient): Date {
  const now = getNow();
  return max([now, getCachedWallet(queryClient)?.receivedAt ?? now]);
}

/** Stores a validation on the device, without any request, then calls `onValidated`. */
export function useValidateTicket(
  ticket: WalletTicket,
  onValidated: (ticketId: string) => void,
): { validateTicket: () => void; isPending: boolean } {
  const { t } = useTranslation('wallet');
  const { crypto, secureStorage } = useDeviceServices();
  const accountId = useAccountId();
  const queryClient = useQueryClient();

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
      const validatedAt = getValidationTime(queryClient).toISOString();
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

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { SIGN_OUT_MUTATION_KEY } from '@/entities/account';
import { hasErrorCode, revokeAccessToken } from '@/shared/api';
import { prepareSignOut, useClearAccountData, useSessionStore } from '@/shared/auth';

interface SignOut {
  /** `unsynced` is the second confirmation, after the server could not be updated. */
  step: 'confirm' | 'unsynced';
  isOpen: boolean;
  isPending: boolean;
  openDialog: () => void;
  closeDialog: () => void;
  confirmStep: () => void;
}

async function revokeToken(): Promise<void> {
  if (!useSessionStore.getState().token) return;
  try {
    await revokeAccessToken({ opensSignIn: false });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
}

/** Returns false when pending data could not be uploaded or the token could not be revoked. */
async function endServerSession(): Promise<boolean> {
  try {
    await prepareSignOut();
    await revokeToken();
    return true;
  } catch {
    return false;
  }
}

export function useSignOut(): SignOut {
  const clearAccountData = useClearAccountData();
  const [step, setStep] = useState<SignOut['step']>('confirm');
  const [isOpen, setIsOpen] = useState(false);

  const { mutate, isPending } = useMutation({
    mutationKey: SIGN_OUT_MUTATION_KEY,
    async mutationFn() {
      if (step === 'unsynced') {
        // The user accepted that the server may not be updated, so a failure changes nothing.
        revokeToken().catch(() => undefined);
      } else if (!(await endServerSession())) {
        setStep('unsynced');
        return;
      }
      setIsOpen(false);
      await clearAccountData();
    },
  });

  function openDialog(): void {
    setStep('confirm');
    setIsOpen(true);
  }

  return {
    step,
    isOpen,
    isPending,
    openDialog,
    closeDialog: () => setIsOpen(false),
    confirmStep: () => mutate(),
  };
}

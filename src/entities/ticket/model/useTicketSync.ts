import { captureException } from '@sentry/react-native';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsSigningOut } from '@/entities/account/@x/ticket';
import { invalidateBilling } from '@/entities/billing/@x/ticket';
import { getGetWalletQueryKey, releaseTickets, useIsOffline } from '@/shared/api';
import { useIsSignedIn, useSignOutHandler } from '@/shared/auth';
import { useDeviceServices } from '@/shared/device';

import { clearLocalRecords, loadLocalRecords } from './localRecords';
import { replaceQrSeeds } from './qrSeeds';
import { useLocalTickets } from './useWallet';
import {
  uploadPendingValidation,
  uploadPendingValidations,
  usePendingValidations,
} from './validationUpload';
import { getCachedWallet, useWalletQuery } from './walletQuery';

const UPLOAD_RETRY_INTERVAL_MS = 30_000;
const WALLET_FILTER = { queryKey: getGetWalletQueryKey() };

// The upload is idempotent, so a query can repeat it on reconnect, on return and periodically.
function useValidationUploads(): void {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  useQueries({
    queries: usePendingValidations().map((validation) => ({
      queryKey: ['validation-upload', validation.id],
      enabled: isSignedIn && !isOffline,
      refetchInterval: UPLOAD_RETRY_INTERVAL_MS,
      gcTime: 0,
      async queryFn() {
        await uploadPendingValidation(validation);
        // A validation advances the fare cap, and can add a credit.
        void queryClient.invalidateQueries(WALLET_FILTER);
        void invalidateBilling(queryClient);
        return null;
      },
    })),
  });
}

/** Keeps the Wallet ready for offline use, whichever screen is open. Mount it once. */
export function useTicketSync(): void {
  const queryClient = useQueryClient();
  const { secureStorage } = useDeviceServices();
  // Fetching the Wallet after the release would bind the tickets to this device again.
  const { data: wallet } = useWalletQuery({ subscribed: !useIsSigningOut() });
  useLocalTickets(wallet);
  useValidationUploads();

  useEffect(() => {
    loadLocalRecords(getCachedWallet(queryClient)?.tickets).catch(captureException);
  }, [queryClient]);

  useSignOutHandler({
    upload: uploadPendingValidations,
    async release() {
      await queryClient.cancelQueries(WALLET_FILTER);
      // If the sign-out then fails, the stale Wallet is refetched, with the rotated seeds.
      await queryClient.invalidateQueries({ ...WALLET_FILTER, refetchType: 'none' });
      await releaseTickets({ opensSignIn: false });
      await replaceQrSeeds(secureStorage, []);
    },
    async clear() {
      await replaceQrSeeds(secureStorage, []);
      await clearLocalRecords();
    },
  });
}

import { captureException } from '@sentry/react-native';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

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
  const [isReleased, setIsReleased] = useState(false);
  // Fetching the Wallet after the release would bind the tickets to this device again.
  const { data: wallet } = useWalletQuery({ subscribed: !isReleased });
  useLocalTickets(wallet);
  useValidationUploads();

  useEffect(() => {
    loadLocalRecords(getCachedWallet(queryClient)?.tickets).catch(captureException);
  }, [queryClient]);

  useSignOutHandler({
    upload: uploadPendingValidations,
    async release() {
      setIsReleased(true);
      await queryClient.cancelQueries(WALLET_FILTER);
      // If the user then stays signed in, the next screen with tickets fetches the rotated seeds.
      await queryClient.invalidateQueries({ ...WALLET_FILTER, refetchType: 'none' });
      try {
        await releaseTickets({ opensSignIn: false });
      } catch (error) {
        setIsReleased(false);
        throw error;
      }
      await replaceQrSeeds(secureStorage, []);
    },
    async clear() {
      setIsReleased(false);
      await replaceQrSeeds(secureStorage, []);
      await clearLocalRecords();
    },
  });
}

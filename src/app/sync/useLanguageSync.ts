import { useEffect, useEffectEvent } from 'react';

import { useAccount, useSaveAccount } from '@/entities/account';
import { useIsOffline } from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import { useLanguage } from '@/shared/i18n';

/** Keeps the account's emails and statements in the language of the app. */
export function useLanguageSync(): void {
  const { data: account } = useAccount();
  const { mutate } = useSaveAccount({ isBackground: true });
  const language = useLanguage();
  const isOffline = useIsOffline();
  const canUpload = useIsSignedIn() && account !== undefined && !isOffline;

  // Not triggered by the account's language, or two phones would keep overwriting each other.
  const uploadLanguage = useEffectEvent(() => {
    if (account?.language !== language) mutate({ language });
  });

  useEffect(() => {
    if (canUpload) uploadLanguage();
  }, [canUpload, language]);
}

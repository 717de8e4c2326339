import { captureException } from '@sentry/react-native';
import { useEffect } from 'react';

import { ApiError, useIsOffline } from '@/shared/api';
import { useIsSignedIn, useSignOutHandler } from '@/shared/auth';
import { useIsScreenActive } from '@/shared/clock';
import { useDeviceServices, usePermission } from '@/shared/device';
import { useLanguage } from '@/shared/i18n';

function reportNativeError(error: unknown): void {
  if (!(error instanceof ApiError)) captureException(error);
}

/** Registers on each return to the foreground, which covers failed attempts and rotated tokens. */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const { permission } = usePermission('push');
  const language = useLanguage();
  const isAppActive = useIsScreenActive();
  const isOffline = useIsOffline();
  const canRegister = useIsSignedIn() && permission === 'granted' && isAppActive && !isOffline;

  useEffect(() => {
    if (canRegister) push.getToken().then(push.register).catch(reportNativeError);
  }, [canRegister, language, push]);

  useSignOutHandler({ clear: () => void push.unregister().catch(reportNativeError) });
}

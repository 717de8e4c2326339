import { useCallback } from 'react';

import { useAppNavigation, type SignInReason } from '../navigation';
import { useSessionStore } from './sessionStore';
import { requestSignIn } from './signInRequests';

/** Returns a function that runs `action` at once for a signed-in user, and otherwise after sign-in. */
export function useRequireSignIn(): (reason: SignInReason, action?: () => void) => void {
  const navigation = useAppNavigation();
  return useCallback(
    async (reason, action) => {
      if (useSessionStore.getState().token || (await requestSignIn(navigation, reason))) action?.();
    },
    [navigation],
  );
}

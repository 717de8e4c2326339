import { useCallback } from 'react';

import { useAppNavigation, type SignInReason } from '../navigation';
import { useSessionStore } from './sessionStore';

type Action = () => void;

// Route params must be serialisable, so the interrupted action is held outside navigation state.
let pendingAction: Action | undefined;

/** Returns the action that sign-in interrupted, at most once. */
export function takePendingAction(): Action | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}

/**
 * Returns a function that runs `action` at once for a signed-in user. Otherwise it opens sign-in
 * above the current screen, which keeps its input, and runs `action` when sign-in succeeds.
 */
export function useRequireSignIn(): (reason: SignInReason, action?: Action) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (reason, action) => {
      const { accountId, token } = useSessionStore.getState();
      if (token) {
        action?.();
        return;
      }
      pendingAction = action;
      navigation.navigate('SignIn', { reason: accountId ? 'expired' : reason });
    },
    [navigation],
  );
}

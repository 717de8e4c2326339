import type { NavigationProp } from '@react-navigation/native';

import type { AppRoutes, SignInReason } from '../navigation';
import { useSessionStore } from './sessionStore';

// Route params must be serialisable, so the interrupted actions wait outside navigation state.
const pendingResolvers: (() => void)[] = [];

/**
 * Opens sign-in above the current screen, which keeps its input. Resolves when sign-in closes,
 * with true if the interrupted action may resume. An action never resumes for another account.
 */
export async function requestSignIn(
  navigation: Pick<NavigationProp<AppRoutes>, 'navigate'>,
  reason: SignInReason,
): Promise<boolean> {
  const expiredAccountId = useSessionStore.getState().accountId;
  navigation.navigate('SignIn', { reason: expiredAccountId ? 'expired' : reason });
  await new Promise<void>((resolve) => pendingResolvers.push(resolve));
  const { accountId, token } = useSessionStore.getState();
  return token !== null && (expiredAccountId === null || accountId === expiredAccountId);
}

/** Called when the sign-in screen closes, with or without a new session. */
export function resolveSignInRequests(): void {
  pendingResolvers.splice(0).forEach((resolve) => resolve());
}

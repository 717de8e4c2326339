export {
  expireSession,
  restoreSession,
  saveSession,
  useAccountId,
  useIsSignedIn,
  useSessionStore,
} from './sessionStore';
export {
  prepareSignOut,
  uploadPendingData,
  useClearAccountData,
  useRefetchAfterSignOut,
  useSignOutHandler,
} from './signOutHandlers';
export { takePendingAction, useRequireSignIn } from './useRequireSignIn';

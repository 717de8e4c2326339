export {
  expireSession,
  restoreSession,
  saveSession,
  useAccountId,
  useIsSignedIn,
  useSessionStore,
} from './sessionStore';
export { requestSignIn, resolveSignInRequests } from './signInRequests';
export {
  prepareSignOut,
  uploadPendingData,
  useClearAccountData,
  useRefetchAfterSignOut,
  useSignOutHandler,
} from './signOutHandlers';
export { useRequireSignIn } from './useRequireSignIn';

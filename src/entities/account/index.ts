export { SIGN_OUT_MUTATION_KEY } from './model/signOutMutation';
export { useAccount, useSaveAccount } from './model/useAccount';
export { SessionExpiredNotice } from './ui/SessionExpiredNotice';
export { SignInPrompt } from './ui/SignInPrompt';

export { useAccount, useSaveAccount } from './model/useAccount';
export { SessionExpiredNotice } from './ui/SessionExpiredNotice';

export { useIsSigningOut } from '../model/signOutMutation';

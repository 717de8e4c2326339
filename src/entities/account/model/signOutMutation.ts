import { useIsMutating } from '@tanstack/react-query';

export const SIGN_OUT_MUTATION_KEY = ['sign-out'];

export function useIsSigningOut(): boolean {
  return useIsMutating({ mutationKey: SIGN_OUT_MUTATION_KEY }) > 0;
}

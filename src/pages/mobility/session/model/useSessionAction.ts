import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { cacheSession } from '@/entities/mobility-session';
import {
  getGetSessionQueryKey,
  useIsOffline,
  type ApiError,
  type MobilitySession,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';

type SessionAction<Input> = UseMutationResult<MobilitySession, ApiError, Input> & {
  isDisabled: boolean;
};

export function useCanChangeSession(): boolean {
  const isOffline = useIsOffline();
  return useIsSignedIn() && !isOffline;
}

/** A failed action may still have reached the partner, so the session is read again after it. */
export function useSessionAction<Input = void>(
  sessionId: string,
  sendAction: (input: Input) => Promise<MobilitySession>,
): SessionAction<Input> {
  const queryClient = useQueryClient();
  const canChangeSession = useCanChangeSession();
  const mutation = useMutation<MobilitySession, ApiError, Input>({
    mutationFn: sendAction,
    onSuccess: (session) => cacheSession(queryClient, session),
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: getGetSessionQueryKey(sessionId) }),
  });
  return { ...mutation, isDisabled: !canChangeSession };
}

import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getGetAccountQueryKey,
  getPersistOptions,
  updateAccount,
  useGetAccount,
  type User,
  type UserUpdateInput,
} from '@/shared/api';
import { useIsSignedIn, useSessionStore } from '@/shared/auth';

export function useAccount(): UseQueryResult<User> {
  return useGetAccount<User>({
    query: { enabled: useIsSignedIn(), ...getPersistOptions('account', 1) },
  });
}

export function useSaveAccount({ isBackground = false } = {}): UseMutationResult<
  User,
  Error,
  UserUpdateInput
> {
  const queryClient = useQueryClient();
  return useMutation({
    // A scope sends the updates one at a time, so the last edit wins.
    scope: { id: 'account' },
    mutationFn: (update) => updateAccount(update, { opensSignIn: !isBackground }),
    async onSuccess(user) {
      const queryKey = getGetAccountQueryKey();
      await queryClient.cancelQueries({ queryKey });
      if (user.id === useSessionStore.getState().accountId)
        queryClient.setQueryData(queryKey, user);
    },
  });
}

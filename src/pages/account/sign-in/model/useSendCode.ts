import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode, type SignInCodeReceipt } from '@/shared/api';
import { getLanguage } from '@/shared/i18n';

export function useSendCode(): UseMutationResult<SignInCodeReceipt, Error, string> {
  return useMutation({
    mutationFn: (email) => requestSignInCode({ email, language: getLanguage() }),
  });
}

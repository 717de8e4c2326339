import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, setPostpaidConsent } from '@/shared/api';
import { showToast } from '@/shared/ui';

import { savePaymentMethods } from './billingQueries';

export function useSavePostpaidConsent(): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation('wallet');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (postpaidEnabled) =>
      savePaymentMethods(queryClient, await setPostpaidConsent({ postpaidEnabled })),
    onSuccess: (_result, isEnabled) =>
      showToast({
        tone: 'success',
        message: t(isEnabled ? 'postpaid.enabled' : 'postpaid.disabled'),
      }),
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });
}

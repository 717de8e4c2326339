import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateBilling } from '@/entities/billing';
import { confirmCardSetup, getErrorMessage, startCardSetup } from '@/shared/api';
import { useDeviceServices } from '@/shared/device';
import { showToast } from '@/shared/ui';

const MUTATION_KEY = ['card-setup'];
const STATE_TONES = { succeeded: 'success', failed: 'danger', pending: 'neutral' } as const;

/** Opens the payment server's card page above the current screen, which keeps its input. */
export function useAddCard(onAdded?: (paymentMethodId: string) => void): {
  addCard: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation('wallet');
  const { systemBrowser } = useDeviceServices();
  const queryClient = useQueryClient();
  // Shared by every "Add a card" control, because only one browser session can be open.
  const isPending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn() {
      const { id, url } = await startCardSetup({ returnUrl: systemBrowser.returnUrl });
      await systemBrowser.openPage(url);
      // The way in which the browser closed proves nothing, so the server looks the outcome up.
      const setup = await confirmCardSetup(id);
      await invalidateBilling(queryClient);
      return setup;
    },
    onSuccess({ state, paymentMethodId }) {
      showToast({ tone: STATE_TONES[state], message: t(`card.setup.${state}`) });
      if (paymentMethodId) onAdded?.(paymentMethodId);
    },
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });
  return { addCard: () => mutate(), isPending };
}

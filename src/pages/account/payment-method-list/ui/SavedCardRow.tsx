import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { savePaymentMethods, useCardLabel } from '@/entities/billing';
import {
  getErrorMessage,
  hasErrorCode,
  useRemovePaymentMethod,
  useSetDefaultPaymentMethod,
  type PaymentMethod,
  type PaymentMethodList,
} from '@/shared/api';
import { joinSpoken } from '@/shared/lib';
import {
  Badge,
  ConfirmDialog,
  IconButton,
  IconCircle,
  ListRow,
  showToast,
  Text,
  TextButton,
} from '@/shared/ui';

interface SavedCardRowProps {
  card: PaymentMethod;
  /** Removing the last card also withdraws the postpaid consent. */
  endsPostpaid: boolean;
}

function formatExpiry({ expiryMonth, expiryYear }: PaymentMethod): string {
  return `${String(expiryMonth).padStart(2, '0')}/${expiryYear}`;
}

export function SavedCardRow({ card, endsPostpaid }: SavedCardRowProps): ReactElement {
  const { t } = useTranslation('wallet');
  const queryClient = useQueryClient();
  const label = useCardLabel()(card);
  const spokenLabel = useCardLabel('spoken')(card);
  const [isConfirming, setIsConfirming] = useState(false);

  const mutation = {
    onSuccess: (list: PaymentMethodList) => savePaymentMethods(queryClient, list),
    onError(error: unknown) {
      const message = hasErrorCode(error, 'session_in_progress')
        ? t('card.neededForSession')
        : getErrorMessage(error);
      showToast({ tone: 'danger', message });
    },
    onSettled: () => setIsConfirming(false),
  };
  const defaultChange = useSetDefaultPaymentMethod({ mutation });
  const removal = useRemovePaymentMethod({ mutation });

  return (
    <View>
      <ListRow
        leading={
          <IconCircle
            name="credit-card-outline"
            color={card.isDefault ? 'brand' : 'text-secondary'}
          />
        }
        title={
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="semibold" aria-label={spokenLabel}>
              {label}
            </Text>
            {card.isDefault && <Badge label={t('card.default')} tone="brand" />}
            {card.isExpired && <Badge label={t('card.expired')} tone="danger" />}
          </View>
        }
        subtitle={t('card.expiry', { date: formatExpiry(card) })}
        trailing={
          <View className="-mr-2">
            <IconButton
              icon="trash-can-outline"
              color="text-secondary"
              label={joinSpoken([t('card.remove'), spokenLabel])}
              onPress={() => setIsConfirming(true)}
            />
          </View>
        }
      />
      {!card.isDefault && !card.isExpired && (
        <TextButton
          label={t('card.makeDefault')}
          aria-label={joinSpoken([t('card.makeDefault'), spokenLabel])}
          isPending={defaultChange.isPending}
          className="-mt-4 mb-1 ml-[68px] mr-14 self-start"
          onPress={() => defaultChange.mutate({ id: card.id })}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('card.removeTitle', { card: spokenLabel })}
        message={t(endsPostpaid ? 'card.removeLastMessage' : 'card.removeMessage')}
        confirmLabel={t('card.remove')}
        isDestructive
        isPending={removal.isPending}
        onConfirm={() => removal.mutate({ id: card.id })}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { saveWallet } from '@/entities/ticket';
import { getErrorMessage, moveTickets, useIsOffline } from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import { useDeviceServices } from '@/shared/device';
import { Button, Card, ConfirmDialog, IconCircle, showToast, Text } from '@/shared/ui';

export function MoveTicketsCard({ movesLeft }: { movesLeft: number }): ReactElement {
  const { t } = useTranslation('wallet');
  const { secureStorage } = useDeviceServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate, isPending } = useMutation({
    mutationFn: async () => saveWallet(queryClient, secureStorage, await moveTickets()),
    onSuccess: () => showToast({ tone: 'success', message: t('move.done') }),
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    onSettled: () => setIsConfirming(false),
  });

  function getFootnote(): string {
    if (movesLeft <= 0) return t('errors.move_limit_reached');
    return isOffline ? t('move.offline') : t('move.movesLeft', { count: movesLeft });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name="cellphone-arrow-down" />
        <Text role="heading" variant="heading" className="flex-1">
          {t('move.title')}
        </Text>
      </View>
      <Text color="text-secondary">{t('move.message')}</Text>
      <Button
        label={t('move.action')}
        isDisabled={isOffline || movesLeft <= 0}
        onPress={() => requireSignIn('expired', () => setIsConfirming(true))}
      />
      <Text variant="caption" color="text-secondary" className="text-center">
        {getFootnote()}
      </Text>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('move.confirmTitle')}
        message={t('move.confirmMessage')}
        confirmLabel={t('move.confirm')}
        isPending={isPending}
        onConfirm={mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, useIsOffline } from '@/shared/api';
import { uploadPendingData, useClearAccountData, useRequireSignIn } from '@/shared/auth';
import { triggerHaptic } from '@/shared/lib';
import { useOpenTab, type ScreenProps } from '@/shared/navigation';
import {
  ActionBar,
  Button,
  ConfirmDialog,
  IconCircle,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  showToast,
  Text,
} from '@/shared/ui';

import { FailureNotice } from './FailureNotice';

const CONSEQUENCES = [
  { key: 'erased', icon: 'account-remove-outline', color: 'danger' },
  { key: 'refunded', icon: 'cash-refund', color: 'success' },
  { key: 'kept', icon: 'file-document-outline', color: 'text-secondary' },
] as const;

export function DeleteAccountPage({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const clearAccountData = useClearAccountData();
  const openTab = useOpenTab();
  const requireSignIn = useRequireSignIn();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate, error, isPending, reset } = useMutation({
    async mutationFn() {
      // Trips that were validated offline must reach the server, or they would be refunded.
      await uploadPendingData();
      await deleteAccount();
      await clearAccountData();
    },
    onSuccess() {
      openTab('Account');
      showToast({ tone: 'success', message: t('deletion.done') });
    },
    onError: () => triggerHaptic('error'),
    onSettled: () => setIsConfirming(false),
  });

  // A refusal may no longer hold when the user comes back, for example after paying.
  useEffect(
    () => (error ? navigation.addListener('focus', reset) : undefined),
    [error, navigation, reset],
  );

  const footer = (
    <ActionBar>
      <Button
        label={t('deletion.action')}
        variant="danger"
        isDisabled={isOffline}
        onPress={() => requireSignIn('account', () => setIsConfirming(true))}
      />
      {isOffline && (
        <Text variant="caption" color="text-secondary" className="text-center">
          {t('deletion.offline')}
        </Text>
      )}
    </ActionBar>
  );
  return (
    <Screen header={<NavigationHeader title={t('deletion.title')} />} footer={footer}>
      {error && <FailureNotice error={error} />}
      <Text role="heading" variant="display" className="py-2">
        {t('deletion.heading')}
      </Text>
      <ListCard>
        {CONSEQUENCES.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            leading={<IconCircle name={icon} color={color} />}
            title={t(`deletion.${key}Title`)}
            subtitle={t(`deletion.${key}Message`)}
          />
        ))}
      </ListCard>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isPending={isPending}
        onConfirm={mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation';
import { ConfirmDialog, Icon, ListCard, ListRow } from '@/shared/ui';

import { useSignOut } from '../model/useSignOut';

export function SessionActions(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { step, isOpen, isPending, openDialog, closeDialog, confirmStep } = useSignOut();
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Icon name="logout" size={22} />}
          title={t('signOut.label')}
          onPress={openDialog}
        />
        <ListRow
          leading={<Icon name="trash-can-outline" size={22} color="danger" />}
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <ConfirmDialog
        isOpen={isOpen}
        title={t(`signOut.${step}.title`)}
        message={t(`signOut.${step}.message`)}
        confirmLabel={t(`signOut.${step}.action`)}
        isDestructive={step === 'unsynced'}
        isPending={isPending}
        onConfirm={confirmStep}
        onCancel={closeDialog}
      />
    </>
  );
}

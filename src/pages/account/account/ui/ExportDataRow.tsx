import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportAccount, getErrorMessage } from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import { useDeviceServices } from '@/shared/device';
import { Icon, ListRow, showToast, Spinner } from '@/shared/ui';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation('account');
  const { fileSharing } = useDeviceServices();
  const requireSignIn = useRequireSignIn();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const content = JSON.stringify(await exportAccount({ opensSignIn: true }), null, 2);
      await fileSharing.shareFile({
        fileName: 'vialo-account.json',
        mimeType: 'application/json',
        content,
      });
    },
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });

  return (
    <ListRow
      leading={<Icon name="tray-arrow-down" size={22} />}
      title={t('settings.exportData')}
      trailing={isPending && <Spinner color="brand" />}
      isDisabled={isPending}
      onPress={() => requireSignIn('account', mutate)}
    />
  );
}

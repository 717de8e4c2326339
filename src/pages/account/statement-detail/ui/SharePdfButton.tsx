import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, getStatementPdf, type Statement } from '@/shared/api';
import { useDeviceServices } from '@/shared/device';
import { getLanguage } from '@/shared/i18n';
import { IconButton, showToast, Spinner } from '@/shared/ui';

// React Native's Blob cannot return its bytes, so the generated response type is overridden.
async function downloadPdf(statementId: string): Promise<Uint8Array<ArrayBuffer>> {
  const body: unknown = await getStatementPdf(
    statementId,
    { language: getLanguage() },
    { responseType: 'arraybuffer', opensSignIn: true },
  );
  return new Uint8Array(body as ArrayBuffer);
}

export function SharePdfButton({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation('wallet');
  const { fileSharing } = useDeviceServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      fileSharing.shareFile({
        fileName: `vialo-${statement.month}.pdf`,
        mimeType: 'application/pdf',
        content: await downloadPdf(statement.id),
      }),
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });

  if (!isPending)
    return <IconButton icon="export-variant" label={t('statement.share')} onPress={mutate} />;
  return (
    <View className="h-11 w-11 items-center justify-center">
      <Spinner color="text" />
    </View>
  );
}

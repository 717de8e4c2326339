import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, reportBikeReturn } from '@/shared/api';
import { ConfirmDialog, FieldError, TextButton, TextField } from '@/shared/ui';

import { useSessionAction } from '../model/useSessionAction';

const MAX_MESSAGE_LENGTH = 200;

export function ReportReturnButton({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation('mobility');
  const [isOpen, setIsOpen] = useState(false);
  const [message, setMessage] = useState('');
  const report = useSessionAction(sessionId, () => reportBikeReturn(sessionId, { message }));

  return (
    <>
      <TextButton
        label={t('bike.report.action')}
        isDisabled={report.isDisabled}
        onPress={() => setIsOpen(true)}
        className="-my-2"
      />
      <ConfirmDialog
        isOpen={isOpen}
        isPending={report.isPending}
        title={t('bike.report.title')}
        message={t('bike.report.message')}
        confirmLabel={t('bike.report.confirm')}
        cancelLabel={t('bike.report.cancel')}
        onConfirm={report.mutate}
        onCancel={() => setIsOpen(false)}
      >
        <TextField
          label={t('bike.report.label')}
          value={message}
          onChangeText={setMessage}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="done"
        />
        {report.error && <FieldError message={getErrorMessage(report.error)} />}
      </ConfirmDialog>
    </>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatementLineRow, useReceipt } from '@/entities/billing';
import { DiscardGuard } from '@/features/confirm-discard';
import {
  getErrorMessage,
  getListReportsQueryKey,
  ReportReason,
  useCreateReport,
  useRegion,
} from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import type { ScreenProps } from '@/shared/navigation';
import {
  ActionBar,
  Button,
  FieldError,
  FormScreen,
  ListCard,
  NavigationHeader,
  RadioRow,
  SectionHeader,
  showToast,
  TextField,
} from '@/shared/ui';

export function ReportProblemPage({ route }: ScreenProps<'ReportProblem'>): ReactElement {
  const { t } = useTranslation('wallet');
  const { lineId } = route.params;
  const { maxReportMessageLength } = useRegion().limits;
  const line = useReceipt(lineId).data?.line;
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const [reason, setReason] = useState<ReportReason>();
  const [message, setMessage] = useState('');

  const { mutate, error, isPending, isSuccess } = useCreateReport({
    mutation: {
      onSuccess: () => showToast({ tone: 'success', message: t('report.sent') }),
      onSettled: () => void queryClient.invalidateQueries({ queryKey: getListReportsQueryKey() }),
    },
  });

  function sendReport(): void {
    if (reason) requireSignIn('account', () => mutate({ data: { lineId, reason, message } }));
  }

  const footer = (
    <ActionBar>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={t('report.send')}
        isDisabled={!reason}
        isPending={isPending}
        onPress={sendReport}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={<NavigationHeader title={t('report.title')} />} footer={footer}>
      {line && (
        <ListCard>
          <StatementLineRow line={line} opensReceipt={false} />
        </ListCard>
      )}
      <SectionHeader title={t('report.question')} />
      <ListCard>
        {Object.values(ReportReason).map((option) => (
          <RadioRow
            key={option}
            title={t(`report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ListCard>
      <TextField
        label={t('report.details')}
        hint={t('report.nextStep')}
        value={message}
        onChangeText={setMessage}
        maxLength={maxReportMessageLength}
        multiline
      />
      <DiscardGuard hasChanges={message.trim() !== ''} isSaved={isSuccess} />
    </FormScreen>
  );
}

import { differenceInSeconds } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/shared/api';
import { getNow, useClockValue } from '@/shared/clock';
import { formatTimer } from '@/shared/lib';
import { showToast, Text, TextButton } from '@/shared/ui';

import { useSendCode } from '../model/useSendCode';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({
  email,
  onResend,
}: {
  email: string;
  onResend: () => void;
}): ReactElement {
  const { t } = useTranslation('account');
  const sendCode = useSendCode();
  const [sentAt, setSentAt] = useState(getNow);
  const remainingSeconds = useClockValue(
    (now) => Math.max(0, RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt)),
    1_000,
  );

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess() {
        setSentAt(getNow());
        showToast({ tone: 'success', message: t('signIn.codeResent') });
        onResend();
      },
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    });
  }

  if (remainingSeconds > 0) {
    return (
      <Text
        aria-label={t('signIn.spokenResendIn', { count: remainingSeconds })}
        variant="caption"
        color="text-secondary"
        isTabular
        className="py-3 text-center"
      >
        {t('signIn.resendIn', { timer: formatTimer(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <TextButton label={t('signIn.resend')} isPending={sendCode.isPending} onPress={resendCode} />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';
import type { SignInReason } from '@/shared/navigation';
import { Button, FieldError, Span } from '@/shared/ui';

import { useVerifyCode } from '../model/useVerifyCode';
import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { StepIntroduction } from './StepIntroduction';

const REJECTION_CODES = ['code_incorrect', 'code_expired', 'too_many_attempts'];

interface CodeStepProps {
  email: string;
  reason: SignInReason;
}

export function CodeStep({ email, reason }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const verifyCode = useVerifyCode(email);
  const [code, setCode] = useState('');

  function submitCode(fullCode: string): void {
    verifyCode.mutate(fullCode, {
      onError(error) {
        triggerHaptic('error');
        // After a network failure the code may still be right, so it is kept for a retry.
        if (REJECTION_CODES.some((errorCode) => hasErrorCode(error, errorCode))) setCode('');
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending) return;
    verifyCode.reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <View className="gap-4 px-2">
      <StepIntroduction icon="email-outline" title={t('signIn.codeTitle')}>
        {t('signIn.codeSentTo')}{' '}
        <Span weight="semibold" color="text">
          {email}
        </Span>
        . {t(`signIn.nextStep.${reason}`)}
      </StepIntroduction>
      <CodeField code={code} hasError={verifyCode.isError} onChangeCode={changeCode} />
      {verifyCode.isError && <FieldError message={getErrorMessage(verifyCode.error)} />}
      <View className="gap-1 pt-2">
        <Button
          label={t('signIn.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isPending={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
        <ResendButton email={email} onResend={() => changeCode('')} />
      </View>
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getErrorMessage, hasErrorCode } from '@/shared/api';
import type { SignInReason } from '@/shared/navigation';
import { Button, Text, TextField } from '@/shared/ui';

import { useSendCode } from '../model/useSendCode';
import { StepIntroduction } from './StepIntroduction';

// Catches typing mistakes without a request; the server has the exact rule.
const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

interface EmailStepProps {
  email: string;
  reason: SignInReason;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({
  email,
  reason,
  onChangeEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');
  const sendCode = useSendCode();
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeEmail(text: string): void {
    if (sendCode.isPending) return;
    setErrorMessage(undefined);
    onChangeEmail(text);
  }

  function showRequestError(error: Error): void {
    setErrorMessage(
      hasErrorCode(error, 'invalid_request') ? t('signIn.invalidEmail') : getErrorMessage(error),
    );
  }

  function submitEmail(): void {
    if (sendCode.isPending) return;
    const { data: address } = emailSchema.safeParse(email.trim());
    setErrorMessage(address ? undefined : t('signIn.invalidEmail'));
    if (address) sendCode.mutate(address, { onSuccess: onCodeSent, onError: showRequestError });
  }

  return (
    <View className="gap-4 px-2">
      <StepIntroduction icon="account-outline" title={t(`signIn.title.${reason}`)}>
        {t(`signIn.benefit.${reason}`)}
      </StepIntroduction>
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        value={email}
        error={errorMessage}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        submitBehavior="submit"
      />
      <Button label={t('signIn.sendCode')} isPending={sendCode.isPending} onPress={submitEmail} />
      {reason !== 'expired' && (
        <Text variant="caption" color="text-secondary" className="text-center">
          {t('signIn.footnote')}
        </Text>
      )}
    </View>
  );
}

import { useEffect, useState, type ReactElement } from 'react';

import { useAccount } from '@/entities/account';
import { resolveSignInRequests } from '@/shared/auth';
import { triggerHaptic } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import { FormScreen, NavigationHeader } from '@/shared/ui';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInPage({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { reason } = route.params;
  const { data: expiredAccount } = useAccount();
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => navigation.addListener('beforeRemove', resolveSignInRequests), [navigation]);

  function finishSignIn(): void {
    triggerHaptic('success');
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<NavigationHeader onBack={isCodeSent ? () => setIsCodeSent(false) : undefined} />}
    >
      {isCodeSent ? (
        <CodeStep email={email.trim()} reason={reason} onSignIn={finishSignIn} />
      ) : (
        <EmailStep
          email={email}
          reason={reason}
          onChangeEmail={setEmail}
          onCodeSent={() => setIsCodeSent(true)}
        />
      )}
    </FormScreen>
  );
}

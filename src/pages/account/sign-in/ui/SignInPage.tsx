import { useEffect, useState, type ReactElement } from 'react';

import { useAccount } from '@/entities/account';
import { resolveSignInRequests, useIsSignedIn } from '@/shared/auth';
import { triggerHaptic } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import { FormScreen, NavigationHeader, useBackButton } from '@/shared/ui';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInPage({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { reason } = route.params;
  const { data: expiredAccount } = useAccount();
  const isSignedIn = useIsSignedIn();
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => navigation.addListener('beforeRemove', resolveSignInRequests), [navigation]);

  // The code can be accepted after the user has gone back to the email step.
  useEffect(() => {
    if (!isSignedIn) return;
    triggerHaptic('success');
    navigation.goBack();
  }, [isSignedIn, navigation]);

  function showEmailStep(): void {
    setIsCodeSent(false);
  }

  useBackButton(isCodeSent, showEmailStep);

  return (
    <FormScreen header={<NavigationHeader onBack={isCodeSent ? showEmailStep : undefined} />}>
      {isCodeSent ? (
        <CodeStep email={email.trim()} reason={reason} />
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

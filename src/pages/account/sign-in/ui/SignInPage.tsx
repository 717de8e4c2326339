import { useEffect, useState, type ReactElement } from 'react';

import { useAccount } from '@/entities/account';
import { takePendingAction } from '@/shared/auth';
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

  // Leaving without signing in abandons the interrupted action.
  useEffect(() => navigation.addListener('beforeRemove', takePendingAction), [navigation]);

  function resumeInterruptedAction(): void {
    const action = takePendingAction();
    triggerHaptic('success');
    navigation.goBack();
    action?.();
  }

  return (
    <FormScreen
      header={<NavigationHeader onBack={isCodeSent ? () => setIsCodeSent(false) : undefined} />}
    >
      {isCodeSent ? (
        <CodeStep email={email.trim()} reason={reason} onSignIn={resumeInterruptedAction} />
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

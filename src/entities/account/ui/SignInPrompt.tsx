import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRequireSignIn } from '@/shared/auth';
import { Button, IconCircle, Text, type IconName } from '@/shared/ui';

interface SignInPromptProps {
  benefits: { icon: IconName; text: string }[];
}

/** Lists what signing in gives, above the button that opens it. */
export function SignInPrompt({ benefits }: SignInPromptProps): ReactElement {
  const { t } = useTranslation('account');
  const requireSignIn = useRequireSignIn();
  return (
    <View className="gap-3">
      {benefits.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <IconCircle name={icon} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
      <Button label={t('guest.signIn')} className="mt-1" onPress={() => requireSignIn('account')} />
    </View>
  );
}

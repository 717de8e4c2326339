import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRequireSignIn } from '@/shared/auth';
import { Button, Card, IconCircle, Text } from '@/shared/ui';

const BENEFITS = [
  { key: 'tickets', icon: 'ticket-outline' },
  { key: 'favourites', icon: 'star-outline' },
  { key: 'statement', icon: 'calendar-month-outline' },
] as const;

export function GuestCard(): ReactElement {
  const { t } = useTranslation('account');
  const requireSignIn = useRequireSignIn();
  return (
    <Card className="gap-3">
      <Text role="heading" variant="title">
        {t('guest.title')}
      </Text>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconCircle name={icon} />
          <Text className="flex-1">{t(`guest.${key}`)}</Text>
        </View>
      ))}
      <Button label={t('guest.signIn')} className="mt-1" onPress={() => requireSignIn('account')} />
    </Card>
  );
}

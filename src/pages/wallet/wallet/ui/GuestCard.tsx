import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TICKET_COLORS, TicketStripes } from '@/entities/ticket';
import { useRequireSignIn } from '@/shared/auth';
import { Button, Card, Icon, IconCircle, Text } from '@/shared/ui';

const BENEFITS = [
  { key: 'offline', icon: 'wifi-off' },
  { key: 'bestPrice', icon: 'piggy-bank-outline' },
  { key: 'statement', icon: 'receipt-text-outline' },
] as const;

export function GuestCard(): ReactElement {
  const { t } = useTranslation('wallet');
  const requireSignIn = useRequireSignIn();
  return (
    <Card isPadded={false}>
      <View className="overflow-hidden rounded-t-card">
        <TicketStripes />
        <View className="flex-row items-center gap-4 px-4 py-6">
          <Text role="heading" variant="title" customColor={TICKET_COLORS.text} className="flex-1">
            {t('guest.title')}
          </Text>
          <Icon name="qrcode" size={56} customColor={TICKET_COLORS.text} />
        </View>
      </View>
      <View className="gap-3 p-4">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <IconCircle name={icon} />
            <Text className="flex-1">{t(`guest.${key}`)}</Text>
          </View>
        ))}
        <Button
          label={t('signedOut.action')}
          className="mt-1"
          onPress={() => requireSignIn('account')}
        />
      </View>
    </Card>
  );
}

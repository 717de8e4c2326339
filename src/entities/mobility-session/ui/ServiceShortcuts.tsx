import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getModeColor, getModeIcon } from '@/entities/line/@x/mobility-session';
import { useRegion } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Card, Icon, SectionHeader, Text } from '@/shared/ui';

import { BOOKING_ROUTE_NAMES } from '../model/bookingActions';

export function ServiceShortcuts(): ReactElement | null {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { services } = useRegion();
  if (services.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('shortcuts.title')} />
      <View className="flex-row flex-wrap gap-2">
        {services.map((service) => (
          <Card
            key={service}
            isPadded={false}
            aria-label={t(`${service}.title`)}
            onPress={() => navigation.navigate(BOOKING_ROUTE_NAMES[service])}
            className="grow items-center gap-1 px-1 py-3"
          >
            <Icon name={getModeIcon(service)} size={26} color={getModeColor(service)} />
            <Text variant="caption" weight="semibold" className="min-w-14 text-center">
              {t(`shortcuts.${service}`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}

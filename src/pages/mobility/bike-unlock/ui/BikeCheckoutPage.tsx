import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVehicleText } from '@/entities/mobility-session';
import { useBookingHandlers } from '@/features/book-ride';
import { CheckoutButton, PaymentChoice, useCheckout } from '@/features/checkout';
import { getErrorMessage, type Offer } from '@/shared/api';
import { useUserLocation } from '@/shared/device';
import { joinDetails, useFormatters } from '@/shared/lib';
import { getDistanceMeters } from '@/shared/map';
import type { ScreenProps } from '@/shared/navigation';
import {
  ActionBar,
  Card,
  Divider,
  IconCircle,
  NavigationHeader,
  Notice,
  Screen,
  showToast,
  Text,
  useLiveRegion,
} from '@/shared/ui';

import { TariffRows } from './TariffRows';

const MAX_NEARBY_METERS = 150;

/** A mistyped number can name a bike across town, which anyone could then take. */
function DistanceWarning({ offer }: { offer: Offer }): ReactElement | null {
  const { t } = useTranslation('mobility');
  const { formatDistance } = useFormatters();
  const { position } = useUserLocation({ isWatching: true });
  if (!position) return null;
  const distanceMeters = getDistanceMeters(position, offer.from);
  if (distanceMeters <= MAX_NEARBY_METERS + (position.accuracyMeters ?? 0)) return null;
  return (
    <Notice
      tone="warning"
      title={t('bike.farAway', { distance: formatDistance(distanceMeters) })}
      message={t('bike.farAwayHint')}
    />
  );
}

export function BikeCheckoutPage({ route, navigation }: ScreenProps<'BikeCheckout'>): ReactElement {
  const { offer } = route.params;
  const { t } = useTranslation('mobility');
  const { getVehicleName, listVehicleFeatures } = useVehicleText();
  const handlers = useBookingHandlers((error) => {
    showToast({ tone: 'danger', message: getErrorMessage(error) });
    navigation.goBack();
  });
  const checkout = useCheckout('createSession', handlers);
  const liveRegionProps = useLiveRegion(checkout.isBusy ? t('bike.unlockingHint') : '');
  const name = getVehicleName(offer);
  const station = offer.from.label && t('bike.atStation', { station: offer.from.label });

  return (
    <Screen
      header={<NavigationHeader title={t('bike.title')} />}
      footer={
        <ActionBar>
          <CheckoutButton
            checkout={checkout}
            label={t('action.bike')}
            pendingLabel={t('bike.unlocking')}
            onPress={() => checkout.submit({ offerToken: offer.token }, name)}
          />
        </ActionBar>
      }
    >
      <Card className="gap-3">
        <View className="items-center py-2">
          <IconCircle name="bike" color="mode-bike" size={72} />
          <Text role="heading" variant="title" className="mt-3 text-center">
            {name}
          </Text>
          <Text color="text-secondary" {...liveRegionProps} className="text-center">
            {checkout.isBusy
              ? t('bike.unlockingHint')
              : joinDetails([station, ...listVehicleFeatures(offer)])}
          </Text>
        </View>
        <Divider />
        <TariffRows offer={offer} />
        <Divider />
        <Text variant="caption" color="text-secondary">
          {t('bike.howToEnd')}
        </Text>
      </Card>
      <DistanceWarning offer={offer} />
      <PaymentChoice checkout={checkout} />
    </Screen>
  );
}

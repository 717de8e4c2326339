import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModeCircle } from '@/entities/line';
import { usePriceText, useVehicleText } from '@/entities/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { joinDetails, joinSpoken } from '@/shared/lib';
import { Divider, IconCircle, ListRow, Spinner, Text, useIsLargeText } from '@/shared/ui';

function DriverSearchRow(): ReactElement {
  const { t } = useTranslation('mobility');
  return (
    <ListRow
      isInset={false}
      leading={<ModeCircle mode="taxi" />}
      title={t('taxi.askingDrivers')}
      subtitle={t('taxi.askingDriversHint')}
      aria-label={joinSpoken([t('taxi.askingDrivers'), t('taxi.askingDriversHint')])}
      trailing={<Spinner />}
    />
  );
}

function VehicleRow({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const { getVehicleName, listVehicleFeatures } = useVehicleText();
  const isLargeText = useIsLargeText();
  const { service, vehicle, seatCount } = session;
  const name = getVehicleName(session);
  const plate = vehicle?.licensePlate;
  const spokenPlate = plate && t('vehicle.licensePlate', { plate });

  function listDetails(form: 'written' | 'spoken'): (string | null | undefined)[] {
    if (service === 'car') return listVehicleFeatures(session, form);
    if (service === 'taxi') return [vehicle?.driverName, vehicle?.name];
    return [vehicle?.driverName, t('seats', { count: seatCount })];
  }

  return (
    <ListRow
      isInset={false}
      leading={<ModeCircle mode={service} />}
      title={plate && isLargeText ? `${plate}\n${name}` : name}
      subtitle={joinDetails(listDetails('written'))}
      aria-label={joinSpoken([name, ...listDetails('spoken'), spokenPlate])}
      trailing={
        plate && !isLargeText ? (
          <View className="max-w-[45%] rounded-control bg-surface-muted px-2.5 py-1.5">
            <Text weight="bold">{plate}</Text>
          </View>
        ) : null
      }
    />
  );
}

function PriceRow({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const formatPrice = usePriceText();
  const { paymentMethodId } = session;
  const subtitle = t(paymentMethodId ? 'price.onCard' : 'price.onStatement');
  return (
    <ListRow
      isInset={false}
      leading={
        <IconCircle name={paymentMethodId ? 'credit-card-outline' : 'receipt-text-outline'} />
      }
      title={formatPrice(session)}
      subtitle={subtitle}
      aria-label={joinSpoken([formatPrice(session, 'spoken'), subtitle])}
    />
  );
}

/** The vehicle and the price of a car, taxi or carpool session. */
export function BookingRows({ session }: { session: MobilitySession }): ReactElement {
  const isSearching = session.service === 'taxi' && session.state === 'requested';
  return (
    <View className="-my-2">
      {isSearching ? <DriverSearchRow /> : <VehicleRow session={session} />}
      <Divider />
      <PriceRow session={session} />
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModeCircle } from '@/entities/line';
import { useVehicleText } from '@/entities/mobility-session';
import type { JourneyLocation, MobilitySession } from '@/shared/api';
import { joinDetails, joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, IconCircle, ListRow, Text } from '@/shared/ui';

import { usePriceText } from '../model/usePriceText';

/** A larger number plate would wrap. */
const MAX_PLATE_FONT_SCALE = 1.4;

export interface ActiveRideProps {
  session: MobilitySession;
  /** Shown below the heading. */
  notices: ReactNode;
}

interface RideHeadingProps {
  title: string;
  spokenTitle?: string;
  subtitle: string;
  /** Adds a button that plans the way there. */
  meetingPoint?: JourneyLocation;
}

export function RideHeading({
  title,
  spokenTitle,
  subtitle,
  meetingPoint,
}: RideHeadingProps): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();

  function planJourney({ lat, lon, label }: JourneyLocation): void {
    navigation.navigate('JourneyResults', {
      to: { lat, lon, label },
      excludedModes: ['car', 'carpool'],
    });
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="title" aria-label={spokenTitle} aria-live="polite">
          {title}
        </Text>
        <Text variant="caption" color="text-secondary">
          {subtitle}
        </Text>
      </View>
      {meetingPoint && (
        <IconButton
          icon="directions"
          variant="tonal"
          label={t('session.directions', { location: meetingPoint.label })}
          onPress={() => planJourney(meetingPoint)}
        />
      )}
    </View>
  );
}

export function VehicleRow({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const { getVehicleName, listVehicleFeatures } = useVehicleText();
  const { service, vehicle, seatCount } = session;
  const name = getVehicleName(session);
  const plate = vehicle?.licensePlate;
  const details =
    service === 'car'
      ? listVehicleFeatures(session)
      : [
          vehicle?.driverName,
          service === 'taxi' ? vehicle?.name : t('seats', { count: seatCount }),
        ];
  return (
    <ListRow
      isInset={false}
      leading={<ModeCircle mode={service} />}
      title={name}
      subtitle={joinDetails(details)}
      aria-label={joinSpoken([name, ...details, plate && t('vehicle.licensePlate', { plate })])}
      trailing={
        plate ? (
          <View className="max-w-[45%] rounded-control bg-surface-muted px-2.5 py-1.5">
            <Text weight="bold" maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}>
              {plate}
            </Text>
          </View>
        ) : null
      }
    />
  );
}

export function PriceRow({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const formatPrice = usePriceText();
  const { paymentMethodId } = session;
  const title = formatPrice(session);
  const subtitle = t(paymentMethodId ? 'price.onCard' : 'price.onStatement');
  return (
    <ListRow
      isInset={false}
      leading={
        <IconCircle name={paymentMethodId ? 'credit-card-outline' : 'receipt-text-outline'} />
      }
      title={title}
      subtitle={subtitle}
      aria-label={joinSpoken([title, subtitle])}
    />
  );
}

interface FigureTileProps {
  value: string;
  label: string;
  spokenValue?: string;
  spokenLabel?: string;
}

export function FigureTile({
  value,
  label,
  spokenValue = value,
  spokenLabel = label,
}: FigureTileProps): ReactElement {
  return (
    <View
      accessible
      aria-label={joinSpoken([spokenLabel, spokenValue])}
      className="flex-1 rounded-control bg-surface-muted px-3.5 py-3"
    >
      <Text variant="title" isTabular>
        {value}
      </Text>
      <Text variant="caption" color="text-secondary">
        {label}
      </Text>
    </View>
  );
}

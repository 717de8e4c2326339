import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/entities/billing';
import { useRideTimeText, useVehicleText } from '@/entities/mobility-session';
import type { Offer } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Card, IconCircle, Text } from '@/shared/ui';

interface CarOptionProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export function CarOption({ offer, isSelected, onSelect }: CarOptionProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatMoney } = useFormatters();
  const { formatShortDateTime } = useRideTimeText();
  const { getVehicleName, listVehicleFeatures } = useVehicleText();
  const { isAvailable, bookedUntil, startAt, vehicle } = offer;
  const name = getVehicleName(offer);
  const bookedText = bookedUntil
    ? t('car.bookedUntil', { time: formatShortDateTime(bookedUntil, startAt) })
    : t('car.booked');
  const details = isAvailable ? listVehicleFeatures(offer) : [bookedText];
  const price = formatMoney(offer.priceCents);
  const spokenDetails = isAvailable ? [...listVehicleFeatures(offer, 'spoken'), price] : details;

  return (
    <Card
      isPadded={false}
      isSelected={isSelected}
      aria-label={joinSpoken([name, ...spokenDetails])}
      onPress={isAvailable ? onSelect : undefined}
      className="py-1"
    >
      <AmountRow
        leading={
          <IconCircle
            name={vehicle?.propulsion === 'electric' ? 'car-electric' : 'car-side'}
            color="mode-car"
            size={44}
          />
        }
        title={name}
        subtitle={joinDetails(details)}
        isDisabled={!isAvailable}
        amount={
          isAvailable && (
            <Text variant="heading" isTabular>
              {price}
            </Text>
          )
        }
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RideStops, useRideTimeText, useVehicleText } from '@/entities/mobility-session';
import type { Offer } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';
import { getDistanceMeters, type MapPoint } from '@/shared/map';
import { Badge, Card, IconCircle, Text } from '@/shared/ui';

interface RideOptionProps {
  offer: Offer;
  /** Where the traveller sets out for the meeting point. */
  origin: MapPoint;
  isSelected: boolean;
  onSelect: () => void;
}

export function RideOption({ offer, origin, isSelected, onSelect }: RideOptionProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatArrivalTime, formatDay, formatDistance, formatMoney, formatSpokenDistance } =
    useFormatters();
  const { formatInlineDateTime } = useRideTimeText();
  const { getVehicleName } = useVehicleText();
  const today = useStartOfToday();
  const { isAvailable, freeSeats, from, startAt, endAt } = offer;
  const driverName = offer.vehicle?.driverName;
  const price = formatMoney(offer.priceCents);
  const seats =
    freeSeats === 0
      ? t('carpool.full')
      : t('carpool.seatsLeft', { count: freeSeats ?? offer.seatCount });
  const distanceMeters = getDistanceMeters(origin, from);
  const distance = formatDistance(distanceMeters);
  const spokenLabel = joinSpoken([
    t('carpool.leaves', { time: formatInlineDateTime(startAt) }),
    t('carpool.meetAt', { address: from.label }),
    t('station.distance', { distance: formatSpokenDistance(distanceMeters) }),
    endAt && t('session.arriveAt', { time: formatArrivalTime(endAt) }),
    driverName,
    seats,
    price,
  ]);

  return (
    <Card
      isSelected={isSelected}
      aria-label={spokenLabel}
      onPress={isAvailable ? onSelect : undefined}
    >
      <View className={`gap-2 ${isAvailable ? '' : 'opacity-50'}`}>
        <View className="flex-row items-center gap-3">
          <IconCircle name="account" color="mode-carpool" />
          <View className="flex-1">
            <Text weight="semibold">{driverName ?? getVehicleName(offer)}</Text>
            {driverName ? (
              <Text variant="caption" color="text-secondary">
                {getVehicleName(offer)}
              </Text>
            ) : null}
          </View>
          <Text variant="heading" isTabular>
            {price}
          </Text>
        </View>
        <RideStops ride={offer} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caption" color="text-secondary" className="shrink">
            {joinDetails([formatDay(startAt, today), t('carpool.meetingDistance', { distance })])}
          </Text>
          <Badge label={seats} tone={isAvailable ? 'success' : 'neutral'} />
        </View>
      </View>
    </Card>
  );
}

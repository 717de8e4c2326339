import { useTranslation } from 'react-i18next';

import { getModeIcon } from '@/entities/line/@x/mobility-session';
import {
  useIsOffline,
  useRegion,
  type BikeStation,
  type CarStation,
  type JourneyLocation,
  type LatLon,
  type Leg,
} from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import type { Action } from '@/shared/ui';

import { useActiveSessions } from './sessionQueries';
import { isSessionForLeg } from './sessionState';

export const BOOKING_ROUTE_NAMES = {
  bike: 'BikeUnlock',
  car: 'CarBooking',
  taxi: 'TaxiOrder',
  carpool: 'CarpoolBooking',
} as const;

/** Returns a function that gives the action which books a leg, or shows its booking. */
export function useLegBookingAction(): (leg: Leg) => Action | null {
  const { t } = useTranslation(['mobility', 'plan']);
  const navigation = useAppNavigation();
  const { services } = useRegion();
  const sessions = useActiveSessions();
  const isOffline = useIsOffline();

  // "Current location" is no address for a driver, so the booking screen resolves it again.
  function toLocation(point: LatLon, label: string): JourneyLocation | undefined {
    return label === t('plan:form.currentLocation') ? undefined : { ...point, label };
  }

  function openBooking(leg: Leg): void {
    const { bike, car, carpool, startAt } = leg;
    const station = { ...leg.from, name: leg.fromName };
    const request = {
      from: toLocation(leg.from, leg.fromName),
      to: toLocation(leg.to, leg.toName),
      departAt: startAt,
    };
    if (bike)
      navigation.navigate('BikeUnlock', { station: { ...station, id: bike.fromStationId } });
    else if (car)
      navigation.navigate('CarBooking', {
        station: { ...station, id: car.stationId },
        startAt,
        endAt: car.returnAt,
      });
    else if (carpool)
      navigation.navigate('CarpoolBooking', { ...request, offerId: carpool.offerId });
    else navigation.navigate('TaxiOrder', request);
  }

  return (leg) => {
    const service = services.find((name) => name === leg.bookable);
    if (!service) return null;
    const icon = getModeIcon(service);
    const sessionId = sessions.find((session) => isSessionForLeg(session, leg))?.id;
    return sessionId
      ? {
          icon,
          label: t(`show.${service}`),
          onPress: () => navigation.navigate('MobilitySession', { sessionId }),
        }
      : {
          icon,
          label: t(`action.${service}`),
          isDisabled: isOffline,
          onPress: () => openBooking(leg),
        };
  };
}

/** Returns a function that gives the action which takes a vehicle from a station. */
export function useStationBookingAction(): (station: BikeStation | CarStation) => Action | null {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { services } = useRegion();

  return (station) => {
    const service = station.kind === 'bike_station' ? 'bike' : 'car';
    // A car station that is empty now can still be booked for later.
    const hasNoBikes =
      station.kind === 'bike_station' && (station.bikes === 0 || !station.isRenting);
    if (hasNoBikes || !services.includes(service)) return null;
    const { id, name, lat, lon } = station;
    return {
      label: t(`action.${service}`),
      onPress: () =>
        navigation.navigate(BOOKING_ROUTE_NAMES[service], { station: { id, name, lat, lon } }),
    };
  };
}

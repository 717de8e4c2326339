import type { TFunction } from 'i18next';

import type { BikeStation, CarPark, NearbyPlace } from '@/shared/api';
import { joinDetails, joinSpoken } from '@/shared/lib';

type Translate = TFunction<'live'>;

export function describeKind(place: NearbyPlace, t: Translate): string {
  if (place.kind === 'stop') return t(`stop.kind.${place.modes[0] ?? 'bus'}`);
  if (place.kind === 'poi') return t(`nearby.category.${place.category}`);
  return t(`nearby.kind.${place.kind}`);
}

/** Returns the live counts, such as "7 bikes · 4 docks", or null for a place without any. */
export function describeCounts(place: NearbyPlace, t: Translate): string | null {
  switch (place.kind) {
    case 'bike_station':
      return joinDetails(getBikeCounts(place, t));
    case 'car_station':
      return place.isRenting ? t('nearby.cars', { count: place.cars }) : t('nearby.closed');
    case 'car_park':
    case 'park_and_ride':
      return describeSpaces(place, 'nearby.spaces', t);
    default:
      return null;
  }
}

export function getSpokenPlace(place: NearbyPlace, t: Translate): string {
  return joinSpoken([place.name, describeKind(place, t), getSpokenCounts(place, t)]);
}

function getSpokenCounts(place: NearbyPlace, t: Translate): string | null {
  if (place.kind === 'bike_station') return joinSpoken(getBikeCounts(place, t));
  if ('capacity' in place) return describeSpaces(place, 'nearby.spokenSpaces', t);
  return describeCounts(place, t);
}

function getBikeCounts(station: BikeStation, t: Translate): string[] {
  if (!station.isRenting && !station.isReturning) return [t('nearby.closed')];
  const bikes = t('nearby.bikes', { count: station.bikes });
  return station.docks === null ? [bikes] : [bikes, t('nearby.docks', { count: station.docks })];
}

function describeSpaces(
  { isOpen, free, capacity }: CarPark,
  key: 'nearby.spaces' | 'nearby.spokenSpaces',
  t: Translate,
): string {
  if (!isOpen) return t('nearby.closed');
  return free === 0 ? t('nearby.full') : t(key, { count: free, capacity });
}

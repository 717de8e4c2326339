import { getModeColor, getModeIcon } from '@/entities/line';
import { POI_ICONS } from '@/entities/location';
import type { NearbyPlace } from '@/shared/api';
import { getDistanceMeters, type MapIconName, type MapPin, type MapPoint } from '@/shared/map';
import type { ColorName } from '@/shared/ui';

/** A place's `id` is unique only within its kind. */
export function getPlaceKey({ kind, id }: NearbyPlace): string {
  return `${kind}:${id}`;
}

export function getPlaceIcon(place: NearbyPlace): { name: MapIconName; color: ColorName } {
  switch (place.kind) {
    case 'stop': {
      const [mode = 'bus'] = place.modes;
      return { name: getModeIcon(mode), color: getModeColor(mode) };
    }
    case 'poi':
      return { name: POI_ICONS[place.category], color: 'text-secondary' };
    case 'bike_station':
      return { name: 'bike', color: 'mode-bike' };
    case 'car_station':
      return { name: 'car-key', color: 'mode-car' };
    case 'car_park':
      return { name: 'parking', color: 'brand' };
    case 'park_and_ride':
      return { name: 'train-car', color: 'brand' };
  }
}

export function createPlacePin(place: NearbyPlace, label: string): MapPin {
  const { lat, lon } = place;
  const pin = { id: getPlaceKey(place), lat, lon, label, icon: getPlaceIcon(place).name };
  switch (place.kind) {
    case 'bike_station':
      return { ...pin, kind: 'bike', count: place.bikes };
    case 'car_station':
      return { ...pin, kind: 'car', count: place.cars };
    case 'car_park':
    case 'park_and_ride':
      return { ...pin, kind: place.kind, count: place.free };
    default:
      return { ...pin, kind: place.kind, name: place.name };
  }
}

export function findNearestPlaces(
  places: NearbyPlace[],
  origin: MapPoint,
  maxCount: number,
): { place: NearbyPlace; distanceMeters: number }[] {
  return places
    .map((place) => ({ place, distanceMeters: getDistanceMeters(origin, place) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .slice(0, maxCount);
}

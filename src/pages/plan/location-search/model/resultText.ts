import type { RecentLocation } from '@/entities/location';
import type { GeocodingResult } from '@/shared/api';

export function describeResult({ address, locality, name }: GeocodingResult): string {
  return [address, locality !== name && locality].filter(Boolean).join(', ');
}

export function toRecentLocation(result: GeocodingResult, regionName: string): RecentLocation {
  const { id, kind, lat, lon, name, locality } = result;
  // Street names repeat between towns, and the other screens show only the label.
  const needsLocality =
    (kind === 'address' || kind === 'street') && locality !== null && locality !== regionName;
  return needsLocality
    ? { id, lat, lon, label: `${name}, ${locality}`, description: '' }
    : { id, lat, lon, label: name, description: describeResult(result) };
}

import type { TFunction } from 'i18next';

import type { JourneyEndpoint } from '@/shared/navigation';

export function isSameEndpoint(first: JourneyEndpoint, second: JourneyEndpoint): boolean {
  if (first === 'current' || second === 'current') return first === second;
  return first.lat === second.lat && first.lon === second.lon;
}

export function getEndpointLabel(t: TFunction<'plan'>, endpoint: JourneyEndpoint): string {
  return endpoint === 'current' ? t('form.currentLocation') : endpoint.label;
}

export function getOriginCaption(t: TFunction<'plan'>, origin: JourneyEndpoint): string {
  return origin === 'current'
    ? t('results.fromCurrentLocation')
    : t('results.from', { origin: origin.label });
}

import type { JourneyLocation, NewFavouriteInput } from '@/shared/api';

// Five decimals are about one metre, so the same search always yields the same key.
function getLocationKey({ lat, lon }: JourneyLocation): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

/** A null `from` starts the journey at the traveller's position at the time of each search. */
export function createJourneyFavourite(
  from: JourneyLocation | null,
  to: JourneyLocation,
): NewFavouriteInput {
  return {
    kind: 'journey',
    refId: `${from ? getLocationKey(from) : 'current'}>${getLocationKey(to)}`,
    label: to.label,
    from,
    to,
  };
}

export function createPlaceFavourite(to: JourneyLocation): NewFavouriteInput {
  return { kind: 'place', refId: getLocationKey(to), label: to.label, to };
}

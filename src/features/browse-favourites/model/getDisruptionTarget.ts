import type { DisruptionTarget } from '@/entities/disruption';
import { getSelectedLines } from '@/entities/favourite';
import type { Favourite, FavouriteCard } from '@/shared/api';

export function getDisruptionTarget(
  favourite: Favourite,
  card: FavouriteCard | undefined,
): DisruptionTarget {
  const { kind, refId } = favourite;
  if (kind === 'line') return { lineId: refId };
  if (kind === 'stop')
    return { stopId: refId, lineIds: getSelectedLines(favourite).map(({ id }) => id) };
  return { legs: card?.journeys.flatMap(({ legs }) => legs) ?? [] };
}

import type { Favourite, LineSummary } from '@/shared/api';

/** Returns the lines to which a stop is narrowed, or all its lines when it has no filter. */
export function getSelectedLines({ lines, lineFilters }: Favourite): LineSummary[] {
  if (lineFilters.length === 0) return lines;
  return lines.filter(({ id }) => lineFilters.some(({ lineId }) => lineId === id));
}

import { uniq } from 'es-toolkit';
import type { Timetable } from '../routing/timetable/timetable.ts';

const MAX_AGENCY_COUNT = 2;

/** Names a feed after its agencies. A feed without lines keeps its ID. */
export function getFeedName({ feeds, lines }: Timetable, feedId: string): string {
  const feedIndex = feeds.findIndex(({ id }) => id === feedId);
  const agencyNames = uniq(
    lines.filter((line) => line.feedIndex === feedIndex).map((line) => line.agencyName),
  );
  const suffix = agencyNames.length > MAX_AGENCY_COUNT ? ' and others' : '';
  return `${agencyNames.slice(0, MAX_AGENCY_COUNT).join(', ')}${suffix}` || feedId;
}

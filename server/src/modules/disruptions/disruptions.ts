import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { eq } from 'drizzle-orm';
import {
  DISRUPTION_SEVERITIES,
  disruptions,
  type Disruption,
} from '../../db/schema/disruptions.ts';
import type { Language } from '../../db/schema/users.ts';
import { ApiError } from '../../http/problem.ts';
import { listStationStops } from '../../routing/timetable/lookups.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import type { AppContext } from '../context.ts';
import { toLineSummary } from '../lines/line-summary.ts';
import { hasEnded } from './active-period.ts';
import { listFeedDisruptions } from './feed-disruptions.ts';
import type { DisruptionResponse } from './schemas.ts';
import { findLines, findStations } from './timetable-lookup.ts';

// Alerts are recorded every minute, possibly by an instance that polled before this one.
const ALERT_WITHDRAWAL_MINUTES = 2;

/** Lists current and upcoming disruptions from memory, the most severe and most recent first. */
export function listDisruptions(context: AppContext): Disruption[] {
  const getRank = ({ severity }: Disruption): number => DISRUPTION_SEVERITIES.indexOf(severity);
  return [...context.disruptionCache.getRows(), ...listFeedDisruptions(context)].sort(
    (a, b) =>
      getRank(b) - getRank(a) || Number(b.startAt) - Number(a.startAt) || a.id.localeCompare(b.id),
  );
}

/** Also finds a disruption that has ended, since its push may be opened much later. */
export async function getDisruption(context: AppContext, id: string): Promise<Disruption> {
  const current = listDisruptions(context).find((disruption) => disruption.id === id);
  if (current) return current;
  const [row] = await context.database.select().from(disruptions).where(eq(disruptions.id, id));
  if (!row) throw new ApiError(404, 'disruption_not_found', `No disruption has id="${id}"`);
  const now = context.clock.now();
  const isWithdrawn =
    row.source === 'feed' &&
    !hasEnded(row, now) &&
    differenceInMinutes(now, row.updatedAt) >= ALERT_WITHDRAWAL_MINUTES;
  return isWithdrawn ? { ...row, endAt: row.updatedAt } : row;
}

export function toDisruptionResponse(
  timetable: Timetable,
  disruption: Disruption,
  language: Language,
): DisruptionResponse {
  const stations = findStations(timetable, disruption.stopIds);
  const stopIds = stations
    .flatMap((station) => [station, ...listStationStops(timetable, station)])
    .map(({ id }) => id);
  return {
    ...disruption,
    stopIds: [...new Set([...disruption.stopIds, ...stopIds])],
    lines: findLines(timetable, disruption.lineIds).map(toLineSummary),
    stops: stations,
    title: disruption.title[language],
    body: disruption.body[language],
  };
}

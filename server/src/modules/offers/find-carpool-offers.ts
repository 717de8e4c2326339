import { fromUnixTime } from 'date-fns/fromUnixTime';
import { round } from 'es-toolkit';
import type { PlanningQuery } from '../../gateways/partner-gateway.ts';
import { getDistanceMeters, type LatLon } from '../../routing/geo.ts';
import type { CarpoolOffer } from '../../routing/planner/itinerary.ts';
import type { PlanRequest } from '../../routing/planner/plan-request.ts';
import type { AppContext } from '../context.ts';
import { toEpochSeconds } from '../journeys/epoch-seconds.ts';
import { catchPartnerError, createPartnerClient } from './partners.ts';
import { quoteOptions } from './quote-options.ts';

type CarpoolSearch = Pick<PlanRequest, 'from' | 'to' | 'timeMode' | 'time' | 'now'>;

const MIN_DISTANCE_METERS = 2000;
const STRAIGHT_LINE_METERS_PER_SECOND = 10;
const ARRIVAL_WINDOW_SECONDS = 60 * 60;

/** A search is not a booking, so the partner learns no address: no label, and about 100 m of precision. */
function toCoarseLocation({ lat, lon }: LatLon): PlanningQuery['from'] {
  return { lat: round(lat, 3), lon: round(lon, 3), label: '' };
}

function getPlanningQuery({ from, to, timeMode, time, now }: CarpoolSearch): PlanningQuery {
  const driveSeconds = Math.round(getDistanceMeters(from, to) / STRAIGHT_LINE_METERS_PER_SECOND);
  const startTime = timeMode === 'depart_at' ? time : time - driveSeconds - ARRIVAL_WINDOW_SECONDS;
  return {
    from: toCoarseLocation(from),
    to: toCoarseLocation(to),
    startAt: fromUnixTime(Math.max(startTime, now)),
  };
}

/** Returns the rides for a journey search, or none when the partner is slow or fails. */
export async function findCarpoolOffers(
  context: AppContext,
  search: CarpoolSearch,
): Promise<CarpoolOffer[]> {
  if (getDistanceMeters(search.from, search.to) < MIN_DISTANCE_METERS) return [];
  const query = getPlanningQuery(search);
  const timeoutMs = context.config.CARPOOL_SEARCH_TIMEOUT_MS;
  const planning = await catchPartnerError(context, () =>
    createPartnerClient(context, { service: 'carpool', language: 'en' }, timeoutMs).findOptions(
      query,
    ),
  );
  const quotes = quoteOptions('carpool', query, planning?.options ?? [], fromUnixTime(search.now));
  return quotes.flatMap(({ id, from, to, startAt, endAt, isAvailable, freeSeats, priceCents }) =>
    isAvailable && to && endAt
      ? {
          id,
          from: { lat: from.lat, lon: from.lon, name: from.label || search.from.name },
          to: { lat: to.lat, lon: to.lon, name: to.label || search.to.name },
          departureTime: toEpochSeconds(startAt),
          arrivalTime: toEpochSeconds(endAt),
          seats: freeSeats ?? 1,
          priceCents,
        }
      : [],
  );
}

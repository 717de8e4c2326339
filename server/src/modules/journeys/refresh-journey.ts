import { sumBy } from 'es-toolkit';
import { isNearTerm } from '../../routing/planner/plan-request.ts';
import { findRide } from '../../routing/timetable/rides.ts';
import type { AppContext } from '../context.ts';
import { toEpochSeconds, toIsoString } from './epoch-seconds.ts';
import { addTicketCosts, getJourneyCost } from './journey-cost.ts';
import { getChangeSlackSeconds, getJourneyTimes } from './journey-times.ts';
import type { Journey, Leg, RefreshedJourney } from './schemas.ts';
import { createTransitLeg } from './transit-leg.ts';

type RefreshContext = Pick<AppContext, 'region' | 'liveData' | 'clock' | 'fares'>;
type ProblemKind = NonNullable<RefreshedJourney['problem']>['kind'];

/** Applies the current live data to a planned journey, and finds the first leg that it breaks. */
export function refreshJourney(context: RefreshContext, journey: Journey): RefreshedJourney {
  const now = toEpochSeconds(context.clock.now());
  const liveLegs = alignStreetLegs(
    journey.legs.map((leg) => refreshBikeLeg(context, refreshTransitLeg(context, leg), now)),
  );
  // A delay can push a change past the validity of the ticket.
  const fareTable = context.fares.getTable();
  const legs = addTicketCosts(liveLegs, fareTable);
  const problems = legs.flatMap((leg, legIndex) => {
    const kind = findProblemKind(leg, legs.slice(0, legIndex), now);
    return kind ? { kind, legIndex } : [];
  });
  return {
    journey: { ...journey, ...getJourneyTimes(legs), ...getJourneyCost(legs, fareTable) },
    problem: problems[0] ?? null,
  };
}

function refreshTransitLeg({ region: { timetable }, liveData }: RefreshContext, leg: Leg): Leg {
  const { transit, tripId, fromStopId, toStopId } = leg;
  if (!transit || !tripId || !fromStopId || !toStopId) return leg;
  const { serviceDate } = transit;
  const scheduledDeparture = toEpochSeconds(transit.scheduledStartAt);
  const ride = findRide(timetable, {
    tripId,
    serviceDate,
    fromStopId,
    toStopId,
    scheduledDeparture,
  });
  if (!ride) return { ...leg, transit: { ...transit, isCancelled: true } };
  return createTransitLeg(timetable, liveData.getRealtimeSnapshot(), ride);
}

function refreshBikeLeg({ liveData }: RefreshContext, leg: Leg, now: number): Leg {
  const { bike } = leg;
  if (!bike || !isNearTerm({ time: toEpochSeconds(leg.startAt), now })) return leg;
  const stations = liveData.getFreshVehicleStations('bike');
  const bikes = stations.find(({ id }) => id === bike.fromStationId)?.vehicleCount ?? null;
  const docks = stations.find(({ id }) => id === bike.toStationId)?.dockCount ?? null;
  return { ...leg, bike: { ...bike, bikes, docks } };
}

/** Street legs before the first ride end at its departure. Later ones follow the previous leg. */
function alignStreetLegs(legs: Leg[]): Leg[] {
  const firstRide = legs.find((leg) => leg.transit);
  if (!firstRide) return legs;
  let time =
    toEpochSeconds(firstRide.startAt) -
    sumBy(legs.slice(0, legs.indexOf(firstRide)), getLegSeconds);
  return legs.map((leg) => {
    const alignedLeg = leg.transit
      ? leg
      : { ...leg, startAt: toIsoString(time), endAt: toIsoString(time + getLegSeconds(leg)) };
    time = toEpochSeconds(alignedLeg.endAt);
    return alignedLeg;
  });
}

function getLegSeconds({ startAt, endAt }: Leg): number {
  return toEpochSeconds(endAt) - toEpochSeconds(startAt);
}

function findProblemKind(leg: Leg, previousLegs: Leg[], now: number): ProblemKind | null {
  const reachedAt = previousLegs.at(-1)?.endAt ?? leg.startAt;
  if (Math.max(toEpochSeconds(leg.endAt), toEpochSeconds(reachedAt)) < now) return null;
  if (leg.transit?.isCancelled) return 'trip_cancelled';
  if ((getChangeSlackSeconds(leg, previousLegs) ?? 0) < 0) return 'change_missed';
  if (leg.bike?.bikes === 0 && toEpochSeconds(leg.startAt) > now) return 'no_bikes';
  return leg.bike?.docks === 0 ? 'no_docks' : null;
}

import type { Disruption, Leg } from '@/shared/api';
import { getEpochMs } from '@/shared/lib';

/** A stop with the lines that serve it, a line, or the legs of a journey. */
export type DisruptionTarget =
  { stopId: string; lineIds: string[] } | { lineId: string } | { legs: Leg[] };

interface Period {
  startAt: Date | string;
  endAt: Date | string;
}

export function overlapsPeriod({ startAt, endAt }: Disruption, period: Period): boolean {
  return (
    (startAt === null || getEpochMs(startAt) <= getEpochMs(period.endAt)) &&
    (endAt === null || getEpochMs(endAt) > getEpochMs(period.startAt))
  );
}

// An empty list does not restrict: no stops means the whole line, no lines means the whole stop.
function matchesAnyId(affectedIds: string[], ids: string[]): boolean {
  return affectedIds.length === 0 || ids.some((id) => affectedIds.includes(id));
}

function affectsLinesAtStops(
  disruption: Disruption,
  lineIds: string[],
  stopIds: string[],
): boolean {
  const hasScope = disruption.lineIds.length > 0 || disruption.stopIds.length > 0;
  return (
    hasScope &&
    matchesAnyId(disruption.lineIds, lineIds) &&
    matchesAnyId(disruption.stopIds, stopIds)
  );
}

function affectsLeg(disruption: Disruption, leg: Leg): boolean {
  if (!leg.transit || !overlapsPeriod(disruption, leg)) return false;
  const { lineId, fromStationId, toStationId, intermediateStops } = leg.transit;
  // A problem of the stop alone, such as a broken lift, does not concern those who ride through.
  const passedStopIds = disruption.lineIds.length > 0 ? intermediateStops.map(({ id }) => id) : [];
  return affectsLinesAtStops(disruption, [lineId], [fromStationId, toStationId, ...passedStopIds]);
}

/** Legs are matched against their own times; a stop or a line is matched against `period`. */
export function selectDisruptions(
  disruptions: Disruption[],
  target: DisruptionTarget,
  period: Period,
): Disruption[] {
  return disruptions.filter((disruption) => {
    if ('legs' in target) return target.legs.some((leg) => affectsLeg(disruption, leg));
    if (!overlapsPeriod(disruption, period)) return false;
    if ('lineId' in target) return disruption.lineIds.includes(target.lineId);
    return affectsLinesAtStops(disruption, target.lineIds, [target.stopId]);
  });
}

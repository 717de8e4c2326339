import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { LatLon } from '../routing/geo.ts';
import { findLine, getPatternLine } from '../routing/timetable/lookups.ts';
import { getTripPattern, type TripRun } from '../routing/timetable/trip-runs.ts';
import {
  decodeFeedMessage,
  isEntityStale,
  readOptionalField,
  readTimestamp,
  type FeedSummary,
  type RealtimeSource,
} from './gtfs-feed-message.ts';
import { matchTripRun } from './gtfs-trip-matching.ts';

export interface VehiclePosition extends LatLon {
  id: string;
  lineId: string;
  /** Null when the feed names only the route. */
  run: TripRun | null;
  directionId: number | null;
  bearingDegrees: number | null;
  updatedAt: Date;
}

export function decodeVehiclePositions(
  bytes: Uint8Array,
  source: RealtimeSource,
): FeedSummary & { vehicles: VehiclePosition[] } {
  const { entities, updatedAt } = decodeFeedMessage(bytes, source);
  const vehiclesById = new Map<string, VehiclePosition>();
  let unmatchedCount = 0;
  for (const { id: entityId, vehicle: report } of entities) {
    if (!report?.position || !isValidPosition(report.position) || isEntityStale(report, source.now))
      continue;
    const assignment = matchAssignment(source, report.trip ?? {});
    if (!assignment) {
      unmatchedCount++;
      continue;
    }
    const id = `${source.feedId}:${report.vehicle?.id || entityId}`;
    vehiclesById.set(id, {
      id,
      ...assignment,
      lat: report.position.latitude,
      lon: report.position.longitude,
      bearingDegrees: readBearing(report.position),
      updatedAt: readTimestamp(report.timestamp) ?? updatedAt,
    });
  }
  return { updatedAt, vehicles: [...vehiclesById.values()], unmatchedCount };
}

/** A receiver without a fix reports 0,0. */
function isValidPosition({ latitude, longitude }: transit_realtime.IPosition): boolean {
  return (
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0)
  );
}

function readBearing(position: transit_realtime.IPosition): number | null {
  const bearing = readOptionalField(position, 'bearing');
  return bearing !== undefined && Number.isFinite(bearing) ? bearing : null;
}

function matchAssignment(
  source: RealtimeSource,
  descriptor: transit_realtime.ITripDescriptor,
): Pick<VehiclePosition, 'lineId' | 'run' | 'directionId'> | undefined {
  const { timetable, feedId } = source;
  const run = matchTripRun(source, descriptor);
  if (run) {
    const pattern = getTripPattern(timetable, run.tripIndex);
    return { lineId: getPatternLine(timetable, pattern).id, run, directionId: pattern.directionId };
  }
  const line = findLine(timetable, `${feedId}:${descriptor.routeId}`);
  const directionId = readOptionalField(descriptor, 'directionId') ?? null;
  return line && { lineId: line.id, run: null, directionId };
}

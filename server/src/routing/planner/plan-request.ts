import type { RoadSpeeds } from '../streets/road-speeds.ts';
import type { RealtimeSnapshot } from '../timetable/realtime-snapshot.ts';
import type { CarpoolOffer, Itinerary, NamedPoint, SharingStation } from './itinerary.ts';
import type { Preferences } from './preferences.ts';

export type TimeMode = 'depart_at' | 'arrive_by';

/**
 * A position on the search axis, which is time for `depart_at` and negated time for `arrive_by`.
 * On that axis both modes have the same goal: start at or after a position, and end soonest.
 */
export interface PageCursor {
  side: 'before' | 'after';
  position: number;
}

export interface PlanRequest {
  from: NamedPoint;
  to: NamedPoint;
  timeMode: TimeMode;
  time: number;
  now: number;
  preferences: Preferences;
  /** Absent on the first page. */
  cursor?: PageCursor;
  carLeadTimeSeconds: number;
  realtime: RealtimeSnapshot;
  roadSpeeds: RoadSpeeds | null;
  bikeStations: SharingStation[];
  carStations: SharingStation[];
  carpoolOffers: CarpoolOffer[];
}

const NEAR_TERM_SECONDS = 3600;

/** Current vehicle counts and road speeds predict only the near future. */
export function isNearTerm({ time, now }: Pick<PlanRequest, 'time' | 'now'>): boolean {
  return Math.abs(time - now) <= NEAR_TERM_SECONDS;
}

/** Converts a time to a position on the search axis. It is its own inverse. */
export function toSearchAxis(timeMode: TimeMode, time: number): number {
  return timeMode === 'depart_at' ? time : -time;
}

export function getStartPosition(timeMode: TimeMode, itinerary: Itinerary): number {
  return timeMode === 'depart_at' ? itinerary.departureTime : -itinerary.arrivalTime;
}

export function getEndPosition(timeMode: TimeMode, itinerary: Itinerary): number {
  return timeMode === 'depart_at' ? itinerary.arrivalTime : -itinerary.departureTime;
}

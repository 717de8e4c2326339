import type { LatLon } from '../geo.ts';
import type { StreetPath } from '../streets/street-path.ts';
import type { Ride } from '../timetable/rides.ts';

export interface NamedPoint extends LatLon {
  name: string;
}

/** A bike or car station. */
export interface SharingStation extends NamedPoint {
  id: string;
  vehicleCount: number;
  /** Null when the capacity is unlimited. */
  dockCount: number | null;
  isRenting: boolean;
  isReturning: boolean;
}

export interface CarpoolOffer {
  id: string;
  from: NamedPoint;
  to: NamedPoint;
  departureTime: number;
  arrivalTime: number;
  seats: number;
  priceCents: number;
}

type StreetModeDetails =
  | { mode: 'walk' }
  | { mode: 'bike'; from: SharingStation; to: SharingStation }
  | { mode: 'car'; from: SharingStation }
  | { mode: 'taxi'; waitSeconds: number }
  | { mode: 'carpool'; offer: CarpoolOffer };

/** A street leg that has no start time yet. */
export type StreetSegment = StreetModeDetails & {
  from: NamedPoint;
  to: NamedPoint;
  durationSeconds: number;
  /** Deferred, since most candidates are filtered out before their geometry is needed. */
  getPath: () => StreetPath;
};

/** All times of the planner are whole epoch seconds. */
interface TimeSpan {
  startTime: number;
  endTime: number;
}

export type StreetLeg = StreetSegment & TimeSpan;

export interface TransitLeg extends TimeSpan {
  mode: 'transit';
  from: NamedPoint;
  to: NamedPoint;
  ride: Ride;
}

export type PlannedLeg = StreetLeg | TransitLeg;

export interface Itinerary {
  legs: PlannedLeg[];
  departureTime: number;
  arrivalTime: number;
  /** Changes between scheduled vehicles. */
  changeCount: number;
}

export function createItinerary(legs: PlannedLeg[]): Itinerary {
  return {
    legs,
    departureTime: legs[0]!.startTime,
    arrivalTime: legs.at(-1)!.endTime,
    changeCount: Math.max(0, legs.filter((leg) => leg.mode === 'transit').length - 1),
  };
}

/** Times `segments` one after the other. A walk of zero length is left out. */
export function scheduleFrom(startTime: number, segments: StreetSegment[]): StreetLeg[] {
  const legs: StreetLeg[] = [];
  let time = startTime;
  for (const segment of segments) {
    if (segment.durationSeconds === 0) continue;
    legs.push({ ...segment, startTime: time, endTime: time + segment.durationSeconds });
    time += segment.durationSeconds;
  }
  return legs;
}

export function scheduleUntil(endTime: number, segments: StreetSegment[]): StreetLeg[] {
  const durationSeconds = segments.reduce((sum, segment) => sum + segment.durationSeconds, 0);
  return scheduleFrom(endTime - durationSeconds, segments);
}

export function getDurationSeconds({ departureTime, arrivalTime }: Itinerary): number {
  return arrivalTime - departureTime;
}

export function getModeSeconds({ legs }: Itinerary, mode: PlannedLeg['mode']): number {
  return legs.reduce(
    (sum, leg) => (leg.mode === mode ? sum + leg.endTime - leg.startTime : sum),
    0,
  );
}

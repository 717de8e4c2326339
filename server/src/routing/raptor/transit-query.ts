import type { RealtimeSnapshot } from '../timetable/realtime-snapshot.ts';
import type { Ride } from '../timetable/rides.ts';
import type { TransitMode } from '../timetable/timetable.ts';

export const MAX_WINDOW_SECONDS = 24 * 3600;
/** A path ends less than this long after the window does. */
export const MAX_JOURNEY_SECONDS = 24 * 3600;
export const MAX_RIDE_COUNT = 12;

/** A way between an end of the journey and a stop. */
export interface StopAccess {
  stopIndex: number;
  /** A whole number. */
  durationSeconds: number;
}

export interface TransitQuery {
  timeMode: 'depart_at' | 'arrive_by';
  /** Whole epoch seconds. */
  time: number;
  /**
   * At most 24 h. Paths depart in [time, time + windowSeconds) for `depart_at`, and arrive in
   * (time - windowSeconds, time] for `arrive_by`.
   */
  windowSeconds: number;
  /** From the origin to stops, in both time modes. */
  access: readonly StopAccess[];
  /** From stops to the destination, in both time modes. */
  egress: readonly StopAccess[];
  modes: readonly TransitMode[];
  isStepFree: boolean;
  maxTransferWalkSeconds: number;
  /** A change takes the longest of this, its walk and the timetable's minimum for it. */
  minChangeSeconds: number;
  realtime: RealtimeSnapshot;
}

/** Times are expected times in epoch seconds. */
export interface PathRide extends Ride {
  patternIndex: number;
  fromStopIndex: number;
  toStopIndex: number;
  departureTime: number;
  arrivalTime: number;
}

export interface TransitPath {
  /** At the origin: the first ride's departure minus the access duration. */
  departureTime: number;
  /** At the destination: the last ride's arrival plus the egress duration. */
  arrivalTime: number;
  /** Index in `TransitQuery.access`. */
  accessIndex: number;
  /** Index in `TransitQuery.egress`. */
  egressIndex: number;
  rides: PathRide[];
  /** Entry `i` is the walk between rides `i` and `i + 1`; 0 for a change at one stop. */
  transferWalkSeconds: number[];
}

export interface TransitResult {
  /**
   * The paths in the window that no path, in the window or beyond it, dominates in departure,
   * arrival and changes. The path nearest to `time` comes first.
   */
  paths: TransitPath[];
  /**
   * The Pareto set of arrival and changes for a departure at the window's end (for `arrive_by`: of
   * departure and changes, for an arrival by its start). Empty when a wider window is unlikely to
   * add paths: nothing reaches the destination in the following 24 h.
   */
  pathsBeyondWindow: TransitPath[];
}

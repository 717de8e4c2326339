import type { ScheduleName } from '../definition/schedules.ts';
import type { Point } from '../layout/vector.ts';

export type Mode = 'tram' | 'bus' | 'coach' | 'train';

export interface Station extends Point {
  name: string;
  /** Undefined when the feed does not state it. */
  isStepFree?: boolean;
}

export interface PatternStop extends Point {
  station: Station;
  /** Unique within the station. For trains it is the public platform number. */
  platform: string;
  distanceMeters: number;
}

export interface Pattern {
  stops: PatternStop[];
  shape: Point[];
}

export interface Route {
  id: string;
  shortName: string;
  color: string;
  mode: Mode;
  schedule: ScheduleName;
  /** Indexed by `direction_id`. */
  patterns: Pattern[];
}

export interface Feed {
  id: string;
  agencyName: string;
  routes: Route[];
}

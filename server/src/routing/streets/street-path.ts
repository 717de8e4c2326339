import type { LatLon } from '../geo.ts';
import type { WayType } from './street-graph.ts';

export const MANEUVERS = [
  'depart',
  'continue',
  'slight_left',
  'left',
  'slight_right',
  'right',
  'u_turn',
] as const;
export type Maneuver = (typeof MANEUVERS)[number];

/** One instruction. `lat` and `lon` locate its maneuver. */
export interface StreetStep extends LatLon {
  maneuver: Maneuver;
  streetName: string | null;
  wayType: WayType;
  distanceMeters: number;
}

export interface StreetPath {
  durationSeconds: number;
  distanceMeters: number;
  /** In travel order, from the requested origin to the requested destination. */
  geometry: LatLon[];
  /** Empty for a straight-line walk. */
  steps: StreetStep[];
  /** True for a straight-line walk with an end outside the street extract. */
  isApproximate: boolean;
}

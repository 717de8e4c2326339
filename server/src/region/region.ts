import type { PlannerData } from '../routing/planner/planner.ts';
import type { GeocodingData } from './geocoding/geocoding-data.ts';
import type { extractFacilities } from './osm/facilities.ts';
import type { MainRoad } from './osm/main-roads.ts';
import type { PointOfInterest } from './osm/points-of-interest.ts';
import type { RegionConfig } from './region-config.ts';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

type RegionSettings = Pick<
  RegionConfig,
  'name' | 'timeZone' | 'currency' | 'center' | 'liveSources' | 'attributions'
>;

/** Everything that the server reads from a built region. Plain data, so threads can share it. */
export interface Region extends RegionSettings, PlannerData {
  /** The metropolis and its outlying towns, without the distant ends of trains and coaches. */
  bounds: Bounds;
  /** Null for a region without map data. */
  mapCredit: string | null;
  geocoding: GeocodingData;
  pointsOfInterest: PointOfInterest[];
  facilities: ReturnType<typeof extractFacilities>;
  mainRoads: MainRoad[];
}

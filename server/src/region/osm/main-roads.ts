import type { LatLon } from '../../routing/geo.ts';
import type { WayDirection } from '../../routing/streets/road-speeds.ts';
import { getWayPaths } from './osm-extract.ts';
import type { OsmExtract } from './osm-extract.ts';
import { getRoadClass, getSpeedLimitKph, isDirectionAllowed } from './way-tags.ts';

const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'] as const;
const DIRECTIONS: readonly WayDirection[] = ['forward', 'backward'];

export interface MainRoad {
  wayId: number;
  name: string | null;
  roadClass: (typeof MAIN_ROAD_CLASSES)[number];
  speedLimitKph: number;
  /** The directions in which traffic flows. */
  directions: WayDirection[];
  /** In the order of the way's nodes. */
  geometry: LatLon[];
}

export function extractMainRoads(osm: OsmExtract | null): MainRoad[] {
  if (!osm) return [];
  return osm.ways.flatMap((way): MainRoad[] => {
    const { tags } = way;
    const speedLimitKph = getSpeedLimitKph(tags);
    if (speedLimitKph === null) return [];
    const roadClass = MAIN_ROAD_CLASSES.find((candidate) => candidate === getRoadClass(tags));
    const [geometry] = roadClass ? getWayPaths(osm, way) : [];
    if (!roadClass || !geometry) return [];
    return [
      {
        wayId: way.id,
        name: tags.name ?? tags.ref ?? null,
        roadClass,
        speedLimitKph,
        directions: DIRECTIONS.filter((direction) => isDirectionAllowed(tags, direction)),
        geometry,
      },
    ];
  });
}

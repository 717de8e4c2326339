import type { LineString, Point, Polygon } from 'geojson';

export const MAX_ZOOM = 15;

/** West, south, east and north, in degrees. */
export type Bounds = [number, number, number, number];

/** Layer names and properties follow the Protomaps basemap schema, version 4. */
export interface FeatureClass {
  layer: 'earth' | 'landuse' | 'water' | 'buildings' | 'roads' | 'places' | 'pois' | 'cycle_paths';
  minZoom: number;
  properties: Record<string, string | number | boolean>;
}

export interface MapFeature {
  featureClass: FeatureClass;
  geometry: Point | LineString | Polygon;
}

export interface Tile {
  /** The position on the Hilbert curves of all zoom levels, as PMTiles defines it. */
  tileId: number;
  /** A gzip-compressed Mapbox Vector Tile. */
  data: Uint8Array;
}

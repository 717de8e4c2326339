import type { LatLon } from '../../routing/geo.ts';
import type { PoiCategory } from '../osm/points-of-interest.ts';

export const LOCATION_KINDS = ['stop', 'address', 'street', 'poi', 'town'] as const;

/** Anything that the geocoder can return. */
export interface NamedLocation extends LatLon {
  id: string;
  kind: (typeof LOCATION_KINDS)[number];
  name: string;
  /** The town that contains the location. */
  locality: string | null;
  /** Where `locality` is unknown: the city that a query may add, as in "aéroport Nantes". */
  nearbyCity?: string;
  /** From 0 to 1: how likely the location is to be a destination. */
  importance: number;
  aliases?: string[];
  /** Words that describe the location without being in its name, such as "museum". */
  keywords?: string;
  category?: PoiCategory;
  address?: string;
}

/** Points that belong to streets, sorted by street. */
export interface StreetPoints {
  /** Street `s` owns points `streetOffsets[s] .. streetOffsets[s + 1]`, exclusive. */
  streetOffsets: Int32Array;
  streetIndexes: Int32Array;
  /** The latitude and longitude of each point, interleaved. */
  coordinates: Float64Array;
  spatialIndexData: Uint8Array;
}

export interface GeocodingData {
  streets: NamedLocation[];
  /** Most important first. */
  towns: NamedLocation[];
  pointsOfInterest: NamedLocation[];
  addresses: StreetPoints & { houseNumbers: string[] };
  /** Points at short intervals along each street, for reverse geocoding where no address is near. */
  streetSamples: StreetPoints;
}

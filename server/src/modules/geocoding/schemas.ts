import { z } from 'zod';
import { latLonQuerySchema, latLonSchema } from '../../http/schemas.ts';
import { LOCATION_KINDS } from '../../region/geocoding/geocoding-data.ts';
import { POI_CATEGORIES } from '../../region/osm/points-of-interest.ts';
import { lineSummarySchema, transitModeSchema } from '../lines/line-summary.ts';

export const poiCategorySchema = z.enum(POI_CATEGORIES).meta({ id: 'PoiCategory' });

const geocodingResultSchema = z
  .object({
    id: z.string().describe('For a stop, the ID that /stops/{id} takes'),
    kind: z.enum(LOCATION_KINDS),
    name: z.string(),
    locality: z.string().nullable().describe('The town that contains the result'),
    ...latLonSchema.shape,
    address: z.string().nullable().describe('The street address of a point of interest'),
    category: poiCategorySchema.nullable(),
    distanceMeters: z.int().nullable().describe('From the position in the request, if any'),
    modes: z.array(transitModeSchema).describe('Empty except for a stop'),
    lines: z.array(lineSummarySchema).describe('One line per distinct badge of a stop'),
  })
  .meta({ id: 'GeocodingResult' });

export type GeocodingResult = z.infer<typeof geocodingResultSchema>;

// Coercion would read an empty parameter as 0.
function dropEmptyValue(value: unknown): unknown {
  return value === '' ? undefined : value;
}

export const searchQuerySchema = z
  .object({
    query: z.string().max(200),
    lat: z.preprocess(dropEmptyValue, latLonQuerySchema.shape.lat.optional()).optional(),
    lon: z.preprocess(dropEmptyValue, latLonQuerySchema.shape.lon.optional()).optional(),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'lat and lon must be given together',
  );

export const searchResponseSchema = z
  .object({ results: z.array(geocodingResultSchema) })
  .meta({ id: 'GeocodingResults' });

export const reverseResponseSchema = z
  .object({ result: geocodingResultSchema.nullable().describe('Null when nothing named is near') })
  .meta({ id: 'ReverseGeocodingResult' });

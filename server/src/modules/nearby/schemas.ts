import { z } from 'zod';
import { dateTimeSchema, latLonQuerySchema, latLonSchema } from '../../http/schemas.ts';
import { poiCategorySchema } from '../geocoding/schemas.ts';
import { lineSummarySchema, transitModeSchema } from '../lines/line-summary.ts';

export const NEARBY_KINDS = [
  'stop',
  'poi',
  'bike_station',
  'car_station',
  'car_park',
  'park_and_ride',
] as const;

const nearbyKindSchema = z.enum(NEARBY_KINDS).meta({ id: 'NearbyKind' });

const placeSchema = z.object({
  id: z.string().describe('Unique within its kind'),
  name: z.string(),
  ...latLonSchema.shape,
  distanceMeters: z.int().describe('In a straight line from the requested position'),
});

const stopSchema = placeSchema
  .extend({
    kind: z.literal('stop'),
    modes: z.array(transitModeSchema),
    lines: z.array(lineSummarySchema),
  })
  .meta({ id: 'NearbyStop' });

const pointOfInterestSchema = placeSchema
  .extend({ kind: z.literal('poi'), category: poiCategorySchema })
  .meta({ id: 'PointOfInterest' });

const bikeStationSchema = placeSchema
  .extend({
    kind: z.literal('bike_station'),
    bikes: z.int().describe('0 while the station is not renting'),
    docks: z.int().nullable().describe('0 while the station is not returning; null when unlimited'),
    isRenting: z.boolean(),
    isReturning: z.boolean(),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'BikeStation' });

const carStationSchema = placeSchema
  .extend({
    kind: z.literal('car_station'),
    cars: z.int(),
    isRenting: z.boolean(),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'CarStation' });

const carParkSchema = placeSchema
  .extend({
    kind: z.enum(['car_park', 'park_and_ride']),
    free: z.int().describe('0 while the car park is closed'),
    capacity: z.int(),
    isOpen: z.boolean(),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'CarPark' });

const nearbyPlaceSchema = z
  .discriminatedUnion('kind', [
    stopSchema,
    pointOfInterestSchema,
    bikeStationSchema,
    carStationSchema,
    carParkSchema,
  ])
  .meta({ id: 'NearbyPlace' });

export const nearbyQuerySchema = latLonQuerySchema.extend({
  radiusMeters: z.coerce.number().positive().default(1000),
  kinds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(nearbyKindSchema))
    .optional()
    .describe('Comma-separated NearbyKind values; all kinds by default'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(1000)
    .default(200)
    .describe('The maximum number of places of each kind'),
});

export const nearbySchema = z
  .object({
    places: z.array(nearbyPlaceSchema).describe('Nearest first'),
    availableKinds: z
      .array(nearbyKindSchema)
      .describe('The kinds that exist anywhere in the region'),
  })
  .meta({ id: 'Nearby' });

export type NearbyKind = z.infer<typeof nearbyKindSchema>;
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
export type Nearby = z.infer<typeof nearbySchema>;

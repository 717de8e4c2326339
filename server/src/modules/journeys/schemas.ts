import { z } from 'zod';
import { LEG_MODES } from '../../routing/planner/leg-modes.ts';
import { isoDateTimeSchema, latLonSchema, locationSchema } from '../../http/schemas.ts';
import { PREFERENCE_MODES } from '../../routing/planner/preferences.ts';
import { WAY_TYPES } from '../../routing/streets/street-graph.ts';
import { MANEUVERS } from '../../routing/streets/street-path.ts';
import { LIMITS } from '../region/limits.ts';
import { CURSOR_PATTERN } from './cursor.ts';

export const preferencesSchema = z
  .object({
    modes: z
      .array(z.enum(PREFERENCE_MODES).meta({ id: 'PreferenceMode' }))
      .max(PREFERENCE_MODES.length),
    maxWalkMin: z.int().min(LIMITS.minWalkMin).max(LIMITS.maxWalkMin),
    optimize: z.enum(['fastest', 'fewest_changes']),
    stepFree: z.boolean(),
  })
  .meta({ id: 'Preferences' });

const legModeSchema = z.enum(LEG_MODES).meta({ id: 'LegMode' });

const streetDirectionSchema = z
  .object({
    maneuver: z.enum(MANEUVERS),
    wayType: z.enum(WAY_TYPES),
    streetName: z.string().nullable(),
    distanceMeters: z.int(),
  })
  .meta({ id: 'StreetDirection' });

const intermediateStopSchema = z
  .object({ id: z.string(), name: z.string(), ...latLonSchema.shape, arriveAt: isoDateTimeSchema })
  .meta({ id: 'IntermediateStop' });

const transitDetailsSchema = z
  .object({
    feedId: z.string(),
    lineId: z.string(),
    color: z.string().nullable().describe('#RRGGBB'),
    direction: z.string(),
    tripShortName: z.string().nullable().describe('The train or service number'),
    serviceDate: z.iso.date(),
    fromStationId: z.string(),
    toStationId: z.string(),
    fromPlatform: z.string().nullable(),
    toPlatform: z.string().nullable(),
    scheduledStartAt: isoDateTimeSchema,
    scheduledEndAt: isoDateTimeSchema,
    isRealtime: z.boolean(),
    isCancelled: z.boolean(),
    isTightChange: z.boolean().describe('The change onto this leg leaves little time'),
    accessibility: z.enum(['accessible', 'inaccessible', 'unknown']),
    intermediateStops: z.array(intermediateStopSchema),
    nextDepartures: z
      .array(isoDateTimeSchema)
      .describe('Later trips of the line between the same stops'),
    productId: z.string().nullable().describe('The product that covers this leg'),
  })
  .meta({ id: 'TransitDetails' });

const bikeDetailsSchema = z
  .object({
    fromStationId: z.string(),
    toStationId: z.string(),
    bikes: z.int().nullable().describe('At the first station; null unless the ride is soon'),
    docks: z.int().nullable().describe('At the last station; null unless the ride is soon'),
  })
  .meta({ id: 'BikeDetails' });

const carDetailsSchema = z
  .object({
    stationId: z.string(),
    cars: z.int().nullable(),
    returnAt: isoDateTimeSchema.describe('End of the round trip that the cost assumes'),
  })
  .meta({ id: 'CarDetails' });

const legSchema = z
  .object({
    mode: legModeSchema,
    fromName: z.string(),
    toName: z.string(),
    from: latLonSchema,
    to: latLonSchema,
    startAt: isoDateTimeSchema.describe('The expected time when there is live data'),
    endAt: isoDateTimeSchema,
    distanceMeters: z.int(),
    line: z.string().nullable(),
    geometry: z.string().describe('Encoded polyline, precision 5'),
    isApproximate: z.boolean().describe('The leg is outside the street extract'),
    bookable: z.enum(['none', 'ticket', 'bike', 'car', 'taxi', 'carpool']),
    costCents: z
      .int()
      .nullable()
      .describe('null: unknown fare. 0 on a ride: an earlier ticket covers it'),
    directions: z.array(streetDirectionSchema).optional(),
    tripId: z.string().optional(),
    fromStopId: z.string().optional(),
    toStopId: z.string().optional(),
    transit: transitDetailsSchema.optional(),
    bike: bikeDetailsSchema.optional(),
    car: carDetailsSchema.optional(),
    taxi: z.object({ waitMin: z.int() }).meta({ id: 'TaxiDetails' }).optional(),
    carpool: z
      .object({ offerId: z.string(), seats: z.int() })
      .meta({ id: 'CarpoolDetails' })
      .optional(),
  })
  .meta({ id: 'Leg' });

export const journeySchema = z
  .object({
    id: z.string(),
    from: locationSchema,
    to: locationSchema,
    departAt: isoDateTimeSchema,
    arriveAt: isoDateTimeSchema,
    durationMin: z.int(),
    transfers: z.int(),
    legs: z.array(legSchema).min(1).max(32),
    estCostCents: z.int(),
    isCostPartial: z.boolean().describe('Some leg has no known fare'),
    co2Grams: z.int().nullable().describe('null: some mode has no emission factor'),
    directMode: z
      .enum(['walk', 'bike', 'car', 'taxi', 'carpool'])
      .nullable()
      .describe('Set on a journey without scheduled legs'),
    labels: z.array(
      z
        .enum(['fastest', 'earliest_arrival', 'cheapest', 'fewest_changes'])
        .meta({ id: 'JourneyLabel' }),
    ),
  })
  .meta({ id: 'Journey' });

export const journeySearchSchema = z
  .object({
    from: locationSchema,
    to: locationSchema,
    dateTime: isoDateTimeSchema.optional().describe('Defaults to now'),
    timeMode: z.enum(['depart_at', 'arrive_by']).default('depart_at'),
    preferences: preferencesSchema.optional(),
    cursor: z.string().regex(CURSOR_PATTERN).optional(),
  })
  .meta({ id: 'JourneySearch' });

export const journeyPageSchema = z
  .object({
    journeys: z
      .array(journeySchema)
      .describe('Direct journeys and labels are on the first page only'),
    earlierCursor: z.string().nullable(),
    laterCursor: z.string().nullable(),
    relaxation: z
      .object({
        preference: z.enum(['modes', 'maxWalkMin', 'modesAndWalk', 'stepFree']),
        preferences: preferencesSchema,
      })
      .meta({
        id: 'PreferenceRelaxation',
        description: 'The preference that leaves a search without results, and its loosened value',
      })
      .nullable(),
  })
  .meta({ id: 'JourneyPage' });

export const journeyRefreshSchema = z
  .object({ journey: journeySchema })
  .meta({ id: 'JourneyRefresh' });

export const refreshedJourneySchema = z
  .object({
    journey: journeySchema,
    problem: z
      .object({
        kind: z.enum(['trip_cancelled', 'change_missed', 'no_bikes', 'no_docks']),
        legIndex: z.int(),
      })
      .meta({ id: 'JourneyProblem' })
      .nullable(),
  })
  .meta({ id: 'RefreshedJourney' });

export type Leg = z.infer<typeof legSchema>;
export type Journey = z.infer<typeof journeySchema>;
export type JourneySearch = z.infer<typeof journeySearchSchema>;
export type JourneyPage = z.infer<typeof journeyPageSchema>;
export type RefreshedJourney = z.infer<typeof refreshedJourneySchema>;

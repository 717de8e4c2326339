import { z } from 'zod';
import { MOBILITY_SERVICES, PROPULSIONS } from '../../gateways/partner-gateway.ts';
import { dateTimeSchema, latLonSchema, locationSchema } from '../../http/schemas.ts';
import { languageSchema } from '../account/schemas.ts';
import { LIMITS } from '../region/limits.ts';

export const mobilityServiceSchema = z.enum(MOBILITY_SERVICES).meta({ id: 'MobilityService' });

const stationIdSchema = z.string().min(1).max(200);
const requestSchema = z.object({ language: languageSchema });

const bikeRequestSchema = requestSchema
  .extend({
    service: z.literal('bike'),
    stationId: stationIdSchema.optional().describe('Lists the bikes of this station'),
    bikeNumber: z.string().trim().min(1).max(40).optional(),
    dockCode: z.string().min(1).max(8000).optional().describe('The text of a scanned QR code'),
  })
  .refine(
    ({ stationId, bikeNumber, dockCode }) => stationId ?? bikeNumber ?? dockCode,
    'One of stationId, bikeNumber and dockCode is required',
  )
  .meta({ id: 'BikeOfferRequest' });

const carRequestSchema = requestSchema
  .extend({
    service: z.literal('car'),
    stationId: stationIdSchema,
    startAt: dateTimeSchema,
    endAt: dateTimeSchema,
  })
  .meta({ id: 'CarOfferRequest' });

const taxiRequestSchema = requestSchema
  .extend({ service: z.literal('taxi'), from: locationSchema, to: locationSchema })
  .meta({ id: 'TaxiOfferRequest' });

const carpoolRequestSchema = requestSchema
  .extend({
    service: z.literal('carpool'),
    from: locationSchema,
    to: locationSchema,
    startAt: dateTimeSchema.optional().describe('The earliest departure; defaults to now'),
    seatCount: z.int().min(1).max(LIMITS.maxCarpoolSeatCount).optional(),
  })
  .meta({ id: 'CarpoolOfferRequest' });

export const offerRequestSchema = z
  .discriminatedUnion('service', [
    bikeRequestSchema,
    carRequestSchema,
    taxiRequestSchema,
    carpoolRequestSchema,
  ])
  .meta({ id: 'OfferRequest' });

const rideLocationSchema = z
  .object({ ...latLonSchema.shape, label: z.string(), stationId: z.string().optional() })
  .meta({ id: 'RideLocation' });

const vehicleSchema = z
  .object({
    id: z.string().describe('For a bike, its number'),
    name: z.string().nullable().describe('Such as "Taxi 218"'),
    model: z.string().nullable().describe('With its brand, such as "Renault Zoe"'),
    colour: z.string().nullable().describe('A word in the language of the offer request'),
    licensePlate: z.string().nullable(),
    driverName: z.string().nullable(),
    propulsion: z.enum(PROPULSIONS).meta({ id: 'Propulsion' }).nullable(),
    seats: z.int().nullable(),
    rangeKm: z.int().nullable(),
  })
  .meta({ id: 'RideVehicle' });

/** What an offer proposes, and its session then keeps up to date. */
export const rideTermsSchema = z.object({
  service: mobilityServiceSchema,
  from: rideLocationSchema,
  to: rideLocationSchema.nullable(),
  startAt: dateTimeSchema,
  endAt: dateTimeSchema.nullable(),
  vehicle: vehicleSchema.nullable(),
  seatCount: z.int().describe('The number of travellers'),
  distanceMeters: z.int().nullable(),
  priceCents: z.int().describe('The quoted price for all travellers'),
  isEstimate: z.boolean(),
  perKmCents: z.int().nullable().describe('Charged on top of priceCents'),
  cancellationFeeCents: z
    .int()
    .describe('On an offer, the fee that can apply later. On a session, the fee that applies now'),
});

export const quoteSchema = rideTermsSchema.extend({
  id: z.string().describe('Identifies the vehicle or ride, and is the same in later searches'),
});

export const geometrySchema = z
  .string()
  .nullable()
  .describe('The driving route as an encoded polyline, precision 5');

const offerSchema = quoteSchema
  .extend({
    token: z.string().describe('Books this offer in POST /sessions'),
    geometry: geometrySchema,
    isAvailable: z.boolean(),
    bookedUntil: dateTimeSchema.nullable().describe('When an unavailable car is free again'),
    freeSeats: z.int().nullable(),
    waitMin: z.int().nullable(),
  })
  .meta({ id: 'Offer' });

export const offerListSchema = z.object({ offers: z.array(offerSchema) }).meta({ id: 'OfferList' });

export type OfferRequest = z.infer<typeof offerRequestSchema>;
export type BikeOfferRequest = z.infer<typeof bikeRequestSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type Offer = z.infer<typeof offerSchema>;

import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { LatLon } from '../routing/geo.ts';
import { amountSchema, fareSchema, getFarePrice, toCents } from './partner-amounts.ts';
import {
  BOOKING_STATES,
  type PartnerBooking,
  type Planning,
  type RideLocation,
  type Vehicle,
} from './partner-gateway.ts';

const PROPULSION_BY_TOMP_NAME = new Map<unknown, Vehicle['propulsion']>([
  ['MUSCLE', 'muscle'],
  ['ELECTRIC', 'electric'],
  ['HYBRID', 'hybrid'],
  ['GASOLINE', 'combustion'],
  ['DIESEL', 'combustion'],
  ['LPG', 'combustion'],
  ['HYDROGEN', 'hydrogen'],
]);

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const textSchema = z.string().overwrite((text) => text.replaceAll('\0', '').toWellFormed());
const idSchema = textSchema.min(1).max(500);
const countSchema = z.number().min(0).max(1e9).overwrite(Math.round);
const timeSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const coordinatesSchema = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
  .transform(({ lat, lng }): LatLon => ({ lat, lon: lng }));

const placeSchema = z
  .object({
    name: textSchema.nullish(),
    stationId: textSchema.nullish(),
    coordinates: coordinatesSchema,
  })
  .transform(({ name, stationId, coordinates }): RideLocation => ({
    ...coordinates,
    label: name ?? '',
    stationId: stationId ?? undefined,
  }));

const propertiesSchema = z.object({
  name: textSchema.nullish(),
  brand: textSchema.nullish(),
  model: textSchema.nullish(),
  colour: textSchema.nullish(),
  propulsion: z.string().nullish(),
  persons: countSchema.nullish(),
});

/** TOMP allows these fields on a booking and on its legs. */
const scheduleSchema = z.object({
  departureTime: timeSchema.nullish(),
  arrivalTime: timeSchema.nullish(),
  actualDepartureTime: timeSchema.nullish(),
  actualArrivalTime: timeSchema.nullish(),
  pricing: fareSchema.nullish(),
});

const legSchema = scheduleSchema.extend({
  id: idSchema.nullish(),
  from: placeSchema,
  to: placeSchema.nullish(),
  distance: countSchema.nullish(),
  suboperator: z.object({ name: textSchema }).nullish(),
  assetType: z.object({
    id: idSchema,
    nrAvailable: countSchema.nullish(),
    sharedProperties: propertiesSchema.nullish(),
  }),
  asset: z
    .object({
      id: idSchema,
      isReserved: z.boolean().nullish(),
      isReservedTo: timeSchema.nullish(),
      licensePlate: textSchema.nullish(),
      maxRange: countSchema.nullish(),
      overriddenProperties: propertiesSchema.nullish(),
    })
    .nullish(),
});

const bookingSchema = scheduleSchema.extend({
  id: idSchema,
  state: z.enum(BOOKING_STATES).nullish(),
  legs: z.tuple([legSchema], z.unknown()),
  extraData: z
    .object({
      cancellationFee: amountSchema.nonnegative().nullish(),
      safeWaitTime: countSchema.nullish(),
    })
    .nullish(),
});

const planningSchema = z.object({ validUntil: timeSchema, options: z.array(bookingSchema) });
const createdBookingSchema = bookingSchema.pick({ id: true });
const progressSchema = z.object({ coordinates: coordinatesSchema });
const notificationsSchema = z.array(z.object({ type: z.string(), minutes: countSchema.nullish() }));

function toVehicle({ asset, assetType, suboperator }: z.infer<typeof legSchema>): Vehicle | null {
  if (!asset) return null;
  const properties = { ...assetType.sharedProperties, ...asset.overriddenProperties };
  return {
    id: asset.id,
    name: properties.name ?? null,
    model: compact([properties.brand, properties.model]).join(' ') || null,
    colour: properties.colour ?? null,
    licensePlate: asset.licensePlate ?? null,
    driverName: suboperator?.name ?? null,
    propulsion: PROPULSION_BY_TOMP_NAME.get(properties.propulsion) ?? null,
    seats: properties.persons ?? null,
    rangeKm: Math.round((asset.maxRange ?? 0) / 1000) || null,
  };
}

function toPartnerBooking(
  booking: z.infer<typeof bookingSchema>,
  currency: string,
): PartnerBooking {
  const [leg] = booking.legs;
  const startAt = leg.departureTime ?? booking.departureTime ?? null;
  const endAt = leg.arrivalTime ?? booking.arrivalTime ?? null;
  const distanceMeters = leg.distance ?? null;
  const fare = booking.pricing ?? leg.pricing ?? null;
  // An open-ended ride is quoted for its first interval.
  const durationSeconds = startAt && endAt ? differenceInSeconds(endAt, startAt) : 1;
  return {
    id: booking.id,
    legId: leg.id ?? booking.id,
    state: booking.state ?? 'NEW',
    from: leg.from,
    to: leg.to ?? null,
    startAt,
    endAt,
    actualStartAt: leg.actualDepartureTime ?? booking.actualDepartureTime ?? null,
    actualEndAt: leg.actualArrivalTime ?? booking.actualArrivalTime ?? null,
    assetTypeId: leg.assetType.id,
    vehicle: toVehicle(leg),
    isReserved: leg.asset?.isReserved ?? false,
    reservedUntil: leg.asset?.isReservedTo ?? null,
    availableCount: leg.assetType.nrAvailable ?? null,
    distanceMeters,
    waitMin: booking.extraData?.safeWaitTime ?? null,
    fare,
    price: fare ? getFarePrice(fare, { durationSeconds, distanceMeters }, currency) : null,
    cancellationFeeCents: toCents(booking.extraData?.cancellationFee ?? 0),
  };
}

export function parseBooking(body: unknown, currency: string): PartnerBooking {
  return toPartnerBooking(bookingSchema.parse(body), currency);
}

export function parseBookingId(body: unknown): string {
  return createdBookingSchema.parse(body).id;
}

export function parsePlanning(body: unknown, currency: string): Planning {
  const { validUntil, options } = planningSchema.parse(body);
  return { validUntil, options: options.map((option) => toPartnerBooking(option, currency)) };
}

export function parsePosition(body: unknown): LatLon {
  return progressSchema.parse(body).coordinates;
}

export function parseEtaMin(body: unknown): number | null {
  return notificationsSchema.parse(body).findLast(({ type }) => type === 'ETA')?.minutes ?? null;
}

import { z } from 'zod';

/** ISO 8601 with an offset, in a range of years that PostgreSQL and the timetable can represent. */
export const isoDateTimeSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => text >= '1970' && text < '2200', 'The year must be from 1970 to 2199');

/** ISO 8601 on the wire, a `Date` in handlers. */
export const dateTimeSchema = z.codec(isoDateTimeSchema, z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const latLonSchema = z
  .object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
  .meta({ id: 'LatLon' });

export const latLonQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
});

export const locationSchema = z
  .object({ ...latLonSchema.shape, label: z.string().max(200) })
  .meta({ id: 'JourneyLocation' });

export const localizedTextSchema = z
  .object({ en: z.string(), fr: z.string() })
  .meta({ id: 'LocalizedText' });

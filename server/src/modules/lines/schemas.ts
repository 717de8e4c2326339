import { z } from 'zod';
import { dateTimeSchema, latLonSchema } from '../../http/schemas.ts';
import { accessibilitySchema, departureSchema } from '../stops/schemas.ts';
import { lineSummarySchema } from './line-summary.ts';

export const lineQuerySchema = z.object({
  query: z
    .string()
    .max(200)
    .default('')
    .describe('Such as "C2", "tram 1" or a terminus. Empty for all lines'),
  limit: z.coerce.number().int().min(1).optional(),
});

export const lineListSchema = z
  .object({ lines: z.array(lineSummarySchema) })
  .meta({ id: 'LineList' });

const lineStopSchema = z
  .object({
    id: z.string().describe("The station's ID. A loop line lists a station twice"),
    name: z.string(),
    ...latLonSchema.shape,
    accessibility: accessibilitySchema,
    isBranch: z.boolean().describe('Only some trips serve the stop'),
    otherLines: z
      .array(lineSummarySchema)
      .describe('The first lines that travellers can change to'),
    otherLineCount: z.int(),
    nextDeparture: departureSchema
      .nullable()
      .describe('Null at the terminus. Cancelled only when the next three trips all miss the stop'),
  })
  .meta({ id: 'LineStop' });

const lineVehicleSchema = z
  .object({
    id: z.string(),
    ...latLonSchema.shape,
    bearingDegrees: z.number().nullable(),
    tripId: z.string().nullable(),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'LineVehicle' });

const lineDirectionSchema = z
  .object({
    id: z.int(),
    headsign: z.string(),
    geometries: z
      .array(z.string())
      .describe('Encoded polylines, precision 5: the main route, then its branches'),
    stops: z.array(lineStopSchema),
    vehicles: z.array(lineVehicleSchema),
  })
  .meta({ id: 'LineDirection' });

export const lineDetailSchema = z
  .object({
    ...lineSummarySchema.shape,
    agencyName: z.string(),
    directions: z.array(lineDirectionSchema).describe('One or two'),
  })
  .meta({ id: 'LineDetail' });

export type LineDetail = z.infer<typeof lineDetailSchema>;
export type LineStop = z.infer<typeof lineStopSchema>;
export type LineVehicle = z.infer<typeof lineVehicleSchema>;

import { z } from 'zod';
import { dateTimeSchema, isoDateTimeSchema, latLonSchema } from '../../http/schemas.ts';
import { ACCESSIBILITY_VALUES } from '../../routing/timetable/timetable.ts';
import { lineSummarySchema, transitModeSchema } from '../lines/line-summary.ts';

const idSchema = z.string().min(1).max(500);

export const idParamsSchema = z.object({ id: idSchema });

export const accessibilitySchema = z.enum(ACCESSIBILITY_VALUES).meta({ id: 'Accessibility' });

export const departureFilterSchema = z
  .object({
    lineId: idSchema,
    direction: z.string().max(200).nullable().describe('null: every direction'),
  })
  .meta({ id: 'DepartureFilter' });

export const stopDetailSchema = z
  .object({
    id: z.string().describe("The station's ID, whichever of its stops was requested"),
    name: z.string(),
    aliases: z.array(z.string()).describe('Its names on the other networks'),
    ...latLonSchema.shape,
    modes: z.array(transitModeSchema),
    accessibility: accessibilitySchema.describe('unknown unless all its platforms agree'),
    lines: z.array(
      z
        .object({
          ...lineSummarySchema.shape,
          directions: z
            .array(z.string())
            .describe('Most frequent first; empty if the line only arrives here'),
        })
        .meta({ id: 'StopLine' }),
    ),
  })
  .meta({ id: 'StopDetail' });

export const departureSchema = z
  .object({
    id: z.string().describe('Unique per trip, service date and stop position'),
    stopId: z.string().describe('The platform'),
    stopName: z.string(),
    tripId: z.string(),
    serviceDate: z.iso.date(),
    tripShortName: z.string().nullable().describe('The train or service number'),
    line: z.string().describe("The line's short name"),
    lineId: z.string(),
    mode: transitModeSchema,
    color: lineSummarySchema.shape.color,
    direction: z.string(),
    origin: z.string().describe("The trip's first stop"),
    scheduledAt: isoDateTimeSchema,
    expectedAt: isoDateTimeSchema,
    platform: z.string().nullable(),
    isPlatformChanged: z.boolean(),
    isRealtime: z.boolean(),
    isCancelled: z.boolean().describe('The trip is cancelled or skips this stop'),
    accessibility: accessibilitySchema.describe('Of the vehicle'),
  })
  .meta({ id: 'Departure' });

export const boardQuerySchema = z.object({
  dateTime: dateTimeSchema.optional().describe('Defaults to now. The board covers the next 7 days'),
  limit: z.coerce.number().int().min(1).max(500).default(20),
  lineId: idSchema.optional(),
  mode: transitModeSchema.optional(),
});

export const departureBoardSchema = z
  .object({ departures: z.array(departureSchema) })
  .meta({ id: 'DepartureBoard' });

export const arrivalBoardSchema = z
  .object({ arrivals: z.array(departureSchema) })
  .meta({ id: 'ArrivalBoard' });

export type StopDetail = z.infer<typeof stopDetailSchema>;
export type Departure = z.infer<typeof departureSchema>;
export type DepartureFilter = z.infer<typeof departureFilterSchema>;
export type BoardOptions = z.infer<typeof boardQuerySchema>;

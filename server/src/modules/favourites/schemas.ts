import { z } from 'zod';
import { FAVOURITE_KINDS } from '../../db/schema/favourites.ts';
import { dateTimeSchema, latLonSchema, locationSchema } from '../../http/schemas.ts';
import { journeySchema } from '../journeys/schemas.ts';
import { lineSummarySchema } from '../lines/line-summary.ts';
import { LIMITS } from '../region/limits.ts';
import { departureFilterSchema, departureSchema } from '../stops/schemas.ts';

const kindSchema = z.enum(FAVOURITE_KINDS).meta({ id: 'FavouriteKind' });

const refIdSchema = z
  .string()
  .min(1)
  .max(500)
  .describe(
    'A stop ID, a line ID, or a key chosen by the app; the places "home" and "work" are Home and Work',
  );

const settingsSchema = z.object({
  label: z.string().trim().min(1).max(LIMITS.maxFavouriteLabelLength),
  notify: z.boolean().describe('Lines only: push their disruptions'),
  lineFilters: z
    .array(departureFilterSchema)
    .max(100)
    .describe('Stops only: the departures to show; empty for all'),
});

export const favouriteSchema = z
  .object({
    id: z.string(),
    kind: kindSchema,
    refId: refIdSchema,
    label: z.string(),
    notify: z.boolean(),
    lineFilters: z.array(departureFilterSchema),
    from: locationSchema
      .nullable()
      .describe('The origin of a journey; null for the current location'),
    to: locationSchema.nullable().describe('The destination of a journey, the place or the stop'),
    lines: z.array(lineSummarySchema).describe('The line, or the lines that serve the stop'),
    isAvailable: z.boolean().describe('False when the stop or line has left the timetable'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Favourite' });

export const favouriteListSchema = z
  .object({ favourites: z.array(favouriteSchema) })
  .meta({ id: 'FavouriteList' });

export const newFavouriteSchema = z
  .object({
    kind: kindSchema,
    refId: refIdSchema,
    ...settingsSchema.partial({ notify: true, lineFilters: true }).shape,
    from: locationSchema.nullish().describe('Journeys only; omit it for the current location'),
    to: locationSchema.nullish().describe('Required for a journey or a place'),
  })
  .meta({ id: 'NewFavourite' });

export const favouriteUpdateSchema = settingsSchema.partial().meta({ id: 'FavouriteUpdate' });

const favouriteCardSchema = z
  .object({
    favouriteId: z.string(),
    status: z.enum(['ready', 'unavailable', 'needs_position', 'at_destination', 'search_failed']),
    stop: z
      .object({ id: z.string(), name: z.string(), ...latLonSchema.shape })
      .nullable()
      .describe('Where the departures leave from; for a line, its stop nearest to the position'),
    departures: z.array(departureSchema).describe('Stops and lines: the next two'),
    journeys: z.array(journeySchema).describe('Journeys and places: the two that arrive first'),
  })
  .meta({ id: 'FavouriteCard' });

export const favouriteCardListSchema = z
  .object({ cards: z.array(favouriteCardSchema) })
  .meta({ id: 'FavouriteCardList' });

export type FavouriteCard = z.infer<typeof favouriteCardSchema>;
export type Favourite = z.infer<typeof favouriteSchema>;
export type NewFavourite = z.infer<typeof newFavouriteSchema>;
export type FavouriteUpdate = z.infer<typeof favouriteUpdateSchema>;

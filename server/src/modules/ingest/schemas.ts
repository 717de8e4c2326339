import { z } from 'zod';
import { WAY_DIRECTIONS } from '../../db/schema/road-data.ts';
import { dateTimeSchema, latLonSchema } from '../../http/schemas.ts';
import { incidentTypeSchema } from '../traffic/schemas.ts';

export const MAX_RECORDS_PER_BATCH = 1000;
export const MAX_SPEEDS_PER_BATCH = 10_000;

const idSchema = z.string().min(1).max(100);
const nameSchema = z.string().trim().min(1).max(200);
const textSchema = z.string().trim().max(1000);
const spaceCountSchema = z.int().min(0).max(100_000);

function createBatchSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
  getKey: (item: z.output<Item>) => string,
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .max(maxLength)
    .superRefine((items, context) => {
      const keys = new Set<string>();
      for (const [index, key] of items.map(getKey).entries()) {
        if (keys.has(key))
          context.addIssue({
            code: 'custom',
            path: [index],
            message: `${key} occurs twice in the batch`,
          });
        keys.add(key);
      }
    });
}

const carParkSchema = z
  .strictObject({
    id: idSchema,
    name: nameSchema,
    ...latLonSchema.shape,
    free: spaceCountSchema,
    capacity: spaceCountSchema.min(1),
    isParkAndRide: z.boolean().default(false),
    isOpen: z.boolean().default(true),
    updatedAt: dateTimeSchema.describe('When the spaces were counted'),
  })
  .refine(({ free, capacity }) => free <= capacity, {
    path: ['free'],
    error: 'must not exceed capacity',
  });

const speedSchema = z.strictObject({
  wayId: z.int().positive().describe("The ID of a way in the region's OSM extract"),
  direction: z.enum(WAY_DIRECTIONS).describe("`forward` follows the order of the way's nodes"),
  speedKph: z.number().min(0).max(250),
});

const incidentSchema = z
  .strictObject({
    id: idSchema,
    type: incidentTypeSchema,
    road: nameSchema,
    text: z
      .union([
        textSchema.transform((text) => ({ en: text, fr: text })),
        z.strictObject({ en: textSchema, fr: textSchema }),
      ])
      .describe('A plain string is shown in both languages'),
    ...latLonSchema.shape,
    delayMin: z.int().min(0).max(1440).nullable().default(null),
    startAt: dateTimeSchema,
    endAt: dateTimeSchema.nullable().default(null),
  })
  .refine(({ startAt, endAt }) => endAt === null || endAt >= startAt, {
    path: ['endAt'],
    error: 'must not precede startAt',
  });

export const carParkBatchSchema = z.strictObject({
  carParks: createBatchSchema(carParkSchema, MAX_RECORDS_PER_BATCH, ({ id }) => `id="${id}"`),
});

export const speedBatchSchema = z.strictObject({
  updatedAt: dateTimeSchema.describe('When the speeds were measured'),
  speeds: createBatchSchema(
    speedSchema,
    MAX_SPEEDS_PER_BATCH,
    ({ wayId, direction }) => `wayId=${wayId} direction=${direction}`,
  ),
});

export const incidentBatchSchema = z.strictObject({
  incidents: createBatchSchema(incidentSchema, MAX_RECORDS_PER_BATCH, ({ id }) => `id="${id}"`),
});

export const speedReportSchema = z.object({
  unmatchedWayIds: z
    .array(z.int())
    .describe('Ways that are not main roads of the region; their speeds were ignored'),
});

export const recordParamsSchema = z.object({ id: idSchema });

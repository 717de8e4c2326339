import { z } from 'zod';
import { LEG_MODES } from '../../routing/planner/leg-modes.ts';
import { TARIFF_SERVICES } from '../../db/schema/fares.ts';
import { localizedTextSchema } from '../../http/schemas.ts';

export const productSchema = z
  .object({
    id: z.uuid(),
    name: localizedTextSchema,
    description: localizedTextSchema,
    networkName: localizedTextSchema,
    priceCents: z.int(),
    validityMin: z.int().describe('Validity of each trip, from its validation'),
    trips: z.int(),
    feedIds: z.array(z.string()),
    maxDistanceMeters: z.int().nullable(),
  })
  .meta({ id: 'Product' });

const listedProductSchema = z
  .object({
    ...productSchema.shape,
    savingCents: z.int().describe('Compared with as many single tickets'),
    capCents: z
      .int()
      .nullable()
      .describe('The daily fare cap of its trips; null when no day pass covers it'),
  })
  .meta({ id: 'ListedProduct' });

const tariffSchema = z
  .object({
    service: z.enum(TARIFF_SERVICES),
    baseCents: z.int(),
    intervalMin: z.int(),
    intervalCents: z.int().describe('Price of each started interval'),
    dailyMaxCents: z.int().nullable().describe('Upper bound of the time charge per 24 h'),
    perKmCents: z.int(),
    minimumCents: z.int(),
  })
  .meta({ id: 'Tariff' });

const emissionFactorSchema = z
  .object({ mode: z.enum(LEG_MODES), gramsPerKm: z.number(), source: z.string() })
  .meta({ id: 'EmissionFactor' });

export const productListSchema = z
  .object({ products: z.array(listedProductSchema) })
  .meta({ id: 'ProductList' });

export const tariffListSchema = z
  .object({ tariffs: z.array(tariffSchema), emissionFactors: z.array(emissionFactorSchema) })
  .meta({ id: 'TariffList' });

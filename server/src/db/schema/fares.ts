import { boolean, doublePrecision, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LEG_MODES } from '../../routing/planner/leg-modes.ts';
import type { LocalizedText } from './users.ts';

export const TARIFF_SERVICES = ['bike', 'car', 'taxi'] as const;

export const products = pgTable('products', {
  id: uuid().primaryKey().defaultRandom(),
  name: jsonb().$type<LocalizedText>().notNull(),
  description: jsonb().$type<LocalizedText>().notNull(),
  networkName: jsonb().$type<LocalizedText>().notNull(),
  priceCents: integer().notNull(),
  vatPercent: doublePrecision().notNull(),
  validityMin: integer().notNull(),
  trips: integer().notNull(),
  feedIds: text().array().notNull(),
  maxDistanceMeters: integer(),
  isOnSale: boolean().notNull().default(true),
  sortOrder: integer().notNull().default(0),
});

export const tariffs = pgTable('tariffs', {
  service: text({ enum: TARIFF_SERVICES }).primaryKey(),
  baseCents: integer().notNull(),
  /** Each started interval of `intervalMin` costs `intervalCents`. */
  intervalMin: integer().notNull(),
  intervalCents: integer().notNull(),
  /** Upper bound of the time charge in each 24 h period. */
  dailyMaxCents: integer(),
  perKmCents: integer().notNull(),
  minimumCents: integer().notNull(),
  vatPercent: doublePrecision().notNull(),
});

export const emissionFactors = pgTable('emission_factors', {
  mode: text({ enum: LEG_MODES }).primaryKey(),
  /** Grams of CO2 equivalent per passenger-kilometre. */
  gramsPerKm: doublePrecision().notNull(),
  source: text().notNull(),
});

import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { products } from './fares.ts';
import { payments } from './payments.ts';
import { statementLines } from './statements.ts';
import type { LocalizedText } from './users.ts';

export const purchases = pgTable('purchases', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid().notNull(),
  idempotencyKey: text().notNull(),
  /** A snapshot, so that editing a product never changes a ticket that was sold. */
  product: jsonb().$type<typeof products.$inferSelect>().notNull(),
  quantity: integer().notNull(),
  /** Null when the purchase is billed on the statement. */
  paymentId: text()
    .unique()
    .references(() => payments.id),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    purchaseId: uuid()
      .notNull()
      .references(() => purchases.id),
    lineId: uuid()
      .notNull()
      .references(() => statementLines.id),
    /** The key from which `qrSeed` is derived. It never leaves the server. */
    secret: text().notNull(),
    tripsLeft: integer().notNull(),
    activatedAt: timestamp({ withTimezone: true }),
    expiresAt: timestamp({ withTimezone: true }),
    refundedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index().on(table.purchaseId),
    index().on(table.userId, table.expiresAt),
    index()
      .on(table.userId)
      .where(sql`${table.tripsLeft} > 0`),
    check('tickets_trips_left_not_negative', sql`${table.tripsLeft} >= 0`),
  ],
);

export const fareCapDays = pgTable(
  'fare_cap_days',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    date: date().notNull(),
    dayPassId: uuid().notNull(),
    networkName: jsonb().$type<LocalizedText>().notNull(),
    capCents: integer().notNull(),
    countedCents: integer().notNull().default(0),
    creditedCents: integer().notNull().default(0),
  },
  (table) => [unique().on(table.userId, table.date, table.dayPassId)],
);

export const validations = pgTable(
  'validations',
  {
    id: uuid().primaryKey(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    validatedAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    fareCapDayId: uuid().references(() => fareCapDays.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.ticketId), index().on(table.fareCapDayId)],
);

/** The one device of each account that receives the seeds. */
export const ticketDevices = pgTable('ticket_devices', {
  userId: uuid().primaryKey(),
  /** Null after the device signed out. */
  deviceId: uuid(),
  seedVersion: integer().notNull(),
  moveMonth: text(),
  moveCount: integer().notNull().default(0),
});

/** Validations that a device made before `revokedAt` are still accepted. */
export const revokedTicketDevices = pgTable(
  'revoked_ticket_devices',
  {
    userId: uuid()
      .notNull()
      .references(() => ticketDevices.userId, { onDelete: 'cascade' }),
    deviceId: uuid().notNull(),
    seedVersion: integer().notNull(),
    revokedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [unique().on(table.userId, table.seedVersion)],
);

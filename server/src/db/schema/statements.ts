import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { LocalizedText } from './users.ts';
import { payments } from './payments.ts';

export const STATEMENT_STATES = ['open', 'closed', 'paid', 'failed'] as const;
/** In display order. */
export const BILLED_SERVICES = ['ticket', 'taxi', 'car', 'bike', 'carpool'] as const;
export const CHARGE_KINDS = ['fare', 'fee', 'adjustment'] as const;
export const CREDIT_KINDS = ['refund', 'fare_cap', 'credit'] as const;

const SETTLEMENTS = ['unsettled', 'charging', 'refunding', 'settled'] as const;
/** The lines in these states make up the balance. */
export const OUTSTANDING_SETTLEMENTS: (typeof SETTLEMENTS)[number][] = ['unsettled', 'charging'];

export const statements = pgTable(
  'statements',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    month: text().notNull(),
    state: text({ enum: STATEMENT_STATES }).notNull().default('open'),
    totalCents: integer().notNull(),
    vatCents: integer().notNull(),
    /** The net amount of the lines that were unsettled at the close. */
    billedCents: integer(),
    closedAt: timestamp({ withTimezone: true }),
    paidAt: timestamp({ withTimezone: true }),
    /** Null before the close and once the email is sent. */
    emailDueAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    unique().on(table.userId, table.month),
    index().on(table.month, table.id),
    index()
      .on(table.state, table.month, table.id)
      .where(sql`${table.state} <> 'paid'`),
    index()
      .on(table.emailDueAt)
      .where(sql`${table.emailDueAt} is not null`),
  ],
);

export const statementLines = pgTable(
  'statement_lines',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    month: text().notNull(),
    sourceId: uuid().notNull(),
    kind: text({ enum: [...CHARGE_KINDS, ...CREDIT_KINDS] }).notNull(),
    service: text({ enum: BILLED_SERVICES }).notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    note: jsonb().$type<LocalizedText>(),
    amountCents: integer().notNull(),
    vatPercent: doublePrecision().notNull(),
    vatCents: integer().notNull(),
    /** The charge line that this credit line reduces. */
    creditedLineId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull(),

    // Settlement: only the columns below change after the line is written.
    settlement: text({ enum: SETTLEMENTS }).notNull().default('unsettled'),
    paymentId: text().references(() => payments.id),
    /** The line was due and its charge was declined. Purchases answer 402 until it is settled. */
    isOverdue: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.sourceId, table.kind),
    index().on(table.userId, table.sequence),
    index().on(table.userId, table.month),
    index('statement_lines_outstanding_index')
      .on(table.userId)
      .where(sql`${table.settlement} <> 'settled'`),
    index()
      .on(table.creditedLineId)
      .where(sql`${table.creditedLineId} is not null`),
    check(
      'statement_lines_credit_sign',
      sql`(${table.amountCents} < 0) = (${table.creditedLineId} is not null)`,
    ),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: text().primaryKey(),
    userId: uuid().notNull(),
    lineId: uuid()
      .notNull()
      .references(() => statementLines.id),
    paymentId: text()
      .notNull()
      .references(() => payments.id),
    amountCents: integer().notNull(),
    /** Staff move a `failed` refund to `retried` (a new refund replaces it) or `paid_manually`. */
    state: text({ enum: ['pending', 'succeeded', 'failed', 'retried', 'paid_manually'] })
      .notNull()
      .default('pending'),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    leaseExpiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.lineId)
      .where(sql`${table.state} <> 'retried'`),
    index().on(table.state, table.leaseExpiresAt),
  ],
);

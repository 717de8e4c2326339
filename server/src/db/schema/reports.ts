import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { statementLines } from './statements.ts';
import { users } from './users.ts';

/** A traveller opens the first two kinds, and the server the others. */
export const REPORT_KINDS = [
  'statement_line',
  'bike_return',
  'missing_price',
  'unconfirmed_start',
] as const;
export const REPORT_REASONS = [
  'wrong_amount',
  'service_not_received',
  'vehicle_problem',
  'other',
] as const;

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    state: text({ enum: ['open', 'resolved'] })
      .notNull()
      .default('open'),
    lineId: uuid().references(() => statementLines.id),
    sessionId: uuid(),
    reason: text({ enum: REPORT_REASONS }),
    message: text().notNull().default(''),
    /** The most that staff may charge for a session whose fare awaits their review. */
    heldCents: integer(),
    answer: text(),
    chargedCents: integer(),
    creditedCents: integer(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    resolvedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    uniqueIndex('reports_open_line_index')
      .on(table.lineId)
      .where(sql`${table.state} = 'open'`),
    index('reports_queue_index').on(table.state, table.sequence),
    index('reports_user_index').on(table.userId, table.sequence),
  ],
);

export type Report = typeof reports.$inferSelect;

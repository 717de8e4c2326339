import { boolean, index, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { LocalizedText } from './users.ts';

export const DISRUPTION_SEVERITIES = ['info', 'warning', 'severe'] as const;

export const disruptions = pgTable(
  'disruptions',
  {
    id: text().primaryKey(),
    source: text({ enum: ['staff', 'feed'] }).notNull(),
    lineIds: text().array().notNull(),
    stopIds: text().array().notNull(),
    severity: text({ enum: DISRUPTION_SEVERITIES }).notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    /** Null for a feed alert that gives no start. */
    startAt: timestamp({ withTimezone: true }),
    endAt: timestamp({ withTimezone: true }),
    /** The last edit by staff, or the last time that the alert was in its feed. */
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    /** Cleared by the transaction that enqueues the push batches, so a repeated job adds none. */
    isPushPending: boolean().notNull().default(false),
    recipientCount: integer().notNull().default(0),
  },
  (table) => [index('disruptions_source_end_index').on(table.source, table.endAt)],
);

export type DisruptionRow = typeof disruptions.$inferSelect;
export type Disruption = Omit<DisruptionRow, 'updatedAt' | 'isPushPending' | 'recipientCount'>;

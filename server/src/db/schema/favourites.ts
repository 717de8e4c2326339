import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users.ts';

export const FAVOURITE_KINDS = ['stop', 'line', 'journey', 'place'] as const;

interface StoredLocation {
  lat: number;
  lon: number;
  label: string;
}

interface StoredLineFilter {
  lineId: string;
  direction: string | null;
}

export const favourites = pgTable(
  'favourites',
  {
    id: uuid().primaryKey().defaultRandom(),
    sortOrder: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: FAVOURITE_KINDS }).notNull(),
    refId: text().notNull(),
    label: text().notNull(),
    /** Only a line can have it. */
    notify: boolean().notNull().default(false),
    lineFilters: jsonb().$type<StoredLineFilter[]>().notNull().default([]),
    origin: jsonb().$type<StoredLocation>(),
    destination: jsonb().$type<StoredLocation>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('favourites_user_reference_unique').on(table.userId, table.kind, table.refId),
    index('favourites_subscriber_index')
      .on(table.refId, table.userId)
      .where(sql`${table.notify}`),
  ],
);

export type FavouriteRow = typeof favourites.$inferSelect;

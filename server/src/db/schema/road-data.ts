import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type { LocalizedText } from './users.ts';

export const WAY_DIRECTIONS = ['forward', 'backward'] as const;
export const INCIDENT_TYPES = [
  'accident',
  'roadworks',
  'closure',
  'congestion',
  'event',
  'hazard',
] as const;

export const carParks = pgTable('car_parks', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  free: integer().notNull(),
  capacity: integer().notNull(),
  isParkAndRide: boolean().notNull(),
  isOpen: boolean().notNull(),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
});

export const roadSpeeds = pgTable(
  'road_speeds',
  {
    wayId: bigint({ mode: 'number' }).notNull(),
    direction: text({ enum: WAY_DIRECTIONS }).notNull(),
    speedKph: real().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.wayId, table.direction] })],
);

export const incidents = pgTable(
  'incidents',
  {
    id: text().primaryKey(),
    source: text({ enum: ['staff', 'ingest'] }).notNull(),
    type: text({ enum: INCIDENT_TYPES }).notNull(),
    road: text().notNull(),
    text: jsonb().$type<LocalizedText>().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    delayMin: integer(),
    startAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }),
  },
  (table) => [index('incidents_end_index').on(table.endAt)],
);

export type CarPark = typeof carParks.$inferSelect;
export type SpeedMeasurement = Omit<typeof roadSpeeds.$inferSelect, 'updatedAt'>;
export type Incident = typeof incidents.$inferSelect;

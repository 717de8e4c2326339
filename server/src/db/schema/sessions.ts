import { sql } from 'drizzle-orm';
import {
  boolean,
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
import {
  MOBILITY_SERVICES,
  type RideLocation,
  type Vehicle,
} from '../../gateways/partner-gateway.ts';
import type { LatLon } from '../../routing/geo.ts';
import { LANGUAGES, users } from './users.ts';

export const ACTIVE_STATES = ['requested', 'confirmed', 'in_progress'] as const;
/** A session only moves to a later state of this list, and only from an active state. */
export const SESSION_STATES = [...ACTIVE_STATES, 'completed', 'cancelled', 'failed'] as const;
export const END_REASONS = [
  'cancelled_by_user',
  'cancelled_by_partner',
  'no_taxi_found',
  'not_picked_up',
  'return_reported',
  'end_not_reported',
  'partner_unavailable',
  'offer_unavailable',
  'price_changed',
] as const;

export const ONE_BIKE_CONSTRAINT = 'mobility_sessions_one_bike_index';
export const PARTNER_REF_CONSTRAINT = 'mobility_sessions_partner_ref_unique';

export interface Tracking {
  etaMin: number | null;
  position: LatLon | null;
}

export const mobilitySessions = pgTable(
  'mobility_sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    service: text({ enum: MOBILITY_SERVICES }).notNull(),
    state: text({ enum: SESSION_STATES }).notNull().default('requested'),
    endReason: text({ enum: END_REASONS }),
    /** The creating request is still calling the partner. It has until `nextSyncAt`. */
    isPending: boolean().notNull().default(true),
    /** The language of the partner's texts. */
    language: text({ enum: LANGUAGES }).notNull(),

    from: jsonb().$type<RideLocation>().notNull(),
    to: jsonb().$type<RideLocation>(),
    geometry: text(),
    startAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }),
    vehicle: jsonb().$type<Vehicle>(),
    seatCount: integer().notNull(),
    distanceMeters: integer(),
    tracking: jsonb().$type<Tracking>(),
    licenceDeclaredAt: timestamp({ withTimezone: true }),

    /** Null when the session is billed on the statement. */
    paymentMethodId: uuid(),
    priceCents: integer().notNull(),
    isEstimate: boolean().notNull(),
    perKmCents: integer(),
    cancellationFeeCents: integer().notNull(),
    /** Stored before CANCEL is sent, so that the request survives a lost response. */
    cancelRequestedAt: timestamp({ withTimezone: true }),
    acceptedFeeCents: integer().notNull().default(0),
    /** The total of the partner's journal. */
    partnerAmountCents: integer(),
    /** What the traveller is billed. Null until it is known. */
    amountCents: integer(),
    lineId: uuid(),
    reportId: uuid(),

    /** The planning option's ID, then the booking's ID. */
    partnerRef: text(),
    partnerLegId: text(),
    /** A booking that the partner does not know is looked up again until this time. */
    recheckUntil: timestamp({ withTimezone: true }),
    /** Null once nothing remains to be read from the partner. */
    nextSyncAt: timestamp({ withTimezone: true }),
    /** For optimistic locking, since no transaction stays open during a partner call. */
    version: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    uniqueIndex(ONE_BIKE_CONSTRAINT)
      .on(table.userId)
      .where(
        sql`${table.service} = 'bike' and ${table.state} in ('requested', 'confirmed', 'in_progress')`,
      ),
    unique(PARTNER_REF_CONSTRAINT).on(table.service, table.partnerRef),
    index('mobility_sessions_partner_leg_index').on(table.service, table.partnerLegId),
    index('mobility_sessions_user_index').on(table.userId, table.amountCents),
    index('mobility_sessions_next_sync_index')
      .on(table.service, table.nextSyncAt)
      .where(sql`${table.nextSyncAt} is not null`),
  ],
);

export type MobilitySession = typeof mobilitySessions.$inferSelect;
export type SessionState = MobilitySession['state'];
export type EndReason = (typeof END_REASONS)[number];

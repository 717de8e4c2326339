import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DeclineReason } from '../../gateways/payment-gateway.ts';

// Accounting rows outlive the account, so `userId` is not a foreign key in the billing tables.

/** The row whose lock serializes every change to one user's money and tickets. */
export const billingAccounts = pgTable(
  'billing_accounts',
  {
    userId: uuid().primaryKey(),
    defaultPaymentMethodId: uuid(),
    postpaidConsentAt: timestamp({ withTimezone: true }),
    lastClosedMonth: text(),
    declineCount: integer().notNull().default(0),
    nextRetryAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index()
      .on(table.nextRetryAt)
      .where(sql`${table.nextRetryAt} is not null`),
  ],
);

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    token: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expiryMonth: integer().notNull(),
    expiryYear: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Set from the user's removal until the payment server has deleted the token. */
    removedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    unique().on(table.userId, table.token),
    index()
      .on(table.removedAt)
      .where(sql`${table.removedAt} is not null`),
  ],
);

export const cardSetups = pgTable(
  'card_setups',
  {
    id: text().primaryKey(),
    userId: uuid().notNull(),
    state: text({ enum: ['pending', 'succeeded', 'failed'] })
      .notNull()
      .default('pending'),
    paymentMethodId: uuid(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const payments = pgTable(
  'payments',
  {
    id: text().primaryKey(),
    userId: uuid().notNull(),
    purpose: text({ enum: ['tickets', 'session', 'statement', 'balance'] }).notNull(),
    amountCents: integer().notNull(),
    cardToken: text().notNull(),
    card: jsonb().$type<{ brand: string; last4: string }>().notNull(),
    state: text({ enum: ['pending', 'succeeded', 'declined'] })
      .notNull()
      .default('pending'),
    declineReason: text().$type<DeclineReason>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    resolvedAt: timestamp({ withTimezone: true }),
    /** Until this time, one process is calling the gateway and reconciliation skips the payment. */
    leaseExpiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.userId, table.state, table.createdAt),
    index()
      .on(table.leaseExpiresAt)
      .where(sql`${table.state} = 'pending'`),
    check('payments_amount_positive', sql`${table.amountCents} > 0`),
  ],
);

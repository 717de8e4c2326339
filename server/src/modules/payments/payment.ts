import { randomBytes } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import type { payments } from '../../db/schema/payments.ts';
import type { DeclineReason } from '../../gateways/payment-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { Card } from '../payment-methods/cards.ts';

export type Payment = typeof payments.$inferSelect;

export const BATCH_SIZE = 200;
export const GATEWAY_CONCURRENCY = 25;
const LEASE_SECONDS = 20;

/** Hyperswitch's response schema declares IDs of exactly 30 characters. */
export function createGatewayId(prefix: 'pay' | 'ref' | 'set'): string {
  return `${prefix}_${randomBytes(13).toString('hex')}`;
}

export function getLeaseExpiry(now: Date): Date {
  return addSeconds(now, LEASE_SECONDS);
}

/** A pending payment, leased to the process that inserts it. */
export function buildPayment(
  card: Card,
  fields: Pick<Payment, 'id' | 'purpose' | 'amountCents'>,
  now: Date,
): Payment {
  return {
    ...fields,
    userId: card.userId,
    cardToken: card.token,
    card: { brand: card.brand, last4: card.last4 },
    state: 'pending',
    declineReason: null,
    createdAt: now,
    resolvedAt: null,
    leaseExpiresAt: getLeaseExpiry(now),
  };
}

/** 201 for a success and 202 for an unknown outcome. A decline throws 422 with its reason. */
export function getOutcomeStatusCode(outcome: {
  state: Payment['state'];
  declineReason: DeclineReason | null;
}): 201 | 202 {
  if (outcome.declineReason)
    throw new ApiError(422, outcome.declineReason, 'The charge was declined');
  return outcome.state === 'pending' ? 202 : 201;
}

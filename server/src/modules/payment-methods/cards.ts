import { and, inArray, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { paymentMethods } from '../../db/schema/payments.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import type { BillingAccount } from '../payments/billing-account.ts';
import { getMonth } from '../statements/months.ts';

export type Card = typeof paymentMethods.$inferSelect;

/** A card is valid through the last day of its expiry month. */
export function isCardExpired({ clock, region }: AppContext, card: Card): boolean {
  const expiryMonth = `${card.expiryYear}-${String(card.expiryMonth).padStart(2, '0')}`;
  return expiryMonth < getMonth(clock.now(), region.timeZone);
}

/** Oldest first. */
export function listCards(queryable: Queryable, userIds: string[]): Promise<Card[]> {
  return queryable
    .select()
    .from(paymentMethods)
    .where(and(inArray(paymentMethods.userId, userIds), isNull(paymentMethods.removedAt)))
    .orderBy(paymentMethods.createdAt, paymentMethods.id);
}

/** Returns the default card when `paymentMethodId` is omitted. */
export async function getCard(
  queryable: Queryable,
  account: BillingAccount,
  paymentMethodId?: string,
): Promise<Card> {
  const id = paymentMethodId ?? account.defaultPaymentMethodId;
  if (!id) throw new ApiError(409, 'payment_method_required', 'The account has no payment method');
  const cards = await listCards(queryable, [account.userId]);
  const card = cards.find((candidate) => candidate.id === id);
  if (!card)
    throw new ApiError(404, 'payment_method_not_found', `No payment method has id="${id}"`);
  return card;
}

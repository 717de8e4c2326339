import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { paymentMethods } from '../../db/schema/payments.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import {
  assertNoPendingPayment,
  createBalanceDueError,
  getBalance,
  getBillingProfile,
  lockBillingAccount,
  updateBillingAccount,
} from '../payments/billing-account.ts';
import { assertNoUnbilledSession } from '../sessions/session-records.ts';
import { getCard, isCardExpired, listCards } from './cards.ts';
import type { PaymentMethodList } from './schemas.ts';

export async function listPaymentMethods(
  context: AppContext,
  userId: string,
): Promise<PaymentMethodList> {
  const { paymentMethodId, postpaidEnabled } = await getBillingProfile(context.database, userId);
  const cards = await listCards(context.database, [userId]);
  return {
    postpaidEnabled,
    paymentMethods: cards.map((card) => ({
      ...card,
      isDefault: card.id === paymentMethodId,
      isExpired: isCardExpired(context, card),
    })),
  };
}

export async function setDefaultPaymentMethod(
  context: AppContext,
  userId: string,
  paymentMethodId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const card = await getCard(
      transaction,
      await lockBillingAccount(transaction, userId),
      paymentMethodId,
    );
    await updateBillingAccount(transaction, userId, { defaultPaymentMethodId: card.id });
  });
}

/** Withdrawing the consent leaves existing lines on the statement. */
export async function setPostpaidConsent(
  context: AppContext,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const account = await lockBillingAccount(transaction, userId);
    if (isEnabled && !account.defaultPaymentMethodId) {
      throw new ApiError(
        409,
        'payment_method_required',
        'postpaidEnabled=true requires a payment method',
      );
    }
    const postpaidConsentAt = isEnabled ? (account.postpaidConsentAt ?? context.clock.now()) : null;
    await updateBillingAccount(transaction, userId, { postpaidConsentAt });
  });
}

async function assertNoCardNeeded(transaction: Transaction, userId: string): Promise<void> {
  await assertNoUnbilledSession(transaction, userId);
  const { balanceCents } = await getBalance(transaction, userId);
  if (balanceCents > 0) throw createBalanceDueError(balanceCents);
}

export async function removePaymentMethod(
  context: AppContext,
  userId: string,
  paymentMethodId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const account = await lockBillingAccount(transaction, userId);
    const card = await getCard(transaction, account, paymentMethodId);
    const otherCards = (await listCards(transaction, [userId])).filter(({ id }) => id !== card.id);
    const fallbackCard =
      otherCards.findLast((other) => !isCardExpired(context, other)) ?? otherCards.at(-1);
    await assertNoPendingPayment(transaction, userId);
    if (!fallbackCard) await assertNoCardNeeded(transaction, userId);

    await transaction
      .update(paymentMethods)
      .set({ removedAt: context.clock.now() })
      .where(eq(paymentMethods.id, card.id));
    if (account.defaultPaymentMethodId !== card.id) return;
    await updateBillingAccount(transaction, userId, {
      defaultPaymentMethodId: fallbackCard?.id ?? null,
      postpaidConsentAt: fallbackCard ? account.postpaidConsentAt : null,
    });
  });
}

/** Deletes the tokens of removed cards at the payment server, then their rows. */
export async function deleteRemovedCards(context: AppContext): Promise<void> {
  const isRemoved = isNotNull(paymentMethods.removedAt);
  for (const card of await context.database.select().from(paymentMethods).where(isRemoved)) {
    try {
      await context.gateways.payments.deleteCard(card.token);
      await context.database
        .delete(paymentMethods)
        .where(and(eq(paymentMethods.id, card.id), isRemoved));
    } catch (error) {
      context.logger.warn({ err: error, paymentMethodId: card.id }, 'Card deletion failed');
    }
  }
}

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
import { getMonth } from '../statements/months.ts';
import { getCard, listCards } from './cards.ts';
import type { PaymentMethodList } from './schemas.ts';

export async function listPaymentMethods(
  context: AppContext,
  userId: string,
): Promise<PaymentMethodList> {
  const { paymentMethodId, postpaidEnabled } = await getBillingProfile(context.database, userId);
  const cards = await listCards(context.database, [userId]);
  const currentMonth = getMonth(context.clock.now(), context.region.timeZone);
  return {
    postpaidEnabled,
    paymentMethods: cards.map((card) => ({
      ...card,
      isDefault: card.id === paymentMethodId,
      isExpired: `${card.expiryYear}-${String(card.expiryMonth).padStart(2, '0')}` < currentMonth,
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
    const newestOtherCard = (await listCards(transaction, [userId])).findLast(
      ({ id }) => id !== card.id,
    );
    await assertNoPendingPayment(transaction, userId);
    if (!newestOtherCard) await assertNoCardNeeded(transaction, userId);

    await transaction
      .update(paymentMethods)
      .set({ removedAt: context.clock.now() })
      .where(eq(paymentMethods.id, card.id));
    if (account.defaultPaymentMethodId !== card.id) return;
    await updateBillingAccount(transaction, userId, {
      defaultPaymentMethodId: newestOtherCard?.id ?? null,
      postpaidConsentAt: newestOtherCard ? account.postpaidConsentAt : null,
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

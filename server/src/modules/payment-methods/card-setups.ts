import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import pMap from 'p-map';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client.ts';
import { cardSetups, paymentMethods } from '../../db/schema/payments.ts';
import type { SavedCard } from '../../gateways/payment-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import {
  getBalance,
  lockBillingAccount,
  updateBillingAccount,
  type BillingAccount,
} from '../payments/billing-account.ts';
import { createGatewayId, GATEWAY_CONCURRENCY } from '../payments/payment.ts';
import { runDueRetries } from '../payments/retry-overdue.ts';
import { isCardExpired, listCards } from './cards.ts';
import type { CardSetupLink } from './schemas.ts';

const VALIDITY_SECONDS = 1800;

type CardSetup = typeof cardSetups.$inferSelect;

async function awaitGateway<Result>(
  context: AppContext,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    context.logger.warn({ err: error }, 'Card setup request failed');
    throw new ApiError(503, 'payment_service_unavailable', 'The payment server request failed');
  }
}

export async function startCardSetup(
  context: AppContext,
  userId: string,
  returnUrl: string,
): Promise<CardSetupLink> {
  const id = createGatewayId('set');
  const { currency } = context.region;
  const request = {
    setupId: id,
    customerId: userId,
    currency,
    returnUrl,
    validitySeconds: VALIDITY_SECONDS,
  };
  const url = await awaitGateway(context, context.gateways.payments.createCardSetup(request));
  await context.database
    .insert(cardSetups)
    .values({ id, userId, expiresAt: addSeconds(context.clock.now(), VALIDITY_SECONDS) });
  return { id, url };
}

async function getCardSetup(queryable: Queryable, userId: string, id: string): Promise<CardSetup> {
  const [setup] = await queryable
    .select()
    .from(cardSetups)
    .where(and(eq(cardSetups.id, id), eq(cardSetups.userId, userId)));
  if (!setup) throw new ApiError(404, 'card_setup_not_found', `No card setup has id="${id}"`);
  return setup;
}

async function hasValidDefaultCard(
  context: AppContext,
  transaction: Transaction,
  account: BillingAccount,
): Promise<boolean> {
  const cards = await listCards(transaction, [account.userId]);
  return cards.some(
    (card) => card.id === account.defaultPaymentMethodId && !isCardExpired(context, card),
  );
}

/**
 * The card replaces a missing or expired default. While the account is blocked, it always becomes
 * the default, and is then charged.
 */
async function saveCard(
  context: AppContext,
  transaction: Transaction,
  account: BillingAccount,
  card: SavedCard,
): Promise<string> {
  const { userId } = account;
  const now = context.clock.now();
  const { id } = getOnlyRow(
    await transaction
      .insert(paymentMethods)
      .values({ ...card, userId, createdAt: now })
      .onConflictDoUpdate({
        target: [paymentMethods.userId, paymentMethods.token],
        set: { ...card, removedAt: null },
      })
      .returning(),
  );
  const { isBlocked } = await getBalance(transaction, userId);
  if (isBlocked || !(await hasValidDefaultCard(context, transaction, account))) {
    await updateBillingAccount(transaction, userId, {
      defaultPaymentMethodId: id,
      nextRetryAt: isBlocked ? now : null,
    });
  }
  return id;
}

/** Without `card`, the setup failed. */
async function finishCardSetup(
  context: AppContext,
  { userId, id }: CardSetup,
  card?: SavedCard,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const account = await lockBillingAccount(transaction, userId);
    const { state } = await getCardSetup(transaction, userId, id);
    if (state !== 'pending') return;
    const paymentMethodId = card && (await saveCard(context, transaction, account, card));
    await transaction
      .update(cardSetups)
      .set({ state: card ? 'succeeded' : 'failed', paymentMethodId })
      .where(eq(cardSetups.id, id));
  });
}

/** Looks the outcome up at the payment server. The return URL's parameters are never trusted. */
export async function confirmCardSetup(
  context: AppContext,
  userId: string,
  id: string,
): Promise<CardSetup> {
  const setup = await getCardSetup(context.database, userId, id);
  if (setup.state !== 'pending') return setup;

  const outcome = await awaitGateway(context, context.gateways.payments.getCardSetup(id));
  if (outcome?.state === 'pending' && context.clock.now() < setup.expiresAt) return setup;
  await finishCardSetup(context, setup, outcome?.state === 'succeeded' ? outcome.card : undefined);
  await runDueRetries(context, userId);
  return getCardSetup(context.database, userId, id);
}

/** Saves the cards of users who never returned to the app, and deletes old setups. */
export async function reconcileCardSetups(context: AppContext): Promise<void> {
  await context.database
    .delete(cardSetups)
    .where(lt(cardSetups.expiresAt, subDays(context.clock.now(), 1)));
  const pendingSetups = await context.database
    .select()
    .from(cardSetups)
    .where(eq(cardSetups.state, 'pending'));
  await pMap(pendingSetups, ({ userId, id }) => confirmCardSetup(context, userId, id), {
    concurrency: GATEWAY_CONCURRENCY,
    stopOnError: false,
  });
}

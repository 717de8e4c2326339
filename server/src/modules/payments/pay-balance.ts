import { eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import {
  claimIdempotencyKey,
  getIdempotentResourceId,
  type IdempotencyScope,
} from '../../http/idempotency.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { getCard } from '../payment-methods/cards.ts';
import { getBalance, lockBillingAccount } from './billing-account.ts';
import { claimLines } from './claim-lines.ts';
import { executePayments, reconcilePayments } from './execute-payments.ts';
import { createGatewayId, type Payment } from './payment.ts';
import type { BalancePaymentBody } from './schemas.ts';

const OPERATION = 'payBalance';

interface BalancePaymentRequest extends IdempotencyScope {
  body: BalancePaymentBody;
}

/** Returns null for a replayed request. */
async function claimBalance(
  context: AppContext,
  transaction: Transaction,
  request: BalancePaymentRequest,
): Promise<Payment | null> {
  const paymentId = createGatewayId('pay');
  const keyClaim = { ...request, operation: OPERATION, resourceId: paymentId };
  if (await claimIdempotencyKey(transaction, keyClaim, context.clock.now())) return null;

  const account = await lockBillingAccount(transaction, request.userId);
  const card = await getCard(transaction, account, request.body.paymentMethodId);
  const { balanceCents, isPaymentInProgress } = await getBalance(transaction, request.userId);
  const [payment] = await claimLines(context, transaction, [account], {
    purpose: 'balance',
    paymentId,
    paymentMethodId: card.id,
    shouldClaim: () => true,
  });
  const { expectedAmountCents } = request.body;
  if (payment?.amountCents === expectedAmountCents) return payment;

  // Each refusal rolls the claim back.
  if (isPaymentInProgress)
    throw new ApiError(409, 'payment_in_progress', 'A pending payment has claimed the balance');
  if (!payment) throw new ApiError(409, 'nothing_to_pay', 'The account has no unsettled line');
  const detail = `expectedAmountCents=${expectedAmountCents} differs from balanceCents=${balanceCents}`;
  throw new ApiError(409, 'balance_changed', detail, { balanceCents });
}

async function getPaymentByKey(context: AppContext, scope: IdempotencyScope): Promise<Payment> {
  const paymentId = await getIdempotentResourceId(context.database, scope, OPERATION);
  return getOnlyRow(
    await context.database.select().from(payments).where(eq(payments.id, paymentId)),
  );
}

export async function lookUpBalancePayment(
  context: AppContext,
  scope: IdempotencyScope,
): Promise<Payment> {
  await reconcilePayments(context, scope.userId);
  return getPaymentByKey(context, scope);
}

/** "Pay now": charges every unsettled line, of closed statements and of the running month. */
export async function payBalance(
  context: AppContext,
  request: BalancePaymentRequest,
): Promise<Payment> {
  const payment = await context.database.transaction((transaction) =>
    claimBalance(context, transaction, request),
  );
  if (!payment) return lookUpBalancePayment(context, request);
  await executePayments(context, [payment]);
  return getPaymentByKey(context, request);
}

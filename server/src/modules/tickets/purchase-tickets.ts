import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/client.ts';
import { products } from '../../db/schema/fares.ts';
import { payments } from '../../db/schema/payments.ts';
import { purchases, tickets } from '../../db/schema/tickets.ts';
import {
  claimIdempotencyKey,
  getIdempotentResourceId,
  type IdempotencyScope,
} from '../../http/idempotency.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import type { Product } from '../fares/fare-table.ts';
import { authorizeSpending } from '../payments/authorize-spending.ts';
import { executePayments, reconcilePayments } from '../payments/execute-payments.ts';
import { buildPayment, createGatewayId, type Payment } from '../payments/payment.ts';
import { issueTickets } from './issue-tickets.ts';
import type { Purchase, PurchaseBody } from './schemas.ts';
import { createOtherDeviceError, tryBindDevice, type UserDevice } from './ticket-device.ts';
import { listPurchases, listTickets } from './wallet.ts';

const OPERATION = 'purchaseTickets';

type PurchaseLookup = IdempotencyScope & UserDevice;
type PurchaseRequest = PurchaseLookup & { body: PurchaseBody };

async function getProductOnSale(transaction: Transaction, body: PurchaseBody): Promise<Product> {
  const [product] = await transaction
    .select()
    .from(products)
    .where(eq(products.id, body.productId));
  if (!product?.isOnSale)
    throw new ApiError(404, 'product_not_found', `No product on sale has id="${body.productId}"`);
  const totalCents = product.priceCents * body.quantity;
  if ((body.expectedTotalCents ?? totalCents) !== totalCents) {
    const detail = `expectedTotalCents=${body.expectedTotalCents} differs from totalCents=${totalCents}`;
    throw new ApiError(409, 'price_changed', detail, { totalCents });
  }
  return product;
}

/** Returns the payments to execute (none for postpaid), or null for a replayed request. */
async function recordPurchase(
  context: AppContext,
  transaction: Transaction,
  request: PurchaseRequest,
): Promise<Payment[] | null> {
  const { userId, idempotencyKey, body } = request;
  const id = randomUUID();
  const now = context.clock.now();
  const keyClaim = { ...request, operation: OPERATION, resourceId: id };
  if (await claimIdempotencyKey(transaction, keyClaim, now)) return null;

  const { account, card } = await authorizeSpending(context, transaction, userId, body);
  const product = await getProductOnSale(transaction, body);
  if (!(await tryBindDevice(transaction, request, now))) throw createOtherDeviceError();

  const purchase = {
    id,
    userId,
    idempotencyKey,
    product,
    quantity: body.quantity,
    paymentId: null,
    createdAt: now,
  };
  if (!card) {
    await transaction.insert(purchases).values(purchase);
    await issueTickets(context, transaction, account, purchase);
    return [];
  }
  const amountCents = product.priceCents * body.quantity;
  const payment = buildPayment(
    card,
    { id: createGatewayId('pay'), purpose: 'tickets', amountCents },
    now,
  );
  await transaction.insert(payments).values(payment);
  await transaction.insert(purchases).values({ ...purchase, paymentId: payment.id });
  return [payment];
}

async function getPurchaseByKey(context: AppContext, lookup: PurchaseLookup): Promise<Purchase> {
  const id = await getIdempotentResourceId(context.database, lookup, OPERATION);
  const purchase = getOnlyRow(await listPurchases(context.database, eq(purchases.id, id)));
  if (purchase.state !== 'succeeded') return { ...purchase, tickets: [] };
  return { ...purchase, tickets: await listTickets(context, lookup, eq(tickets.purchaseId, id)) };
}

export async function lookUpPurchase(
  context: AppContext,
  lookup: PurchaseLookup,
): Promise<Purchase> {
  await reconcilePayments(context, lookup.userId);
  return getPurchaseByKey(context, lookup);
}

export async function purchaseTickets(
  context: AppContext,
  request: PurchaseRequest,
): Promise<Purchase> {
  const batch = await context.database.transaction((transaction) =>
    recordPurchase(context, transaction, request),
  );
  if (!batch) return lookUpPurchase(context, request);
  await executePayments(context, batch);
  return getPurchaseByKey(context, request);
}

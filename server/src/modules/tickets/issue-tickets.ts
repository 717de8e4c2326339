import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/client.ts';
import { purchases, tickets } from '../../db/schema/tickets.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount, type BillingAccount } from '../payments/billing-account.ts';
import type { Payment } from '../payments/payment.ts';
import { writeLine } from '../statements/write-line.ts';

/** Writes the statement line and the tickets of a purchase, at most once. */
export async function issueTickets(
  context: AppContext,
  transaction: Transaction,
  account: BillingAccount,
  purchase: typeof purchases.$inferSelect,
): Promise<void> {
  const { product, quantity, paymentId } = purchase;
  const prefix = quantity > 1 ? `${quantity} × ` : '';
  const line = await writeLine(context, transaction, account, {
    sourceId: purchase.id,
    kind: 'fare',
    service: 'ticket',
    description: { en: prefix + product.name.en, fr: prefix + product.name.fr },
    amountCents: product.priceCents * quantity,
    vatPercent: product.vatPercent,
    settlement: paymentId ? 'settled' : 'unsettled',
    paymentId,
  });
  if (!line) return;

  await transaction.insert(tickets).values(
    Array.from({ length: quantity }, () => ({
      userId: account.userId,
      purchaseId: purchase.id,
      lineId: line.id,
      secret: randomBytes(32).toString('base64url'),
      tripsLeft: product.trips,
    })),
  );
}

export async function issuePaidTickets(
  context: AppContext,
  transaction: Transaction,
  payment: Payment,
): Promise<void> {
  const account = await lockBillingAccount(transaction, payment.userId);
  const purchase = getOnlyRow(
    await transaction.select().from(purchases).where(eq(purchases.paymentId, payment.id)),
  );
  await issueTickets(context, transaction, account, purchase);
}

import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { cardSetups, paymentMethods, payments } from '../../db/schema/payments.ts';
import { statementLines } from '../../db/schema/statements.ts';
import { fareCapDays, ticketDevices, tickets } from '../../db/schema/tickets.ts';
import type { AppContext } from '../context.ts';
import { assertNoUnbilledSession } from '../sessions/session-records.ts';
import { refundUnusedTrips } from '../tickets/refund-tickets.ts';
import {
  assertNoPendingPayment,
  createBalanceDueError,
  getBalance,
  lockBillingAccount,
  updateBillingAccount,
} from './billing-account.ts';

/** The services whose rides are described by their destination. */
const ANONYMOUS_RIDES = [
  { service: 'taxi', ride: { en: 'Taxi', fr: 'Taxi' } },
  { service: 'carpool', ride: { en: 'Carpool', fr: 'Covoiturage' } },
] as const;

/** A destination can be a home address, so it is the one part of a line that is not kept. */
async function eraseDestinations(transaction: Transaction, userId: string): Promise<void> {
  for (const { service, ride } of ANONYMOUS_RIDES) {
    const isRideLine = and(eq(statementLines.userId, userId), eq(statementLines.service, service));
    await transaction
      .update(statementLines)
      .set({ description: ride })
      .where(and(isRideLine, eq(statementLines.kind, 'fare')));
    await transaction
      .update(statementLines)
      .set({ note: ride })
      .where(and(isRideLine, ne(statementLines.kind, 'fare')));
  }
}

async function erasePersonalData(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await updateBillingAccount(transaction, userId, {
    defaultPaymentMethodId: null,
    postpaidConsentAt: null,
  });
  await transaction
    .update(paymentMethods)
    .set({ removedAt: now })
    .where(eq(paymentMethods.userId, userId));
  await transaction
    .update(payments)
    .set({ cardToken: '', card: { brand: '', last4: '' } })
    .where(eq(payments.userId, userId));
  await eraseDestinations(transaction, userId);
  for (const table of [cardSetups, tickets, fareCapDays, ticketDevices]) {
    await transaction.delete(table).where(eq(table.userId, userId));
  }
}

/**
 * The billing part of account deletion. Statements are kept. A refusal must roll `transaction`
 * back, because unused trips are credited before the balance is checked.
 */
export async function closeBillingAccount(
  context: AppContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await lockBillingAccount(transaction, userId);
  await assertNoUnbilledSession(transaction, userId);
  await assertNoPendingPayment(transaction, userId);

  const { balanceCents } = await getBalance(transaction, userId);
  await refundUnusedTrips(context, transaction, userId);
  const remaining = await getBalance(transaction, userId);
  if (remaining.balanceCents > 0) throw createBalanceDueError(balanceCents);
  await erasePersonalData(transaction, userId, context.clock.now());
}

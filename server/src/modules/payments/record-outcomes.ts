import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { statementLines } from '../../db/schema/statements.ts';
import type { ChargeOutcome, DeclineReason } from '../../gateways/payment-gateway.ts';
import type { AppContext } from '../context.ts';
import { issuePaidTickets } from '../tickets/issue-tickets.ts';
import { lockBillingAccount, lockBillingAccounts } from './billing-account.ts';
import { isLineDue } from './claim-lines.ts';
import { markLinesOverdue } from './overdue-lines.ts';
import type { Payment } from './payment.ts';
import { updateSettlement } from './update-settlement.ts';

export interface PaymentResult {
  payment: Payment;
  outcome: ChargeOutcome;
}

/** Another process may have recorded the same outcome first, so each update requires `pending`. */
function matchPendingPayments(batch: Payment[]): SQL | undefined {
  return and(
    inArray(
      payments.id,
      batch.map((payment) => payment.id),
    ),
    eq(payments.state, 'pending'),
  );
}

function matchClaimedLines(batch: Payment[]): SQL | undefined {
  return and(
    inArray(
      statementLines.userId,
      batch.map((payment) => payment.userId),
    ),
    inArray(
      statementLines.paymentId,
      batch.map((payment) => payment.id),
    ),
    eq(statementLines.settlement, 'charging'),
  );
}

async function recordSuccesses(
  context: AppContext,
  transaction: Transaction,
  batch: Payment[],
): Promise<void> {
  const recorded = await transaction
    .update(payments)
    .set({ state: 'succeeded', resolvedAt: context.clock.now() })
    .where(matchPendingPayments(batch))
    .returning();
  await transaction
    .update(statementLines)
    .set({ settlement: 'settled', isOverdue: false })
    .where(matchClaimedLines(recorded));
  for (const payment of recorded) {
    if (payment.purpose === 'tickets') await issuePaidTickets(context, transaction, payment);
  }
}

async function recordDecline(
  context: AppContext,
  transaction: Transaction,
  payment: Payment,
  declineReason: DeclineReason,
): Promise<void> {
  await transaction
    .update(payments)
    .set({ state: 'declined', declineReason, resolvedAt: context.clock.now() })
    .where(matchPendingPayments([payment]));
  const releasedLines = await transaction
    .update(statementLines)
    .set({ settlement: 'unsettled', paymentId: null })
    .where(matchClaimedLines([payment]))
    .returning();
  const account = await lockBillingAccount(transaction, payment.userId);
  const dueLines = releasedLines.filter(
    (line) => payment.purpose === 'session' || isLineDue(line, account),
  );
  await markLinesOverdue(
    context,
    transaction,
    account,
    dueLines.map((line) => line.id),
  );
}

/** Records each known outcome and everything that follows from it in one transaction. */
export async function recordOutcomes(context: AppContext, results: PaymentResult[]): Promise<void> {
  const resolved = results.filter(({ outcome }) => outcome.state !== 'pending');
  if (resolved.length === 0) return;
  const succeeded = resolved.filter(({ outcome }) => outcome.state === 'succeeded');
  const withClaimedLines = resolved.filter(({ payment }) => payment.purpose !== 'tickets');

  await context.database.transaction(async (transaction) => {
    await lockBillingAccounts(
      transaction,
      resolved.map(({ payment }) => payment.userId),
    );
    await recordSuccesses(
      context,
      transaction,
      succeeded.map(({ payment }) => payment),
    );
    for (const { payment, outcome } of resolved) {
      if (outcome.state === 'declined')
        await recordDecline(context, transaction, payment, outcome.reason);
    }
    if (withClaimedLines.length === 0) return;
    await updateSettlement(
      context,
      transaction,
      withClaimedLines.map(({ payment }) => payment.userId),
    );
  });
}

import { and, eq, inArray, lte } from 'drizzle-orm';
import { billingAccounts } from '../../db/schema/payments.ts';
import type { AppContext } from '../context.ts';
import { updateBillingAccount } from './billing-account.ts';
import { claimLines, isLineDue } from './claim-lines.ts';
import { executePayments } from './execute-payments.ts';
import { BATCH_SIZE, type Payment } from './payment.ts';

/** Returns null when no retry is due. */
function claimRetryBatch(context: AppContext, userId?: string): Promise<Payment[] | null> {
  return context.database.transaction(async (transaction) => {
    const accounts = await transaction
      .select()
      .from(billingAccounts)
      .where(
        and(
          lte(billingAccounts.nextRetryAt, context.clock.now()),
          userId ? eq(billingAccounts.userId, userId) : undefined,
        ),
      )
      .orderBy(billingAccounts.userId)
      .limit(BATCH_SIZE)
      .for('update');
    if (accounts.length === 0) return null;
    const userIds = accounts.map((account) => account.userId);
    await transaction
      .update(billingAccounts)
      .set({ nextRetryAt: null })
      .where(inArray(billingAccounts.userId, userIds));
    return claimLines(context, transaction, accounts, {
      purpose: 'statement',
      shouldClaim: isLineDue,
    });
  });
}

/** Charges the default card of each account whose retry is due. */
export async function runDueRetries(context: AppContext, userId?: string): Promise<void> {
  for (;;) {
    const batch = await claimRetryBatch(context, userId);
    if (!batch) return;
    await executePayments(context, batch);
  }
}

export async function retryOverdueLines(context: AppContext, userId: string): Promise<void> {
  await updateBillingAccount(context.database, userId, { nextRetryAt: context.clock.now() });
  await runDueRetries(context, userId);
}

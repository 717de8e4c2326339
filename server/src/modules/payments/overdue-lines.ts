import { addDays } from 'date-fns/addDays';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { statementLines } from '../../db/schema/statements.ts';
import type { AppContext } from '../context.ts';
import { enqueueUserPush, type PushMessage } from '../notifications/push-queue.ts';
import { updateBillingAccount, type BillingAccount } from './billing-account.ts';

const RETRY_DELAYS_DAYS = [1, 2, 4, 7];

const DECLINE_PUSH: PushMessage = {
  title: { en: 'Payment declined', fr: 'Paiement refusé' },
  body: {
    en: 'Pay now or add another card to buy and book again. Your tickets still work.',
    fr: 'Payez maintenant ou ajoutez une autre carte pour acheter et réserver à nouveau. Vos titres restent valables.',
  },
  data: { billing: 'declined' },
};

/** Blocks the purchases of the locked `account` and schedules the next automatic retry. */
export async function markLinesOverdue(
  context: AppContext,
  transaction: Transaction,
  account: BillingAccount,
  lineIds: string[],
): Promise<void> {
  if (lineIds.length === 0) return;
  await transaction
    .update(statementLines)
    .set({ isOverdue: true })
    .where(sql`${statementLines.id} = any(${sql.param(lineIds)})`);
  if (account.nextRetryAt) return;

  const delayDays = RETRY_DELAYS_DAYS[account.declineCount];
  await updateBillingAccount(transaction, account.userId, {
    declineCount: account.declineCount + 1,
    nextRetryAt: delayDays ? addDays(context.clock.now(), delayDays) : null,
  });
  if (account.declineCount === 0)
    await enqueueUserPush(context, transaction, account.userId, DECLINE_PUSH);
}

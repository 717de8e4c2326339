import type { Transaction } from '../../db/client.ts';
import { enqueueJob } from '../../db/job-queue.ts';
import type { LocalizedText } from '../../db/schema/users.ts';
import type { CHARGE_KINDS } from '../../db/schema/statements.ts';
import type { AppContext } from '../context.ts';
import { findTariff } from '../fares/fare-table.ts';
import { writeLine, type StatementLine } from '../statements/write-line.ts';
import { lockBillingAccount } from './billing-account.ts';
import { claimLines } from './claim-lines.ts';
import { releaseLeases } from './execute-payments.ts';
import { userReconciliationQueue } from './queues.ts';

interface SessionCharge {
  userId: string;
  sessionId: string;
  kind: (typeof CHARGE_KINDS)[number];
  service: Exclude<StatementLine['service'], 'ticket'>;
  /** Zero or positive, VAT included. */
  amountCents: number;
  description: LocalizedText;
  note?: LocalizedText;
  /** The card that `authorizeSpending` returned, or null to bill the statement. */
  paymentMethodId: string | null;
}

/**
 * Writes a mobility session's line, and enqueues its card charge for after the commit. Returns null
 * when the session already has a line of that `kind`.
 */
export async function billSession(
  context: AppContext,
  transaction: Transaction,
  charge: SessionCharge,
): Promise<StatementLine | null> {
  const { userId, sessionId, paymentMethodId, ...fields } = charge;
  const account = await lockBillingAccount(transaction, userId);
  const line = await writeLine(context, transaction, account, {
    ...fields,
    sourceId: sessionId,
    // A carpool has no tariff: sharing costs between individuals carries no VAT.
    vatPercent: findTariff(context.fares.getTable(), charge.service)?.vatPercent ?? 0,
    settlement: charge.amountCents === 0 ? 'settled' : 'unsettled',
  });
  if (line?.settlement !== 'unsettled' || !paymentMethodId) return line;

  const claimed = await claimLines(context, transaction, [account], {
    purpose: 'session',
    paymentMethodId,
    shouldClaim: (candidate) => candidate.id === line.id,
  });
  await releaseLeases(transaction, claimed, context.clock.now());
  await enqueueJob(context.jobQueue, transaction, userReconciliationQueue, { userId });
  return line;
}

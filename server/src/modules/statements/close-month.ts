import { addHours } from 'date-fns/addHours';
import { and, eq, gt, inArray, lte, min, sql } from 'drizzle-orm';
import pMap from 'p-map';
import type { Queryable, Transaction } from '../../db/client.ts';
import { enqueueJob } from '../../db/job-queue.ts';
import { billingAccounts } from '../../db/schema/payments.ts';
import { OUTSTANDING_SETTLEMENTS, statementLines, statements } from '../../db/schema/statements.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccounts, type BillingAccount } from '../payments/billing-account.ts';
import { claimLines, isLineDue } from '../payments/claim-lines.ts';
import { executePayments } from '../payments/execute-payments.ts';
import { BATCH_SIZE, type Payment } from '../payments/payment.ts';
import { updateStatementStates } from '../payments/update-settlement.ts';
import { getMonth } from './months.ts';
import { monthCloseQueue, statementEmailQueue } from './queues.ts';

// The email states the payment's outcome, so it is delayed by at most this long while that is unknown.
const MAX_EMAIL_DELAY_HOURS = 6;
/** PostgreSQL works on one batch while the gateway charges another. Each uses one connection. */
const BATCH_CONCURRENCY = 3;

/** Returns the accounts whose statement this transaction closed; another instance closed the rest. */
async function closeStatements(
  transaction: Transaction,
  userIds: string[],
  month: string,
  now: Date,
): Promise<BillingAccount[]> {
  await lockBillingAccounts(transaction, userIds);
  const outstandingCents = transaction
    .select({ totalCents: sql`coalesce(sum(${statementLines.amountCents}), 0)` })
    .from(statementLines)
    .where(
      and(
        eq(statementLines.userId, statements.userId),
        eq(statementLines.month, month),
        inArray(statementLines.settlement, OUTSTANDING_SETTLEMENTS),
      ),
    );
  const closed = await transaction
    .update(statements)
    .set({
      state: 'closed',
      closedAt: now,
      billedCents: sql`${outstandingCents}`,
      emailDueAt: addHours(now, MAX_EMAIL_DELAY_HOURS),
    })
    .where(
      and(
        inArray(statements.userId, userIds),
        eq(statements.month, month),
        eq(statements.state, 'open'),
      ),
    )
    .returning({ userId: statements.userId });
  return transaction
    .update(billingAccounts)
    .set({ lastClosedMonth: sql`greatest(${billingAccounts.lastClosedMonth}, ${month})` })
    .where(
      inArray(
        billingAccounts.userId,
        closed.map((statement) => statement.userId),
      ),
    )
    .returning();
}

/** Closes one batch of statements and claims their lines. */
function closeBatch(context: AppContext, month: string, userIds: string[]): Promise<Payment[]> {
  return context.database.transaction(async (transaction) => {
    const accounts = await closeStatements(transaction, userIds, month, context.clock.now());
    const claimed = await claimLines(context, transaction, accounts, {
      purpose: 'statement',
      shouldClaim: isLineDue,
    });
    await updateStatementStates(transaction, userIds, context.clock.now());
    return claimed;
  });
}

/** Yields the IDs of the users whose statement is open, one batch at a time. */
async function* readOpenBatches(queryable: Queryable, month: string): AsyncGenerator<string[]> {
  // The cursor keeps each batch from scanning past the statements that are already closed.
  let afterId: string | undefined;
  for (;;) {
    const batch = await queryable
      .select({ id: statements.id, userId: statements.userId })
      .from(statements)
      .where(
        and(
          eq(statements.state, 'open'),
          eq(statements.month, month),
          afterId ? gt(statements.id, afterId) : undefined,
        ),
      )
      .orderBy(statements.id)
      .limit(BATCH_SIZE);
    if (batch.length === 0) return;
    yield batch.map((statement) => statement.userId);
    afterId = batch.at(-1)?.id;
  }
}

async function closeOpenStatements(context: AppContext, month: string): Promise<void> {
  await pMap(
    readOpenBatches(context.database, month),
    async (userIds) => executePayments(context, await closeBatch(context, month, userIds)),
    { concurrency: BATCH_CONCURRENCY },
  );
}

async function findOldestOpenMonth(
  queryable: Queryable,
  lastMonth: string,
): Promise<string | null> {
  const [row] = await queryable
    .select({ month: min(statements.month) })
    .from(statements)
    .where(and(eq(statements.state, 'open'), lte(statements.month, lastMonth)));
  return row?.month ?? null;
}

export function hasMonthEnded(
  context: Pick<AppContext, 'clock' | 'region'>,
  month: string,
): boolean {
  return month < getMonth(context.clock.now(), context.region.timeZone);
}

function assertMonthEnded(context: AppContext, month: string): void {
  if (!hasMonthEnded(context, month))
    throw new ApiError(409, 'month_not_ended', `month=${month} has not ended`);
}

/**
 * Closes and charges every open statement up to `lastMonth`, oldest month first. It is idempotent,
 * resumes after a crash, and can run on several instances at once.
 */
export async function closeMonth(context: AppContext, lastMonth: string): Promise<void> {
  assertMonthEnded(context, lastMonth);
  for (;;) {
    const month = await findOldestOpenMonth(context.database, lastMonth);
    if (!month) break;
    await closeOpenStatements(context, month);
  }
  await enqueueJob(context.jobQueue, context.database, statementEmailQueue, {});
}

export async function enqueueMonthClose(
  context: AppContext,
  queryable: Queryable,
  month: string,
): Promise<void> {
  assertMonthEnded(context, month);
  await enqueueJob(context.jobQueue, queryable, monthCloseQueue, { month });
}

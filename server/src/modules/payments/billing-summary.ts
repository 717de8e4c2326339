import { and, desc, eq, or } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { billingAccounts, payments } from '../../db/schema/payments.ts';
import { statements } from '../../db/schema/statements.ts';
import type { AppContext } from '../context.ts';
import { getCloseTime, getMonth } from '../statements/months.ts';
import { listStatementSummaries } from '../statements/statement-list.ts';
import { getBalance } from './billing-account.ts';
import type { Payment } from './payment.ts';
import type { BillingSummary } from './schemas.ts';

async function findLastDeclinedPayment(
  queryable: Queryable,
  userId: string,
): Promise<Payment | null> {
  const [payment] = await queryable
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), eq(payments.state, 'declined')))
    .orderBy(desc(payments.createdAt))
    .limit(1);
  return payment ?? null;
}

export async function getBillingSummary(
  context: AppContext,
  userId: string,
): Promise<BillingSummary> {
  const { database, region } = context;
  const currentMonth = getMonth(context.clock.now(), region.timeZone);
  const balance = await getBalance(database, userId);
  const [account] = await database
    .select()
    .from(billingAccounts)
    .where(eq(billingAccounts.userId, userId));
  const summaries = await listStatementSummaries(
    database,
    userId,
    or(eq(statements.month, currentMonth), eq(statements.state, 'failed')),
  );
  return {
    ...balance,
    creditLimitCents: context.config.CREDIT_LIMIT_CENTS,
    lastDeclinedPayment: balance.isBlocked ? await findLastDeclinedPayment(database, userId) : null,
    nextRetryAt: account?.nextRetryAt ?? null,
    failedStatements: summaries.filter((statement) => statement.state === 'failed'),
    currentMonth,
    currentStatement: summaries.find((statement) => statement.month === currentMonth) ?? null,
    nextCloseAt: getCloseTime(currentMonth, region.timeZone),
  };
}

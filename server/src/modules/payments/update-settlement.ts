import { and, eq, gt, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { compact } from 'es-toolkit';
import type { Transaction } from '../../db/client.ts';
import { billingAccounts, payments } from '../../db/schema/payments.ts';
import { statementLines, statements } from '../../db/schema/statements.ts';
import type { AppContext } from '../context.ts';
import { insertRefunds } from './refunds.ts';

function matchUnsettledLines(userIds: string[]): SQL | undefined {
  return and(inArray(statementLines.userId, userIds), eq(statementLines.settlement, 'unsettled'));
}

/** A charge that its credits cancel in full needs no payment. */
async function settleOffsetLines(transaction: Transaction, userIds: string[]): Promise<void> {
  const chargeLineId = sql`coalesce(${statementLines.creditedLineId}, ${statementLines.id})`;
  const offsetChargeLineIds = transaction
    .select({ chargeLineId })
    .from(statementLines)
    .where(matchUnsettledLines(userIds))
    .groupBy(chargeLineId)
    .having(sql`sum(${statementLines.amountCents}) = 0`);
  await transaction
    .update(statementLines)
    .set({ settlement: 'settled', isOverdue: false })
    .where(and(matchUnsettledLines(userIds), inArray(chargeLineId, offsetChargeLineIds)));
}

/** A credit of a settled charge is refunded against the payment that settled the charge. */
async function startRefunds(
  context: AppContext,
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  // The close makes the table statistics stale. Without explicit charge line IDs, the query planner
  // then joins by scanning every settled line.
  const isUnsettledCredit = and(matchUnsettledLines(userIds), lt(statementLines.amountCents, 0));
  const candidates = await transaction
    .select({ chargeLineId: statementLines.creditedLineId })
    .from(statementLines)
    .where(isUnsettledCredit);
  const chargeLineIds = compact(candidates.map((credit) => credit.chargeLineId));
  if (chargeLineIds.length === 0) return;

  const chargeLines = alias(statementLines, 'charge_lines');
  const credits = await transaction
    .select({
      userId: statementLines.userId,
      lineId: statementLines.id,
      amountCents: sql<number>`-${statementLines.amountCents}`,
      paymentId: payments.id,
    })
    .from(statementLines)
    .innerJoin(chargeLines, eq(chargeLines.id, statementLines.creditedLineId))
    .innerJoin(payments, eq(payments.id, chargeLines.paymentId))
    .where(
      and(
        isUnsettledCredit,
        inArray(chargeLines.id, chargeLineIds),
        eq(chargeLines.settlement, 'settled'),
      ),
    );
  if (credits.length === 0) return;

  await transaction
    .update(statementLines)
    .set({ settlement: 'refunding' })
    .where(
      inArray(
        statementLines.id,
        credits.map((credit) => credit.lineId),
      ),
    );
  await insertRefunds(context, transaction, credits);
}

/**
 * Whether any unpaid charge in `scope` meets `predicate`; null when there is none. Unlike EXISTS,
 * an aggregate never becomes a join, whose plan would depend on the stale statistics.
 */
function testUnpaidCharges(
  transaction: Transaction,
  scope: SQL | undefined,
  predicate: SQL | undefined,
): SQL {
  const query = transaction
    .select({ isMet: sql`bool_or(${predicate})` })
    .from(statementLines)
    .where(
      and(scope, ne(statementLines.settlement, 'settled'), isNull(statementLines.creditedLineId)),
    );
  return sql`${query}`;
}

export async function updateStatementStates(
  transaction: Transaction,
  userIds: string[],
  now: Date,
): Promise<void> {
  const isOwned = inArray(statements.userId, userIds);
  const isOnStatement = and(
    eq(statementLines.userId, statements.userId),
    eq(statementLines.month, statements.month),
  );
  const hasDeclinedCharge = testUnpaidCharges(
    transaction,
    isOnStatement,
    and(eq(statementLines.isOverdue, true), eq(statementLines.settlement, 'unsettled')),
  );
  const isFullyPaid = isNull(hasDeclinedCharge);
  await transaction
    .update(statements)
    .set({
      state: 'paid',
      paidAt: now,
      emailDueAt: sql`case when ${statements.emailDueAt} is not null then ${now}::timestamptz end`,
    })
    .where(and(isOwned, inArray(statements.state, ['closed', 'failed']), isFullyPaid));
  await transaction
    .update(statements)
    .set({ state: 'failed', emailDueAt: now })
    .where(and(isOwned, eq(statements.state, 'closed'), hasDeclinedCharge));
}

async function cancelObsoleteRetries(transaction: Transaction, userIds: string[]): Promise<void> {
  const hasOverdueCharge = testUnpaidCharges(
    transaction,
    eq(statementLines.userId, billingAccounts.userId),
    eq(statementLines.isOverdue, true),
  );
  await transaction
    .update(billingAccounts)
    .set({ declineCount: 0, nextRetryAt: null })
    .where(
      and(
        inArray(billingAccounts.userId, userIds),
        gt(billingAccounts.declineCount, 0),
        sql`${hasOverdueCharge} is not true`,
      ),
    );
}

/** Applies the consequences of a new credit or a payment outcome to the locked accounts. */
export async function updateSettlement(
  context: AppContext,
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await settleOffsetLines(transaction, userIds);
  await startRefunds(context, transaction, userIds);
  await updateStatementStates(transaction, userIds, context.clock.now());
  await cancelObsoleteRetries(transaction, userIds);
}

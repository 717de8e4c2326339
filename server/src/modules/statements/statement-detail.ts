import { and, desc, eq, inArray } from 'drizzle-orm';
import { compact, groupBy, sortBy, sumBy, uniq } from 'es-toolkit';
import type { Queryable } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { OUTSTANDING_SETTLEMENTS, statementLines, statements } from '../../db/schema/statements.ts';
import { ApiError } from '../../http/problem.ts';
import type { Payment } from '../payments/payment.ts';
import type { StatementDetail } from './schemas.ts';
import { getServiceTotals } from './statement-list.ts';
import type { StatementLine } from './write-line.ts';

function sumLines(lines: StatementLine[]): { totalCents: number; vatCents: number } {
  return {
    totalCents: sumBy(lines, (line) => line.amountCents),
    vatCents: sumBy(lines, (line) => line.vatCents),
  };
}

function getVatTotals(lines: StatementLine[]): StatementDetail['vatTotals'] {
  const groups = Object.entries(groupBy(lines, (line) => line.vatPercent));
  return sortBy(
    groups.map(([rate, rateLines]) => ({ vatPercent: Number(rate), ...sumLines(rateLines) })),
    ['vatPercent'],
  );
}

async function findLastPayment(
  queryable: Queryable,
  lines: StatementLine[],
): Promise<Payment | undefined> {
  const paymentIds = uniq(compact(lines.map((line) => line.paymentId)));
  const [payment] = await queryable
    .select()
    .from(payments)
    .where(and(inArray(payments.id, paymentIds), eq(payments.state, 'succeeded')))
    .orderBy(desc(payments.createdAt))
    .limit(1);
  return payment;
}

export async function getStatementDetail(
  queryable: Queryable,
  userId: string,
  id: string,
): Promise<StatementDetail> {
  const [statement] = await queryable
    .select()
    .from(statements)
    .where(and(eq(statements.id, id), eq(statements.userId, userId)));
  if (!statement) throw new ApiError(404, 'statement_not_found', `No statement has id="${id}"`);
  const lines = await queryable
    .select()
    .from(statementLines)
    .where(and(eq(statementLines.userId, userId), eq(statementLines.month, statement.month)))
    .orderBy(statementLines.sequence);

  // An open statement can gain a line between the two queries, so its totals come from `lines`.
  const totals = statement.state === 'open' ? sumLines(lines) : statement;
  const billedCents =
    statement.billedCents ??
    sumLines(lines.filter((line) => OUTSTANDING_SETTLEMENTS.includes(line.settlement))).totalCents;
  const payment = await findLastPayment(queryable, lines);
  const isPaidAfterClose =
    payment?.resolvedAt && statement.closedAt && payment.resolvedAt >= statement.closedAt;
  return {
    ...statement,
    totalCents: totals.totalCents,
    vatCents: totals.vatCents,
    billedCents,
    alreadyPaidCents: totals.totalCents - billedCents,
    card: payment?.card ?? null,
    chargedCents: isPaidAfterClose ? payment.amountCents : null,
    services: getServiceTotals(lines),
    vatTotals: getVatTotals(lines),
    lines,
  };
}

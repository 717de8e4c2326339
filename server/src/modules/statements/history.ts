import { and, desc, eq, lt } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { statementLines, statements } from '../../db/schema/statements.ts';
import { tickets, validations } from '../../db/schema/tickets.ts';
import { ApiError } from '../../http/problem.ts';
import type { HistoryPage, HistoryQuery, Receipt } from './schemas.ts';

export async function listHistory(
  queryable: Queryable,
  userId: string,
  { cursor, limit }: HistoryQuery,
): Promise<HistoryPage> {
  const rows = await queryable
    .select()
    .from(statementLines)
    .where(
      and(
        eq(statementLines.userId, userId),
        cursor ? lt(statementLines.sequence, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(statementLines.sequence))
    .limit(limit + 1);
  const lines = rows.slice(0, limit);
  return { lines, nextCursor: rows.length > limit ? String(lines.at(-1)?.sequence) : null };
}

function listPurchaseTrips(queryable: Queryable, purchaseId: string): Promise<Receipt['trips']> {
  const { ticketId, validatedAt, expiresAt } = validations;
  return queryable
    .select({ ticketId, validatedAt, expiresAt })
    .from(validations)
    .innerJoin(tickets, eq(tickets.id, ticketId))
    .where(eq(tickets.purchaseId, purchaseId))
    .orderBy(validatedAt);
}

export async function getReceipt(
  queryable: Queryable,
  userId: string,
  lineId: string,
): Promise<Receipt> {
  const [row] = await queryable
    .select({
      line: statementLines,
      statementId: statements.id,
      card: payments.card,
      paidAt: payments.resolvedAt,
    })
    .from(statementLines)
    .innerJoin(
      statements,
      and(eq(statements.userId, userId), eq(statements.month, statementLines.month)),
    )
    .leftJoin(
      payments,
      and(eq(payments.id, statementLines.paymentId), eq(payments.state, 'succeeded')),
    )
    .where(and(eq(statementLines.id, lineId), eq(statementLines.userId, userId)));
  if (!row)
    throw new ApiError(404, 'statement_line_not_found', `No statement line has id="${lineId}"`);
  return {
    ...row,
    paidAt: row.line.creditedLineId ? null : row.paidAt,
    credits: await queryable
      .select()
      .from(statementLines)
      .where(eq(statementLines.creditedLineId, lineId))
      .orderBy(statementLines.sequence),
    trips: await listPurchaseTrips(queryable, row.line.sourceId),
  };
}

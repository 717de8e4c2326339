import { and, desc, eq, inArray, lt, sum, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Queryable } from '../../db/client.ts';
import { BILLED_SERVICES, statementLines, statements } from '../../db/schema/statements.ts';
import type { ServiceTotal, StatementPage, StatementSummary } from './schemas.ts';
import type { StatementLine } from './write-line.ts';

const PAGE_SIZE = 24;

export function getServiceTotals(
  lines: Pick<StatementLine, 'service' | 'amountCents'>[],
): ServiceTotal[] {
  return BILLED_SERVICES.flatMap((service) => {
    const serviceLines = lines.filter((line) => line.service === service);
    return serviceLines.length > 0
      ? [{ service, totalCents: sumBy(serviceLines, (line) => line.amountCents) }]
      : [];
  });
}

/** Newest first, and at most one more than a page. */
export async function listStatementSummaries(
  queryable: Queryable,
  userId: string,
  condition?: SQL,
): Promise<StatementSummary[]> {
  const rows = await queryable
    .select()
    .from(statements)
    .where(and(eq(statements.userId, userId), condition))
    .orderBy(desc(statements.month))
    .limit(PAGE_SIZE + 1);
  const { month, service, amountCents } = statementLines;
  const subtotals = await queryable
    .select({ month, service, amountCents: sum(amountCents).mapWith(Number) })
    .from(statementLines)
    .where(
      and(
        eq(statementLines.userId, userId),
        inArray(
          month,
          rows.map((row) => row.month),
        ),
      ),
    )
    .groupBy(month, service);
  return rows.map((row) => ({
    ...row,
    services: getServiceTotals(subtotals.filter((subtotal) => subtotal.month === row.month)),
  }));
}

export async function listStatements(
  queryable: Queryable,
  userId: string,
  cursor?: string,
): Promise<StatementPage> {
  const summaries = await listStatementSummaries(
    queryable,
    userId,
    cursor ? lt(statements.month, cursor) : undefined,
  );
  const page = summaries.slice(0, PAGE_SIZE);
  return {
    statements: page,
    nextCursor: summaries.length > PAGE_SIZE ? (page.at(-1)?.month ?? null) : null,
  };
}

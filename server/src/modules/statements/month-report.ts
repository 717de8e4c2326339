import { and, count, eq, getTableColumns, gt, sum, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { billingAccounts } from '../../db/schema/payments.ts';
import { statements } from '../../db/schema/statements.ts';
import { users } from '../../db/schema/users.ts';

type Statement = typeof statements.$inferSelect;

export interface StateTotals {
  state: Statement['state'];
  statementCount: number;
  totalCents: number;
  vatCents: number;
  billedCents: number | null;
}

/** `email` and `displayName` are null for a deleted account. */
export type AddressedStatement = Statement & {
  email: string | null;
  displayName: string | null;
  nextRetryAt: Date | null;
};

export function getMonthTotals(queryable: Queryable, month: string): Promise<StateTotals[]> {
  return queryable
    .select({
      state: statements.state,
      statementCount: count(),
      totalCents: sum(statements.totalCents).mapWith(Number),
      vatCents: sum(statements.vatCents).mapWith(Number),
      billedCents: sum(statements.billedCents).mapWith(Number),
    })
    .from(statements)
    .where(eq(statements.month, month))
    .groupBy(statements.state);
}

/** One page in ID order. */
export function listAddressedStatements(
  queryable: Queryable,
  condition: SQL,
  page: { limit: number; afterId?: string },
): Promise<AddressedStatement[]> {
  return queryable
    .select({
      ...getTableColumns(statements),
      email: users.email,
      displayName: users.displayName,
      nextRetryAt: billingAccounts.nextRetryAt,
    })
    .from(statements)
    .leftJoin(users, eq(users.id, statements.userId))
    .leftJoin(billingAccounts, eq(billingAccounts.userId, statements.userId))
    .where(and(condition, page.afterId ? gt(statements.id, page.afterId) : undefined))
    .orderBy(statements.id)
    .limit(page.limit);
}

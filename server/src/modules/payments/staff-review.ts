import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, getTableColumns, lt } from 'drizzle-orm';
import { payments } from '../../db/schema/payments.ts';
import { refunds, statements } from '../../db/schema/statements.ts';
import { users } from '../../db/schema/users.ts';
import type { AppContext } from '../context.ts';
import { listAddressedStatements, type AddressedStatement } from '../statements/month-report.ts';
import type { Payment } from './payment.ts';
import type { Refund } from './refunds.ts';

const PAGE_SIZE = 50;
const UNRESOLVED_AFTER_MINUTES = 10;

export interface PaymentReview {
  failedStatements: AddressedStatement[];
  /** The `afterStatementId` of the next page of `failedStatements`. */
  nextCursor?: string;
  /** The oldest ones. */
  failedRefunds: (Refund & { email: string | null })[];
  /** The oldest ones. */
  unresolvedPayments: (Payment & { email: string | null })[];
  counts: Record<'failedStatements' | 'failedRefunds' | 'unresolvedPayments', number>;
}

/** Lists what automatic retries and reconciliation have not resolved. */
export async function getPaymentReview(
  { database, clock }: AppContext,
  afterStatementId?: string,
): Promise<PaymentReview> {
  const isFailedStatement = eq(statements.state, 'failed');
  const isFailedRefund = eq(refunds.state, 'failed');
  const isUnresolved = and(
    eq(payments.state, 'pending'),
    lt(payments.createdAt, subMinutes(clock.now(), UNRESOLVED_AFTER_MINUTES)),
  );
  const failedStatements = await listAddressedStatements(database, isFailedStatement, {
    limit: PAGE_SIZE + 1,
    afterId: afterStatementId,
  });
  return {
    failedStatements: failedStatements.slice(0, PAGE_SIZE),
    nextCursor:
      failedStatements.length > PAGE_SIZE ? failedStatements[PAGE_SIZE - 1]?.id : undefined,
    failedRefunds: await database
      .select({ ...getTableColumns(refunds), email: users.email })
      .from(refunds)
      .leftJoin(users, eq(users.id, refunds.userId))
      .where(isFailedRefund)
      .orderBy(refunds.createdAt)
      .limit(PAGE_SIZE),
    unresolvedPayments: await database
      .select({ ...getTableColumns(payments), email: users.email })
      .from(payments)
      .leftJoin(users, eq(users.id, payments.userId))
      .where(isUnresolved)
      .orderBy(payments.createdAt)
      .limit(PAGE_SIZE),
    counts: {
      failedStatements: await database.$count(statements, isFailedStatement),
      failedRefunds: await database.$count(refunds, isFailedRefund),
      unresolvedPayments: await database.$count(payments, isUnresolved),
    },
  };
}

import { and, eq, inArray, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client.ts';
import { billingAccounts, payments } from '../../db/schema/payments.ts';
import { OUTSTANDING_SETTLEMENTS, statementLines } from '../../db/schema/statements.ts';
import { ApiError } from '../../http/problem.ts';

export type BillingAccount = typeof billingAccounts.$inferSelect;

interface BillingProfile {
  paymentMethodId: string | null;
  postpaidEnabled: boolean;
}

interface Balance {
  /** The net amount of the lines that are unsettled or being charged. */
  balanceCents: number;
  isBlocked: boolean;
  isPaymentInProgress: boolean;
}

/** Every transaction that changes a user's money or tickets takes this lock first. */
export async function lockBillingAccount(
  transaction: Transaction,
  userId: string,
): Promise<BillingAccount> {
  const [account] = await lockBillingAccounts(transaction, [userId]);
  if (account) return account;
  await transaction.insert(billingAccounts).values({ userId }).onConflictDoNothing();
  return getOnlyRow(await lockBillingAccounts(transaction, [userId]));
}

/** Locks in ID order, so that concurrent batches cannot deadlock. */
export function lockBillingAccounts(
  transaction: Transaction,
  userIds: string[],
): Promise<BillingAccount[]> {
  return transaction
    .select()
    .from(billingAccounts)
    .where(inArray(billingAccounts.userId, userIds))
    .orderBy(billingAccounts.userId)
    .for('update');
}

export async function updateBillingAccount(
  queryable: Queryable,
  userId: string,
  changes: Partial<BillingAccount>,
): Promise<void> {
  await queryable.update(billingAccounts).set(changes).where(eq(billingAccounts.userId, userId));
}

export async function getBillingProfile(
  queryable: Queryable,
  userId: string,
): Promise<BillingProfile> {
  const [account] = await queryable
    .select()
    .from(billingAccounts)
    .where(eq(billingAccounts.userId, userId));
  return {
    paymentMethodId: account?.defaultPaymentMethodId ?? null,
    postpaidEnabled: Boolean(account?.postpaidConsentAt),
  };
}

export async function getBalance(queryable: Queryable, userId: string): Promise<Balance> {
  const rows = await queryable
    .select({
      balanceCents: sql`coalesce(sum(${statementLines.amountCents}), 0)`.mapWith(Number),
      isBlocked: sql<boolean>`coalesce(bool_or(${statementLines.isOverdue}), false)`,
      isPaymentInProgress: sql<boolean>`coalesce(bool_or(${statementLines.settlement} = 'charging'), false)`,
    })
    .from(statementLines)
    .where(
      and(
        eq(statementLines.userId, userId),
        inArray(statementLines.settlement, OUTSTANDING_SETTLEMENTS),
      ),
    );
  return getOnlyRow(rows);
}

export function createBalanceDueError(balanceCents: number): ApiError {
  return new ApiError(409, 'balance_due', `The account has balanceCents=${balanceCents}`, {
    balanceCents,
  });
}

export async function assertNoPendingPayment(queryable: Queryable, userId: string): Promise<void> {
  const pendingCount = await queryable.$count(
    payments,
    and(eq(payments.userId, userId), eq(payments.state, 'pending')),
  );
  if (pendingCount > 0)
    throw new ApiError(409, 'payment_in_progress', 'The account has a pending payment');
}

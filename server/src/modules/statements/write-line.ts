import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { statementLines, statements } from '../../db/schema/statements.ts';
import type { AppContext } from '../context.ts';
import type { BillingAccount } from '../payments/billing-account.ts';
import { getMonth, shiftMonth } from './months.ts';

export type StatementLine = typeof statementLines.$inferSelect;
type NewLine = Omit<
  typeof statementLines.$inferInsert,
  'userId' | 'month' | 'vatCents' | 'createdAt'
>;

/** Rounds the magnitude, so that a full credit cancels the VAT of its charge exactly. */
function getIncludedVatCents({ amountCents, vatPercent }: NewLine): number {
  return (
    Math.sign(amountCents) * Math.round((Math.abs(amountCents) * vatPercent) / (100 + vatPercent))
  );
}

/** An instance whose clock lags behind the one that ran the close must not write to a closed month. */
function getOpenMonth({ lastClosedMonth }: BillingAccount, currentMonth: string): string {
  return lastClosedMonth && lastClosedMonth >= currentMonth
    ? shiftMonth(lastClosedMonth, 1)
    : currentMonth;
}

/**
 * Adds a line to the open statement of the locked `account`. Returns null when a line with the same
 * `sourceId` and `kind` exists.
 */
export async function writeLine(
  context: Pick<AppContext, 'clock' | 'region'>,
  transaction: Transaction,
  account: BillingAccount,
  fields: NewLine,
): Promise<StatementLine | null> {
  const { userId } = account;
  const createdAt = context.clock.now();
  const month = getOpenMonth(account, getMonth(createdAt, context.region.timeZone));
  const vatCents = getIncludedVatCents(fields);
  const [line] = await transaction
    .insert(statementLines)
    .values({ ...fields, userId, month, vatCents, createdAt })
    .onConflictDoNothing({ target: [statementLines.sourceId, statementLines.kind] })
    .returning();
  if (!line) return null;

  await transaction
    .insert(statements)
    .values({ userId, month, totalCents: line.amountCents, vatCents })
    .onConflictDoUpdate({
      target: [statements.userId, statements.month],
      set: {
        totalCents: sql`${statements.totalCents} + ${line.amountCents}`,
        vatCents: sql`${statements.vatCents} + ${vatCents}`,
      },
    });
  return line;
}

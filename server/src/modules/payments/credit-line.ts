import { eq, or, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client.ts';
import type { LocalizedText } from '../../db/schema/users.ts';
import { statementLines, type CREDIT_KINDS } from '../../db/schema/statements.ts';
import type { AppContext } from '../context.ts';
import { writeLine, type StatementLine } from '../statements/write-line.ts';
import { lockBillingAccount } from './billing-account.ts';
import { updateSettlement } from './update-settlement.ts';

interface Credit {
  lineId: string;
  /** The cause of the credit. One source yields at most one credit of each `kind`. */
  sourceId: string;
  kind: (typeof CREDIT_KINDS)[number];
  /** Positive. It is reduced to what earlier credits have left of the line. */
  amountCents: number;
  description: LocalizedText;
  /** Defaults to the description of the credited line. */
  note?: LocalizedText;
}

export async function getCreditableCents(queryable: Queryable, lineId: string): Promise<number> {
  const rows = await queryable
    .select({ totalCents: sql`sum(${statementLines.amountCents})`.mapWith(Number) })
    .from(statementLines)
    .where(or(eq(statementLines.id, lineId), eq(statementLines.creditedLineId, lineId)));
  return getOnlyRow(rows).totalCents;
}

/**
 * Writes a negative line that offsets an unsettled charge or is refunded against a settled one.
 * Returns null when the credit exists already or nothing is left to credit.
 */
export async function creditLine(
  context: AppContext,
  transaction: Transaction,
  credit: Credit,
): Promise<StatementLine | null> {
  const charge = getOnlyRow(
    await transaction.select().from(statementLines).where(eq(statementLines.id, credit.lineId)),
  );
  const account = await lockBillingAccount(transaction, charge.userId);
  const amountCents = Math.min(
    credit.amountCents,
    await getCreditableCents(transaction, charge.id),
  );
  if (amountCents <= 0) return null;

  const line = await writeLine(context, transaction, account, {
    sourceId: credit.sourceId,
    kind: credit.kind,
    service: charge.service,
    description: credit.description,
    note: credit.note ?? charge.description,
    amountCents: -amountCents,
    vatPercent: charge.vatPercent,
    creditedLineId: charge.id,
  });
  if (line) await updateSettlement(context, transaction, [charge.userId]);
  return line;
}

import { and, eq, inArray, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import type { Transaction } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { statementLines } from '../../db/schema/statements.ts';
import type { AppContext } from '../context.ts';
import { listCards, type Card } from '../payment-methods/cards.ts';
import type { StatementLine } from '../statements/write-line.ts';
import type { BillingAccount } from './billing-account.ts';
import { markLinesOverdue } from './overdue-lines.ts';
import { buildPayment, createGatewayId, type Payment } from './payment.ts';

type UnsettledLine = Pick<
  StatementLine,
  'id' | 'userId' | 'month' | 'amountCents' | 'creditedLineId' | 'isOverdue'
>;

interface ClaimOptions {
  purpose: Payment['purpose'];
  /** Selects charge lines. Their unsettled credit lines are claimed with them. */
  shouldClaim: (line: UnsettledLine, account: BillingAccount) => boolean;
  /** Falls back to the default card when omitted or removed. */
  paymentMethodId?: string;
  /** For a single account whose idempotency key already refers to the payment. */
  paymentId?: string;
}

interface Claim {
  payment: Payment;
  lineIds: string[];
}

export function isLineDue(
  line: Pick<StatementLine, 'month' | 'isOverdue'>,
  account: BillingAccount,
): boolean {
  return (
    line.isOverdue || (account.lastClosedMonth !== null && line.month <= account.lastClosedMonth)
  );
}

function listUnsettledLines(transaction: Transaction, userIds: string[]): Promise<UnsettledLine[]> {
  const { id, userId, month, amountCents, creditedLineId, isOverdue } = statementLines;
  return transaction
    .select({ id, userId, month, amountCents, creditedLineId, isOverdue })
    .from(statementLines)
    .where(and(inArray(userId, userIds), eq(statementLines.settlement, 'unsettled')));
}

function selectLines(
  lines: UnsettledLine[],
  account: BillingAccount,
  options: ClaimOptions,
): UnsettledLine[] {
  const selectedIds = new Set(
    lines.filter((line) => options.shouldClaim(line, account)).map((line) => line.id),
  );
  return lines.filter((line) => selectedIds.has(line.creditedLineId ?? line.id));
}

function selectCard(
  cards: Card[],
  account: BillingAccount,
  options: ClaimOptions,
): Card | undefined {
  return (
    cards.find((card) => card.id === options.paymentMethodId) ??
    cards.find((card) => card.id === account.defaultPaymentMethodId)
  );
}

async function insertClaims(transaction: Transaction, claims: Claim[]): Promise<void> {
  if (claims.length === 0) return;
  await transaction.insert(payments).values(claims.map((claim) => claim.payment));
  const lineIds = claims.flatMap((claim) => claim.lineIds);
  // A join with the claims would let PostgreSQL scan every line for each batch.
  const paymentIdsByUser = Object.fromEntries(
    claims.map(({ payment }) => [payment.userId, payment.id]),
  );
  await transaction
    .update(statementLines)
    .set({
      settlement: 'charging',
      paymentId: sql`${JSON.stringify(paymentIdsByUser)}::jsonb ->> ${statementLines.userId}::text`,
    })
    .where(
      and(
        inArray(statementLines.userId, Object.keys(paymentIdsByUser)),
        sql`${statementLines.id} = any(${sql.param(lineIds)})`,
      ),
    );
}

/**
 * Records one pending payment for each locked account that has lines to claim. A claimed line is
 * no longer `unsettled`, so no other payment can claim it.
 */
export async function claimLines(
  context: AppContext,
  transaction: Transaction,
  accounts: BillingAccount[],
  options: ClaimOptions,
): Promise<Payment[]> {
  const userIds = accounts.map((account) => account.userId);
  const linesByUser = groupBy(
    await listUnsettledLines(transaction, userIds),
    (line) => line.userId,
  );
  const cards = await listCards(transaction, userIds);

  const claims: Claim[] = [];
  for (const account of accounts) {
    const lines = selectLines(linesByUser[account.userId] ?? [], account, options);
    if (lines.length === 0) continue;
    const lineIds = lines.map((line) => line.id);
    const card = selectCard(cards, account, options);
    if (!card) {
      await markLinesOverdue(context, transaction, account, lineIds);
      continue;
    }
    const id = options.paymentId ?? createGatewayId('pay');
    const amountCents = sumBy(lines, (line) => line.amountCents);
    const payment = buildPayment(
      card,
      { id, purpose: options.purpose, amountCents },
      context.clock.now(),
    );
    claims.push({ payment, lineIds });
  }
  await insertClaims(transaction, claims);
  return claims.map((claim) => claim.payment);
}

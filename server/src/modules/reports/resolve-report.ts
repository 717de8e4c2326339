import { eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client.ts';
import { reports, type Report } from '../../db/schema/reports.ts';
import { mobilitySessions } from '../../db/schema/sessions.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { creditLine, getCreditableCents } from '../payments/credit-line.ts';
import { writeTransition } from '../sessions/apply-transition.ts';
import { formatLocalizedMoney } from '../sessions/localized-money.ts';
import { billReviewedFare } from '../sessions/state-machine.ts';
import { recordAuditEntry } from '../staff/audit-log.ts';
import type { StatementLine } from '../statements/write-line.ts';
import { enqueueAnswer } from './report-answer.ts';
import { getReport, type ReportRecord } from './report-records.ts';

const CREDIT_DESCRIPTION = {
  en: 'Credit after your report',
  fr: 'Avoir suite à votre signalement',
};

export interface Resolution {
  answer: string;
  /** The fare of a ride under review, or otherwise the credit on the reported line. */
  amountCents: number;
}

type Outcome = Partial<Pick<Report, 'lineId' | 'chargedCents' | 'creditedCents'>>;

/** A report on a credit line is settled against the charge that this line reduces. */
function getChargeLineId(line: StatementLine): string {
  return line.creditedLineId ?? line.id;
}

/** Returns the upper bound of `Resolution.amountCents`. */
export async function getMaxAmountCents(
  queryable: Queryable,
  { heldCents, line }: ReportRecord,
): Promise<number> {
  return heldCents ?? (line ? getCreditableCents(queryable, getChargeLineId(line)) : 0);
}

async function chargeHeldFare(
  context: AppContext,
  transaction: Transaction,
  sessionId: string,
  chargedCents: number,
): Promise<Outcome> {
  const rows = await transaction
    .select()
    .from(mobilitySessions)
    .where(eq(mobilitySessions.id, sessionId))
    .for('update');
  const session = await writeTransition(
    context,
    transaction,
    getOnlyRow(rows),
    billReviewedFare(chargedCents),
  );
  return { chargedCents, lineId: session?.lineId };
}

async function applyAmount(
  context: AppContext,
  transaction: Transaction,
  report: ReportRecord,
  amountCents: number,
): Promise<Outcome> {
  const { id, heldCents, sessionId, line } = report;
  if (heldCents !== null && sessionId)
    return chargeHeldFare(context, transaction, sessionId, Math.min(amountCents, heldCents));
  if (!line) return {};
  const credit = await creditLine(context, transaction, {
    lineId: getChargeLineId(line),
    sourceId: id,
    kind: 'credit',
    amountCents,
    description: CREDIT_DESCRIPTION,
  });
  return { creditedCents: credit && -credit.amountCents };
}

function formatAuditDetail(
  context: AppContext,
  { sequence, chargedCents, creditedCents }: Report,
): string {
  if (creditedCents !== null)
    return `Report ${sequence}: credited ${formatLocalizedMoney(context, creditedCents).en}`;
  if (chargedCents !== null)
    return `Report ${sequence}: charged ${formatLocalizedMoney(context, chargedCents).en}`;
  return `Report ${sequence}`;
}

export async function resolveReport(
  context: AppContext,
  staffEmail: string,
  { id, userId }: Pick<Report, 'id' | 'userId'>,
  { answer, amountCents }: Resolution,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, userId);
    const report = await getReport(transaction, id);
    if (report.state === 'resolved')
      throw new ApiError(409, 'report_already_resolved', `Report id="${id}" has state=resolved`);
    const outcome = await applyAmount(context, transaction, report, amountCents);
    const resolved = getOnlyRow(
      await transaction
        .update(reports)
        .set({ ...outcome, answer, state: 'resolved', resolvedAt: context.clock.now() })
        .where(eq(reports.id, id))
        .returning(),
    );
    await enqueueAnswer(context, transaction, resolved);
    await recordAuditEntry(context, transaction, {
      staffEmail,
      action: 'Answered a report',
      detail: formatAuditDetail(context, resolved),
    });
  });
}

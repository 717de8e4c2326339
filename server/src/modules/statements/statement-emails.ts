import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { upperFirst } from 'es-toolkit';
import pMap from 'p-map';
import { statements } from '../../db/schema/statements.ts';
import { RecipientRejectedError, type Email } from '../../gateways/mail-gateway.ts';
import type { AppContext } from '../context.ts';
import { renderEmail } from '../notifications/email-layout.tsx';
import { loadStatementDocument } from './statement-document.ts';
import { getPdfFilename, renderStatementPdf, type StatementDocument } from './statement-pdf.ts';

const BATCH_SIZE = 20;
const SMTP_CONCURRENCY = 4;
const LEASE_MINUTES = 5;
const STATE_TONES = {
  open: 'brand',
  closed: 'warning',
  paid: 'success',
  failed: 'danger',
} as const;

interface StatementKey {
  id: string;
  userId: string;
}

function describeOutcome({ statement, formatter }: StatementDocument): string {
  const { texts, formatMoney, formatCard } = formatter;
  if (statement.state === 'failed') return texts.declined;
  if (statement.state !== 'paid') return texts.pending;
  if (!statement.chargedCents || !statement.card) return texts.nothingDue;
  return texts.formatCharge(formatMoney(statement.chargedCents), formatCard(statement.card));
}

async function renderStatementEmail(content: StatementDocument): Promise<Email> {
  const { statement, user, formatter } = content;
  const { texts, language, formatMoney } = formatter;
  const month = formatter.formatMonth(statement.month);
  const settlementRows = [
    { label: texts.alreadyPaid, value: formatMoney(statement.alreadyPaidCents) },
    { label: texts.billed, value: formatMoney(statement.billedCents) },
  ];
  const email = renderEmail({
    to: user.email,
    language,
    subject:
      statement.state === 'failed'
        ? texts.formatDeclinedSubject(month)
        : texts.formatSubject(month),
    heading: upperFirst(month),
    subheading: texts.title,
    paragraphs: [describeOutcome(content)],
    highlight: formatMoney(statement.totalCents),
    status: { label: texts.states[statement.state], tone: STATE_TONES[statement.state] },
    rows: [
      ...statement.services.map(({ service, totalCents }) => ({
        label: texts.services[service],
        value: formatMoney(totalCents),
      })),
      ...(statement.alreadyPaidCents === 0 ? [] : settlementRows),
    ],
    footnote: texts.footnote,
  });
  const pdf = await renderStatementPdf(content);
  return {
    ...email,
    attachments: [
      { filename: getPdfFilename(statement.month), content: pdf, contentType: 'application/pdf' },
    ],
  };
}

async function emailStatement(
  context: AppContext,
  statement: StatementKey,
  leaseExpiresAt: Date,
): Promise<void> {
  const content = await loadStatementDocument(context, statement);
  try {
    if (content.user.email)
      await context.gateways.mail.sendEmail(await renderStatementEmail(content));
  } catch (error) {
    if (!(error instanceof RecipientRejectedError)) throw error;
    context.logger.warn({ statementId: statement.id }, 'Statement recipient was rejected');
  }
  // A decline that was recorded meanwhile has changed `emailDueAt`, and gets its own email.
  await context.database
    .update(statements)
    .set({ emailDueAt: null })
    .where(and(eq(statements.id, statement.id), eq(statements.emailDueAt, leaseExpiresAt)));
}

function leaseDueStatements(
  { database, clock }: AppContext,
  leaseExpiresAt: Date,
): Promise<StatementKey[]> {
  const dueIds = database
    .select({ id: statements.id })
    .from(statements)
    .where(lte(statements.emailDueAt, clock.now()))
    .orderBy(statements.emailDueAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return database
    .update(statements)
    .set({ emailDueAt: leaseExpiresAt })
    .where(inArray(statements.id, dueIds))
    .returning();
}

async function tryEmailStatement(
  context: AppContext,
  statement: StatementKey,
  leaseExpiresAt: Date,
): Promise<boolean> {
  try {
    await emailStatement(context, statement, leaseExpiresAt);
    return true;
  } catch (error) {
    context.logger.warn({ err: error, statementId: statement.id }, 'Statement email failed');
    return false;
  }
}

/** Delivers at least once: after a crash or an SMTP error, the lease expires and the email is due again. */
export async function emailDueStatements(context: AppContext): Promise<void> {
  for (;;) {
    const leaseExpiresAt = addMinutes(context.clock.now(), LEASE_MINUTES);
    const batch = await leaseDueStatements(context, leaseExpiresAt);
    if (batch.length === 0) return;
    const outcomes = await pMap(
      batch,
      (statement) => tryEmailStatement(context, statement, leaseExpiresAt),
      { concurrency: SMTP_CONCURRENCY },
    );
    // An outage ends the run, but one full mailbox must not delay the other statements.
    if (!outcomes.includes(true)) throw new Error(`All ${batch.length} emails of a batch failed`);
  }
}

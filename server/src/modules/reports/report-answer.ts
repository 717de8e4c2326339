import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Transaction } from '../../db/client.ts';
import { enqueueJob, type Queue } from '../../db/job-queue.ts';
import { reports, type Report } from '../../db/schema/reports.ts';
import type { Language, LocalizedText } from '../../db/schema/users.ts';
import { RecipientRejectedError } from '../../gateways/mail-gateway.ts';
import type { AppContext } from '../context.ts';
import { renderEmail } from '../notifications/email-layout.tsx';
import { enqueueUserPush } from '../notifications/push-queue.ts';
import { formatLocalizedMoney } from '../sessions/localized-money.ts';
import { getReport } from './report-records.ts';

const TITLE = { en: 'We’ve answered your report', fr: 'Nous avons répondu à votre signalement' };
const SERVER_REPORT_TITLE = { en: 'About your ride', fr: 'À propos de votre trajet' };
const FOOTNOTE = {
  en: 'Your receipts and statements are in the Vialo app.',
  fr: 'Vos reçus et vos relevés sont dans l’application Vialo.',
};

export const answerEmailQueue: Queue<{ reportId: string }> = {
  name: 'email-report-answer',
  payloadSchema: z.object({ reportId: z.uuid() }),
};

function getTitle({ kind }: Report): LocalizedText {
  return kind === 'statement_line' || kind === 'bike_return' ? TITLE : SERVER_REPORT_TITLE;
}

function describeAmount(
  context: AppContext,
  { creditedCents, chargedCents }: Report,
): LocalizedText | null {
  const { en, fr } = formatLocalizedMoney(context, creditedCents ?? chargedCents ?? 0);
  if (creditedCents)
    return { en: `We’ve credited you ${en}.`, fr: `Nous vous avons crédité ${fr}.` };
  if (chargedCents) return { en: `This ride costs ${en}.`, fr: `Ce trajet coûte ${fr}.` };
  return chargedCents === 0 ? { en: 'This ride is free.', fr: 'Ce trajet est offert.' } : null;
}

function listParagraphs(context: AppContext, report: Report, language: Language): string[] {
  return compact([
    describeAmount(context, report)?.[language],
    ...(report.answer ?? '').split('\n'),
  ]);
}

/** The email reaches the travellers who have denied notifications. */
export async function enqueueAnswer(
  context: AppContext,
  transaction: Transaction,
  report: Report,
): Promise<void> {
  const { id: reportId, lineId } = report;
  await enqueueUserPush(context, transaction, report.userId, {
    title: getTitle(report),
    body: {
      en: listParagraphs(context, report, 'en').join(' '),
      fr: listParagraphs(context, report, 'fr').join(' '),
    },
    data: lineId ? { reportId, lineId } : { reportId },
  });
  await enqueueJob(context.jobQueue, transaction, answerEmailQueue, { reportId });
}

export async function emailAnswer(context: AppContext, reportId: string): Promise<void> {
  const isDeleted = (await context.database.$count(reports, eq(reports.id, reportId))) === 0;
  if (isDeleted) return;
  const report = await getReport(context.database, reportId);
  const { email: to, language } = report.user;
  const email = renderEmail({
    to,
    language,
    subject: getTitle(report)[language],
    heading: getTitle(report)[language],
    subheading: report.subject[language],
    paragraphs: listParagraphs(context, report, language),
    footnote: FOOTNOTE[language],
  });
  try {
    await context.gateways.mail.sendEmail(email);
  } catch (error) {
    if (!(error instanceof RecipientRejectedError)) throw error;
    context.logger.warn({ reportId }, 'Report answer recipient was rejected');
  }
}

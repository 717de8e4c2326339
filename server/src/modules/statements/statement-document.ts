import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { users, type Language } from '../../db/schema/users.ts';
import type { AppContext } from '../context.ts';
import { getStatementDetail } from './statement-detail.ts';
import { createStatementFormatter } from './statement-formatter.ts';
import { getPdfFilename, renderStatementPdf, type StatementDocument } from './statement-pdf.ts';

/** The content of the PDF and the email. For a deleted account, the name and address are empty. */
export async function loadStatementDocument(
  context: AppContext,
  { userId, id }: { userId: string; id: string },
  language?: Language,
): Promise<StatementDocument> {
  const [user] = await context.database.select().from(users).where(eq(users.id, userId));
  return {
    statement: await getStatementDetail(context.database, userId, id),
    user: user ?? { displayName: '', email: '' },
    issuer: context.config.STATEMENT_ISSUER ?? context.region.name,
    formatter: createStatementFormatter(context.region, language ?? user?.language ?? 'en'),
  };
}

export async function sendStatementPdf(
  reply: FastifyReply,
  content: StatementDocument,
): Promise<FastifyReply> {
  const pdf = await renderStatementPdf(content);
  const filename = getPdfFilename(content.statement.month);
  return reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${filename}"`)
    .send(pdf);
}

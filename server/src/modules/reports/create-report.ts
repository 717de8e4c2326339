import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/client.ts';
import { reports } from '../../db/schema/reports.ts';
import { mobilitySessions } from '../../db/schema/sessions.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { listSessions } from '../sessions/session-records.ts';
import { getReceipt } from '../statements/history.ts';
import { getReport, type ReportRecord } from './report-records.ts';
import type { ReportBody } from './schemas.ts';

/** A line has one open report at a time. Sending the same report again returns the first one. */
export function createReport(
  { database, clock }: AppContext,
  userId: string,
  body: ReportBody,
): Promise<ReportRecord> {
  return database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, userId);
    const { line } = await getReceipt(transaction, userId, body.lineId);
    const [openReport] = await transaction
      .select()
      .from(reports)
      .where(and(eq(reports.lineId, line.id), eq(reports.state, 'open')));
    if (openReport) {
      const { id: reportId, reason, message } = openReport;
      if (reason === body.reason && message === body.message)
        return getReport(transaction, reportId);
      throw new ApiError(409, 'report_already_open', `lineId="${line.id}" has an open report`, {
        reportId,
      });
    }

    const [session] = await listSessions(
      transaction,
      userId,
      eq(mobilitySessions.id, line.sourceId),
    );
    const rows = await transaction
      .insert(reports)
      .values({
        ...body,
        userId,
        kind: 'statement_line',
        sessionId: session?.id,
        createdAt: clock.now(),
      })
      .returning();
    return getReport(transaction, getOnlyRow(rows).id);
  });
}

import { and, asc, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { reports, type Report } from '../../db/schema/reports.ts';
import { mobilitySessions, type MobilitySession } from '../../db/schema/sessions.ts';
import { statementLines } from '../../db/schema/statements.ts';
import { users, type LocalizedText, type User } from '../../db/schema/users.ts';
import { ApiError } from '../../http/problem.ts';
import { RULES_BY_SERVICE } from '../sessions/rules/rules-by-service.ts';
import type { StatementLine } from '../statements/write-line.ts';
import type { ReportQuery } from './schemas.ts';

const QUEUE_PAGE_SIZE = 50;
const FAILED_RIDE_SUBJECT = {
  en: 'Ride started after an error',
  fr: 'Trajet démarré après une erreur',
};

export interface ReportRecord extends Report {
  subject: LocalizedText;
  user: User;
  line: StatementLine | null;
  session: MobilitySession | null;
}

export interface ReportPage {
  reports: ReportRecord[];
  nextCursor: string | null;
}

function getSubject({ line, session }: Pick<ReportRecord, 'line' | 'session'>): LocalizedText {
  if (line) return line.description;
  return session?.state === 'completed'
    ? RULES_BY_SERVICE[session.service].describeRide(session)
    : FAILED_RIDE_SUBJECT;
}

async function selectPage(
  queryable: Queryable,
  condition: SQL | undefined,
  limit: number,
  order = desc,
): Promise<ReportPage> {
  const rows = await queryable
    .select({ report: reports, user: users, line: statementLines, session: mobilitySessions })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .leftJoin(statementLines, eq(statementLines.id, reports.lineId))
    .leftJoin(mobilitySessions, eq(mobilitySessions.id, reports.sessionId))
    .where(condition)
    .orderBy(order(reports.sequence))
    .limit(limit + 1);
  const records = rows
    .slice(0, limit)
    .map(({ report, ...related }) => ({ ...report, ...related, subject: getSubject(related) }));
  return {
    reports: records,
    nextCursor: rows.length > limit ? String(records.at(-1)?.sequence) : null,
  };
}

/** Staff pass no `userId`. */
export async function getReport(
  queryable: Queryable,
  id: string,
  userId?: string,
): Promise<ReportRecord> {
  const condition = and(eq(reports.id, id), userId ? eq(reports.userId, userId) : undefined);
  const [report] = (await selectPage(queryable, condition, 1)).reports;
  if (!report) throw new ApiError(404, 'report_not_found', `No report has id="${id}"`);
  return report;
}

export function listUserReports(
  queryable: Queryable,
  userId: string,
  { lineId, cursor, limit }: ReportQuery,
): Promise<ReportPage> {
  const condition = and(
    eq(reports.userId, userId),
    lineId ? eq(reports.lineId, lineId) : undefined,
    cursor ? lt(reports.sequence, Number(cursor)) : undefined,
  );
  return selectPage(queryable, condition, limit);
}

/** Lists open reports from the oldest, and resolved ones from the newest. */
export function listReportQueue(
  queryable: Queryable,
  state: Report['state'],
  cursor?: string,
): Promise<ReportPage> {
  const [order, compare] = state === 'open' ? [asc, gt] : [desc, lt];
  const condition = and(
    eq(reports.state, state),
    cursor ? compare(reports.sequence, Number(cursor)) : undefined,
  );
  return selectPage(queryable, condition, QUEUE_PAGE_SIZE, order);
}

export async function countOpenReports(queryable: Queryable): Promise<number> {
  return queryable.$count(reports, eq(reports.state, 'open'));
}

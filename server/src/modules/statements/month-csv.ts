import { and, eq, gt, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Queryable } from '../../db/client.ts';
import { statementLines, statements } from '../../db/schema/statements.ts';
import { listAddressedStatements, type AddressedStatement } from './month-report.ts';
import type { StatementLine } from './write-line.ts';

type Cell = string | number | Date | null | undefined;

const BATCH_SIZE = 500;
// The library's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const STATEMENT_COLUMNS = [
  'id',
  'month',
  'userId',
  'email',
  'displayName',
  'state',
  'totalCents',
  'vatCents',
  'billedCents',
  'closedAt',
  'paidAt',
] as const;
const LINE_COLUMNS = [
  'id',
  'createdAt',
  'service',
  'kind',
  'amountCents',
  'vatPercent',
  'vatCents',
  'settlement',
  'paymentId',
] as const;

type LineRow = Pick<StatementLine, (typeof LINE_COLUMNS)[number]> & {
  statementId: string;
  description: string;
};

function formatRows(rows: Cell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** `readBatch` receives the last row of the previous batch, and returns no row at the end. */
async function* generateCsv<Column extends string, Row extends Record<Column, Cell>>(
  columns: readonly Column[],
  readBatch: (lastRow?: Row) => Promise<Row[]>,
): AsyncGenerator<string> {
  // The byte order mark makes Excel read the file as UTF-8.
  yield Papa.BYTE_ORDER_MARK + formatRows([[...columns]]);
  for (let rows = await readBatch(); rows.length > 0; rows = await readBatch(rows.at(-1))) {
    yield formatRows(rows.map((row) => columns.map((column) => row[column])));
  }
}

/** Lists the lines of the next `BATCH_SIZE` statements, each of which has at least one. */
function listLineRows(
  queryable: Queryable,
  month: string,
  afterStatementId?: string,
): Promise<LineRow[]> {
  const batch = queryable
    .select({ id: statements.id, userId: statements.userId })
    .from(statements)
    .where(
      and(
        eq(statements.month, month),
        afterStatementId ? gt(statements.id, afterStatementId) : undefined,
      ),
    )
    .orderBy(statements.id)
    .limit(BATCH_SIZE)
    .as('batch');
  // A sorted lateral subquery always uses the index. A plain join may scan every line per batch.
  const lines = queryable
    .select()
    .from(statementLines)
    .where(and(eq(statementLines.userId, batch.userId), eq(statementLines.month, month)))
    .orderBy(statementLines.createdAt)
    .as('lines');
  return queryable
    .select({
      id: lines.id,
      createdAt: lines.createdAt,
      service: lines.service,
      kind: lines.kind,
      amountCents: lines.amountCents,
      vatPercent: lines.vatPercent,
      vatCents: lines.vatCents,
      settlement: lines.settlement,
      paymentId: lines.paymentId,
      statementId: batch.id,
      description: sql<string>`${lines.description} ->> 'en'`,
    })
    .from(batch)
    .crossJoinLateral(lines)
    .orderBy(batch.id, lines.sequence);
}

export function generateStatementsCsv(queryable: Queryable, month: string): AsyncGenerator<string> {
  return generateCsv(STATEMENT_COLUMNS, (lastStatement?: AddressedStatement) =>
    listAddressedStatements(queryable, eq(statements.month, month), {
      limit: BATCH_SIZE,
      afterId: lastStatement?.id,
    }),
  );
}

export function generateLinesCsv(queryable: Queryable, month: string): AsyncGenerator<string> {
  return generateCsv([...LINE_COLUMNS, 'statementId', 'description'], (lastLine?: LineRow) =>
    listLineRows(queryable, month, lastLine?.statementId),
  );
}

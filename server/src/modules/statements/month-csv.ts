import { and, eq, inArray } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Queryable } from '../../db/client.ts';
import { statementLines, statements } from '../../db/schema/statements.ts';
import { listAddressedStatements, type AddressedStatement } from './month-report.ts';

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

function formatRows(rows: Cell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** The byte order mark makes Excel read the file as UTF-8. */
function formatHeader(columns: readonly string[]): string {
  return Papa.BYTE_ORDER_MARK + formatRows([[...columns]]);
}

async function* readStatementBatches(
  queryable: Queryable,
  month: string,
): AsyncGenerator<AddressedStatement[]> {
  let afterId: string | undefined;
  for (;;) {
    const batch = await listAddressedStatements(queryable, eq(statements.month, month), {
      limit: BATCH_SIZE,
      afterId,
    });
    if (batch.length === 0) return;
    yield batch;
    afterId = batch.at(-1)?.id;
  }
}

export async function* generateStatementsCsv(
  queryable: Queryable,
  month: string,
): AsyncGenerator<string> {
  yield formatHeader(STATEMENT_COLUMNS);
  for await (const batch of readStatementBatches(queryable, month)) {
    yield formatRows(
      batch.map((statement) => STATEMENT_COLUMNS.map((column) => statement[column])),
    );
  }
}

export async function* generateLinesCsv(
  queryable: Queryable,
  month: string,
): AsyncGenerator<string> {
  yield formatHeader([...LINE_COLUMNS, 'statementId', 'description']);
  for await (const batch of readStatementBatches(queryable, month)) {
    const statementIds = new Map(batch.map(({ userId, id }) => [userId, id]));
    const lines = await queryable
      .select()
      .from(statementLines)
      .where(
        and(
          inArray(statementLines.userId, [...statementIds.keys()]),
          eq(statementLines.month, month),
        ),
      )
      .orderBy(statementLines.userId, statementLines.sequence);
    yield formatRows(
      lines.map((line) => [
        ...LINE_COLUMNS.map((column) => line[column]),
        statementIds.get(line.userId),
        line.description.en,
      ]),
    );
  }
}

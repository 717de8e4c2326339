import type { FeedFiles } from './feed-files.ts';
import { Field, type RowCursor } from './field.ts';
import { GtfsError, GtfsRowError, wrapError } from './gtfs-error.ts';
import { parseCsv } from './parse-csv.ts';

export interface FeedSource {
  feedId: string;
  files: FeedFiles;
  /** `message` starts with the name of the file. */
  reportIssue: (message: string) => void;
}

interface Table<Column extends string> {
  fileName: string;
  isOptional?: boolean;
  requiredColumns: readonly Column[];
  optionalColumns?: readonly Column[];
}

const MAX_QUOTED_LINE_LENGTH = 200;

/**
 * Streams the rows of a table to `readRow`. The fields are valid only during the call. A row for
 * which `readRow` throws GtfsRowError is reported and skipped.
 */
export async function readTable<Column extends string>(
  { files, reportIssue }: FeedSource,
  table: Table<Column>,
  readRow: (row: Record<Column, Field>, lineNumber: number) => void,
): Promise<void> {
  const { fileName } = table;
  const readChunks = files.get(fileName);
  if (!readChunks && table.isOptional) return;
  if (!readChunks) throw new GtfsError(`${fileName} is missing`);

  const cursor: RowCursor = { fileName, lineNumber: 0, values: [], reportIssue };
  let row: Record<Column, Field> | undefined;
  let columnCount = 0;
  let validRowCount = 0;
  const readValues = (values: string[], lineNumber: number): void => {
    if (values.every(isBlank)) return;
    cursor.values = values;
    cursor.lineNumber = lineNumber;
    if (!row) {
      row = createFields(table, cursor);
      columnCount = values.length;
      return;
    }
    try {
      if (values.length > columnCount) assertNoExtraValues(cursor, columnCount);
      readRow(row, lineNumber);
      validRowCount++;
    } catch (error) {
      if (!(error instanceof GtfsRowError)) throw error;
      reportIssue(error.message);
    }
  };
  const rejectLine = (line: string, lineNumber: number): void =>
    reportIssue(`${fileName} line ${lineNumber}: row=${quoteLine(line)} has an unescaped quote`);

  await parseCsv(readChunks(), { readValues, rejectLine }).catch((error: unknown) => {
    const isLocated = error instanceof GtfsError && error.message.startsWith(fileName);
    throw isLocated ? error : wrapError(fileName, error);
  });
  if (validRowCount === 0 && !table.isOptional) {
    throw new GtfsError(`${fileName} has no valid row`);
  }
}

function quoteLine(line: string): string {
  return JSON.stringify(line.slice(0, MAX_QUOTED_LINE_LENGTH));
}

function isBlank(value: string): boolean {
  return value.trim() === '';
}

function assertNoExtraValues(
  { fileName, lineNumber, values }: RowCursor,
  columnCount: number,
): void {
  if (values.slice(columnCount).every(isBlank)) return;
  throw new GtfsRowError(
    `${fileName} line ${lineNumber}: ${values.length} values for ${columnCount} columns; a value that contains a comma must be quoted`,
  );
}

function createFields<Column extends string>(
  { fileName, requiredColumns, optionalColumns = [] }: Table<Column>,
  cursor: RowCursor,
): Record<Column, Field> {
  const header = cursor.values.map((name) => name.trim().toLowerCase());
  const rejectHeader = (reason: string): never => {
    const text = quoteLine(cursor.values.join(','));
    throw new GtfsError(`${fileName} line ${cursor.lineNumber}: header=${text} ${reason}`);
  };
  if (header.some((name) => name.includes('\r'))) rejectHeader('must end with LF or CRLF, not CR');
  if (header.length === 1 && /[;\t|]/.test(header[0]!)) rejectHeader('must be comma-separated');

  const fields: Record<string, Field> = {};
  for (const name of [...requiredColumns, ...optionalColumns]) {
    const index = header.indexOf(name);
    if (index < 0 && requiredColumns.includes(name)) rejectHeader(`lacks the column ${name}`);
    if (index !== header.lastIndexOf(name)) rejectHeader(`has the column ${name} twice`);
    fields[name] = new Field(cursor, name, index);
  }
  return fields;
}

import { mapValues } from 'es-toolkit/object';
import { splitCsvBlocks, type CsvBlock } from './csv-blocks.ts';
import type { FeedFiles } from './feed-files.ts';
import { Field, type RowCursor } from './field.ts';
import { GtfsError, GtfsRowError, quoteLine, wrapError } from './gtfs-error.ts';
import { isBlankRow, parseCsvBlock } from './parse-csv.ts';
import { findHeader, type Table, type TableHeader } from './table-header.ts';

export interface FeedSource {
  feedId: string;
  files: FeedFiles;
  /** `message` starts with the name of the file. */
  reportIssue: (message: string) => void;
}

/** Plain data, so that another thread can read it. */
export interface TableBlock<Column extends string> extends CsvBlock {
  header: TableHeader<Column>;
}

/** The fields are valid only during the call. Throwing GtfsRowError reports and skips the row. */
type ReadRow<Column extends string> = (row: Record<Column, Field>, lineNumber: number) => void;

export async function readTable<Column extends string>(
  source: FeedSource,
  table: Table<Column>,
  readRow: ReadRow<Column>,
): Promise<void> {
  let validRowCount = 0;
  for await (const block of streamTableBlocks(source.files, table)) {
    validRowCount += readBlockRows(block, source.reportIssue, readRow);
  }
  assertHasValidRow(table, validRowCount);
}

export function assertHasValidRow(table: Table<string>, validRowCount: number): void {
  if (validRowCount === 0 && !table.isOptional) {
    throw new GtfsError(`${table.fileName} has no valid row`);
  }
}

export async function* streamTableBlocks<Column extends string>(
  files: FeedFiles,
  table: Table<Column>,
): AsyncGenerator<TableBlock<Column>> {
  const readChunks = files.get(table.fileName);
  if (!readChunks && table.isOptional) return;
  if (!readChunks) throw new GtfsError(`${table.fileName} is missing`);

  let header: TableHeader<Column> | undefined;
  try {
    for await (const block of splitCsvBlocks(readChunks())) {
      header ??= findHeader(table, block);
      if (header) yield { ...block, header };
    }
  } catch (error) {
    throw locateError(table.fileName, error);
  }
}

/** Returns the number of valid rows. */
export function readBlockRows<Column extends string>(
  block: TableBlock<Column>,
  reportIssue: FeedSource['reportIssue'],
  readRow: ReadRow<Column>,
): number {
  const { header } = block;
  const { fileName } = header;
  const cursor: RowCursor = { fileName, lineNumber: 0, values: [], reportIssue };
  const row = mapValues(header.columnIndexes, (index, name) => new Field(cursor, name, index));
  let validRowCount = 0;

  const readValues = (values: string[], lineNumber: number): void => {
    if (lineNumber <= header.lineNumber || isBlankRow(values)) return;
    cursor.values = values;
    cursor.lineNumber = lineNumber;
    try {
      if (values.length > header.columnCount) assertNoExtraValues(cursor, header.columnCount);
      readRow(row, lineNumber);
      validRowCount++;
    } catch (error) {
      if (!(error instanceof GtfsRowError)) throw error;
      reportIssue(error.message);
    }
  };
  const rejectLine = (line: string, lineNumber: number): void =>
    reportIssue(`${fileName} line ${lineNumber}: row=${quoteLine(line)} has an unescaped quote`);

  try {
    parseCsvBlock(block, { readValues, rejectLine });
  } catch (error) {
    throw locateError(fileName, error);
  }
  return validRowCount;
}

function locateError(fileName: string, error: unknown): GtfsError {
  const isLocated = error instanceof GtfsError && error.message.startsWith(fileName);
  return isLocated ? error : wrapError(fileName, error);
}

function assertNoExtraValues(
  { fileName, lineNumber, values }: RowCursor,
  columnCount: number,
): void {
  if (isBlankRow(values.slice(columnCount))) return;
  throw new GtfsRowError(
    `${fileName} line ${lineNumber}: ${values.length} values for ${columnCount} columns; a value that contains a comma must be quoted`,
  );
}

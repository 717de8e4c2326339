import type { CsvBlock } from './csv-blocks.ts';
import { GtfsError, quoteLine } from './gtfs-error.ts';
import { isBlankRow, parseCsvBlock } from './parse-csv.ts';

export interface Table<Column extends string> {
  fileName: string;
  isOptional?: boolean;
  requiredColumns: readonly Column[];
  optionalColumns?: readonly Column[];
}

export interface TableHeader<Column extends string> {
  fileName: string;
  lineNumber: number;
  columnCount: number;
  /** -1 for an optional column that the file lacks. */
  columnIndexes: Record<Column, number>;
}

/** Reads the first row of `block` that is not blank. Throws GtfsError unless it suits `table`. */
export function findHeader<Column extends string>(
  table: Table<Column>,
  block: CsvBlock,
): TableHeader<Column> | undefined {
  let header: TableHeader<Column> | undefined;
  parseCsvBlock(block, {
    readValues(values, lineNumber) {
      if (!isBlankRow(values)) header ??= parseHeader(table, values, lineNumber);
    },
    rejectLine(line, lineNumber) {
      if (!header)
        throw createHeaderError(table.fileName, lineNumber, line, 'has an unescaped quote');
    },
  });
  return header;
}

function parseHeader<Column extends string>(
  { fileName, requiredColumns, optionalColumns = [] }: Table<Column>,
  values: string[],
  lineNumber: number,
): TableHeader<Column> {
  const names = values.map((name) => name.trim().toLowerCase());
  const rejectHeader = (reason: string): never => {
    throw createHeaderError(fileName, lineNumber, values.join(), reason);
  };
  if (names.some((name) => name.includes('\r'))) rejectHeader('must end with LF or CRLF, not CR');
  if (names.length === 1 && /[;\t|]/.test(names[0]!)) rejectHeader('must be comma-separated');

  const columnIndexes: Record<string, number> = {};
  for (const name of [...requiredColumns, ...optionalColumns]) {
    const index = names.indexOf(name);
    if (index < 0 && requiredColumns.includes(name)) rejectHeader(`lacks the column ${name}`);
    if (index !== names.lastIndexOf(name)) rejectHeader(`has the column ${name} twice`);
    columnIndexes[name] = index;
  }
  return { fileName, lineNumber, columnCount: values.length, columnIndexes };
}

function createHeaderError(
  fileName: string,
  lineNumber: number,
  line: string,
  reason: string,
): GtfsError {
  return new GtfsError(`${fileName} line ${lineNumber}: header=${quoteLine(line)} ${reason}`);
}

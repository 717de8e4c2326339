import Papa from 'papaparse';
import type { CsvBlock } from './csv-blocks.ts';

interface CsvHandler {
  readValues: (values: string[], lineNumber: number) => void;
  rejectLine: (line: string, lineNumber: number) => void;
}

type ParsedText = Pick<Papa.ParseResult<string[]>, 'data' | 'errors'>;

const decoder = new TextDecoder('utf-8', { fatal: true });

export function parseCsvBlock(block: CsvBlock, handler: CsvHandler): void {
  const text = decoder.decode(block.bytes);
  const { data, errors } = parseText(text);
  if (errors.length > 0) return parseEachLine(text, block.firstLineNumber, handler);

  const hasMultilineValue = data.length <= block.lineFeedCount;
  let lineNumber = block.firstLineNumber;
  for (const values of data) {
    handler.readValues(values, lineNumber);
    lineNumber += hasMultilineValue ? values.join().split('\n').length : 1;
  }
}

/** A stray quote merges the following rows into one value; parsing by line confines it. */
function parseEachLine(text: string, firstLineNumber: number, handler: CsvHandler): void {
  text.split('\n').forEach((line, index) => {
    const { data, errors } = parseText(`${line}\n`);
    if (errors.length > 0) handler.rejectLine(line.trim(), firstLineNumber + index);
    else handler.readValues(data[0] ?? [], firstLineNumber + index);
  });
}

function parseText(text: string): ParsedText {
  let parsed: ParsedText = { data: [], errors: [] };
  Papa.parse<string[]>(text, {
    delimiter: ',',
    // Values are trimmed later, so this newline also reads CRLF and files that mix both.
    newline: '\n',
    chunk: (result: ParsedText) => (parsed = result),
    complete: () => {},
  });
  // A parser retains its rows until a major garbage collection, unless they are moved out of it.
  return { data: parsed.data.splice(0), errors: parsed.errors };
}

export function isBlankRow(values: string[]): boolean {
  return values.every((value) => value.trim() === '');
}

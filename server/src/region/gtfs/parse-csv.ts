import Papa from 'papaparse';

interface CsvHandler {
  readValues: (values: string[], lineNumber: number) => void;
  rejectLine: (line: string, lineNumber: number) => void;
}

type ParsedText = Pick<Papa.ParseResult<string[]>, 'data' | 'errors'>;

const LINE_FEED = 0x0a;
const MAX_QUOTED_VALUE_BYTES = 256 * 1024;
const decoder = new TextDecoder('utf-8', { fatal: true });

/** Streams UTF-8 CSV to `handler`, in blocks of whole lines. */
export async function parseCsv(chunks: AsyncIterable<Buffer>, handler: CsvHandler): Promise<void> {
  let lineNumber = 0;

  /** Returns false when the block ends inside a quoted value that the next chunk may close. */
  function parseBlock(block: Buffer, isLast: boolean): boolean {
    const text = decoder.decode(block);
    const { data, errors } = parseText(text);
    if (errors.length === 0) {
      for (const values of data) handler.readValues(values, ++lineNumber);
      return true;
    }
    const canContinue = !isLast && block.length < MAX_QUOTED_VALUE_BYTES;
    if (canContinue && errors[0]?.code === 'MissingQuotes') return false;

    // A stray quote merges the following rows into one value; parsing by line confines it.
    for (const line of text.split('\n')) {
      const result = parseText(`${line}\n`);
      if (result.errors.length > 0) handler.rejectLine(line.trim(), ++lineNumber);
      else handler.readValues(result.data[0] ?? [], ++lineNumber);
    }
    return true;
  }

  let pendingChunks: Buffer[] = [];
  for await (const chunk of chunks) {
    const lineEnd = chunk.lastIndexOf(LINE_FEED);
    const isParsed =
      lineEnd >= 0 &&
      parseBlock(Buffer.concat([...pendingChunks, chunk.subarray(0, lineEnd + 1)]), false);
    if (isParsed) pendingChunks = [chunk.subarray(lineEnd + 1)];
    else pendingChunks.push(chunk);
    // The empty row after a block's final line feed is the start of the next block's first line.
    if (isParsed) lineNumber--;
  }
  parseBlock(Buffer.concat(pendingChunks), true);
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

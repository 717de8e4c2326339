/** Whole rows of a CSV file, which can be parsed without the rest of it. */
export interface CsvBlock {
  bytes: Uint8Array;
  firstLineNumber: number;
  lineFeedCount: number;
}

const LINE_FEED = 0x0a;
const QUOTE = 0x22;
const COMMA = 0x2c;
/** A quote that is still open in a block of this size is taken for a stray one. */
const MAX_BLOCK_BYTES = 1024 ** 2;

export async function* splitCsvBlocks(chunks: AsyncIterable<Buffer>): AsyncGenerator<CsvBlock> {
  let pendingBytes = Buffer.alloc(0);
  let firstLineNumber = 1;
  for await (const chunk of chunks) {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    const bytes = pendingBytes.subarray(0, pendingBytes.lastIndexOf(LINE_FEED) + 1);
    if (bytes.length < MAX_BLOCK_BYTES && mayEndInsideQuotes(bytes)) continue;

    const lineFeedCount = countLineFeeds(bytes);
    yield { bytes, firstLineNumber, lineFeedCount };
    firstLineNumber += lineFeedCount;
    pendingBytes = pendingBytes.subarray(bytes.length);
  }
  yield { bytes: pendingBytes, firstLineNumber, lineFeedCount: countLineFeeds(pendingBytes) };
}

/** Only a quote at the start of a value opens it. */
function mayEndInsideQuotes(bytes: Buffer): boolean {
  let index = bytes.lastIndexOf(QUOTE);
  // A pair is an empty value or an escaped quote, and leaves the state as it was.
  while (bytes[index - 1] === QUOTE) index = bytes.subarray(0, index - 1).lastIndexOf(QUOTE);
  return index === 0 || bytes[index - 1] === COMMA || bytes[index - 1] === LINE_FEED;
}

function countLineFeeds(bytes: Buffer): number {
  let count = 0;
  for (let index = bytes.indexOf(LINE_FEED); index >= 0; count++) {
    index = bytes.indexOf(LINE_FEED, index + 1);
  }
  return count;
}

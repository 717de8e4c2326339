import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl from 'yauzl';
import { GtfsError, wrapError } from './gtfs-error.ts';

const MAX_ARCHIVE_BYTES = 1024 ** 3;
const MAX_ENTRY_BYTES = 3 * 1024 ** 3;
const END_RECORD_SIGNATURE = Buffer.from([0x50, 0x4b, 0x05, 0x06]);
const END_RECORD_BYTES = 22;
const DEFLATE_METHOD = 8;
const INFLATE_CHUNK_BYTES = 1024 ** 2;
/** Large enough to be worth a message to a thread, and small enough that its rows die young. */
const PARSE_CHUNK_BYTES = 128 * 1024;

/** A function that streams each file of a feed, by lower-case file name. */
export type FeedFiles = Map<string, () => AsyncIterable<Buffer>>;

export async function openFeedFiles(gtfsPath: string): Promise<FeedFiles> {
  const stats = await stat(gtfsPath);
  if (stats.isDirectory()) return openDirectory(gtfsPath);
  assertSize(stats.size, MAX_ARCHIVE_BYTES);
  const archive = removeTrailingBytes(await readFile(gtfsPath));
  const zipFile = await yauzl.fromBufferPromise(archive).catch((error: unknown) => {
    throw wrapError('the file is truncated or is not a zip archive', error);
  });
  return openArchive(zipFile);
}

function assertSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) throw new GtfsError(`size=${sizeBytes} exceeds ${maxBytes} bytes`);
}

async function openDirectory(directory: string): Promise<FeedFiles> {
  const fileNames = await readdir(directory);
  return new Map(
    fileNames.map((name) => [name.toLowerCase(), () => createReadStream(join(directory, name))]),
  );
}

/** Some download servers append an HTML page to the archive, which yauzl refuses. */
function removeTrailingBytes(archive: Buffer): Buffer {
  const recordStart = archive.lastIndexOf(END_RECORD_SIGNATURE);
  const commentStart = recordStart + END_RECORD_BYTES;
  if (recordStart < 0 || commentStart > archive.length) return archive;
  return archive.subarray(0, commentStart + archive.readUInt16LE(commentStart - 2));
}

async function openArchive(zipFile: yauzl.ZipFile): Promise<FeedFiles> {
  const entries: yauzl.Entry[] = [];
  for await (const entry of zipFile.eachEntry()) entries.push(entry);
  const getFileName = (entry: yauzl.Entry): string => posix.basename(entry.fileName).toLowerCase();

  // Publishers often compress the feed's directory instead of its files.
  const feedDirectories = entries
    .filter((entry) => getFileName(entry) === 'stop_times.txt')
    .map((entry) => posix.dirname(entry.fileName));
  if (feedDirectories.length !== 1) {
    throw new GtfsError(
      `the archive must have one stop_times.txt, but has ${feedDirectories.length}`,
    );
  }
  return new Map(
    entries
      .filter((entry) => posix.dirname(entry.fileName) === feedDirectories[0])
      .map((entry) => [getFileName(entry), () => readZipEntry(zipFile, entry)]),
  );
}

async function* readZipEntry(zipFile: yauzl.ZipFile, entry: yauzl.Entry): AsyncGenerator<Buffer> {
  assertSize(entry.uncompressedSize, MAX_ENTRY_BYTES);
  let sizeBytes = 0;
  let checksum = 0;
  for await (const chunk of await openEntry(zipFile, entry)) {
    sizeBytes += chunk.length;
    assertSize(sizeBytes, entry.uncompressedSize);
    checksum = crc32(chunk, checksum);
    for (let start = 0; start < chunk.length; start += PARSE_CHUNK_BYTES) {
      yield chunk.subarray(start, start + PARSE_CHUNK_BYTES);
    }
  }
  if (checksum !== entry.crc32) throw new GtfsError('CRC-32 mismatch: the archive is corrupt');
}

/** yauzl would inflate 16 KiB at a time, with a round trip to the thread pool for each. */
async function openEntry(
  zipFile: yauzl.ZipFile,
  entry: yauzl.Entry,
): Promise<AsyncIterable<Buffer>> {
  if (entry.compressionMethod !== DEFLATE_METHOD || entry.isEncrypted()) {
    return zipFile.openReadStreamPromise(entry);
  }
  const compressed = await zipFile.openReadStreamPromise(entry, { decodeFileData: false });
  return createInflateRaw({ chunkSize: INFLATE_CHUNK_BYTES }).end(await buffer(compressed));
}

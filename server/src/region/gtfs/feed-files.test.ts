import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { importTestFeed, MINIMAL_FEED } from '../../../test/support/gtfs-feed.ts';

const FILES = Object.fromEntries(
  Object.entries(MINIMAL_FEED).map(([name, lines]) => [name, Buffer.from(lines.join('\n'))]),
);
const CENTRAL_HEADER_SIGNATURE = Buffer.from([0x50, 0x4b, 0x01, 0x02]);
const UNCOMPRESSED_SIZE_OFFSET = 24;

function createArchive(entries, options) {
  return Buffer.from(zipSync(entries, options));
}

it.each([
  ['files at its root', createArchive(FILES)],
  [
    'a nested directory',
    createArchive({
      export: FILES,
      __MACOSX: { export: { '._stop_times.txt': Buffer.from([0, 5]) } },
    }),
  ],
  ['a page appended', Buffer.concat([createArchive(FILES), Buffer.from('<!DOCTYPE html>')])],
])('reads an archive with %s like a directory', async (_name, archive) => {
  expect(await importTestFeed(archive)).toEqual(await importTestFeed({}));
});

it.each([
  ['a truncated archive', createArchive(FILES).subarray(0, -10)],
  ['an empty file', Buffer.alloc(0)],
  ['an error page', Buffer.from('<html>Not found</html>')],
])('rejects %s', async (_name, archive) => {
  await expect(importTestFeed(archive)).rejects.toThrow('is truncated or is not a zip archive');
});

it('rejects an archive whose content was altered', async () => {
  const archive = createArchive(FILES, { level: 0 });
  archive.write('08:19', archive.indexOf('08:20'));

  await expect(importTestFeed(archive)).rejects.toThrow('stop_times.txt: CRC-32 mismatch');
});

it('rejects an archive of two feeds', async () => {
  await expect(importTestFeed(createArchive({ summer: FILES, winter: FILES }))).rejects.toThrow(
    'one stop_times.txt, but has 2',
  );
});

it('rejects a file that inflates to more than 3 GiB', async () => {
  const archive = createArchive(FILES);
  archive.writeUInt32LE(
    3 * 1024 ** 3 + 1,
    archive.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
  );

  await expect(importTestFeed(archive)).rejects.toThrow('agency.txt: size=3221225473 exceeds');
});

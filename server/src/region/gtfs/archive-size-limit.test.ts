import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openFeedFiles } from './feed-files.ts';

it('rejects an archive of more than 1 GiB', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'vialo-archive-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const archivePath = join(directory, 'feed.zip');
  // Extending an empty file makes it sparse, so it uses no disk space.
  await writeFile(archivePath, '');
  await truncate(archivePath, 1024 ** 3 + 1);

  await expect(openFeedFiles(archivePath)).rejects.toThrow('exceeds 1073741824 bytes');
});

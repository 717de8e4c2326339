// Usage: npm run build:map -- [region directory]
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { bundlePage } from './bundlePage';

const ROOT_DIRECTORY = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'assets', 'map');
const ARCHIVE_FILE_NAMES = ['basemap.pmtiles', 'cycle-paths.pmtiles'];

async function buildMap(directoryArgument: string | undefined): Promise<void> {
  const regionDirectory = directoryArgument
    ? resolve(process.env.INIT_CWD ?? '.', directoryArgument)
    : prepareDevelopmentRegion();
  const missingFileName = ARCHIVE_FILE_NAMES.find(
    (name) => !existsSync(join(regionDirectory, name)),
  );
  if (missingFileName) {
    throw new Error(
      `"${regionDirectory}" has no ${missingFileName}; pass the output directory of region:build`,
    );
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeAsset('page.html', Buffer.from(await bundlePage()));
  for (const fileName of ARCHIVE_FILE_NAMES) {
    await writeAsset(fileName, await readFile(join(regionDirectory, fileName)));
  }
}

/** Builds the region if it is stale, and returns its directory: the script's last output line. */
function prepareDevelopmentRegion(): string {
  const output = execFileSync('npm', ['--prefix', 'server', 'run', '-s', 'region:prepare'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trimEnd();
  return output.slice(output.lastIndexOf('\n') + 1);
}

/** An unchanged file is not written, because Metro would reload the app. */
async function writeAsset(fileName: string, content: Buffer): Promise<void> {
  const path = join(OUTPUT_DIRECTORY, fileName);
  if (existsSync(path) && content.equals(await readFile(path))) return;
  await writeFile(path, content);
  console.log(`Wrote assets/map/${fileName} (${Math.ceil(content.length / 1024)} KB)`);
}

buildMap(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { compact } from 'es-toolkit';
import { lock } from 'proper-lockfile';
import { resolveUserPath } from '../src/commands/resolve-user-path.ts';
import type { ReportProgress } from '../src/region/build-region.ts';
import { formatQualityReport } from '../src/region/quality-report.ts';
import { readRegionConfig } from '../src/region/region-config.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const BUILD_CODE_PATHS = ['src/region', 'src/routing/streets', 'src/routing/timetable'];
// Parallel test files wait for one build. A build step can block the lock's refresh for a while.
const LOCK_OPTIONS = {
  stale: 120_000,
  retries: { retries: 1200, minTimeout: 500, maxTimeout: 500 },
};

/** Builds the region of `configPath`, or the demo region, unless it is fresh. Returns its directory. */
export async function prepareRegion(
  configPath?: string,
  reportProgress: ReportProgress = () => {},
): Promise<string> {
  const absoluteConfigPath = configPath ? resolveUserPath(configPath) : undefined;
  const directoryName = absoluteConfigPath ? getHash(absoluteConfigPath) : 'demo';
  const directory = path.join(SERVER_DIRECTORY, '.cache', 'regions', directoryName);
  const inputPaths = absoluteConfigPath
    ? await listInputPaths(absoluteConfigPath)
    : ['dev/demo-region'];
  const fingerprint = await getFingerprint([...inputPaths, ...BUILD_CODE_PATHS]);
  const fingerprintPath = path.join(directory, 'fingerprint');
  const isFresh = async (): Promise<boolean> =>
    existsSync(fingerprintPath) && (await readFile(fingerprintPath, 'utf8')) === fingerprint;
  if (await isFresh()) return directory;

  await mkdir(directory, { recursive: true });
  const releaseLock = await lock(directory, LOCK_OPTIONS);
  try {
    if (!(await isFresh())) await buildInto(directory, absoluteConfigPath, reportProgress);
    await writeFile(fingerprintPath, fingerprint);
  } finally {
    await releaseLock();
  }
  return directory;
}

async function buildInto(
  directory: string,
  configPath: string | undefined,
  reportProgress: ReportProgress,
): Promise<void> {
  // Imported on demand, so that a start with a fresh region does not load the build code.
  const { buildRegion } = await import('../src/region/build-region.ts');
  const { generateDemoRegion } = await import('./demo-region/generate-demo-region.ts');
  const config = await readRegionConfig(
    configPath ?? (await generateDemoRegion(path.join(directory, 'source'))),
  );
  reportProgress(`Building the region ${config.name}`);
  reportProgress(formatQualityReport(await buildRegion(config, directory, reportProgress)));
}

async function listInputPaths(configPath: string): Promise<string[]> {
  const { osmPath, basemapPath, feeds } = await readRegionConfig(configPath);
  // The build reports a missing input with its cause.
  return compact([configPath, osmPath, basemapPath, ...feeds.map((feed) => feed.gtfsPath)]).filter(
    (inputPath) => existsSync(inputPath),
  );
}

/** Hashes the name, size and modification time of every file under `paths`. */
async function getFingerprint(paths: string[]): Promise<string> {
  const entries = await Promise.all(
    paths.map((inputPath) => describeFiles(path.resolve(SERVER_DIRECTORY, inputPath))),
  );
  return getHash(entries.flat().join('\n'));
}

async function describeFiles(filePath: string): Promise<string[]> {
  const stats = await stat(filePath);
  if (!stats.isDirectory()) return [`${filePath} ${stats.size} ${stats.mtimeMs}`];
  const names = (await readdir(filePath)).filter((name) => !name.includes('.test.')).sort();
  return (await Promise.all(names.map((name) => describeFiles(path.join(filePath, name))))).flat();
}

function getHash(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}

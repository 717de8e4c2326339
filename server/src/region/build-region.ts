import { mkdir } from 'node:fs/promises';
import type { RegionConfig } from './region-config.ts';
import { saveRegion } from './region-file.ts';

export async function buildRegion(
  config: RegionConfig,
  outputDirectory: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  const { name, timeZone, currency, center, liveSources, attributions } = config;
  reportProgress('Writing the region');
  await mkdir(outputDirectory, { recursive: true });
  await saveRegion(
    { name, timeZone, currency, center, liveSources, attributions },
    outputDirectory,
  );
}

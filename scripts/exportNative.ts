import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const APP_SOURCE_PATTERN = /^\/?src\/app\//;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|server|test)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`${bundlePath}.map has no source that matches ${APP_SOURCE_PATTERN}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files: ${developmentSources.join(', ')}`,
    );
  }
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  console.log(`${platform}: ${sizeBytes} bytes in ${sources.length} modules, none from dev/`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  { stdio: 'inherit' },
);

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);

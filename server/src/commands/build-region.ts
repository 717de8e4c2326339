import { parseArgs } from 'node:util';
import { buildRegion } from '../region/build-region.ts';
import { formatQualityReport } from '../region/quality-report.ts';
import { readRegionConfig } from '../region/region-config.ts';
import { resolveUserPath } from './resolve-user-path.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  const [configPath] = positionals;
  if (!configPath || !values.output)
    throw new Error('Usage: region:build -- <region.json> --output <directory>');

  const config = await readRegionConfig(resolveUserPath(configPath));
  const outputDirectory = resolveUserPath(values.output);
  const report = await buildRegion(config, outputDirectory, console.log);
  console.log(`\n${formatQualityReport(report)}\n\nBuilt ${config.name} in ${outputDirectory}`);
});

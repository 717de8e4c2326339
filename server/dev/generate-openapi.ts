import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.ts';
import { systemClock } from '../src/clock.ts';
import { closeContext, createContext } from '../src/create-context.ts';
import { createLogger } from '../src/logger.ts';
import { loadRegion } from '../src/region/region-file.ts';
import { createDevelopmentConfig } from './development-config.ts';
import { prepareRegion } from './prepare-region.ts';

const config = createDevelopmentConfig({ REGION_DIR: await prepareRegion() });
const region = await loadRegion(config.REGION_DIR);
const context = createContext({
  config,
  region,
  clock: systemClock,
  logger: createLogger('error'),
});
const app = await buildApp(context);
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await closeContext(context);

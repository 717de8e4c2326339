import { systemClock } from './clock.ts';
import { readEnvironment } from './commands/read-environment.ts';
import { resolveUserPath } from './commands/resolve-user-path.ts';
import { runCommand } from './commands/run-command.ts';
import { createContext } from './create-context.ts';
import { createLogger } from './logger.ts';
import { createJobWorkers } from './modules/jobs.ts';
import { parseProductionConfig } from './production-config.ts';
import { loadRegion } from './region/region-file.ts';
import { runServer } from './run-server.ts';

await runCommand(async () => {
  const config = parseProductionConfig(readEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  const region = await loadRegion(resolveUserPath(config.REGION_DIR));
  const context = createContext({ config, logger, region, clock: systemClock });
  await runServer(context, createJobWorkers(context));
});

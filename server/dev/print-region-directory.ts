import { runCommand } from '../src/commands/run-command.ts';
import { prepareRegion } from './prepare-region.ts';

// Progress goes to stderr, so that a script can read the directory from stdout.
await runCommand(async () => {
  console.log(await prepareRegion(process.env.REGION_CONFIG_PATH, console.error));
});

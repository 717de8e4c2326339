import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

/** Returns the process's variables, and those of `server/.env` that the process does not set. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env;
}

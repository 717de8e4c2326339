import { parseDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { readEnvironment } from './read-environment.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(readEnvironment()));
  console.log('The database schema is up to date.');
});

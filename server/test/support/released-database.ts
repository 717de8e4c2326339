import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../dev/databases.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { createDatabase } from '../../src/db/client.ts';
import { createLogger } from '../../src/logger.ts';

/** Creates a database with the schema of the first release. `migrateDatabase` applies the rest. */
export async function createReleasedDatabase() {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase(databaseUrl, 1, createLogger('silent'));
  const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'vialo-migrations-'));
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
    await rm(migrationsDirectory, { recursive: true });
  });

  await cp(new URL('../../migrations', import.meta.url), migrationsDirectory, { recursive: true });
  await writeFile(
    path.join(migrationsDirectory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  await migrate(database, { migrationsFolder: migrationsDirectory });
  return { databaseUrl, database };
}

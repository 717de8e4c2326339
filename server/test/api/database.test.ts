import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../dev/databases.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { createDatabase, isDatabaseUnavailable } from '../../src/db/client.ts';
import { createJobQueue, createScheduledWorker, openQueues } from '../../src/db/job-queue.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';

const logger = createLogger('silent');

async function createEmptyDatabase() {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

function createSingleConnectionPool(databaseUrl) {
  const database = createDatabase(databaseUrl, 1, logger);
  onTestFinished(() => database.$client.end());
  return database;
}

it('applies each migration once when four instances start together', async () => {
  const databaseUrl = await createEmptyDatabase();
  async function startInstance() {
    const jobQueue = createJobQueue(databaseUrl, logger);
    await migrateDatabase(databaseUrl);
    await openQueues(jobQueue, [createScheduledWorker('hourly', '0 * * * *', async () => {})]);
    await jobQueue.stop();
  }

  await Promise.all(range(4).map(startInstance));

  const database = createSingleConnectionPool(databaseUrl);
  expect(await database.$count(sql`drizzle.__drizzle_migrations`)).toBe(journal.entries.length);
});

it('replaces a connection that drops at the start of a transaction', async () => {
  const proxy = await startDatabaseProxy(await createEmptyDatabase());
  onTestFinished(() => proxy.close());
  const database = createSingleConnectionPool(proxy.databaseUrl);
  const runTransaction = () => database.transaction(async () => 'committed');
  await runTransaction();

  proxy.dropConnections();

  await expect(runTransaction()).rejects.toSatisfy(isDatabaseUnavailable);
  expect(await runTransaction()).toBe('committed');
});

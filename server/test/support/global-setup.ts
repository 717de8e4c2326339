import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../dev/databases.ts';
import { createJobQueue } from '../../src/db/job-queue.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Creates the empty tables once. Each test file gets its own copy of them. */
export async function setup(project: TestProject) {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const jobQueue = await createJobQueue(databaseUrl, createLogger('error')).start();
  await jobQueue.stop();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}

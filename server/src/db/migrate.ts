import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from './client.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection also rejects the running query. Without a listener it ends the process.
  client.on('error', noop);
  await client.connect();
  try {
    // Drizzle takes no lock, and several instances may migrate at once. Disconnecting releases it.
    await client.query("SELECT pg_advisory_lock(hashtext('vialo.migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

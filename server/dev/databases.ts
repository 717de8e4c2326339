import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/vialo';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the address of a database that does not exist yet, on the configured server. */
export function generateTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(getDatabaseUrl(), `vialo_test_${randomBytes(6).toString('hex')}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnServer(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
}

/** PostgreSQL copies only a template that has no open connection. */
export async function copyDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  const template = pg.escapeIdentifier(getDatabaseName(templateUrl));
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnServer(databaseUrl, (client) =>
    client.query(`CREATE DATABASE ${identifier} TEMPLATE ${template}`),
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnServer(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
  );
}

async function runOnServer(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? ` (${error.message})` : '';
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}${reason}. Start it, or set DATABASE_URL=postgres://user:password@host:port/vialo.`,
      { cause: error },
    );
  }
  try {
    await run(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** What a query runs on: the pool or an open transaction. */
export type Queryable = Database | Transaction;

/** Includes the wait for a free connection, so it outlasts a burst, within the app's 15 s. */
export const CONNECTION_TIMEOUT_MS = 10_000;
/** A host that disappears closes no socket, so without it a query would hang until TCP gives up. */
export const QUERY_TIMEOUT_MS = 60_000;

/** A new connection costs several round trips, so the pool keeps its own between bursts. */
const IDLE_TIMEOUT_MS = 120_000;
const CASING = 'snake_case';
const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|ENETUNREACH|EAI_AGAIN)/;
// node-postgres gives these errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable|^Query read timeout|^timeout expired/;

/** Creates a pool that connects on first use. */
export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of an instance that has lost its network.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  // A dropped connection emits 'error' on its client, and also on the pool when it was idle.
  // Either event ends the process unless it has a listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  const database = drizzle({ client: pool, casing: CASING });
  database.transaction = createTransactionRunner(pool);
  return database;
}

/**
 * On a pool, Drizzle never releases a connection whose BEGIN failed, so a few dropped connections
 * would exhaust the pool. It also returns a connection whose ROLLBACK timed out for reuse.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (run, config) => {
    const client = await pool.connect();
    const database = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
    databasesByClient.set(client, database);
    let isBroken = false;
    try {
      return await database.transaction(run, config);
    } catch (error) {
      isBroken = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = getDriverError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getDriverError(error);
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(cause.message);
}

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

export function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

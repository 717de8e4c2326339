import pg from 'pg';
import { getDriverError, isDatabaseUnavailable } from '../db/client.ts';

/** Runs an entry point, and reports a failure as its message and a non-zero exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(getDriverError(error)));
    process.exit(1);
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const isDatabaseError = error instanceof pg.DatabaseError || isDatabaseUnavailable(error);
  return isDatabaseError
    ? `Cannot use the database of DATABASE_URL: ${error.message}`
    : error.message;
}

const MAX_QUOTED_LINE_LENGTH = 200;

/** The feed is unusable. */
export class GtfsError extends Error {
  override name = 'GtfsError';
}

/** One row is unusable; the import skips and reports it. */
export class GtfsRowError extends Error {
  override name = 'GtfsRowError';
}

export function wrapError(context: string, cause: unknown): GtfsError {
  const message = cause instanceof Error ? cause.message : String(cause);
  return new GtfsError(`${context}: ${message}`, { cause });
}

export function quoteLine(line: string): string {
  return JSON.stringify(line.slice(0, MAX_QUOTED_LINE_LENGTH));
}

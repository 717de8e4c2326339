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

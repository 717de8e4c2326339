import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

const DATA_EXCEPTION_CLASS = '22';
const EMAIL_PATTERN = /[^\s<>"'(),;:/]+@[\w-]+(\.[\w-]+)+/g;

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}

// The route pattern replaces the URL, whose query holds coordinates and search text.
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Keeps what locates a fault, and drops query parameters, row values and email addresses. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'A non-Error was thrown' };
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return {
    type: error.name,
    message: getSafeMessage(error),
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  // These two quote the input that they could not parse.
  if (error instanceof SyntaxError && error.message.includes('JSON')) return 'Invalid JSON';
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS))
    return 'Data exception';
  return error.message.replace(EMAIL_PATTERN, '[email]');
}

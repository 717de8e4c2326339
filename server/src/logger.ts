import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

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
  const message =
    error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
  return {
    type: error.name,
    message: message.replace(EMAIL_PATTERN, '[email]'),
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

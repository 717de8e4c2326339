import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/client.ts';

const MAX_DETAIL_LENGTH = 2000;

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: z.string().describe('Stable identifier that the app translates'),
    parameters: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details' });

type Problem = z.infer<typeof problemSchema>;

/** A refusal that reaches the client. `parameters.retryAfterSeconds` also sets `Retry-After`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly parameters: Problem['parameters'];

  constructor(status: number, code: string, detail: string, parameters?: Problem['parameters']) {
    super(detail);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.parameters = parameters;
  }
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError(503, 'service_unavailable', 'The database is unavailable', {
    retryAfterSeconds: 5,
  });
}

export function toApiError(error: Error & Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    const code = error.statusCode === 429 ? 'rate_limited' : 'invalid_request';
    return new ApiError(error.statusCode, code, error.message.slice(0, MAX_DETAIL_LENGTH));
  }
  if (isDatabaseUnavailable(error)) return createDatabaseUnavailableError();
  return new ApiError(500, 'internal_error', 'The request failed on the server');
}

/** A refusal is not logged. A database error is, since a full pool and an outage both give 503. */
export function logFailure(error: Error, request: FastifyRequest): void {
  if (isDatabaseUnavailable(error)) request.log.warn({ err: error }, 'Database request failed');
  else if (toApiError(error).status === 500) request.log.error({ err: error }, 'Request failed');
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message: detail, parameters } = toApiError(error);
  logFailure(error, request);
  if (parameters?.retryAfterSeconds) reply.header('retry-after', parameters.retryAfterSeconds);
  const title = STATUS_CODES[status] ?? 'Error';
  const problem: Problem = { type: 'about:blank', title, status, detail, code, parameters };
  reply.status(status).type('application/problem+json').send(JSON.stringify(problem));
}

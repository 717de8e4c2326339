import type { FastifyRequest } from 'fastify';
import { ApiError } from './problem.ts';

/** PostgreSQL stores neither NUL nor an unpaired surrogate, so no route may accept them. */
export async function rejectUnstorableText(request: FastifyRequest): Promise<void> {
  const pendingValues: unknown[] = [request.params, request.query, request.body];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      throw new ApiError(400, 'invalid_request', 'A string contains NUL or an unpaired surrogate');
    }
    if (typeof value === 'object' && value !== null) {
      for (const member of Object.values(value)) pendingValues.push(member);
    }
  }
}

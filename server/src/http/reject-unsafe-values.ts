import type { FastifyRequest } from 'fastify';
import { ApiError } from './problem.ts';

const DEFAULT_MAX_ARRAY_LENGTH = 1000;

/**
 * Runs before schema validation. PostgreSQL stores neither NUL nor an unpaired surrogate, and Zod
 * reports every invalid item of an array before it checks the array's length.
 */
export async function rejectUnsafeValues(request: FastifyRequest): Promise<void> {
  const { maxArrayLength = DEFAULT_MAX_ARRAY_LENGTH } = request.routeOptions.config;
  const pendingValues: unknown[] = [request.params, request.query, request.body];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      throw new ApiError(400, 'invalid_request', 'A string contains NUL or an unpaired surrogate');
    }
    if (Array.isArray(value) && value.length > maxArrayLength) {
      const detail = `An array has length=${value.length}, which exceeds ${maxArrayLength}`;
      throw new ApiError(400, 'invalid_request', detail);
    }
    if (typeof value === 'object' && value !== null) {
      for (const member of Object.values(value)) pendingValues.push(member);
    }
  }
}

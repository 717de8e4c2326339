import { AxiosError } from 'axios';
import { z } from 'zod';

import { findErrorTranslation, i18n } from '../i18n';

const problemSchema = z.object({
  code: z.string(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

// A reverse proxy answers with these statuses, and no problem body, when the API is down.
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `code` is the problem code, `network_error`, `timeout` or `unexpected_response`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status?: number,
    readonly parameters: Record<string, string | number> = {},
  ) {
    super(`API request failed: code=${code} status=${status ?? 'none'}`);
    this.name = 'ApiError';
  }
}

export function createApiError({ code, response }: AxiosError): ApiError {
  if (!response) return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error');
  const { data: problem } = problemSchema.safeParse(response.data);
  if (problem) return new ApiError(problem.code, response.status, problem.parameters);
  // The body of a binary download is not parsed.
  if (response.status === 401) return new ApiError('unauthenticated', 401);
  const isGatewayError = GATEWAY_STATUSES.includes(response.status);
  return new ApiError(isGatewayError ? 'network_error' : 'unexpected_response', response.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  const translation =
    error instanceof ApiError ? findErrorTranslation(error.code, error.parameters) : undefined;
  return translation ?? i18n.t('errors.unknown');
}

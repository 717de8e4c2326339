import { ApiError } from '@/shared/api';

/** A 4xx response proves that the request had no effect. Any other failure leaves that unknown. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

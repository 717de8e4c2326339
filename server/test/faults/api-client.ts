import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { withTimeout } from 'es-toolkit';
import { sendHttpRequest } from '../support/server-process.ts';
import type { Cluster } from './cluster.ts';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 100;

function isDefinitive({ status, body }) {
  return body.code === 'partner_unavailable' || (status !== 202 && status < 500);
}

/**
 * Returns a function that sends a request with retries. A retry has the same Idempotency-Key,
 * and goes to the other process. It resolves to null when no attempt got a definitive response.
 */
export function createApiClient({ servers }: Cluster, headers: object) {
  let requestCount = 0;

  async function sendOnce(method: string, path: string, options: object) {
    const response = await sendHttpRequest(
      servers[requestCount++ % servers.length],
      method,
      path,
      options,
    );
    return { status: response.status, body: await response.json() };
  }

  return async (
    method: string,
    path: string,
    body: object | undefined,
    maxAttemptCount: number,
  ) => {
    const options = { headers: { ...headers, 'idempotency-key': randomUUID() }, body };
    for (let attemptCount = 0; attemptCount < maxAttemptCount; attemptCount++) {
      const response = await withTimeout(
        () => sendOnce(method, path, options),
        REQUEST_TIMEOUT_MS,
      ).catch(() => null);
      if (response && isDefinitive(response)) return response;
      await sleep(RETRY_DELAY_MS);
    }
    return null;
  };
}

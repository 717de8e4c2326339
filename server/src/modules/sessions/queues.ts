import { z } from 'zod';
import type { Queue } from '../../db/job-queue.ts';

/** Reads one booking at once. It needs few retries, because the polling job also covers it. */
export const sessionSyncQueue: Queue<{ sessionId: string }> = {
  name: 'sync-session',
  payloadSchema: z.object({ sessionId: z.uuid() }),
  options: { retryLimit: 4 },
};

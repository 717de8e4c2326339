import { z } from 'zod';
import type { Queue } from '../../db/job-queue.ts';

/** Sends one user's new charges and refunds at once, ahead of the scheduled reconciliation. */
export const userReconciliationQueue: Queue<{ userId: string }> = {
  name: 'reconcile-user-payments',
  payloadSchema: z.object({ userId: z.uuid() }),
};

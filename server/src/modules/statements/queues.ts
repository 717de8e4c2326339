import { z } from 'zod';
import type { Queue } from '../../db/job-queue.ts';
import { monthSchema } from './schemas.ts';

export const monthCloseQueue: Queue<{ month: string }> = {
  name: 'close-month',
  payloadSchema: z.object({ month: monthSchema }),
};

export const statementEmailQueue: Queue<object> = {
  name: 'email-statements',
  payloadSchema: z.object({}),
};

import { createQueueWorker, type JobWorker } from '../../db/job-queue.ts';
import type { AppContext } from '../context.ts';
import { pushBatchQueue } from './push-queue.ts';
import { sendPushBatch } from './send-push-batch.ts';

const PUSH_CONCURRENCY = 4;

export function createNotificationWorkers(context: AppContext): JobWorker[] {
  return [
    createQueueWorker(pushBatchQueue, (batch) => sendPushBatch(context, batch), PUSH_CONCURRENCY),
  ];
}

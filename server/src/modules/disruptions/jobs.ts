import { createQueueWorker, createScheduledWorker, type JobWorker } from '../../db/job-queue.ts';
import type { AppContext } from '../context.ts';
import { fanOutDisruption, fanOutQueue } from './fan-out.ts';
import { deleteOldFeedDisruptions, recordFeedDisruptions } from './feed-disruptions.ts';

export function createDisruptionWorkers(context: AppContext): JobWorker[] {
  return [
    createQueueWorker(fanOutQueue, ({ disruptionId }) => fanOutDisruption(context, disruptionId)),
    createScheduledWorker('record-feed-disruptions', '* * * * *', () =>
      recordFeedDisruptions(context),
    ),
    createScheduledWorker('delete-old-feed-disruptions', '40 3 * * *', () =>
      deleteOldFeedDisruptions(context),
    ),
  ];
}

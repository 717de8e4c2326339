import { createQueueWorker, type JobWorker } from '../../db/job-queue.ts';
import type { AppContext } from '../context.ts';
import { answerEmailQueue, emailAnswer } from './report-answer.ts';

export function createReportWorkers(context: AppContext): JobWorker[] {
  return [createQueueWorker(answerEmailQueue, ({ reportId }) => emailAnswer(context, reportId))];
}

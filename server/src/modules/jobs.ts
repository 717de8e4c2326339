import type { JobWorker } from '../db/job-queue.ts';
import type { AppContext } from './context.ts';
import { createAuthWorkers } from './auth/jobs.ts';
import { createDisruptionWorkers } from './disruptions/jobs.ts';
import { createNotificationWorkers } from './notifications/jobs.ts';
import { createPaymentWorkers } from './payments/jobs.ts';
import { createReportWorkers } from './reports/jobs.ts';
import { createSessionWorkers } from './sessions/jobs.ts';
import { createStatementWorkers } from './statements/jobs.ts';

export function createJobWorkers(context: AppContext): JobWorker[] {
  return [
    ...createAuthWorkers(context),
    ...createDisruptionWorkers(context),
    ...createNotificationWorkers(context),
    ...createPaymentWorkers(context),
    ...createReportWorkers(context),
    ...createSessionWorkers(context),
    ...createStatementWorkers(context),
  ];
}

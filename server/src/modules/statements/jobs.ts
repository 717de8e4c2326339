import { createQueueWorker, createScheduledWorker, type JobWorker } from '../../db/job-queue.ts';
import type { AppContext } from '../context.ts';
import { closeMonth, enqueueMonthClose } from './close-month.ts';
import { getLatestDueMonth } from './months.ts';
import { monthCloseQueue, statementEmailQueue } from './queues.ts';
import { emailDueStatements } from './statement-emails.ts';

export function createStatementWorkers(context: AppContext): JobWorker[] {
  const { clock, database, region } = context;
  return [
    // The run at 02:00 on the 1st closes the month. The other runs catch up after downtime.
    createScheduledWorker('schedule-month-close', '0 * * * *', () =>
      enqueueMonthClose(context, database, getLatestDueMonth(clock.now(), region.timeZone)),
    ),
    createQueueWorker(monthCloseQueue, ({ month }) => closeMonth(context, month)),
    createScheduledWorker(statementEmailQueue.name, '* * * * *', () => emailDueStatements(context)),
  ];
}

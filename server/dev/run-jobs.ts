import { sql } from 'drizzle-orm';
import type { JobQueue, JobWorker } from '../src/db/job-queue.ts';
import type { AppContext } from '../src/modules/context.ts';
import { createJobWorkers } from '../src/modules/jobs.ts';

interface FailedJob {
  queueName: string;
  jobId: string;
  error: unknown;
}

/**
 * Runs each queued job once, delayed ones too, and the jobs that they enqueue. For seeds and
 * tests, where no worker polls. A failed job is returned, and stays queued for the next call.
 */
export async function runQueuedJobs(context: AppContext): Promise<FailedJob[]> {
  const workers = createJobWorkers(context);
  const failedJobs: FailedJob[] = [];
  let jobCount: number;
  do {
    jobCount = 0;
    const queueNames = await listPendingQueueNames(context);
    for (const worker of workers.filter(({ name }) => queueNames.includes(name)))
      jobCount += await runBatch(context.jobQueue, worker, failedJobs);
  } while (jobCount > 0);
  for (const { queueName, jobId } of failedJobs) await context.jobQueue.fail(queueName, jobId);
  return failedJobs;
}

/** pg-boss schedules follow the real clock, so call this after a change of the injected clock. */
export async function enqueueScheduledJobs(context: AppContext): Promise<void> {
  for (const worker of createJobWorkers(context)) {
    if (worker.cron) await context.jobQueue.send(worker.name);
  }
}

// One query instead of a fetch from every queue, most of which are empty.
async function listPendingQueueNames({ database }: AppContext): Promise<string[]> {
  const { rows } = await database.execute<{ name: string }>(
    sql`SELECT DISTINCT name FROM pgboss.job WHERE state IN ('created', 'retry')`,
  );
  return rows.map(({ name }) => name);
}

async function runBatch(
  jobQueue: JobQueue,
  worker: JobWorker,
  failedJobs: FailedJob[],
): Promise<number> {
  const jobs = await jobQueue.fetch(worker.name, { batchSize: 100, ignoreStartAfter: true });
  for (const job of jobs) {
    try {
      await worker.run(job.data);
      await jobQueue.complete(worker.name, job.id);
    } catch (error) {
      failedJobs.push({ queueName: worker.name, jobId: job.id, error });
    }
  }
  return jobs.length;
}

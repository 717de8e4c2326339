import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import {
  fromDrizzle,
  PgBoss,
  type Job,
  type Queue as PgBossQueue,
  type SendOptions,
} from 'pg-boss';
import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import type { z } from 'zod';
import {
  CONNECTION_TIMEOUT_MS,
  isDatabaseUnavailable,
  QUERY_TIMEOUT_MS,
  type Queryable,
} from './client.ts';

export type JobQueue = PgBoss;

type QueueOptions = Omit<PgBossQueue, 'name'>;

/** A queue is declared apart from its worker, so a service can enqueue without importing it. */
export interface Queue<Payload extends object> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  options?: QueueOptions;
}

export interface JobWorker {
  name: string;
  options: QueueOptions;
  concurrency: number;
  /** Evaluated in the region's time zone. */
  cron?: string;
  run(payload: unknown): Promise<unknown>;
}

const SUPERVISION_INTERVAL_SECONDS = 15;

// Retries span about a day. The heartbeat releases the jobs of a killed instance.
const DEFAULT_QUEUE_OPTIONS: QueueOptions = {
  retryLimit: 100,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 900,
  heartbeatSeconds: 30,
  // Emailing every statement takes longer than the default of 15 minutes.
  expireInSeconds: 12 * secondsInHour,
  // A push payload can name the destination of a ride.
  deleteAfterSeconds: secondsInDay,
  notify: true,
};

export function createJobQueue(databaseUrl: string, logger: Logger): JobQueue {
  const poolConfig = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    max: 4,
  } satisfies PoolConfig;
  const jobQueue = new PgBoss({
    ...poolConfig,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
  });
  jobQueue.on('error', (error) => {
    // Every worker fails at every poll during an outage, which the cache refresh already reports.
    const level = isDatabaseUnavailable(error) ? 'debug' : 'warn';
    logger[level]({ err: error }, 'Job queue error');
  });
  return jobQueue;
}

export function createQueueWorker<Payload extends object>(
  queue: Queue<Payload>,
  handleJob: (payload: Payload) => Promise<unknown>,
  concurrency = 1,
): JobWorker {
  return {
    name: queue.name,
    options: { ...DEFAULT_QUEUE_OPTIONS, ...queue.options },
    concurrency,
    run: (payload) => handleJob(queue.payloadSchema.parse(payload)),
  };
}

/** At most one run is active across all instances, and one run catches up after downtime. */
export function createScheduledWorker(
  name: string,
  cron: string,
  run: () => Promise<unknown>,
): JobWorker {
  const options: QueueOptions = { ...DEFAULT_QUEUE_OPTIONS, policy: 'exclusive', retryLimit: 5 };
  return { name, options, concurrency: 1, cron, run };
}

/** Enqueues through `queryable`, so in a transaction the job exists only if it commits. */
export async function enqueueJob<Payload extends object>(
  jobQueue: JobQueue,
  queryable: Queryable,
  queue: Queue<Payload>,
  payload: Payload,
  options: Pick<SendOptions, 'startAfter' | 'singletonKey'> = {},
): Promise<void> {
  await jobQueue.send(queue.name, payload, { ...options, db: fromDrizzle(queryable, sql) });
}

export async function enqueueJobs<Payload extends object>(
  jobQueue: JobQueue,
  queryable: Queryable,
  queue: Queue<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const jobs = payloads.map((data) => ({ data }));
  await jobQueue.insert(queue.name, jobs, { db: fromDrizzle(queryable, sql) });
}

export async function openQueues(jobQueue: JobQueue, workers: JobWorker[]): Promise<void> {
  await jobQueue.start();
  for (const worker of workers) await jobQueue.createQueue(worker.name, worker.options);
}

/** Only the schedules need PostgreSQL. They come first, so a failed call can be repeated. */
export async function startWorkers(
  jobQueue: JobQueue,
  workers: JobWorker[],
  timeZone: string,
  logger: Logger,
): Promise<void> {
  for (const { name, cron } of workers) {
    if (cron) await jobQueue.schedule(name, cron, null, { tz: timeZone, missed: 'once' });
  }
  for (const worker of workers) {
    const options = {
      localConcurrency: worker.concurrency,
      notifyPollingIntervalSeconds: 10,
      burstWhenBatchFull: true,
    };
    await jobQueue.work(worker.name, options, ([job]) => runLogged(worker, job, logger));
  }
}

async function runLogged(
  worker: JobWorker,
  job: Job<unknown> | undefined,
  logger: Logger,
): Promise<void> {
  try {
    await worker.run(job?.data);
  } catch (error) {
    logger.warn({ err: error, queue: worker.name, jobId: job?.id }, 'Job failed');
    // pg-boss stores every property of a thrown error, such as query parameters and recipients.
    throw new Error(`The cause is in the log under jobId=${job?.id}`);
  }
}

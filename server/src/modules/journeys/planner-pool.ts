import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/problem.ts';
import type { PlannerData } from '../../routing/planner/planner.ts';
import type { PlannerTask } from './plan-page.ts';

/** Bounds the wait for a thread to a fraction of a second. */
const MAX_QUEUED_TASKS_PER_THREAD = 64;

export interface PlannerPool {
  /** Starts the threads, which otherwise start with the first task. */
  start(): void;
  /** Resolves to a `JourneyPage` as JSON text. */
  run(task: PlannerTask): Promise<string>;
  close(): Promise<void>;
}

/** Runs searches in worker threads, so that they never delay the other routes. */
export function createPlannerPool(
  { timetable, streets, stopTargets }: PlannerData,
  threadCount: number,
): PlannerPool {
  let threads: Piscina<PlannerTask, string> | undefined;

  function getThreads(): Piscina<PlannerTask, string> {
    return (threads ??= new Piscina({
      // The extension is .ts in development and .js when built.
      filename: new URL(`planner-worker${extname(import.meta.url)}`, import.meta.url).href,
      workerData: { timetable, streets, stopTargets } satisfies PlannerData,
      minThreads: threadCount,
      maxThreads: threadCount,
      recordTiming: false,
    }));
  }

  return {
    start: getThreads,
    async run(task) {
      if (getThreads().queueSize >= threadCount * MAX_QUEUED_TASKS_PER_THREAD) {
        throw new ApiError(503, 'service_unavailable', 'Every planner thread is busy', {
          retryAfterSeconds: 1,
        });
      }
      return getThreads().run(task);
    },
    close: async () => threads?.destroy(),
  };
}

import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/problem.ts';
import type { PlannerData } from '../../routing/planner/planner.ts';
import type { PlannerTask } from './plan-page.ts';

/** About 2 seconds of work per thread. */
const MAX_QUEUED_TASKS_PER_THREAD = 64;
/** A quarter of V8's default, which is enough for the garbage of a search. */
const YOUNG_GENERATION_MB = 12;
/** When every core is busy, the main thread goes first. */
const NICE_INCREMENT = 10;

export interface PlannerPool {
  /** Throws a 503 error when the queue is full, as `run` does. */
  assertCapacity(): void;
  /** Resolves to a `JourneyPage` as JSON text. The first task starts the threads. */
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
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
      niceIncrement: NICE_INCREMENT,
    }));
  }

  function assertCapacity(): void {
    if (getThreads().queueSize < threadCount * MAX_QUEUED_TASKS_PER_THREAD) return;
    throw new ApiError(503, 'service_unavailable', 'Every planner thread is busy', {
      retryAfterSeconds: 1,
    });
  }

  return {
    assertCapacity,
    async run(task) {
      assertCapacity();
      return getThreads().run(task);
    },
    close: async () => threads?.destroy(),
  };
}

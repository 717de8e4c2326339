import { afterAll, afterEach, inject } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustable-clock.ts';
import { copyDatabase, dropDatabase, generateTemporaryDatabaseUrl } from '../../dev/databases.ts';
import { prepareRegion } from '../../dev/prepare-region.ts';
import { startStack, type DevelopmentStack, type StackOptions } from '../../dev/start-stack.ts';
import type { PlannerPool } from '../../src/modules/journeys/planner-pool.ts';

export const TEST_START_TIME = '2027-03-16T08:41:00+01:00';

export type TestApp = DevelopmentStack;

interface TestAppOptions extends Pick<StackOptions, 'environment' | 'logDestination'> {
  startTime?: string;
  /** Defaults to the demo region. */
  regionConfigPath?: string;
}

let demoPlanner: PlannerPool | undefined;

/** A planner thread is slow to start and keeps no state between searches, so files share one. */
function reuseDemoPlanner({ context }: DevelopmentStack): void {
  demoPlanner ??= context.planner;
  context.planner = { ...demoPlanner, close: async () => {} };
}

/**
 * Starts the API and the simulators on a new database. Call it at the top level of a test file.
 * The clock is frozen; it and the fault switches are reset after each test.
 */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { startTime = TEST_START_TIME, regionConfigPath, ...stackOptions } = options;
  const databaseUrl = generateTemporaryDatabaseUrl();
  await copyDatabase(inject('templateDatabaseUrl'), databaseUrl);
  const stack = await startStack({
    ...stackOptions,
    // On a busy machine, the default would drop carpool offers from some searches.
    environment: { CARPOOL_SEARCH_TIMEOUT_MS: '60000', ...options.environment },
    databaseUrl,
    regionDirectory: await prepareRegion(regionConfigPath),
    clock: createAdjustableClock(startTime, { isFrozen: true }),
  });
  if (!regionConfigPath) reuseDemoPlanner(stack);
  afterEach(() => {
    stack.clock.set(startTime);
    stack.faults.clear();
  });
  afterAll(async () => {
    await stack.close();
    await dropDatabase(databaseUrl);
  });
  return stack;
}

// Usage: npm run test:faults -- [--short] [--seed N] [--without-reconciliation]
import { parseArgs } from 'node:util';
import { mapValues, range } from 'es-toolkit';
import { createAdjustableClock } from '../../dev/adjustable-clock.ts';
import { dropDatabase, generateTemporaryDatabaseUrl } from '../../dev/databases.ts';
import { createRandom } from '../../dev/demo-region/random.ts';
import { prepareRegion } from '../../dev/prepare-region.ts';
import { startStack, type DevelopmentStack } from '../../dev/start-stack.ts';
import { createSubscriber } from '../support/disruptions.ts';
import { startCluster, type Cluster } from './cluster.ts';
import { createFaultInjector } from './fault-injector.ts';
import { countStoredRecords, findViolations } from './invariants.ts';
import { createTraveller } from './traveller.ts';
import { runWorkload } from './workload.ts';

const FULL_SIZE = { roundCount: 18, travellerCount: 32, minRecordCount: 2000, minKillCount: 20 };
const SHORT_SIZE = { roundCount: 3, travellerCount: 12, minRecordCount: 80, minKillCount: 5 };
const PRINTED_VIOLATION_COUNT = 3;

const { values: options } = parseArgs({
  options: {
    short: { type: 'boolean' },
    seed: { type: 'string', default: '1' },
    'without-reconciliation': { type: 'boolean' },
  },
});
const seed = Number(options.seed);
const size = options.short ? SHORT_SIZE : FULL_SIZE;

function printCounts(title: string, counts: [string, unknown][]) {
  console.log(`\n${title}`);
  for (const [name, count] of counts) console.log(`${String(count).padStart(7)}  ${name}`);
}

/** The invariants also hold for a run that did nothing, so each count has a minimum. */
function findInsufficientCounts(counts) {
  const actualCounts = {
    ...counts,
    records: counts.purchases + counts.bookings + counts.validations,
  };
  const minCounts = {
    records: size.minRecordCount,
    'killed processes': size.minKillCount,
    bookings: 1,
    validations: 1,
    charges: 1,
    'completed rides': 1,
    'closed statements': 1,
  };
  return Object.entries(minCounts)
    .filter(([name, minCount]) => (actualCounts[name] ?? 0) < minCount)
    .map(([name, minCount]) => `${name}: count=${actualCounts[name]} is below ${minCount}`);
}

/** Returns the reasons for which the test fails. */
async function runFaultTest(stack: DevelopmentStack, cluster: Cluster) {
  const records = { ticketIds: [], sessionIds: [], validationIds: [] };
  const travellers = await Promise.all(
    range(size.travellerCount).map((index) =>
      createTraveller(stack, cluster, records, { seed, index }),
    ),
  );
  await createSubscriber(stack);
  const injector = createFaultInjector(stack, cluster);

  await runWorkload(
    { stack, cluster, injector, travellers, random: createRandom(seed) },
    size.roundCount,
  );

  const counts = await countStoredRecords(stack);
  const violations = {
    ...(await findViolations(stack, records)),
    '500 responses or crashes': cluster.loggedErrors,
  };
  printCounts(`Workload (seed ${seed})`, Object.entries(counts));
  printCounts('Faults', Object.entries(injector.counts).sort());
  printCounts('Violations', Object.entries(mapValues(violations, (items) => items.length)));

  const failures = Object.entries(violations).flatMap(([name, items]) =>
    items.slice(0, PRINTED_VIOLATION_COUNT).map((item) => `${name}: ${item}`),
  );
  return [...failures, ...findInsufficientCounts({ ...counts, ...injector.counts })];
}

const databaseUrl = generateTemporaryDatabaseUrl();
let stack: DevelopmentStack | undefined;
let cluster: Cluster | undefined;
try {
  stack = await startStack({
    databaseUrl,
    regionDirectory: await prepareRegion(),
    clock: createAdjustableClock('2027-03-16T08:41:00+01:00'),
    environment: { CREDIT_LIMIT_CENTS: '200000', RATE_LIMIT_PER_MINUTE: '1000000' },
  });
  cluster = await startCluster(stack, !options['without-reconciliation']);
  const failures = await runFaultTest(stack, cluster);
  console.log(
    `\n${failures.length > 0 ? 'FAILED' : 'Passed'} in ${Math.round(process.uptime())} s`,
  );
  for (const failure of failures) console.log(`  ${failure}`);
  process.exitCode = failures.length > 0 ? 1 : 0;
} finally {
  await cluster?.stop();
  await stack?.close();
  await dropDatabase(databaseUrl);
}

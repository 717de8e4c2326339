// Runs the built server like dist/main.js, with a clock that the parent process sets.
import process from 'node:process';
import { createContext } from '../../dist/create-context.js';
import { createLogger } from '../../dist/logger.js';
import { createJobWorkers } from '../../dist/modules/jobs.js';
import { loadRegion } from '../../dist/region/region-file.js';
import { runServer } from '../../dist/run-server.js';

const RECONCILIATION_JOB_PATTERN = /^(reconcile|poll)-/;

const settings = JSON.parse(process.env.FAULT_TEST_SETTINGS);
const { config, liveSources, hasReconciliation } = settings;
let { clockOffsetMs } = settings;
process.on('message', (message) => {
  clockOffsetMs = message.clockOffsetMs;
});
process.on('disconnect', () => process.exit(1));

const context = createContext({
  config,
  logger: createLogger('info'),
  region: { ...(await loadRegion(config.REGION_DIR)), liveSources },
  clock: { now: () => new Date(Date.now() + clockOffsetMs) },
});
const workers = createJobWorkers(context).map((worker) =>
  hasReconciliation || !RECONCILIATION_JOB_PATTERN.test(worker.name)
    ? worker
    : { ...worker, run: async () => {} },
);
await runServer(context, workers);

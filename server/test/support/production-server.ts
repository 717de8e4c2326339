import { randomBytes } from 'node:crypto';
import { mapValues, pick } from 'es-toolkit';
import { vi } from 'vitest';
import { configSchema } from '../../src/config.ts';
import { spawnServer } from './server-process.ts';
import type { TestApp } from './test-app.ts';

/** Runs the production entry point on the database, region and simulators of `testApp`. */
export function startProductionServer({ context, simulators }: TestApp, overrides = {}) {
  return spawnServer(['--import', 'tsx', 'src/main.ts'], {
    // An empty variable keeps a developer's server/.env from configuring a real service.
    ...mapValues(configSchema.shape, () => ''),
    ...pick(context.config, ['DATABASE_URL', 'REGION_DIR', 'PUBLIC_URL', 'MAIL_FROM']),
    ...simulators.mail.environment,
    ...simulators.push.environment,
    ...simulators.payments.environment,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PLANNER_THREADS: '1',
    ...overrides,
  });
}

export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 100_000, interval: 100 });
}

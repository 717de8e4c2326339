import path from 'node:path';

import { expect, test as base } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { captureScreen, type CaptureOptions } from './captureScreen';
import { startDevelopmentServer, type DevelopmentServer } from './developmentServer';
import { SimulatorConsole } from './SimulatorConsole';

const SERVER_START_TIMEOUT_MS = 300_000;

interface TestFixtures {
  app: AppDriver;
  simulators: SimulatorConsole;
  /** Adds the current screen to the catalogue, in the directory named after the test file. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

interface WorkerFixtures {
  /** Files with the same name share a server. A file that moves the clock sets its own. */
  serverName: string;
  server: DevelopmentServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverName: ['shared', { scope: 'worker', option: true }],

  server: [
    async ({ serverName: _serverName }, provide) => {
      const server = await startDevelopmentServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  async simulators({ request, server }, provide) {
    const simulators = new SimulatorConsole(request, server.consoleUrl);
    await provide(simulators);
    await simulators.clearFaults();
  },

  async app({ page, server, simulators }, provide) {
    // An unconnected socket keeps a running Metro from reloading the page when a file changes.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page, server.apiUrl, simulators));
    expect(uncaughtErrors).toEqual([]);
  },

  async capture({ page }, provide, { file }) {
    const [area] = path.basename(file).split('.');
    await provide((name, options) => captureScreen(page, `${area}/${name}`, options));
  },
});

export { expect };

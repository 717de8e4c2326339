import type { DevelopmentStack } from '../../dev/start-stack.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { spawnServer } from '../support/server-process.ts';

export const GATEWAY_TIMEOUT_MS = 1500;
const ERROR_LOG_LEVEL = 50;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Starts two server processes on the database and the simulators of `stack`. */
export async function startCluster(
  { context, clock, simulators }: DevelopmentStack,
  hasReconciliation: boolean,
) {
  const proxy = await startDatabaseProxy(context.config.DATABASE_URL);
  /** Each 500 response and each crash is logged at the error level. */
  const loggedErrors: string[] = [];
  const config = {
    ...context.config,
    PORT: 0,
    DATABASE_URL: proxy.databaseUrl,
    DATABASE_POOL_SIZE: 5,
    PAYMENT_TIMEOUT_MS: GATEWAY_TIMEOUT_MS,
    PARTNER_TIMEOUT_MS: GATEWAY_TIMEOUT_MS,
  };
  const getClockOffset = () => ({ clockOffsetMs: clock.now().getTime() - Date.now() });

  function startServer() {
    const settings = {
      config,
      liveSources: context.region.liveSources,
      hasReconciliation,
      ...getClockOffset(),
    };
    return spawnServer(
      ['test/faults/server-entry.js'],
      { FAULT_TEST_SETTINGS: JSON.stringify(settings) },
      (entry) => {
        if (entry.level >= ERROR_LOG_LEVEL && !entry.msg.startsWith('Cannot reach the database'))
          loggedErrors.push(JSON.stringify(entry));
      },
    );
  }

  const servers = await Promise.all([startServer(), startServer()]);

  function routePartnerCallbacks() {
    for (const [index, [service, partner]] of Object.entries(
      simulators.partners.partners,
    ).entries())
      partner.callbackUrl = `${servers[index % servers.length].url}/partners/${service}`;
  }

  routePartnerCallbacks();
  return {
    servers,
    proxy,
    loggedErrors,
    async killAndRestart(serverIndex: number) {
      const exitCode = await servers[serverIndex].stop('SIGKILL');
      if (exitCode !== null) loggedErrors.push(`A server exited by itself with code=${exitCode}`);
      servers[serverIndex] = await startServer();
      routePartnerCallbacks();
    },
    /** Call it only while both processes run. */
    setTime(time: Date) {
      clock.set(time);
      for (const { child } of servers) child.send(getClockOffset());
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      proxy.close();
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';

export interface ReservedPort {
  /** The loopback address of the port. */
  url: string;
  serve(app: FastifyInstance): Promise<void>;
  close(): Promise<void>;
}

/**
 * Listens before the application exists, because the API and the simulators are configured with
 * each other's addresses and port 0 is known only after listening. Answers 503 until `serve`.
 */
export async function reservePort(host: string, port: number): Promise<ReservedPort> {
  let servedApp: FastifyInstance | undefined;
  const server = createServer({ keepAliveTimeout: 72_000 }, (request, response) => {
    if (servedApp) servedApp.routing(request, response);
    else response.writeHead(503).end();
  });
  await once(server.listen(port, host), 'listening');
  const reachableHost = host === '0.0.0.0' ? '127.0.0.1' : host;
  return {
    url: `http://${reachableHost}:${(server.address() as AddressInfo).port}`,
    async serve(app) {
      await app.ready();
      servedApp = app;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await servedApp?.close();
    },
  };
}

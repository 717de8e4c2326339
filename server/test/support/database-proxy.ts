import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy on loopback, so that a test interrupts only its own connections to PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    clients.add(client);
    pipeline(client, upstream, client, () => {
      clients.delete(client);
      upstream.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function dropConnections() {
    const connectionCount = clients.size;
    for (const client of clients) client.destroy();
    return connectionCount;
  }

  return {
    databaseUrl: proxyUrl.href,
    dropConnections,
    startOutage() {
      isAvailable = false;
      return dropConnections();
    },
    endOutage() {
      isAvailable = true;
    },
    close() {
      server.close();
      dropConnections();
    },
  };
}

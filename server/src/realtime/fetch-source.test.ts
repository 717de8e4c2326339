import { gzipSync } from 'node:zlib';
import fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { fetchSource, MAX_SOURCE_BYTES } from './fetch-source.ts';

async function fetchFromHandler(handler) {
  const server = fastify({ forceCloseConnections: true }).get('/', handler);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return fetchSource(url, new AbortController().signal);
}

it('refuses a response that exceeds the size limit after decompression', async () => {
  const body = gzipSync(Buffer.alloc(MAX_SOURCE_BYTES + 1), { level: 1 });
  const response = await fetchFromHandler((_, reply) =>
    reply.header('content-encoding', 'gzip').send(body),
  );

  await expect(response.arrayBuffer()).rejects.toThrow(`exceeds ${MAX_SOURCE_BYTES} bytes`);
});

it('refuses a response that is shorter than its Content-Length', async () => {
  const response = await fetchFromHandler((request, reply) => {
    reply.hijack();
    request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 100\r\n\r\npartial');
  });

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});

it('reads JSON that has a byte order mark', async () => {
  const response = await fetchFromHandler(() => '\uFEFF{"ttl":60}');

  expect(await response.json()).toEqual({ ttl: 60 });
});

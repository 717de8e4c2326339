import fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { defineGbfsSource } from './gbfs-source.ts';

async function startGbfsServer({ credentials = '' } = {}) {
  const server = fastify({ forceCloseConnections: true });
  const requests = [];
  const files = {};
  server.get('/:name', ({ params, headers }, reply) => {
    requests.push({ name: params.name, authorization: headers.authorization });
    return files[params.name] ?? reply.status(404).send();
  });
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const feeds = ['station_information', 'station_status'].map((name) => ({
    name,
    url: `${baseUrl}/${name}`,
  }));
  const stationFile = { ttl: 60, last_updated: 0, data: { stations: [] } };
  Object.assign(files, {
    gbfs: { ttl: 600, data: { feeds } },
    station_information: stationFile,
    station_status: stationFile,
  });
  const clock = { now: () => new Date(0) };
  const source = defineGbfsSource(
    'bike',
    `${baseUrl.replace('//', `//${credentials}`)}/gbfs?key=secret`,
    clock,
  );
  return { files, requests, clock, loadSource: () => source.load(new AbortController().signal) };
}

describe('a GBFS source', () => {
  it.each([
    [59, ['station_status']],
    [60, ['station_information', 'station_status']],
    [600, ['gbfs', 'station_information', 'station_status']],
  ])('after %i s requests %j', async (elapsedSeconds, expectedNames) => {
    const { requests, clock, loadSource } = await startGbfsServer();
    await loadSource();
    requests.length = 0;
    clock.now = () => new Date(elapsedSeconds * 1000);

    await loadSource();

    expect(requests.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('does not keep a malformed file for its ttl', async () => {
    const { files, loadSource } = await startGbfsServer();
    const validFile = files.gbfs;
    files.gbfs = { ttl: 600, data: { feeds: [] } };
    await expect(loadSource()).rejects.toThrow(
      'gbfs.json lists no feed with name="station_information"',
    );

    files.gbfs = validFile;

    await expect(loadSource()).resolves.toMatchObject({ items: [] });
  });

  it('reports an HTTP error without the URL', async () => {
    const { files, loadSource } = await startGbfsServer();
    delete files.gbfs;

    await expect(loadSource()).rejects.toThrow(/^The source answered with HTTP status 404$/);
  });

  it("sends the URL's credentials with the request for each file", async () => {
    const { requests, loadSource } = await startGbfsServer({ credentials: 'vialo:p%40ss@' });

    await loadSource();

    expect(requests.map(({ authorization }) => authorization)).toEqual(
      Array(3).fill(`Basic ${btoa('vialo:p@ss')}`),
    );
  });
});

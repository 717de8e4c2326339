import { addSeconds } from 'date-fns/addSeconds';
import { z } from 'zod';
import type { Clock } from '../clock.ts';
import { fetchSource } from './fetch-source.ts';
import {
  parseGbfsFile,
  parseGbfsStations,
  type SharingService,
  type VehicleStation,
} from './gbfs-stations.ts';
import type { SourceDefinition } from './polled-source.ts';

const MAX_TTL_SECONDS = 3600;

const ttlSchema = z.object({ ttl: z.number().nonnegative() });
const feedListSchema = z.object({
  feeds: z.array(z.object({ name: z.string(), url: z.string() })),
});
// 3.0 has one list of feeds, and 2.x has one per language.
const discoverySchema = z.object({
  data: z.union([
    feedListSchema,
    z.record(z.string(), feedListSchema).transform((lists) => Object.values(lists)[0]),
  ]),
});

/** A feed on the origin of `discoveryUrl` inherits its credentials. */
function getFeedUrl(discoveryUrl: string, discovery: unknown, feedName: string): string {
  const feed = parseGbfsFile('gbfs.json', discoverySchema, discovery).data?.feeds.find(
    ({ name }) => name === feedName,
  );
  if (!feed) throw new Error(`gbfs.json lists no feed with name="${feedName}"`);
  const { origin, username, password } = new URL(discoveryUrl);
  const feedUrl = new URL(feed.url);
  if (feedUrl.origin === origin && username) Object.assign(feedUrl, { username, password });
  return feedUrl.href;
}

/** Polls station_status.json. The two files that rarely change are cached for their `ttl`. */
export function defineGbfsSource(
  service: SharingService,
  discoveryUrl: string,
  clock: Clock,
): SourceDefinition<VehicleStation> {
  const cachedFiles = new Map<string, { content: unknown; expiresAt: Date }>();

  async function fetchCachedFile(url: string, signal: AbortSignal): Promise<unknown> {
    const cachedFile = cachedFiles.get(url);
    if (cachedFile && cachedFile.expiresAt > clock.now()) return cachedFile.content;
    const content: unknown = await (await fetchSource(url, signal)).json();
    const ttlSeconds = Math.min(ttlSchema.safeParse(content).data?.ttl ?? 0, MAX_TTL_SECONDS);
    cachedFiles.set(url, { content, expiresAt: addSeconds(clock.now(), ttlSeconds) });
    return content;
  }

  return {
    kind: `${service}_stations`,
    async load(signal) {
      try {
        const discovery = await fetchCachedFile(discoveryUrl, signal);
        const information = await fetchCachedFile(
          getFeedUrl(discoveryUrl, discovery, 'station_information'),
          signal,
        );
        const statusResponse = await fetchSource(
          getFeedUrl(discoveryUrl, discovery, 'station_status'),
          signal,
        );
        return parseGbfsStations(information, await statusResponse.json(), clock.now());
      } catch (error) {
        // A cached file may be the cause: it can be malformed, or list a URL that has moved.
        cachedFiles.clear();
        throw error;
      }
    },
  };
}

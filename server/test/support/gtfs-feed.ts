import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFeeds } from '../../src/region/gtfs/import-feeds.ts';

export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

/** One daily bus trip from A through B to C. The stops are 1.1 km and 3.3 km apart. */
export const MINIMAL_FEED = {
  'agency.txt': ['agency_id,agency_name,agency_timezone', 'city,City Transit,Europe/Paris'],
  'calendar.txt': [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20200101,20991231'],
  'routes.txt': ['route_id,route_short_name,route_type', 'L1,L1,3'],
  'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', 'A,A,47.00,2', 'B,B,47.01,2', 'C,C,47.04,2'],
  'trips.txt': ['route_id,service_id,trip_id', 'L1,daily,t1'],
  'stop_times.txt': [
    STOP_TIMES_HEADER,
    't1,08:00:00,08:00:00,A,1',
    't1,08:10:00,08:10:00,B,2',
    't1,08:20:00,08:20:00,C,3',
  ],
};

function traceStraightHops(_mode, stops) {
  return stops.slice(1).map((stop, index) => [stops[index], stop]);
}

/** Imports zip files or directories, by feed ID, without streets. */
export function importFeedPaths(pathsById, { isCoach = false, ...options } = {}) {
  return importFeeds({
    feeds: Object.entries(pathsById).map(([id, gtfsPath]) => ({ id, gtfsPath, isCoach })),
    timeZone: 'Europe/Paris',
    computeFootpaths: () => [],
    traceShape: traceStraightHops,
    ...options,
  });
}

/**
 * Imports feeds by ID. A feed is the bytes of an archive, or the files that replace those of
 * MINIMAL_FEED: lines, raw content, or null to remove one.
 */
export async function importTestFeeds(feedsById, options) {
  const directory = await mkdtemp(join(tmpdir(), 'vialo-gtfs-'));
  try {
    const pathsById = {};
    for (const [id, feed] of Object.entries(feedsById)) {
      pathsById[id] = join(directory, id);
      await (Buffer.isBuffer(feed) ? writeFile : writeFeedDirectory)(pathsById[id], feed);
    }
    return await importFeedPaths(pathsById, options);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports one feed with the ID `test`. */
export async function importTestFeed(feed, options) {
  const { timetable, report } = await importTestFeeds({ test: feed }, options);
  return { timetable, ...report.feeds[0] };
}

async function writeFeedDirectory(directory, files) {
  await mkdir(directory);
  const entries = Object.entries({ ...MINIMAL_FEED, ...files }).filter(
    ([, content]) => content !== null,
  );
  await Promise.all(
    entries.map(([name, content]) =>
      writeFile(
        join(directory, name),
        Array.isArray(content) ? `${content.join('\n')}\n` : content,
      ),
    ),
  );
}

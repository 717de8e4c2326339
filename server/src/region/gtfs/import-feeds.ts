import type { LatLon } from '../../routing/geo.ts';
import { TRANSIT_MODES, type Line, type Timetable } from '../../routing/timetable/timetable.ts';
import { buildPatterns, buildTrips } from './build-patterns.ts';
import { buildShapes, type TraceShape } from './build-shapes.ts';
import { buildStations } from './build-stations.ts';
import { buildTransfers, type Footpath } from './build-transfers.ts';
import { listTrainStops } from './group-patterns.ts';
import { SequencePool, TextPool, type Pools } from './pools.ts';
import { readFeed, type FeedConfig, type FeedData, type FeedReport } from './read-feed.ts';
import type { FeedRoute } from './read-routes.ts';
import type { FeedStop } from './read-stops.ts';

interface ImportOptions {
  feeds: readonly FeedConfig[];
  /** Applies to a feed that has no agency.txt. */
  timeZone: string;
  /** Receives the stops in the order of `Timetable.stops`. */
  computeFootpaths: (stops: (LatLon & { id: string })[]) => Footpath[];
  /** Called for each pattern that has no usable shape. */
  traceShape: TraceShape;
}

interface ImportReport {
  feeds: FeedReport[];
}

/** Throws GtfsError, with the feed, the file and the cause, when a feed is unusable. */
export async function importFeeds(
  options: ImportOptions,
): Promise<{ timetable: Timetable; report: ImportReport }> {
  const pools: Pools = {
    timeProfiles: new SequencePool(),
    stopLabels: new SequencePool(),
    texts: new TextPool(),
  };
  const feeds: FeedData[] = [];
  const reports: FeedReport[] = [];
  for (const config of options.feeds) {
    const { data, report } = await readFeed(config, options.timeZone, pools);
    feeds.push(data);
    reports.push(report);
  }
  return { timetable: buildTimetable(feeds, pools, options), report: { feeds: reports } };
}

function buildTimetable(feeds: FeedData[], pools: Pools, options: ImportOptions): Timetable {
  const patterns = feeds.flatMap((data) => data.patterns);
  const services = feeds.flatMap((data) => data.services);
  const transferRules = feeds.flatMap((data) => data.transferRules);
  const stops = feeds.flatMap(listServedStops);
  const lines = buildLines(feeds);
  const stopIndexById = new Map(stops.map((stop, index) => [stop.id, index]));
  const lineIndexById = new Map(lines.map((line, index) => [line.id, index]));
  const platforms = feeds
    .flatMap((data) => data.stops)
    .flatMap(({ id, platform }) => (platform === null ? [] : [[id, platform] as const]));
  return {
    feeds: feeds.map((data) => data.feed),
    services,
    lines,
    ...buildStations(stops, stopIndexById, lines, patterns),
    ...buildPatterns(patterns, stopIndexById, lineIndexById),
    ...buildTransfers(
      stops,
      options.computeFootpaths(stops),
      transferRules,
      listTrainStops(patterns),
    ),
    trips: buildTrips(patterns, services),
    timeProfiles: pools.timeProfiles.toArray(),
    stopLabels: pools.stopLabels.toArray(),
    texts: pools.texts.toArray(),
    shapes: buildShapes(feeds, options.traceShape),
    stopIndexById,
    lineIndexById,
    platformByStopId: new Map(platforms),
  };
}

/** Sorted by ID, so that the order of a feed's rows does not affect station IDs. */
function listServedStops({ patterns }: FeedData): FeedStop[] {
  const stops = new Set(patterns.flatMap((pattern) => pattern.stops));
  return [...stops].sort((a, b) => (a.id < b.id ? -1 : 1));
}

function buildLines(feeds: FeedData[]): Line[] {
  const lines = new Map<FeedRoute, Line & FeedRoute>();
  let patternCount = 0;
  feeds.forEach(({ patterns }, feedIndex) => {
    for (const { route } of patterns) {
      const line = lines.get(route) ?? { ...route, feedIndex, patternIndexes: [] };
      line.patternIndexes.push(patternCount++);
      lines.set(route, line);
    }
  });
  const collator = new Intl.Collator('en', { numeric: true });
  return [...lines.values()].sort(
    (a, b) =>
      a.feedIndex - b.feedIndex ||
      a.sortOrder - b.sortOrder ||
      TRANSIT_MODES.indexOf(a.mode) - TRANSIT_MODES.indexOf(b.mode) ||
      collator.compare(a.shortName, b.shortName),
  );
}

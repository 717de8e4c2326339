import type { LatLon } from '../../routing/geo.ts';
import { formatServiceDate, type Service } from '../../routing/timetable/calendar.ts';
import type { Feed } from '../../routing/timetable/timetable.ts';
import { openFeedFiles } from './feed-files.ts';
import { groupPatterns, type FeedPattern } from './group-patterns.ts';
import { wrapError } from './gtfs-error.ts';
import type { Pools } from './pools.ts';
import { readAgencies, readRoutes } from './read-routes.ts';
import { getServiceDayRange, readServices } from './read-services.ts';
import { readShapes } from './read-shapes.ts';
import { readStopTimes } from './read-stop-times.ts';
import { readStops, type FeedStop } from './read-stops.ts';
import type { FeedSource } from './read-table.ts';
import { readTransfers, type TransferRule } from './read-transfers.ts';
import { readTrips } from './read-trips.ts';

export interface FeedConfig {
  id: string;
  /** A zip file or a directory. */
  gtfsPath: string;
  isCoach?: boolean | undefined;
}

export interface FeedData {
  feed: Feed;
  stops: FeedStop[];
  services: Service[];
  patterns: FeedPattern[];
  shapes: Map<string, LatLon[]>;
  transferRules: TransferRule[];
}

export interface FeedReport {
  feedId: string;
  firstServiceDate: string;
  lastServiceDate: string;
  stopCount: number;
  lineCount: number;
  tripCount: number;
  issueCount: number;
  /** The first MAX_LISTED_ISSUES issues, each with its file, line, column and value. */
  issues: string[];
}

const MAX_LISTED_ISSUES = 100;

export async function readFeed(
  config: FeedConfig,
  defaultTimeZone: string,
  pools: Pools,
): Promise<{ data: FeedData; report: FeedReport }> {
  const issues: string[] = [];
  const firstIssueByFile = new Map<string, string>();
  let issueCount = 0;
  const reportIssue = (message: string): void => {
    const fileName = message.slice(0, message.indexOf(' '));
    if (!firstIssueByFile.has(fileName)) firstIssueByFile.set(fileName, message);
    if (++issueCount <= MAX_LISTED_ISSUES) issues.push(message);
  };
  try {
    const source = { feedId: config.id, files: await openFeedFiles(config.gtfsPath), reportIssue };
    const data = await readTables(source, config, defaultTimeZone, pools);
    return { data, report: { ...summarizeFeed(data), issueCount, issues } };
  } catch (cause) {
    const error = wrapError(`GTFS feed id="${config.id}" gtfsPath="${config.gtfsPath}"`, cause);
    // The rows skipped in one file are often why a later file has no valid row.
    error.message = [error.message, ...firstIssueByFile.values()].join('\n  ');
    throw error;
  }
}

async function readTables(
  source: FeedSource,
  config: FeedConfig,
  defaultTimeZone: string,
  pools: Pools,
): Promise<FeedData> {
  const agencies = await readAgencies(source);
  const stops = await readStops(source);
  const routes = await readRoutes(source, agencies, config.isCoach ?? false);
  const trips = await readTrips(source, routes, await readServices(source));
  const stopTimes = await readStopTimes(source, trips, stops, pools.texts);
  const patterns = groupPatterns(source, trips.values(), stopTimes, pools);
  const services = [...new Set(Array.from(trips.values(), (trip) => trip.service))];
  const shapeIds = patterns.map((pattern) => pattern.shapeId);
  // GTFS requires all agencies of a feed to have the same time zone.
  const timeZone = agencies[0]?.timeZone ?? defaultTimeZone;
  return {
    feed: { id: config.id, timeZone, ...getServiceDayRange(services) },
    stops: [...stops.values()],
    services,
    patterns,
    shapes: await readShapes(source, shapeIds),
    transferRules: await readTransfers(source, stops),
  };
}

function summarizeFeed({ feed, patterns }: FeedData): Omit<FeedReport, 'issueCount' | 'issues'> {
  return {
    feedId: feed.id,
    firstServiceDate: formatServiceDate(feed.firstServiceDay),
    lastServiceDate: formatServiceDate(feed.lastServiceDay),
    stopCount: new Set(patterns.flatMap((pattern) => pattern.stops)).size,
    lineCount: new Set(patterns.map((pattern) => pattern.route)).size,
    tripCount: patterns.reduce((count, pattern) => count + pattern.trips.length, 0),
  };
}

import { CAN_ALIGHT, CAN_BOARD } from '../../routing/timetable/timetable.ts';
import { formatFrequencyTripId } from '../../routing/timetable/trip-runs.ts';
import { GtfsError } from './gtfs-error.ts';
import { SequencePool, type Pools } from './pools.ts';
import type { FeedRoute } from './read-routes.ts';
import type { StopTime, StopTimeStore } from './stop-time-store.ts';
import type { FeedStop } from './read-stops.ts';
import type { FeedSource } from './read-table.ts';
import type { FeedTrip } from './read-trips.ts';
import { findTripIssue, interpolateBlankTimes } from './trip-times.ts';

/** A row of the Timetable's `Trips`. */
export interface PatternTrip {
  id: string;
  feedTrip: FeedTrip;
  startSeconds: number;
  durationSeconds: number;
  profileOffset: number;
  labelOffset: number;
  shortNameIndex: number;
}

export interface FeedPattern {
  route: FeedRoute;
  directionId: number;
  shapeId: string;
  stops: FeedStop[];
  flags: number[];
  trips: PatternTrip[];
}

export function groupPatterns(
  source: FeedSource,
  trips: Iterable<FeedTrip>,
  store: StopTimeStore,
  pools: Pools,
): FeedPattern[] {
  const patterns = new Map<string, FeedPattern>();
  const stopSequences = new SequencePool();
  for (const trip of trips) {
    const stopTimes = store.listStopTimes(trip);
    const issue = findTripIssue(trip, stopTimes);
    if (issue) {
      source.reportIssue(issue);
      continue;
    }
    interpolateBlankTimes(stopTimes);
    stopTimes[0]!.flags &= ~CAN_ALIGHT;
    stopTimes.at(-1)!.flags &= ~CAN_BOARD;

    const stopSequence: number[] = [];
    for (const { stop, flags } of stopTimes) stopSequence.push(stop.index, flags);
    const key = `${stopSequences.internSequence(stopSequence)} ${trip.directionId} ${trip.route.id}`;
    const pattern = patterns.get(key) ?? createPattern(trip, stopTimes);
    patterns.set(key, pattern);
    pattern.shapeId ||= trip.shapeId;
    addTrips(pattern, createPatternTrip(source.feedId, trip, stopTimes, pools));
  }

  const servedPatterns = [...patterns.values()].filter((pattern) => pattern.trips.length > 0);
  if (servedPatterns.length === 0) throw new GtfsError('no trip is valid');
  for (const pattern of servedPatterns)
    pattern.trips.sort((a, b) => a.startSeconds - b.startSeconds);
  return servedPatterns;
}

export function listTrainStops(patterns: FeedPattern[]): Set<FeedStop> {
  return new Set(patterns.flatMap(({ route, stops }) => (route.mode === 'train' ? stops : [])));
}

function createPattern(
  { route, directionId, shapeId }: FeedTrip,
  stopTimes: StopTime[],
): FeedPattern {
  const stops = stopTimes.map((stopTime) => stopTime.stop);
  const flags = stopTimes.map((stopTime) => stopTime.flags);
  return { route, directionId, shapeId, stops, flags, trips: [] };
}

function createPatternTrip(
  feedId: string,
  feedTrip: FeedTrip,
  stopTimes: StopTime[],
  { timeProfiles, stopLabels, texts }: Pools,
): PatternTrip {
  const startSeconds = stopTimes[0]!.departure;
  const { stop: lastStop, departure: endSeconds } = stopTimes.at(-1)!;
  const tripHeadsignIndex = texts.internText(
    feedTrip.headsign || (lastStop.parent ?? lastStop).name,
  );
  const profile: number[] = [];
  const labels: number[] = [];
  for (const { arrival, departure, sequence, headsignIndex } of stopTimes) {
    profile.push(arrival - startSeconds, departure - startSeconds);
    labels.push(sequence, headsignIndex || tripHeadsignIndex);
  }
  return {
    id: `${feedId}:${feedTrip.id}`,
    feedTrip,
    startSeconds,
    durationSeconds: endSeconds - startSeconds,
    profileOffset: timeProfiles.internSequence(profile),
    labelOffset: stopLabels.internSequence(labels),
    shortNameIndex: texts.internText(feedTrip.shortName),
  };
}

function addTrips(pattern: FeedPattern, trip: PatternTrip): void {
  const { frequencyStartSeconds } = trip.feedTrip;
  if (!frequencyStartSeconds) pattern.trips.push(trip);
  for (const startSeconds of frequencyStartSeconds ?? []) {
    pattern.trips.push({ ...trip, id: formatFrequencyTripId(trip.id, startSeconds), startSeconds });
  }
}

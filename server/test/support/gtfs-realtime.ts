import { fromUnixTime } from 'date-fns';
import bindings from 'gtfs-realtime-bindings';
import { decodeTripUpdates } from '../../src/realtime/gtfs-trip-updates.ts';
import { createRealtimeSnapshot } from '../../src/routing/timetable/realtime-snapshot.ts';
import { parseTime } from './timetable.ts';

const { FeedMessage } = bindings.transit_realtime;

/** Enum fields may be given by name. */
export function encodeEntities(entities, header) {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', ...header },
    entity: entities.map((entity, index) => ({ id: `e${index + 1}`, ...entity })),
  });
  return FeedMessage.encode(message).finish();
}

export function createSource(timetable, time = '08:00') {
  return { timetable, feedId: 'test', now: fromUnixTime(parseTime(time)) };
}

export function applyTripUpdates(timetable, tripUpdates, time) {
  const bytes = encodeEntities(tripUpdates.map((tripUpdate) => ({ tripUpdate })));
  const { liveRuns, unmatchedCount } = decodeTripUpdates(bytes, createSource(timetable, time));
  return { realtime: createRealtimeSnapshot(liveRuns), unmatchedCount };
}

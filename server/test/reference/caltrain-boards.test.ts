// The expected rows come straight from the capture and stop_times.txt, without the importer.
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import bindings from 'gtfs-realtime-bindings';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { getReferencePath } from '../../dev/reference-data.ts';
import { listBoard } from '../../src/modules/stops/departures.ts';
import { decodeTripUpdates } from '../../src/realtime/gtfs-trip-updates.ts';
import { openFeedFiles } from '../../src/region/gtfs/feed-files.ts';
import { createRealtimeSnapshot } from '../../src/routing/timetable/realtime-snapshot.ts';
import { importFeedPaths } from '../support/gtfs-feed.ts';

const SERVICE_DAY_START_MS = Date.parse('2023-11-07T00:00:00-08:00');

const feedPath = getReferencePath('gtfs-rt/caltrain.zip');
const readStopTimes = (await openFeedFiles(feedPath)).get('stop_times.txt');
const stopTimes = Papa.parse(await text(readStopTimes()), { header: true }).data;
const capture = readFileSync(getReferencePath('gtfs-rt/caltrain-trip-updates.pb'));
const message = bindings.transit_realtime.FeedMessage.decode(capture);
const now = new Date(Number(message.header.timestamp) * 1000);

const { timetable } = await importFeedPaths({ caltrain: feedPath });
const { liveRuns } = decodeTripUpdates(capture, { timetable, feedId: 'caltrain', now });
const snapshot = createRealtimeSnapshot(liveRuns);
const context = {
  clock: { now: () => now },
  region: { timetable },
  liveData: { getRealtimeSnapshot: () => snapshot },
};

function parseScheduledTime(time) {
  const seconds = time.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return new Date(SERVICE_DAY_START_MS + seconds * 1000).toISOString();
}

/** Lists the captured trips' stop times at which `event` can occur, each with its update. */
function listCalls(event) {
  return message.entity.flatMap(({ tripUpdate: { trip, stopTimeUpdate } }) => {
    const tripStopTimes = stopTimes.filter((stopTime) => stopTime.trip_id === trip.tripId);
    const calls = tripStopTimes.map((stopTime) => ({
      stopTime,
      update: stopTimeUpdate.find(({ stopId }) => stopId === stopTime.stop_id),
      isPassed: Number(stopTime.stop_sequence) < stopTimeUpdate[0].stopSequence,
    }));
    return event === 'departure' ? calls.slice(0, -1) : calls.slice(1);
  });
}

function findRow(event, stopTime) {
  return listBoard(context, `caltrain:${stopTime.stop_id}`, event, { limit: 50 }).find(
    (row) => row.tripId === `caltrain:${stopTime.trip_id}` && row.serviceDate === '2023-11-07',
  );
}

it.each(['departure', 'arrival'])('shows every predicted %s on its board', (event) => {
  const calls = listCalls(event).filter(({ update }) => update?.[event]?.time * 1000 >= now);
  const expectedRows = calls.map(({ stopTime, update }) => ({
    scheduledAt: parseScheduledTime(stopTime[`${event}_time`]),
    expectedAt: new Date(update[event].time * 1000).toISOString(),
    isRealtime: true,
  }));

  expect(calls.length).toBeGreaterThan(150);
  expect(calls.map(({ stopTime }) => findRow(event, stopTime))).toMatchObject(expectedRows);
});

it('lists no train at a station that it has passed', () => {
  const passedCalls = listCalls('departure').filter(({ isPassed }) => isPassed);

  expect(passedCalls.length).toBeGreaterThan(0);
  expect(passedCalls.flatMap(({ stopTime }) => findRow('departure', stopTime) ?? [])).toEqual([]);
});

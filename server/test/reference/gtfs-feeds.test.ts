import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getReferencePath } from '../../dev/reference-data.ts';
import { decodeAlerts } from '../../src/realtime/gtfs-alerts.ts';
import { decodeTripUpdates } from '../../src/realtime/gtfs-trip-updates.ts';
import { decodeVehiclePositions } from '../../src/realtime/gtfs-vehicle-positions.ts';
import { listBoardCalls } from '../../src/routing/timetable/boards.ts';
import { findStation } from '../../src/routing/timetable/lookups.ts';
import {
  createRealtimeSnapshot,
  EMPTY_REALTIME_SNAPSHOT,
} from '../../src/routing/timetable/realtime-snapshot.ts';
import { describeTrip, listStopCalls } from '../../src/routing/timetable/stop-calls.ts';
import { findTripRun } from '../../src/routing/timetable/trip-runs.ts';
import { importFeedPaths } from '../support/gtfs-feed.ts';
import { parseTime } from '../support/timetable.ts';

const NANTES_FEED_IDS = ['naolib', 'sncf', 'aleop', 'aleop-express', 'flixbus'];
const nantes = await importFeedPaths(
  Object.fromEntries(NANTES_FEED_IDS.map((id) => [id, getReferencePath(`nantes/${id}.zip`)])),
);
const caltrain = await importFeedPaths({ caltrain: getReferencePath('gtfs-rt/caltrain.zip') });

function readCapture(name) {
  return readFileSync(getReferencePath(`gtfs-rt/${name}.pb`));
}

it.each([
  ['addison.zip', 330],
  ['bacs-loire', 364],
  ['ber.zip', 348],
  ['cdmx.zip', 91_060],
  ['sncf-ter-2019-nested.zip', 20_287],
  ['vrn-cut.zip', 1480],
])(
  'imports %s with %i trips',
  async (fileName, tripCount) => {
    const { report } = await importFeedPaths({ feed: getReferencePath(`feeds/${fileName}`) });

    expect(report.feeds).toMatchObject([{ tripCount }]);
  },
  120_000,
);

describe('Nantes', () => {
  const source = {
    timetable: nantes.timetable,
    feedId: 'naolib',
    now: new Date('2026-10-12T07:53:12Z'),
  };

  it('imports every row of the five feeds', () => {
    expect(nantes.report.feeds.flatMap((feed) => feed.issues)).toEqual([]);
  });

  it('lists all five feeds on the board of the main station', () => {
    const { stopIndexes } = findStation(nantes.timetable, 'sncf:StopArea:OCE87481002');
    const query = { event: 'departure', stopIndexes, fromTime: parseTime('08:30'), limit: 1500 };

    const calls = listBoardCalls(nantes.timetable, EMPTY_REALTIME_SNAPSHOT, query);

    const feedIds = new Set(calls.map((call) => describeTrip(nantes.timetable, call).feedId));
    expect(feedIds).toEqual(new Set(NANTES_FEED_IDS));
  });

  it('counts the captured trip updates, which match no trip', () => {
    expect(decodeTripUpdates(readCapture('naolib-trip-updates'), source)).toMatchObject({
      liveRuns: [],
      unmatchedCount: 596,
    });
  });

  it('matches 41 of the 59 captured alerts', () => {
    const { alerts, unmatchedCount } = decodeAlerts(readCapture('naolib-alerts'), source);

    expect([alerts.length, unmatchedCount]).toEqual([41, 18]);
  });
});

describe('Caltrain', () => {
  const { timetable } = caltrain;
  const source = { timetable, feedId: 'caltrain', now: new Date('2023-11-08T01:06:00Z') };

  it('applies all 19 captured trip updates', () => {
    const { liveRuns } = decodeTripUpdates(readCapture('caltrain-trip-updates'), source);

    const calls = listStopCalls(
      timetable,
      createRealtimeSnapshot(liveRuns),
      findTripRun(timetable, 'caltrain:125', '2023-11-07'),
    );
    expect(liveRuns).toHaveLength(19);
    expect(calls.find((call) => call.stop.id === 'caltrain:70051')).toMatchObject({
      expectedArrival: 1_699_405_739,
      expectedDeparture: 1_699_405_740,
      isRealtime: true,
    });
  });

  it('matches all 14 captured vehicles to runs, although they have no start_date', () => {
    const { vehicles } = decodeVehiclePositions(readCapture('caltrain-vehicle-positions'), source);

    expect(vehicles.map(({ run }) => describeTrip(timetable, run).serviceDate)).toEqual(
      Array(14).fill('2023-11-07'),
    );
  });
});

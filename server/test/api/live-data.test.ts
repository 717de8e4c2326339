import { describe, expect, it } from 'vitest';
import { createDatabase } from '../../src/db/client.ts';
import { createLiveData } from '../../src/realtime/live-data.ts';
import { createTestApp } from '../support/test-app.ts';

const { context, clock, simulators, faults } = await createTestApp();
await simulators.ingest.pushAll();

/** The live data of another API instance. */
async function loadLiveData(overrides = {}) {
  const liveData = createLiveData({ ...context, ...overrides });
  await liveData.refresh();
  return liveData;
}

function listKinds(liveData, status) {
  return [
    ...new Set(
      liveData
        .getSourceHealth()
        .filter((source) => source.status === status)
        .map(({ kind }) => kind),
    ),
  ];
}

describe('live data', () => {
  it('keeps what another instance ingested while PostgreSQL is down', async () => {
    const database = createDatabase(context.config.DATABASE_URL, 2, context.logger);
    const liveData = await loadLiveData({ database });
    await database.$client.end();

    await liveData.refresh();

    expect(listKinds(liveData, 'failing')).toEqual(['car_parks', 'road_speeds', 'incidents']);
    expect(liveData.getCarParks()).toHaveLength(20);
    expect(liveData.getIncidents()).toHaveLength(3);
    expect(liveData.getRoadSpeeds()).toBeDefined();
  });

  it('polls the other sources when one fails', async () => {
    faults.set('gbfs', { mode: 'fail', match: '/bike/' });

    const liveData = await loadLiveData();

    expect(listKinds(liveData, 'failing')).toEqual(['bike_stations']);
    expect(liveData.getVehicleStations('car')).toHaveLength(12);
  });

  it('returns one snapshot for as long as the trip updates are fresh', async () => {
    const liveData = await loadLiveData();
    const snapshot = liveData.getRealtimeSnapshot();

    clock.advance(5 * 60_000);

    expect(snapshot.runKeys.length).toBeGreaterThan(0);
    expect(liveData.getRealtimeSnapshot()).toBe(snapshot);
  });

  it('withholds data older than 5 minutes from boards and the planner', async () => {
    const liveData = await loadLiveData();

    clock.advance(5 * 60_000 + 1);

    expect(liveData.getRealtimeSnapshot().runKeys).toHaveLength(0);
    expect(liveData.getVehiclePositions()).toEqual([]);
    expect(liveData.getFreshVehicleStations('bike')).toEqual([]);
    expect(liveData.getRoadSpeeds()).toBeUndefined();
  });

  it('has no data and no fault for a source that is not configured', async () => {
    const liveData = await loadLiveData({
      region: { ...context.region, liveSources: { gtfsRealtime: [] } },
    });

    expect(liveData.getSourceHealth().map(({ kind }) => kind)).toEqual([
      'car_parks',
      'road_speeds',
      'incidents',
    ]);
    expect(liveData.getVehicleStations('bike')).toEqual([]);
    expect(liveData.getRealtimeSnapshot().runKeys).toHaveLength(0);
  });
});

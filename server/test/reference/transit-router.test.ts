import { expect, it } from 'vitest';
import { createRandom } from '../../dev/demo-region/random.ts';
import { getReferencePath } from '../../dev/reference-data.ts';
import { getDistanceMeters } from '../../src/routing/geo.ts';
import { createTransitRouter } from '../../src/routing/raptor/router.ts';
import { MAX_JOURNEY_SECONDS } from '../../src/routing/raptor/transit-query.ts';
import { readConnections, scanConnections } from '../support/connection-scan.ts';
import { importFeedPaths } from '../support/gtfs-feed.ts';
import { createQuery, parseTime } from '../support/timetable.ts';

const MIN_CHANGE_SECONDS = 60;
const MAX_WALK_SECONDS = 300;

function computeFootpaths(stops) {
  const footpaths = [];
  for (const [fromStopIndex, from] of stops.entries()) {
    stops.forEach((to, toStopIndex) => {
      const walkSeconds = Math.ceil(getDistanceMeters(from, to));
      if (from === to || walkSeconds > MAX_WALK_SECONDS) return;
      footpaths.push({ fromStopIndex, toStopIndex, walkSeconds, stepFreeSeconds: null });
    });
  }
  return footpaths;
}

const gtfsPath = getReferencePath('nantes/naolib.zip');
const { timetable } = await importFeedPaths({ test: gtfsPath }, { computeFootpaths });
const router = createTransitRouter(timetable);
const stopIds = timetable.stops.map(({ id }) => id.replace('test:', ''));

const random = createRandom(20261201);
const queries = Array.from({ length: 1000 }, () => ({
  origin: random.getInteger(0, stopIds.length - 1),
  destination: random.getInteger(0, stopIds.length - 1),
  time: parseTime('00:00') + random.getInteger(0, 86_399),
}));

function searchRouter({ origin, destination, time }, overrides) {
  const options = {
    from: stopIds[origin],
    to: stopIds[destination],
    departAt: '00:00',
    minChangeSeconds: MIN_CHANGE_SECONDS,
  };
  return router.findPaths(createQuery(timetable, { ...options, time, ...overrides }));
}

it('agrees with a Connection Scan on 1,000 of 1,000 Naolib queries', () => {
  const midnights = ['11-30', '12-01', '12-02'].map((day) => `2026-${day}T00:00+01:00`);
  const connections = readConnections(gtfsPath, midnights, stopIds);
  const changesByStop = stopIds.map((_, stop) => [{ stop, seconds: MIN_CHANGE_SECONDS }]);
  for (const { fromStopIndex, toStopIndex, walkSeconds } of computeFootpaths(timetable.stops)) {
    changesByStop[fromStopIndex].push({
      stop: toStopIndex,
      seconds: Math.max(walkSeconds, MIN_CHANGE_SECONDS),
    });
  }
  const expectedArrivals = queries.map((query) =>
    scanConnections(connections, changesByStop, {
      ...query,
      maxTime: query.time + MAX_JOURNEY_SECONDS,
    }),
  );

  const arrivals = queries.map((query) => {
    const { pathsBeyondWindow } = searchRouter(query, { windowSeconds: 0 });
    return Math.min(...pathsBeyondWindow.map((path) => path.arrivalTime));
  });

  expect(arrivals).toEqual(expectedArrivals);
  expect(arrivals.filter(Number.isFinite).length).toBeGreaterThan(800);
}, 300_000);

it('finds each depart-at path of 200 Naolib queries again by its arrival time', () => {
  const summarizePath = ({ departureTime, arrivalTime, rides }) =>
    `${departureTime} ${arrivalTime} ${rides.length}`;
  const results = queries
    .slice(0, 200)
    .flatMap((query) => searchRouter(query).paths.map((path) => ({ query, path })));

  for (const { query, path } of results.filter(
    ({ path }) => path.arrivalTime - path.departureTime < MAX_JOURNEY_SECONDS,
  )) {
    const { paths } = searchRouter(query, {
      timeMode: 'arrive_by',
      time: path.arrivalTime,
      windowSeconds: 1,
    });
    expect(paths.map(summarizePath)).toContain(summarizePath(path));
  }
  expect(results.length).toBeGreaterThan(200);
}, 120_000);

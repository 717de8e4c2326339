import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyTripUpdates } from '../../../test/support/gtfs-realtime.ts';
import { CALENDAR_HEADER } from '../../../test/support/gtfs-feed.ts';
import { createQuery, parseTime, parseTimetable } from '../../../test/support/timetable.ts';
import { formatServiceTime } from '../timetable/calendar.ts';
import { describeTrip } from '../timetable/stop-calls.ts';
import { createTransitRouter } from './router.ts';

const ORIGIN_TIME = parseTime('00:00');
const FIRST_SECONDS = 8 * 3600;

// Few stops and whole minutes make ties, loops, overtaking and zero-length hops frequent.
const stopArbitrary = fc.constantFrom(...'ABCDEFGHIJ');
const generateMinutes = (max) => fc.nat(max).map((minutes) => minutes * 60);

const lineArbitrary = fc.record({
  stops: fc.array(fc.tuple(stopArbitrary, fc.constantFrom('', '', '', '', '', '+', '-')), {
    minLength: 2,
    maxLength: 4,
  }),
  trips: fc.array(
    fc.record({
      startOffset: generateMinutes(60),
      steps: fc.array(fc.tuple(generateMinutes(1), generateMinutes(8)), {
        minLength: 4,
        maxLength: 4,
      }),
      delay: fc.constantFrom(0, 0, 0, -60, 420),
    }),
    { minLength: 1, maxLength: 5 },
  ),
});

const endArbitrary = fc.dictionary(stopArbitrary, generateMinutes(6), { minKeys: 1, maxKeys: 3 });

const networkArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 4, maxLength: 8 }),
  footpaths: fc.uniqueArray(fc.tuple(stopArbitrary, stopArbitrary, generateMinutes(6)), {
    selector: ([from, to]) => from + to,
  }),
});

const queryArbitrary = fc.record({
  from: endArbitrary,
  to: endArbitrary,
  isForward: fc.boolean(),
  timeOffset: generateMinutes(40),
  windowSeconds: generateMinutes(60),
  minChangeSeconds: generateMinutes(2),
  maxTransferWalkSeconds: generateMinutes(6),
});

function expandTrips(lines) {
  return lines.flatMap(({ stops, trips }, lineIndex) =>
    trips.map(({ startOffset, steps, delay }) => {
      let seconds = FIRST_SECONDS + startOffset;
      const calls = stops.map(([stop, restriction], position) => {
        const [dwellSeconds, hopSeconds] = steps[position];
        const call = { stop, restriction, arrival: seconds, departure: seconds + dwellSeconds };
        seconds = call.departure + hopSeconds;
        return call;
      });
      return { line: `L${lineIndex}`, calls, delay };
    }),
  );
}

/** The calls hold expected times, so the schedule is the calls minus the delay. */
async function buildNetwork({ lines, footpaths: allFootpaths }) {
  const trips = expandTrips(lines);
  const stops = new Set(trips.flatMap((trip) => trip.calls.map((call) => call.stop)));
  const footpaths = allFootpaths.filter(
    ([from, to]) => from !== to && stops.has(from) && stops.has(to),
  );
  const formatCall = ({ stop, restriction, arrival, departure }, delay) =>
    `${stop}${restriction} ${formatServiceTime(arrival - delay)}-${formatServiceTime(departure - delay)}`;
  const rows = trips.map(({ line, calls, delay }) =>
    [line, ...calls.map((call) => formatCall(call, delay))].join(' '),
  );
  const files = { 'calendar.txt': [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20261201,20261201'] };
  const timetable = await parseTimetable(rows.join('\n'), { footpaths, files });
  const updates = trips.map(({ delay }, index) => ({ trip: { tripId: `t${index + 1}` }, delay }));
  const { realtime } = applyTripUpdates(
    timetable,
    updates.filter((update) => update.delay !== 0),
  );
  return { trips, stops, footpaths, timetable, realtime };
}

function getChangeSeconds({ footpaths }, query, fromStop, toStop) {
  const walkSeconds =
    fromStop === toStop
      ? 0
      : footpaths.find(([from, to]) => from === fromStop && to === toStop)?.[2];
  return walkSeconds <= query.maxTransferWalkSeconds
    ? Math.max(walkSeconds, query.minChangeSeconds)
    : Infinity;
}

function listAllRides({ trips }) {
  return trips.flatMap(({ calls }) =>
    calls.flatMap((board, position) =>
      calls
        .slice(position + 1)
        .filter((alight) => board.restriction !== '-' && alight.restriction !== '+')
        .map((alight) => ({ board, alight })),
    ),
  );
}

/** Breadth-first search over all rides from each first ride, without any pruning by time. */
function enumerateJourneys(network, query) {
  const rides = listAllRides(network);
  const canChange = ({ alight }, { board }) =>
    alight.arrival + getChangeSeconds(network, query, alight.stop, board.stop) <= board.departure;
  return rides
    .filter(({ board }) => board.stop in query.from)
    .flatMap((firstRide) => {
      const rideCounts = new Map([[firstRide, 1]]);
      for (const [ride, rideCount] of rideCounts) {
        for (const next of rides)
          if (!rideCounts.has(next) && canChange(ride, next)) rideCounts.set(next, rideCount + 1);
      }
      const departure = firstRide.board.departure - query.from[firstRide.board.stop];
      return [...rideCounts]
        .filter(([{ alight }]) => alight.stop in query.to)
        .map(([{ alight }, rideCount]) => [
          departure,
          alight.arrival + query.to[alight.stop],
          rideCount,
        ]);
    });
}

function findExpectedJourneys(network, query, seconds) {
  const journeys = [
    ...new Map(
      enumerateJourneys(network, query).map((journey) => [journey.join(), journey]),
    ).values(),
  ];
  const dominates = (a, b) => a !== b && a[0] >= b[0] && a[1] <= b[1] && a[2] <= b[2];
  return journeys
    .filter((journey) => !journeys.some((other) => dominates(other, journey)))
    .filter(([departure, arrival]) => {
      const offset = query.isForward ? departure - seconds : seconds - arrival;
      return offset >= 0 && offset < query.windowSeconds;
    });
}

/** Checks the path against the network and returns its departure, arrival and ride count. */
function replayPath(network, query, path) {
  const rides = path.rides.map((ride) => {
    const tripNumber = Number(describeTrip(network.timetable, ride).tripId.replace('test:t', ''));
    const { calls } = network.trips[tripNumber - 1];
    expect(ride.boardPosition).toBeLessThan(ride.alightPosition);
    return { board: calls[ride.boardPosition], alight: calls[ride.alightPosition] };
  });
  rides.forEach(({ board, alight }, index) => {
    expect(board.restriction).not.toBe('-');
    expect(alight.restriction).not.toBe('+');
    if (index === 0) return;
    const previous = rides[index - 1].alight;
    const readyTime =
      previous.arrival + getChangeSeconds(network, query, previous.stop, board.stop);
    expect(readyTime).toBeLessThanOrEqual(board.departure);
  });
  const [{ board }, { alight }] = [rides[0], rides.at(-1)];
  const times = [board.departure - query.from[board.stop], alight.arrival + query.to[alight.stop]];
  expect([path.departureTime - ORIGIN_TIME, path.arrivalTime - ORIGIN_TIME]).toEqual(times);
  return [...times, rides.length];
}

it('returns feasible paths with the same Pareto set as a brute-force search', async () => {
  let multiRidePathCount = 0;
  const queriesArbitrary = fc.array(queryArbitrary, { minLength: 12, maxLength: 12 });
  const property = fc.asyncProperty(networkArbitrary, queriesArbitrary, async (model, queries) => {
    const network = await buildNetwork(model);
    const { timetable, realtime } = network;
    const router = createTransitRouter(timetable);
    const keepServed = (ends) =>
      Object.fromEntries(Object.entries(ends).filter(([stop]) => network.stops.has(stop)));
    for (const query of queries) {
      const seconds = FIRST_SECONDS + query.timeOffset + (query.isForward ? -600 : 2700);
      const time = { [query.isForward ? 'departAt' : 'arriveBy']: formatServiceTime(seconds) };
      const ends = { from: keepServed(query.from), to: keepServed(query.to) };

      const { paths } = router.findPaths(
        createQuery(timetable, { ...query, ...time, ...ends, realtime }),
      );

      const journeys = paths.map((path) => replayPath(network, query, path));
      expect(journeys.sort()).toEqual(findExpectedJourneys(network, query, seconds).sort());
      multiRidePathCount += paths.filter((path) => path.rides.length > 1).length;
    }
  });

  await fc.assert(property, { seed: 20261201, numRuns: 200, unbiased: true });

  expect(multiRidePathCount).toBeGreaterThan(300);
}, 120_000);

import { createHash } from 'node:crypto';
import { listLinePatterns } from '../../../src/routing/timetable/lookups.ts';
import {
  EMPTY_REALTIME_SNAPSHOT,
  getRunKey,
} from '../../../src/routing/timetable/realtime-snapshot.ts';
import {
  describeTrip,
  listStopCalls,
  type StopCall,
  type TripDescription,
} from '../../../src/routing/timetable/stop-calls.ts';
import type { Line, Timetable } from '../../../src/routing/timetable/timetable.ts';
import { listPatternRuns, type TripRun } from '../../../src/routing/timetable/trip-runs.ts';

/** What a console scenario has set for one run. It replaces the run's generated behaviour. */
export interface RunOverride extends TripRun {
  delaySeconds?: number;
  isCancelled?: boolean;
  platformChange?: { position: number; stopId: string };
}

export interface SimulatedRun {
  trip: TripDescription;
  /** With the simulated expected times. */
  calls: StopCall[];
  isCancelled: boolean;
  platformChange: RunOverride['platformChange'];
}

const LOOKBACK_SECONDS = 30 * 60;
const LOOKAHEAD_SECONDS = 90 * 60;
const CANCELLED_SHARE = 0.01;

/** The delay at the last stop, by cumulative share of the runs. */
const DELAY_BANDS = [
  { maxQuantile: 0.06, minSeconds: -70, maxSeconds: -30 },
  { maxQuantile: 0.62, minSeconds: 0, maxSeconds: 25 },
  { maxQuantile: 0.88, minSeconds: 40, maxSeconds: 150 },
  { maxQuantile: 0.98, minSeconds: 150, maxSeconds: 330 },
  { maxQuantile: 1, minSeconds: 330, maxSeconds: 720 },
];

/** The first feed is the city network. Of the others, only trains have live data. */
export function listLiveLines(timetable: Timetable): Line[] {
  return timetable.lines.filter(
    (line) => line.mode === 'train' || (line.feedIndex === 0 && line.mode !== 'coach'),
  );
}

/** Returns the runs of `lines` around `time`, and all their overridden runs. */
export function simulateRuns(
  timetable: Timetable,
  lines: Line[],
  overrides: Map<number, RunOverride>,
  time: number,
): SimulatedRun[] {
  const range = { fromTime: time - LOOKBACK_SECONDS, toTime: time + LOOKAHEAD_SECONDS };
  const generatedRuns = lines
    .flatMap((line) => listLinePatterns(timetable, line))
    .flatMap((pattern) => listPatternRuns(timetable, pattern, range))
    .filter((run) => !overrides.has(getRunKey(run)))
    .map((run) => generateRun(timetable, run));
  const overriddenRuns = [...overrides.values()]
    .map((override) => applyOverride(timetable, override))
    .filter((run) => lines.includes(run.trip.line));
  return [...generatedRuns, ...overriddenRuns];
}

/** Derives the run's behaviour from a hash, so that every poll and every restart agree. */
function generateRun(timetable: Timetable, run: TripRun): SimulatedRun {
  const trip = describeTrip(timetable, run);
  const digest = createHash('sha256').update(`${trip.tripId} ${trip.serviceDate}`).digest();
  const getFraction = (index: number): number => digest.readUInt16BE(2 * index) / 2 ** 16;
  const { minSeconds = 0, maxSeconds = 0 } =
    DELAY_BANDS.find((band) => getFraction(0) < band.maxQuantile) ?? {};
  const finalDelaySeconds = minSeconds + getFraction(1) * (maxSeconds - minSeconds);
  // Trains report whole minutes, and city vehicles seconds, so that both kinds of feed occur.
  const stepSeconds = trip.line.mode === 'train' ? 60 : 1;
  const getDelaySeconds = (progress: number): number =>
    Math.round((finalDelaySeconds * (0.5 + progress / 2)) / stepSeconds) * stepSeconds;
  return {
    trip,
    calls: delayCalls(timetable, run, getDelaySeconds),
    isCancelled: getFraction(2) < CANCELLED_SHARE,
    platformChange: undefined,
  };
}

function applyOverride(timetable: Timetable, override: RunOverride): SimulatedRun {
  const { delaySeconds = 0, isCancelled = false, platformChange } = override;
  const calls = delayCalls(timetable, override, () => delaySeconds);
  return { trip: describeTrip(timetable, override), calls, isCancelled, platformChange };
}

function delayCalls(
  timetable: Timetable,
  run: TripRun,
  getDelaySeconds: (progress: number) => number,
): StopCall[] {
  const calls = listStopCalls(timetable, EMPTY_REALTIME_SNAPSHOT, run);
  for (const call of calls) {
    const delaySeconds = Math.round(getDelaySeconds(call.position / (calls.length - 1)));
    call.expectedArrival += delaySeconds;
    call.expectedDeparture += delaySeconds;
  }
  return calls;
}

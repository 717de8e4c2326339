import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { format, fromUnixTime, getUnixTime } from 'date-fns';
import { z } from 'zod';
import { listBoardCalls } from '../../../src/routing/timetable/boards.ts';
import { formatServiceDate, SECONDS_PER_DAY } from '../../../src/routing/timetable/calendar.ts';
import { getPatternLine } from '../../../src/routing/timetable/lookups.ts';
import {
  EMPTY_REALTIME_SNAPSHOT,
  getRunKey,
} from '../../../src/routing/timetable/realtime-snapshot.ts';
import {
  describeTrip,
  listStopCalls,
  type StopCall,
} from '../../../src/routing/timetable/stop-calls.ts';
import type { Line, Timetable } from '../../../src/routing/timetable/timetable.ts';
import { findTripRun } from '../../../src/routing/timetable/trip-runs.ts';
import type { Scenario, SimulatorSetup } from '../simulator.ts';
import type { SimulatedAlert } from './simulated-alerts.ts';
import { listLiveLines, type RunOverride } from './simulated-runs.ts';

export interface ScenarioState {
  overrides: Map<number, RunOverride>;
  alerts: SimulatedAlert[];
}

const TRIP_FIELD = { name: 'tripId', label: 'Trip ID (or next train)' };
const minutesSchema = z.coerce.number().int().min(-60).max(600);

export function createScenarios(
  { region, clock }: SimulatorSetup,
  state: ScenarioState,
): Scenario[] {
  const { timetable } = region;

  /** Returns the run's name, for the scenario's message. */
  function overrideRun(
    tripId: string | undefined,
    getChange: (call: StopCall) => Partial<RunOverride>,
  ): string {
    const call = selectCall(timetable, tripId?.trim(), getUnixTime(clock.now()));
    const { tripIndex, serviceDay } = call;
    const key = getRunKey(call);
    state.overrides.set(key, {
      tripIndex,
      serviceDay,
      ...state.overrides.get(key),
      ...getChange(call),
    });
    const time = format(fromUnixTime(call.scheduledDeparture), 'HH:mm', {
      in: tz(region.timeZone),
    });
    return `The ${time} from ${call.stop.name} to ${call.headsign}`;
  }

  return [
    {
      id: 'delay-trip',
      label: 'Delay a train or another trip',
      fields: [TRIP_FIELD, { name: 'minutes', label: 'Minutes', defaultValue: '4' }],
      run({ tripId, minutes = '4' }) {
        const delaySeconds = minutesSchema.parse(minutes) * 60;
        return `${overrideRun(tripId, () => ({ delaySeconds, isCancelled: false }))} has a delay of ${minutes} min.`;
      },
    },
    {
      id: 'cancel-trip',
      label: 'Cancel a trip',
      fields: [TRIP_FIELD],
      run: ({ tripId }) => `${overrideRun(tripId, () => ({ isCancelled: true }))} is cancelled.`,
    },
    {
      id: 'change-platform',
      label: 'Change a platform',
      fields: [TRIP_FIELD],
      run: ({ tripId }) =>
        `${overrideRun(tripId, (call) => createPlatformChange(timetable, call))} leaves from another platform.`,
    },
    {
      id: 'publish-feed-alert',
      label: 'Publish an alert in the live feed',
      fields: [
        { name: 'line', label: 'Line name or ID', defaultValue: timetable.lines[0]?.shortName },
        { name: 'title', label: 'Title', defaultValue: 'Service interrupted' },
      ],
      run({ line: name = '', title = '' }) {
        const line = getLiveLine(timetable, name.trim());
        const body = {
          en: 'Allow extra time for your journey.',
          fr: 'Prévoyez un temps de trajet allongé.',
        };
        state.alerts.push({
          id: randomUUID(),
          line,
          severity: 'SEVERE',
          title: { en: title, fr: title },
          body,
        });
        return `Line ${line.shortName} has a new alert.`;
      },
    },
    {
      id: 'reset-trips',
      label: 'Undo the trip and alert scenarios',
      run() {
        state.overrides.clear();
        state.alerts = [];
        return 'Trips and alerts are back to normal.';
      },
    },
  ];
}

function getLiveLine(timetable: Timetable, name: string): Line {
  const line = listLiveLines(timetable).find(
    ({ id, shortName }) => id === name || shortName === name,
  );
  if (!line) throw new Error(`line="${name}" is not a line with live data`);
  return line;
}

function selectCall(timetable: Timetable, tripId: string | undefined, time: number): StopCall {
  const call = tripId
    ? findNextTripCall(timetable, tripId, time)
    : findNextTrainCall(timetable, time);
  if (!call) throw new Error(`tripId="${tripId ?? ''}" matches no upcoming trip`);
  if (!listLiveLines(timetable).includes(describeTrip(timetable, call).line)) {
    throw new Error(`tripId="${tripId ?? ''}" is on a line without live data`);
  }
  return call;
}

function findNextTripCall(
  timetable: Timetable,
  tripId: string,
  time: number,
): StopCall | undefined {
  const today = Math.floor(time / SECONDS_PER_DAY);
  return [today - 1, today, today + 1]
    .flatMap((serviceDay) => findTripRun(timetable, tripId, formatServiceDate(serviceDay)) ?? [])
    .flatMap((run) => listStopCalls(timetable, EMPTY_REALTIME_SNAPSHOT, run))
    .find((call) => call.scheduledDeparture >= time);
}

function findNextTrainCall(timetable: Timetable, time: number): StopCall | undefined {
  const [mainStation] = timetable.stations
    .filter((station) => station.modes.includes('train'))
    .sort((a, b) => b.lineIndexes.length - a.lineIndexes.length);
  return listBoardCalls(timetable, EMPTY_REALTIME_SNAPSHOT, {
    event: 'departure',
    stopIndexes: mainStation?.stopIndexes ?? [],
    fromTime: time,
    limit: 1,
    includePattern: (pattern) => getPatternLine(timetable, pattern).mode === 'train',
  })[0];
}

function createPlatformChange(timetable: Timetable, call: StopCall): Partial<RunOverride> {
  const { feedId } = describeTrip(timetable, call);
  const [stopId] =
    [...timetable.platformByStopId].find(
      ([id, platform]) =>
        id.startsWith(`${feedId}:`) &&
        timetable.stationIndexById.get(id) === call.stop.stationIndex &&
        platform !== call.platform,
    ) ?? [];
  if (!stopId) throw new Error(`stopId="${call.stop.id}" has no other platform`);
  return { platformChange: { position: call.position, stopId } };
}

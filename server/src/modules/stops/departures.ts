import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import {
  getExpectedTime,
  listBoardCalls,
  type BoardQuery,
} from '../../routing/timetable/boards.ts';
import { getPatternLine, listHeadsigns } from '../../routing/timetable/lookups.ts';
import { EMPTY_REALTIME_SNAPSHOT } from '../../routing/timetable/realtime-snapshot.ts';
import { describeTrip, getStopCall, type StopCall } from '../../routing/timetable/stop-calls.ts';
import type { Pattern, Station, Timetable } from '../../routing/timetable/timetable.ts';
import { getTripPattern } from '../../routing/timetable/trip-runs.ts';
import type { AppContext } from '../context.ts';
import type { BoardOptions, Departure, DepartureFilter } from './schemas.ts';
import { getStation } from './stop-detail.ts';

export type BoardContext = Pick<AppContext, 'clock' | 'liveData' | 'region'>;

export function listBoard(
  context: BoardContext,
  stopId: string,
  event: BoardQuery['event'],
  { dateTime = context.clock.now(), limit, lineId, mode }: BoardOptions,
): Departure[] {
  const { timetable } = context.region;
  return listDepartures(context, {
    event,
    stopIndexes: getStation(timetable, stopId).stopIndexes,
    fromTime: getUnixTime(dateTime),
    limit,
    includePattern: (pattern) => {
      const line = getPatternLine(timetable, pattern);
      return (!lineId || line.id === lineId) && (!mode || line.mode === mode);
    },
  });
}

/** Empty `lineFilters` select all lines. */
export function listNextDepartures(
  context: BoardContext,
  { stopIndexes }: Station,
  lineFilters: DepartureFilter[],
  limit: number,
): Departure[] {
  return listDepartures(context, {
    event: 'departure',
    stopIndexes,
    fromTime: getUnixTime(context.clock.now()),
    limit,
    ...createLinePredicates(context.region.timetable, lineFilters),
  });
}

export function listDepartures({ region, liveData }: BoardContext, query: BoardQuery): Departure[] {
  return listBoardCalls(region.timetable, liveData.getRealtimeSnapshot(), query).map((call) =>
    toDeparture(region.timetable, call, query.event),
  );
}

function createLinePredicates(
  timetable: Timetable,
  filters: DepartureFilter[],
): Pick<BoardQuery, 'includePattern' | 'includeCall'> {
  if (filters.length === 0) return {};
  const matchesFilter = (pattern: Pattern, hasHeadsign: (direction: string) => boolean): boolean =>
    filters.some(
      ({ lineId, direction }) =>
        lineId === getPatternLine(timetable, pattern).id &&
        (direction === null || hasHeadsign(direction)),
    );
  return {
    includePattern: (pattern, position) =>
      matchesFilter(pattern, (direction) =>
        listHeadsigns(timetable, [{ pattern, position }]).includes(direction),
      ),
    includeCall: (call) =>
      matchesFilter(
        getTripPattern(timetable, call.tripIndex),
        (direction) => direction === call.headsign,
      ),
  };
}

function toDeparture(timetable: Timetable, call: StopCall, event: BoardQuery['event']): Departure {
  const { tripId, serviceDate, tripShortName, line, vehicleAccessibility } = describeTrip(
    timetable,
    call,
  );
  const scheduledTime = event === 'departure' ? call.scheduledDeparture : call.scheduledArrival;
  return {
    id: `${tripId}/${serviceDate}/${call.position}`,
    stopId: call.stop.id,
    stopName: call.stop.name,
    tripId,
    serviceDate,
    tripShortName,
    line: line.shortName,
    lineId: line.id,
    mode: line.mode,
    color: line.color,
    direction: call.headsign,
    origin: getStopCall(timetable, EMPTY_REALTIME_SNAPSHOT, call, 0).stop.name,
    scheduledAt: fromUnixTime(scheduledTime).toISOString(),
    expectedAt: fromUnixTime(getExpectedTime(call, event)).toISOString(),
    platform: call.platform,
    isPlatformChanged: call.isPlatformChanged,
    isRealtime: call.isRealtime,
    isCancelled: call.isCancelled,
    accessibility: vehicleAccessibility,
  };
}

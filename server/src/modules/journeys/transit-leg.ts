import { getPathLengthMeters } from '../../routing/geo.ts';
import { listNextRides } from '../../routing/timetable/boards.ts';
import type { RealtimeSnapshot } from '../../routing/timetable/realtime-snapshot.ts';
import { describeRide, getRideGeometry, type Ride } from '../../routing/timetable/rides.ts';
import { getStopCall, type StopCall } from '../../routing/timetable/stop-calls.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { encodePolyline } from '../../http/polyline.ts';
import { toIsoString } from './epoch-seconds.ts';
import type { Leg } from './schemas.ts';
import { getLegEnds } from './leg-ends.ts';

const NEXT_DEPARTURE_COUNT = 2;

/** Describes a ride with its live times. Its cost and tight-change flag depend on other legs. */
export function createTransitLeg(
  timetable: Timetable,
  realtime: RealtimeSnapshot,
  ride: Ride,
): Leg {
  const { line, board, alight, ...trip } = describeRide(timetable, realtime, ride);
  const geometry = getRideGeometry(timetable, ride);
  const getStationId = ({ stop }: StopCall): string =>
    timetable.stations[stop.stationIndex]?.id ?? stop.id;
  return {
    mode: line.mode,
    ...getLegEnds({
      from: board.stop,
      to: alight.stop,
      startTime: board.expectedDeparture,
      endTime: alight.expectedArrival,
    }),
    distanceMeters: Math.round(getPathLengthMeters(geometry)),
    line: line.shortName,
    geometry: encodePolyline(geometry),
    isApproximate: false,
    bookable: 'none',
    costCents: null,
    tripId: trip.tripId,
    fromStopId: board.stop.id,
    toStopId: alight.stop.id,
    transit: {
      feedId: trip.feedId,
      lineId: line.id,
      color: line.color,
      direction: trip.headsign,
      tripShortName: trip.tripShortName,
      serviceDate: trip.serviceDate,
      fromStationId: getStationId(board),
      toStationId: getStationId(alight),
      fromPlatform: board.platform,
      toPlatform: alight.platform,
      scheduledStartAt: toIsoString(board.scheduledDeparture),
      scheduledEndAt: toIsoString(alight.scheduledArrival),
      isRealtime: board.isRealtime || alight.isRealtime,
      isCancelled: board.isCancelled || alight.isCancelled,
      isTightChange: false,
      accessibility: trip.accessibility,
      intermediateStops: trip.intermediateCalls
        .filter((call) => !call.isCancelled || board.isCancelled)
        .map(({ stop: { id, name, lat, lon }, expectedArrival }) => ({
          id,
          name,
          lat,
          lon,
          arriveAt: toIsoString(expectedArrival),
        })),
      nextDepartures: listNextRides(timetable, realtime, ride, NEXT_DEPARTURE_COUNT).map((next) =>
        toIsoString(getStopCall(timetable, realtime, next, next.boardPosition).expectedDeparture),
      ),
      productId: null,
    },
  };
}

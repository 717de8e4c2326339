import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import {
  getBearingDegrees,
  getDistanceMeters,
  getPathLengthMeters,
  interpolatePoint,
  type LatLon,
} from '../../../src/routing/geo.ts';
import { getRideGeometry } from '../../../src/routing/timetable/rides.ts';
import type { StopCall, TripDescription } from '../../../src/routing/timetable/stop-calls.ts';
import type { Timetable } from '../../../src/routing/timetable/timetable.ts';
import type { SimulatedAlert } from './simulated-alerts.ts';
import type { SimulatedRun } from './simulated-runs.ts';

type FeedEntity = transit_realtime.IFeedEntity;

const { Alert, FeedMessage, TripDescriptor, TripUpdate } = bindings.transit_realtime;

export function encodeFeedMessage(entities: FeedEntity[], time: number): Uint8Array {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: time };
  return FeedMessage.encode({ header, entity: entities }).finish();
}

function removeFeedPrefix(id: string): string {
  return id.slice(id.indexOf(':') + 1);
}

function createTripDescriptor(trip: TripDescription): transit_realtime.ITripDescriptor {
  const [tripId, startTime] = removeFeedPrefix(trip.tripId).split(/@(?=\d+:\d\d:\d\d$)/);
  const startDate = trip.serviceDate.replaceAll('-', '');
  return { tripId, startTime, startDate, routeId: removeFeedPrefix(trip.line.id) };
}

export function createTripUpdateEntity(run: SimulatedRun, alerts: SimulatedAlert[]): FeedEntity {
  const id = `${run.trip.tripId}/${run.trip.serviceDate}`;
  const trip = createTripDescriptor(run.trip);
  if (run.isCancelled) {
    const scheduleRelationship = TripDescriptor.ScheduleRelationship.CANCELED;
    return { id, tripUpdate: { trip: { ...trip, scheduleRelationship } } };
  }
  const closedStationIndexes = alerts
    .filter((alert) => alert.isStopClosed && alert.line === run.trip.line)
    .map((alert) => alert.stop?.stationIndex);
  const stopTimeUpdate = run.calls.map((call) =>
    createStopTimeUpdate(run, call, closedStationIndexes.includes(call.stop.stationIndex)),
  );
  return { id, tripUpdate: { trip, stopTimeUpdate } };
}

function createStopTimeUpdate(
  { platformChange }: SimulatedRun,
  call: StopCall,
  isSkipped: boolean,
): transit_realtime.TripUpdate.IStopTimeUpdate {
  const { stopSequence } = call;
  const stopId = removeFeedPrefix(call.stop.id);
  if (isSkipped) {
    return {
      stopSequence,
      stopId,
      scheduleRelationship: TripUpdate.StopTimeUpdate.ScheduleRelationship.SKIPPED,
    };
  }
  const arrival = { time: call.expectedArrival };
  const departure = { time: call.expectedDeparture };
  if (platformChange?.position !== call.position)
    return { stopSequence, stopId, arrival, departure };
  const stopTimeProperties = { assignedStopId: removeFeedPrefix(platformChange.stopId) };
  return { stopSequence, arrival, departure, stopTimeProperties };
}

/** Returns undefined unless the run is under way at `time`. */
export function createVehicleEntity(
  timetable: Timetable,
  run: SimulatedRun,
  time: number,
): FeedEntity | undefined {
  const nextPosition = run.calls.findIndex((call) => call.expectedArrival > time);
  const [from, to] = [run.calls[nextPosition - 1], run.calls[nextPosition]];
  if (run.isCancelled || !from || !to) return undefined;

  const hop = getRideGeometry(timetable, {
    ...from,
    boardPosition: from.position,
    alightPosition: to.position,
  });
  const hopSeconds = Math.max(1, to.expectedArrival - from.expectedDeparture);
  const fraction = Math.max(0, time - from.expectedDeparture) / hopSeconds;
  const position = locateOnPath(hop, fraction) ?? {
    latitude: from.stop.lat,
    longitude: from.stop.lon,
  };
  const id = removeFeedPrefix(run.trip.tripId);
  return {
    id,
    vehicle: { trip: createTripDescriptor(run.trip), vehicle: { id }, position, timestamp: time },
  };
}

function locateOnPath(path: LatLon[], fraction: number): transit_realtime.IPosition | undefined {
  let remainingMeters = fraction * getPathLengthMeters(path);
  for (const [index, from] of path.entries()) {
    const to = path[index + 1] ?? from;
    const lengthMeters = getDistanceMeters(from, to);
    if (remainingMeters < lengthMeters) {
      const { lat, lon } = interpolatePoint(from, to, remainingMeters / lengthMeters);
      return { latitude: lat, longitude: lon, bearing: getBearingDegrees(from, to) };
    }
    remainingMeters -= lengthMeters;
  }
  return undefined;
}

export function createAlertEntity({
  id,
  line,
  stop,
  severity,
  title,
  body,
}: SimulatedAlert): FeedEntity {
  const translateText = (texts: SimulatedAlert['title']): transit_realtime.ITranslatedString => ({
    translation: Object.entries(texts).map(([language, text]) => ({ language, text })),
  });
  return {
    id,
    alert: {
      informedEntity: [
        { routeId: removeFeedPrefix(line.id), stopId: stop && removeFeedPrefix(stop.id) },
      ],
      severityLevel: Alert.SeverityLevel[severity],
      headerText: translateText(title),
      descriptionText: translateText(body),
    },
  };
}

import type { Service } from '../../routing/timetable/calendar.ts';
import type { FeedRoute } from './read-routes.ts';
import { readTable, type FeedSource } from './read-table.ts';

export interface FeedTrip {
  id: string;
  /** Index among the trips of its feed. */
  index: number;
  lineNumber: number;
  route: FeedRoute;
  service: Service;
  headsign: string;
  shortName: string;
  directionId: number;
  shapeId: string;
  accessibility: number;
  /** Defined when frequencies.txt lists the trip, whose stop times are then only a template. */
  frequencyStartSeconds: Set<number> | undefined;
}

const TRIPS_TABLE = {
  fileName: 'trips.txt',
  requiredColumns: ['route_id', 'service_id', 'trip_id'],
  optionalColumns: [
    'trip_headsign',
    'trip_short_name',
    'direction_id',
    'shape_id',
    'wheelchair_accessible',
  ],
} as const;

const FREQUENCIES_TABLE = {
  fileName: 'frequencies.txt',
  isOptional: true,
  requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
} as const;

/** Returns the trips by `trip_id`. */
export async function readTrips(
  source: FeedSource,
  routes: Map<string, FeedRoute>,
  services: Map<string, Service>,
): Promise<Map<string, FeedTrip>> {
  const trips = new Map<string, FeedTrip>();
  await readTable(source, TRIPS_TABLE, (row, lineNumber) => {
    const id = row.trip_id.getUniqueId(trips);
    const headsign = row.trip_headsign.getText();
    // SNCF publishes the train number as the headsign.
    const isTrainNumber = /^\d+$/.test(headsign);
    trips.set(id, {
      id,
      index: trips.size,
      lineNumber,
      route: row.route_id.getReference(routes, 'routes.txt'),
      service: row.service_id.getReference(services, 'calendar.txt or calendar_dates.txt'),
      headsign: isTrainNumber ? '' : extractDestination(headsign),
      shortName: row.trip_short_name.getText() || (isTrainNumber ? headsign : ''),
      directionId: row.direction_id.getOptionalInteger(1),
      shapeId: row.shape_id.getText(),
      accessibility: row.wheelchair_accessible.getOptionalInteger(2),
      frequencyStartSeconds: undefined,
    });
  });
  await readFrequencies(source, trips);
  return trips;
}

/** Some feeds write a headsign as "Origin > Destination". */
function extractDestination(headsign: string): string {
  return headsign.includes(' > ') ? headsign.split(' > ').at(-1)! : headsign;
}

async function readFrequencies(source: FeedSource, trips: Map<string, FeedTrip>): Promise<void> {
  await readTable(source, FREQUENCIES_TABLE, (row) => {
    const trip = row.trip_id.getReference(trips, 'trips.txt');
    // Set before validation, so that an invalid row does not turn the template into a real trip.
    trip.frequencyStartSeconds ??= new Set();
    const startSeconds = row.start_time.getSeconds();
    const endSeconds = row.end_time.getSeconds();
    const headwaySeconds = row.headway_secs.getInteger(1);
    if (endSeconds <= startSeconds) row.end_time.rejectRow('is not after start_time');
    for (let seconds = startSeconds; seconds < endSeconds; seconds += headwaySeconds) {
      trip.frequencyStartSeconds.add(seconds);
    }
  });
}

import type { Service } from '../../routing/timetable/calendar.ts';
import { GtfsError } from './gtfs-error.ts';
import { readTable, type FeedSource } from './read-table.ts';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const CALENDAR_TABLE = {
  fileName: 'calendar.txt',
  isOptional: true,
  requiredColumns: ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'],
} as const;

const CALENDAR_DATES_TABLE = {
  fileName: 'calendar_dates.txt',
  isOptional: true,
  requiredColumns: ['service_id', 'date', 'exception_type'],
} as const;

const SERVICE_ADDED = 1;
const SERVICE_REMOVED = 2;

/** Returns the services of both calendar files by `service_id`. */
export async function readServices(source: FeedSource): Promise<Map<string, Service>> {
  const services = new Map<string, Service>();
  await readTable(source, CALENDAR_TABLE, (row) => {
    services.set(row.service_id.getUniqueId(services), {
      weekdayMask: WEEKDAY_COLUMNS.reduce(
        (mask, column, bit) => mask | (row[column].getInteger(0, 1) << bit),
        0,
      ),
      startDay: row.start_date.getServiceDay(),
      endDay: row.end_date.getServiceDay(),
      exceptions: new Map(),
    });
  });
  await readTable(source, CALENDAR_DATES_TABLE, (row) => {
    const id = row.service_id.getRequiredText();
    const isAdded = row.exception_type.getInteger(SERVICE_ADDED, SERVICE_REMOVED) === SERVICE_ADDED;
    const service = services.get(id) ?? createEmptyService();
    service.exceptions.set(row.date.getServiceDay(), isAdded);
    services.set(id, service);
  });

  if (services.size === 0) {
    throw new GtfsError('neither calendar.txt nor calendar_dates.txt has a valid row');
  }
  return services;
}

function createEmptyService(): Service {
  return { weekdayMask: 0, startDay: 0, endDay: 0, exceptions: new Map() };
}

export function getServiceDayRange(services: Iterable<Service>): {
  firstServiceDay: number;
  lastServiceDay: number;
} {
  let firstServiceDay = Infinity;
  let lastServiceDay = -Infinity;
  const includeDays = (startDay: number, endDay: number): void => {
    firstServiceDay = Math.min(firstServiceDay, startDay);
    lastServiceDay = Math.max(lastServiceDay, endDay);
  };
  for (const service of services) {
    if (service.weekdayMask !== 0) includeDays(service.startDay, service.endDay);
    for (const [day, isAdded] of service.exceptions) if (isAdded) includeDays(day, day);
  }
  if (firstServiceDay > lastServiceDay) {
    throw new GtfsError('calendar.txt and calendar_dates.txt give no trip a service date');
  }
  return { firstServiceDay, lastServiceDay };
}

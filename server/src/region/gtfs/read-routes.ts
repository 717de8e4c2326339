import type { Line, TransitMode } from '../../routing/timetable/timetable.ts';
import type { Field } from './field.ts';
import { readTable, type FeedSource } from './read-table.ts';

export interface FeedRoute extends Omit<Line, 'feedIndex' | 'patternIndexes'> {
  sortOrder: number;
}

interface Agency {
  id: string;
  name: string;
  timeZone: string;
}

const AGENCY_TABLE = {
  fileName: 'agency.txt',
  requiredColumns: ['agency_name', 'agency_timezone'],
  optionalColumns: ['agency_id'],
} as const;

const ROUTES_TABLE = {
  fileName: 'routes.txt',
  requiredColumns: ['route_id', 'route_type'],
  optionalColumns: [
    'agency_id',
    'route_short_name',
    'route_long_name',
    'route_color',
    'route_sort_order',
  ],
} as const;

/** Inclusive ranges of the basic and extended route types. Cable-drawn vehicles count as trams. */
const ROUTE_TYPE_RANGES: [min: number, max: number, mode: TransitMode][] = [
  [0, 0, 'tram'],
  [1, 1, 'metro'],
  [2, 2, 'train'],
  [3, 3, 'bus'],
  [4, 4, 'ferry'],
  [5, 7, 'tram'],
  [11, 11, 'bus'],
  [12, 12, 'metro'],
  [100, 199, 'train'],
  [200, 299, 'coach'],
  [300, 399, 'train'],
  [400, 699, 'metro'],
  [700, 899, 'bus'],
  [900, 999, 'tram'],
  [1000, 1099, 'ferry'],
  [1200, 1299, 'ferry'],
  [1300, 1499, 'tram'],
  [1500, 1599, 'bus'],
];

export async function readAgencies(source: FeedSource): Promise<Agency[]> {
  const agencies: Agency[] = [];
  if (!source.files.has(AGENCY_TABLE.fileName)) {
    source.reportIssue("agency.txt is missing; the region's time zone applies");
    return agencies;
  }
  await readTable(source, AGENCY_TABLE, (row) => {
    agencies.push({
      id: row.agency_id.getText(),
      name: row.agency_name.getText(),
      timeZone: readTimeZone(row.agency_timezone),
    });
  });
  return agencies;
}

function readTimeZone(field: Field): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: field.getText() }).resolvedOptions().timeZone;
  } catch {
    return field.rejectRow('is not an IANA time zone');
  }
}

/** Returns the routes by `route_id`. */
export async function readRoutes(
  source: FeedSource,
  agencies: Agency[],
  isCoach: boolean,
): Promise<Map<string, FeedRoute>> {
  const routes = new Map<string, FeedRoute>();
  const agenciesById = new Map(agencies.map((agency) => [agency.id, agency]));
  await readTable(source, ROUTES_TABLE, (row) => {
    const gtfsId = row.route_id.getUniqueId(routes);
    const mode = readMode(row.route_type);
    const agency = agenciesById.get(row.agency_id.getText()) ?? agencies[0];
    routes.set(gtfsId, {
      id: `${source.feedId}:${gtfsId}`,
      shortName: row.route_short_name.getText() || row.route_long_name.getRequiredText(),
      longName: row.route_long_name.getText(),
      agencyId: agency?.id ?? '',
      agencyName: agency?.name ?? '',
      routeType: row.route_type.getInteger(),
      mode: mode === 'bus' && isCoach ? 'coach' : mode,
      color: readColor(row.route_color),
      sortOrder: row.route_sort_order.getOptionalInteger(),
    });
  });
  return routes;
}

function readMode(field: Field): TransitMode {
  const routeType = field.getInteger();
  const range = ROUTE_TYPE_RANGES.find(([min, max]) => routeType >= min && routeType <= max);
  return range?.[2] ?? field.rejectRow('is not a supported route type');
}

function readColor(field: Field): string | null {
  const text = field.getText();
  if (/^#?[\da-f]{6}$/i.test(text)) return `#${text.slice(-6).toUpperCase()}`;
  if (text) field.reportIgnoredValue('is not 6 hexadecimal digits');
  return null;
}

import type { LatLon } from '../../routing/geo.ts';
import { ACCESSIBILITY_VALUES, type Accessibility } from '../../routing/timetable/timetable.ts';
import { readTable, type FeedSource } from './read-table.ts';

/** A stop or a parent station. */
export interface FeedStop extends LatLon {
  id: string;
  feedId: string;
  /** Index among the stops of its feed. */
  index: number;
  name: string;
  platform: string | null;
  accessibility: Accessibility;
  parent: FeedStop | undefined;
  childIds: string[];
}

const STOPS_TABLE = {
  fileName: 'stops.txt',
  requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optionalColumns: ['location_type', 'parent_station', 'wheelchair_boarding', 'platform_code'],
} as const;

const STATION_LOCATION_TYPE = 1;
const MAX_LOCATION_TYPE = 4;

/** Returns the stops and stations by `stop_id`, without entrances and pathway nodes. */
export async function readStops(source: FeedSource): Promise<Map<string, FeedStop>> {
  const stops = new Map<string, FeedStop>();
  const parentLinks: { stop: FeedStop; parentId: string; lineNumber: number }[] = [];
  await readTable(source, STOPS_TABLE, (row, lineNumber) => {
    if (row.location_type.getOptionalInteger(MAX_LOCATION_TYPE) > STATION_LOCATION_TYPE) return;
    const gtfsId = row.stop_id.getUniqueId(stops);
    const stop: FeedStop = {
      id: `${source.feedId}:${gtfsId}`,
      feedId: source.feedId,
      index: stops.size,
      name: row.stop_name.getRequiredText(),
      lat: row.stop_lat.getDegrees(90),
      lon: row.stop_lon.getDegrees(180),
      platform: row.platform_code.getText() || null,
      accessibility: ACCESSIBILITY_VALUES[row.wheelchair_boarding.getOptionalInteger(2)]!,
      parent: undefined,
      childIds: [],
    };
    // Exporters write 0,0 for an unknown location.
    if (Math.abs(stop.lat) < 1 && Math.abs(stop.lon) < 1) {
      row.stop_lat.rejectRow(`with stop_lon="${row.stop_lon.getText()}" is not a location on land`);
    }
    stops.set(gtfsId, stop);
    const parentId = row.parent_station.getText();
    if (parentId) parentLinks.push({ stop, parentId, lineNumber });
  });

  for (const { stop, parentId, lineNumber } of parentLinks) {
    stop.parent = stops.get(parentId);
    stop.parent?.childIds.push(stop.id);
    if (!stop.parent) {
      source.reportIssue(
        `stops.txt line ${lineNumber}: parent_station="${parentId}" has no valid row in stops.txt; the value is ignored`,
      );
    } else if (stop.accessibility === 'unknown') {
      stop.accessibility = stop.parent.accessibility;
    }
  }
  return stops;
}

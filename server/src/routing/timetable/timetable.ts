import type { LatLon } from '../geo.ts';
import type { Service } from './calendar.ts';
import type { StringTable } from './string-table.ts';

/** In display order: a station lists its trains first and its buses last. */
export const TRANSIT_MODES = ['train', 'metro', 'tram', 'ferry', 'bus', 'coach'] as const;
export type TransitMode = (typeof TRANSIT_MODES)[number];

/** Indexed by the GTFS values of `wheelchair_boarding` and `wheelchair_accessible`. */
export const ACCESSIBILITY_VALUES = ['unknown', 'accessible', 'inaccessible'] as const;
export type Accessibility = (typeof ACCESSIBILITY_VALUES)[number];

export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;

/** Greater than every duration and search time, and still a small integer in V8. */
export const UNREACHABLE = 2 ** 29;

export const COORDINATE_SCALE = 1e6;

export interface Feed {
  id: string;
  timeZone: string;
  firstServiceDay: number;
  lastServiceDay: number;
}

/** A platform or pole that at least one trip serves. */
export interface Stop extends LatLon {
  id: string;
  name: string;
  platform: string | null;
  accessibility: Accessibility;
  stationIndex: number;
}

/** The stops of all feeds that travellers see as one location. */
export interface Station extends LatLon {
  id: string;
  name: string;
  /** The other names that the feeds give this location. */
  aliases: string[];
  stopIndexes: number[];
  lineIndexes: number[];
  modes: TransitMode[];
}

/** A GTFS route. */
export interface Line {
  id: string;
  feedIndex: number;
  shortName: string;
  longName: string;
  /** Empty in a feed with one agency that has no ID. */
  agencyId: string;
  agencyName: string;
  routeType: number;
  mode: TransitMode;
  /** `#RRGGBB`, or null when the feed has none. */
  color: string | null;
  patternIndexes: number[];
}

/** The trips of one line and direction that serve the same stops with the same restrictions. */
export interface Pattern {
  lineIndex: number;
  directionId: number;
  /** The stop at `position` is row `stopOffset + position` of `PatternStops`. */
  stopOffset: number;
  stopCount: number;
  /** The trips are contiguous in `Trips` and sorted by start time. */
  firstTripIndex: number;
  tripCount: number;
  maxDurationSeconds: number;
}

interface PatternStops {
  stopIndexes: Int32Array;
  /** Bit set of CAN_BOARD and CAN_ALIGHT. */
  flags: Uint8Array;
}

/** One row per trip. A frequency-based GTFS trip has one row per start time. */
export interface Trips {
  ids: StringTable;
  patternIndexes: Int32Array;
  serviceIndexes: Int32Array;
  /** First departure, in seconds after the origin of the service day. */
  startSeconds: Int32Array;
  /** Start of the trip's time profile in `Timetable.timeProfiles`. */
  profileOffsets: Int32Array;
  /** Start of the trip's labels in `Timetable.stopLabels`. */
  labelOffsets: Int32Array;
  /** Index in `Timetable.texts` of the train or service number. */
  shortNameIndexes: Int32Array;
  /** Index in ACCESSIBILITY_VALUES. */
  accessibility: Uint8Array;
}

/** Compressed sparse rows: stop `s` owns entries `offsets[s]` to `offsets[s + 1] - 1`. */
interface StopPatterns {
  offsets: Int32Array;
  patternIndexes: Int32Array;
  positions: Int32Array;
}

/**
 * Compressed sparse rows by stop, each sorted by `walkSeconds`. A change at one stop is an edge
 * from the stop to itself, and a forbidden change has no edge.
 */
export interface Transfers {
  offsets: Int32Array;
  stopIndexes: Int32Array;
  walkSeconds: Int32Array;
  /** UNREACHABLE when every path has stairs. */
  stepFreeSeconds: Int32Array;
  /** `min_transfer_time` of transfers.txt, the time to reach a train, or 0. */
  minChangeSeconds: Int32Array;
}

/** A hop is the path between two consecutive stops. Patterns share equal hops. */
export interface Shapes {
  /** By row of `PatternStops`: the range in `coordinates` of the hop that leaves this stop. */
  hopStarts: Int32Array;
  hopEnds: Int32Array;
  /** Latitude and longitude pairs, multiplied by COORDINATE_SCALE. */
  coordinates: Int32Array;
}

/** The schedule of all feeds on all dates. IDs are `<feedId>:<gtfsId>`. */
export interface Timetable {
  feeds: Feed[];
  services: Service[];
  stops: Stop[];
  stations: Station[];
  /** In display order. */
  lines: Line[];
  patterns: Pattern[];
  patternStops: PatternStops;
  stopPatterns: StopPatterns;
  trips: Trips;
  /** Per stop of a trip: arrival and departure, in seconds after the trip's start. Deduplicated. */
  timeProfiles: Int32Array;
  /** Per stop of a trip: `stop_sequence` and the headsign's index in `texts`. Deduplicated. */
  stopLabels: Int32Array;
  texts: string[];
  outgoingTransfers: Transfers;
  incomingTransfers: Transfers;
  shapes: Shapes;
  stopIndexById: Map<string, number>;
  /** Has the ID of every stop and parent station of a station, so each stays a valid reference. */
  stationIndexById: Map<string, number>;
  lineIndexById: Map<string, number>;
  /** Includes platforms that no trip is scheduled at, since a live update may assign them. */
  platformByStopId: Map<string, string>;
}

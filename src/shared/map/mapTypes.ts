export interface MapPoint {
  lat: number;
  lon: number;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Heights, in points, of the screen content that covers the map. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/**
 * Applied whenever its value changes. Incrementing `revision` applies the same target again,
 * and a centre without `zoom` keeps the current zoom level.
 */
export type MapCamera = ({ center: MapPoint; zoom?: number } | { bounds: MapBounds }) & {
  revision?: number;
};

export interface MapViewport {
  /** The centre of the area that `MapPadding` leaves uncovered. */
  center: MapPoint;
  zoom: number;
  bounds: MapBounds;
  isUserGesture: boolean;
}

export interface MapRoute {
  /** Encoded polyline with a precision of 5 digits. */
  geometry: string;
  /** A `network` line is thin, and lies below the map's labels. */
  pattern: 'solid' | 'dotted' | 'approximate' | 'network';
  /** Defaults to the theme's text colour, or its secondary text colour when not solid. */
  color?: string;
  /** Shifts a `network` line sideways, in line widths, so that a shared track shows every line. */
  lane?: number;
  hasRingEnds?: boolean;
  /** Written beside the first and the last ring at every zoom level. */
  endNames?: [start?: string, end?: string];
  /** Drawn as small dots on the line, with their names when zoomed in. */
  stops?: (MapPoint & { name: string })[];
}

export type MapIconName =
  | 'account-group'
  | 'airplane'
  | 'alert'
  | 'bank'
  | 'bed'
  | 'bike'
  | 'bus'
  | 'bus-alert'
  | 'bus-side'
  | 'calendar-star'
  | 'car-emergency'
  | 'car-key'
  | 'car-multiple'
  | 'drama-masks'
  | 'ferry'
  | 'hands-pray'
  | 'hospital-box'
  | 'lock-open-variant'
  | 'map-marker'
  | 'minus-circle'
  | 'parking'
  | 'school'
  | 'shopping'
  | 'silverware-fork-knife'
  | 'soccer'
  | 'star'
  | 'subway-variant'
  | 'taxi'
  | 'traffic-cone'
  | 'train'
  | 'train-car'
  | 'tram'
  | 'tree'
  | 'walk';

export type MapPinKind =
  | 'origin'
  | 'destination'
  | 'stop'
  | 'vehicle'
  | 'poi'
  | 'bike'
  | 'dock'
  | 'car'
  | 'car_park'
  | 'park_and_ride'
  | 'taxi'
  | 'carpool'
  | 'incident';

export interface MapPin extends MapPoint {
  id: string;
  /** Selects the default icon and colour. */
  kind: MapPinKind;
  /** The spoken label. Only a pin that has one can be pressed. */
  label?: string;
  /** Written beside the pin when zoomed in, where there is room. */
  name?: string;
  /** Shown beside the icon. The pin is red at 0; bike and dock pins are amber up to 3. */
  count?: number;
  /** Shown beside the icon instead of a count, such as "4 min". */
  text?: string;
  icon?: MapIconName;
  color?: string;
}

export type MapTrafficLevel = 'fluid' | 'slow' | 'jammed';

export interface MapTrafficSegment {
  /** Encoded polyline with a precision of 5 digits. */
  geometry: string;
  level: MapTrafficLevel;
}

/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
export type ProblemInputParameters = {[key: string]: string | number};

/**
 * RFC 9457 problem details
 */
export interface ProblemInput {
  type: string;
  title: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  status: number;
  detail: string;
  /** Stable identifier that the app translates */
  code: string;
  parameters?: ProblemInputParameters;
}

export const HealthInputValue = {
  status: 'ok',
} as const;
export type HealthInput = typeof HealthInputValue;

export interface LatLonInput {
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lon: number;
}

export interface JourneyLocationInput {
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lon: number;
  /** @maxLength 200 */
  label: string;
}

export type PreferenceModeInput = typeof PreferenceModeInput[keyof typeof PreferenceModeInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferenceModeInput = {
  transit: 'transit',
  train: 'train',
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
  walk: 'walk',
} as const;

export type PreferencesInputOptimize = typeof PreferencesInputOptimize[keyof typeof PreferencesInputOptimize];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferencesInputOptimize = {
  fastest: 'fastest',
  fewest_changes: 'fewest_changes',
} as const;

export interface PreferencesInput {
  /** @maxItems 7 */
  modes: PreferenceModeInput[];
  /**
   * @minimum 5
   * @maximum 30
   */
  maxWalkMin: number;
  optimize: PreferencesInputOptimize;
  stepFree: boolean;
}

export type LegModeInput = typeof LegModeInput[keyof typeof LegModeInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LegModeInput = {
  walk: 'walk',
  bus: 'bus',
  tram: 'tram',
  metro: 'metro',
  ferry: 'ferry',
  coach: 'coach',
  train: 'train',
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

export type StreetDirectionInputManeuver = typeof StreetDirectionInputManeuver[keyof typeof StreetDirectionInputManeuver];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StreetDirectionInputManeuver = {
  depart: 'depart',
  straight: 'straight',
  slight_left: 'slight_left',
  left: 'left',
  sharp_left: 'sharp_left',
  slight_right: 'slight_right',
  right: 'right',
  sharp_right: 'sharp_right',
  u_turn: 'u_turn',
} as const;

export type StreetDirectionInputStreetName = string | null;

export interface StreetDirectionInput {
  maneuver: StreetDirectionInputManeuver;
  streetName: StreetDirectionInputStreetName;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
}

export interface IntermediateStopInput {
  id: string;
  name: string;
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lon: number;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  arriveAt: string;
}

/**
 * #RRGGBB
 */
export type TransitDetailsInputColor = string | null;

export type TransitDetailsInputFromPlatform = string | null;

export type TransitDetailsInputToPlatform = string | null;

export type TransitDetailsInputAccessibility = typeof TransitDetailsInputAccessibility[keyof typeof TransitDetailsInputAccessibility];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransitDetailsInputAccessibility = {
  accessible: 'accessible',
  inaccessible: 'inaccessible',
  unknown: 'unknown',
} as const;

/**
 * The product that covers this leg
 */
export type TransitDetailsInputProductId = string | null;

export interface TransitDetailsInput {
  feedId: string;
  lineId: string;
  /** #RRGGBB */
  color: TransitDetailsInputColor;
  direction: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  serviceDate: string;
  /**
   * @minimum 0
   * @maximum 9007199254740991
   */
  boardPosition: number;
  /**
   * @minimum 0
   * @maximum 9007199254740991
   */
  alightPosition: number;
  fromStationId: string;
  toStationId: string;
  fromPlatform: TransitDetailsInputFromPlatform;
  toPlatform: TransitDetailsInputToPlatform;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  scheduledStartAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  scheduledEndAt: string;
  isRealtime: boolean;
  isCancelled: boolean;
  /** The change onto this leg leaves little time */
  isTightChange: boolean;
  accessibility: TransitDetailsInputAccessibility;
  intermediateStops: IntermediateStopInput[];
  /** Later trips of the line between the same stops */
  nextDepartures: string[];
  /** The product that covers this leg */
  productId: TransitDetailsInputProductId;
}

/**
 * At the first station; null unless the ride is soon
 */
export type BikeDetailsInputBikes = number | null;

/**
 * At the last station; null unless the ride is soon
 */
export type BikeDetailsInputDocks = number | null;

export interface BikeDetailsInput {
  fromStationId: string;
  toStationId: string;
  /** At the first station; null unless the ride is soon */
  bikes: BikeDetailsInputBikes;
  /** At the last station; null unless the ride is soon */
  docks: BikeDetailsInputDocks;
}

export type CarDetailsInputCars = number | null;

export interface CarDetailsInput {
  stationId: string;
  cars: CarDetailsInputCars;
  /**
   * End of the round trip that the cost assumes
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  returnAt: string;
}

export interface TaxiDetailsInput {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  waitMin: number;
}

export interface CarpoolDetailsInput {
  offerId: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  seats: number;
}

export type LegInputLine = string | null;

export type LegInputBookable = typeof LegInputBookable[keyof typeof LegInputBookable];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LegInputBookable = {
  none: 'none',
  ticket: 'ticket',
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

/**
 * null: unknown fare. 0 on a ride: an earlier ticket covers it
 */
export type LegInputCostCents = number | null;

export interface LegInput {
  mode: LegModeInput;
  fromName: string;
  toName: string;
  from: LatLonInput;
  to: LatLonInput;
  /**
   * The expected time when there is live data
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  startAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  endAt: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  line: LegInputLine;
  /** Encoded polyline, precision 5 */
  geometry: string;
  /** The leg is outside the street extract */
  isApproximate: boolean;
  bookable: LegInputBookable;
  /** null: unknown fare. 0 on a ride: an earlier ticket covers it */
  costCents: LegInputCostCents;
  directions?: StreetDirectionInput[];
  tripId?: string;
  fromStopId?: string;
  toStopId?: string;
  transit?: TransitDetailsInput;
  bike?: BikeDetailsInput;
  car?: CarDetailsInput;
  taxi?: TaxiDetailsInput;
  carpool?: CarpoolDetailsInput;
}

export type JourneyLabelInput = typeof JourneyLabelInput[keyof typeof JourneyLabelInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JourneyLabelInput = {
  fastest: 'fastest',
  cheapest: 'cheapest',
  fewest_changes: 'fewest_changes',
} as const;

/**
 * Set on a journey without scheduled legs
 */
export type JourneyInputDirectMode = 'walk' | 'bike' | 'car' | 'taxi' | 'carpool' | null;

export interface JourneyInput {
  id: string;
  from: JourneyLocationInput;
  to: JourneyLocationInput;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  departAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  arriveAt: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  durationMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  transfers: number;
  /**
   * @minItems 1
   * @maxItems 32
   */
  legs: LegInput[];
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  estCostCents: number;
  /** Some leg has no known fare */
  isCostPartial: boolean;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  co2Grams: number;
  /** Set on a journey without scheduled legs */
  directMode: JourneyInputDirectMode;
  labels: JourneyLabelInput[];
}

export type JourneySearchInputTimeMode = typeof JourneySearchInputTimeMode[keyof typeof JourneySearchInputTimeMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JourneySearchInputTimeMode = {
  depart_at: 'depart_at',
  arrive_by: 'arrive_by',
} as const;

export interface JourneySearchInput {
  from: JourneyLocationInput;
  to: JourneyLocationInput;
  /**
   * Defaults to now
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  dateTime?: string;
  timeMode?: JourneySearchInputTimeMode;
  preferences?: PreferencesInput;
  /** @maxLength 100 */
  cursor?: string;
}

export type PreferenceRelaxationInputPreference = typeof PreferenceRelaxationInputPreference[keyof typeof PreferenceRelaxationInputPreference];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferenceRelaxationInputPreference = {
  modes: 'modes',
  maxWalkMin: 'maxWalkMin',
  stepFree: 'stepFree',
} as const;

/**
 * Preferences under which an empty search has results
 */
export interface PreferenceRelaxationInput {
  preference: PreferenceRelaxationInputPreference;
  preferences: PreferencesInput;
}

export type JourneyPageInputEarlierCursor = string | null;

export type JourneyPageInputLaterCursor = string | null;

export type JourneyPageInputRelaxation = PreferenceRelaxationInput | null;

export interface JourneyPageInput {
  /** Direct journeys and labels are on the first page only */
  journeys: JourneyInput[];
  earlierCursor: JourneyPageInputEarlierCursor;
  laterCursor: JourneyPageInputLaterCursor;
  relaxation: JourneyPageInputRelaxation;
}

export interface JourneyRefreshInput {
  journey: JourneyInput;
}

export type JourneyProblemInputKind = typeof JourneyProblemInputKind[keyof typeof JourneyProblemInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JourneyProblemInputKind = {
  trip_cancelled: 'trip_cancelled',
  change_missed: 'change_missed',
  no_bikes: 'no_bikes',
  no_docks: 'no_docks',
} as const;

export interface JourneyProblemInput {
  kind: JourneyProblemInputKind;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  legIndex: number;
}

export type RefreshedJourneyInputProblem = JourneyProblemInput | null;

export interface RefreshedJourneyInput {
  journey: JourneyInput;
  problem: RefreshedJourneyInputProblem;
}

/**
 * The area with streets or stops. A position outside it is outside the region
 */
export type RegionInputBounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};

export type RegionInputAttributionsItem = {
  /** @minLength 1 */
  name: string;
  licence?: string;
  url?: string;
};

export type RegionInputServicesItem = typeof RegionInputServicesItem[keyof typeof RegionInputServicesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RegionInputServicesItem = {
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

export type RegionInputLimits = {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  minWalkMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxWalkMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  liveDataMaxAgeMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxFavouriteLabelLength: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxTicketQuantity: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  carLeadTimeMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  minCarDurationHours: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxCarDurationHours: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  creditLimitCents: number;
};

export interface RegionInput {
  name: string;
  timeZone: string;
  currency: string;
  center: LatLonInput;
  /** The area with streets or stops. A position outside it is outside the region */
  bounds: RegionInputBounds;
  attributions: RegionInputAttributionsItem[];
  /** The services that have a partner */
  services: RegionInputServicesItem[];
  defaultPreferences: PreferencesInput;
  limits: RegionInputLimits;
}

export type ProblemParameters = {[key: string]: string | number};

/**
 * RFC 9457 problem details
 */
export interface Problem {
  type: string;
  title: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  status: number;
  detail: string;
  /** Stable identifier that the app translates */
  code: string;
  parameters?: ProblemParameters;
}

export const HealthValue = {
  status: 'ok',
} as const;
export type Health = typeof HealthValue;

export interface LatLon {
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lon: number;
}

export interface JourneyLocation {
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lon: number;
  /** @maxLength 200 */
  label: string;
}

export type PreferenceMode = typeof PreferenceMode[keyof typeof PreferenceMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferenceMode = {
  transit: 'transit',
  train: 'train',
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
  walk: 'walk',
} as const;

export type PreferencesOptimize = typeof PreferencesOptimize[keyof typeof PreferencesOptimize];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferencesOptimize = {
  fastest: 'fastest',
  fewest_changes: 'fewest_changes',
} as const;

export interface Preferences {
  /** @maxItems 7 */
  modes: PreferenceMode[];
  /**
   * @minimum 5
   * @maximum 30
   */
  maxWalkMin: number;
  optimize: PreferencesOptimize;
  stepFree: boolean;
}

export type LegMode = typeof LegMode[keyof typeof LegMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LegMode = {
  walk: 'walk',
  bus: 'bus',
  tram: 'tram',
  metro: 'metro',
  ferry: 'ferry',
  coach: 'coach',
  train: 'train',
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

export type StreetDirectionManeuver = typeof StreetDirectionManeuver[keyof typeof StreetDirectionManeuver];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StreetDirectionManeuver = {
  depart: 'depart',
  straight: 'straight',
  slight_left: 'slight_left',
  left: 'left',
  sharp_left: 'sharp_left',
  slight_right: 'slight_right',
  right: 'right',
  sharp_right: 'sharp_right',
  u_turn: 'u_turn',
} as const;

export type StreetDirectionStreetName = string | null;

export interface StreetDirection {
  maneuver: StreetDirectionManeuver;
  streetName: StreetDirectionStreetName;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
}

export interface IntermediateStop {
  id: string;
  name: string;
  /**
   * @minimum -90
   * @maximum 90
   */
  lat: number;
  /**
   * @minimum -180
   * @maximum 180
   */
  lon: number;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  arriveAt: string;
}

/**
 * #RRGGBB
 */
export type TransitDetailsColor = string | null;

export type TransitDetailsFromPlatform = string | null;

export type TransitDetailsToPlatform = string | null;

export type TransitDetailsAccessibility = typeof TransitDetailsAccessibility[keyof typeof TransitDetailsAccessibility];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransitDetailsAccessibility = {
  accessible: 'accessible',
  inaccessible: 'inaccessible',
  unknown: 'unknown',
} as const;

/**
 * The product that covers this leg
 */
export type TransitDetailsProductId = string | null;

export interface TransitDetails {
  feedId: string;
  lineId: string;
  /** #RRGGBB */
  color: TransitDetailsColor;
  direction: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  serviceDate: string;
  /**
   * @minimum 0
   * @maximum 9007199254740991
   */
  boardPosition: number;
  /**
   * @minimum 0
   * @maximum 9007199254740991
   */
  alightPosition: number;
  fromStationId: string;
  toStationId: string;
  fromPlatform: TransitDetailsFromPlatform;
  toPlatform: TransitDetailsToPlatform;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  scheduledStartAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  scheduledEndAt: string;
  isRealtime: boolean;
  isCancelled: boolean;
  /** The change onto this leg leaves little time */
  isTightChange: boolean;
  accessibility: TransitDetailsAccessibility;
  intermediateStops: IntermediateStop[];
  /** Later trips of the line between the same stops */
  nextDepartures: string[];
  /** The product that covers this leg */
  productId: TransitDetailsProductId;
}

/**
 * At the first station; null unless the ride is soon
 */
export type BikeDetailsBikes = number | null;

/**
 * At the last station; null unless the ride is soon
 */
export type BikeDetailsDocks = number | null;

export interface BikeDetails {
  fromStationId: string;
  toStationId: string;
  /** At the first station; null unless the ride is soon */
  bikes: BikeDetailsBikes;
  /** At the last station; null unless the ride is soon */
  docks: BikeDetailsDocks;
}

export type CarDetailsCars = number | null;

export interface CarDetails {
  stationId: string;
  cars: CarDetailsCars;
  /**
   * End of the round trip that the cost assumes
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  returnAt: string;
}

export interface TaxiDetails {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  waitMin: number;
}

export interface CarpoolDetails {
  offerId: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  seats: number;
}

export type LegLine = string | null;

export type LegBookable = typeof LegBookable[keyof typeof LegBookable];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LegBookable = {
  none: 'none',
  ticket: 'ticket',
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

/**
 * null: unknown fare. 0 on a ride: an earlier ticket covers it
 */
export type LegCostCents = number | null;

export interface Leg {
  mode: LegMode;
  fromName: string;
  toName: string;
  from: LatLon;
  to: LatLon;
  /**
   * The expected time when there is live data
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  startAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  endAt: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  line: LegLine;
  /** Encoded polyline, precision 5 */
  geometry: string;
  /** The leg is outside the street extract */
  isApproximate: boolean;
  bookable: LegBookable;
  /** null: unknown fare. 0 on a ride: an earlier ticket covers it */
  costCents: LegCostCents;
  directions?: StreetDirection[];
  tripId?: string;
  fromStopId?: string;
  toStopId?: string;
  transit?: TransitDetails;
  bike?: BikeDetails;
  car?: CarDetails;
  taxi?: TaxiDetails;
  carpool?: CarpoolDetails;
}

export type JourneyLabel = typeof JourneyLabel[keyof typeof JourneyLabel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JourneyLabel = {
  fastest: 'fastest',
  cheapest: 'cheapest',
  fewest_changes: 'fewest_changes',
} as const;

/**
 * Set on a journey without scheduled legs
 */
export type JourneyDirectMode = 'walk' | 'bike' | 'car' | 'taxi' | 'carpool' | null;

export interface Journey {
  id: string;
  from: JourneyLocation;
  to: JourneyLocation;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  departAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  arriveAt: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  durationMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  transfers: number;
  /**
   * @minItems 1
   * @maxItems 32
   */
  legs: Leg[];
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  estCostCents: number;
  /** Some leg has no known fare */
  isCostPartial: boolean;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  co2Grams: number;
  /** Set on a journey without scheduled legs */
  directMode: JourneyDirectMode;
  labels: JourneyLabel[];
}

export type JourneySearchTimeMode = typeof JourneySearchTimeMode[keyof typeof JourneySearchTimeMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JourneySearchTimeMode = {
  depart_at: 'depart_at',
  arrive_by: 'arrive_by',
} as const;

export interface JourneySearch {
  from: JourneyLocation;
  to: JourneyLocation;
  /**
   * Defaults to now
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  dateTime?: string;
  timeMode: JourneySearchTimeMode;
  preferences?: Preferences;
  /** @maxLength 100 */
  cursor?: string;
}

export type PreferenceRelaxationPreference = typeof PreferenceRelaxationPreference[keyof typeof PreferenceRelaxationPreference];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferenceRelaxationPreference = {
  modes: 'modes',
  maxWalkMin: 'maxWalkMin',
  stepFree: 'stepFree',
} as const;

/**
 * Preferences under which an empty search has results
 */
export interface PreferenceRelaxation {
  preference: PreferenceRelaxationPreference;
  preferences: Preferences;
}

export type JourneyPageEarlierCursor = string | null;

export type JourneyPageLaterCursor = string | null;

export type JourneyPageRelaxation = PreferenceRelaxation | null;

export interface JourneyPage {
  /** Direct journeys and labels are on the first page only */
  journeys: Journey[];
  earlierCursor: JourneyPageEarlierCursor;
  laterCursor: JourneyPageLaterCursor;
  relaxation: JourneyPageRelaxation;
}

export interface JourneyRefresh {
  journey: Journey;
}

export type JourneyProblemKind = typeof JourneyProblemKind[keyof typeof JourneyProblemKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JourneyProblemKind = {
  trip_cancelled: 'trip_cancelled',
  change_missed: 'change_missed',
  no_bikes: 'no_bikes',
  no_docks: 'no_docks',
} as const;

export interface JourneyProblem {
  kind: JourneyProblemKind;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  legIndex: number;
}

export type RefreshedJourneyProblem = JourneyProblem | null;

export interface RefreshedJourney {
  journey: Journey;
  problem: RefreshedJourneyProblem;
}

/**
 * The area with streets or stops. A position outside it is outside the region
 */
export type RegionBounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};

export type RegionAttributionsItem = {
  /** @minLength 1 */
  name: string;
  licence?: string;
  url?: string;
};

export type RegionServicesItem = typeof RegionServicesItem[keyof typeof RegionServicesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RegionServicesItem = {
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

export type RegionLimits = {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  minWalkMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxWalkMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  liveDataMaxAgeMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxFavouriteLabelLength: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxTicketQuantity: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  carLeadTimeMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  minCarDurationHours: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxCarDurationHours: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  creditLimitCents: number;
};

export interface Region {
  name: string;
  timeZone: string;
  currency: string;
  center: LatLon;
  /** The area with streets or stops. A position outside it is outside the region */
  bounds: RegionBounds;
  attributions: RegionAttributionsItem[];
  /** The services that have a partner */
  services: RegionServicesItem[];
  defaultPreferences: Preferences;
  limits: RegionLimits;
}


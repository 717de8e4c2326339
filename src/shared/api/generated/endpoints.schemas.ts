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

export type TransitModeInput = typeof TransitModeInput[keyof typeof TransitModeInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransitModeInput = {
  train: 'train',
  metro: 'metro',
  tram: 'tram',
  ferry: 'ferry',
  bus: 'bus',
  coach: 'coach',
} as const;

/**
 * #RRGGBB
 */
export type LineSummaryInputColor = string | null;

export interface LineSummaryInput {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitModeInput;
  /** #RRGGBB */
  color: LineSummaryInputColor;
}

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

export interface LocalizedTextInput {
  en: string;
  fr: string;
}

export interface CardSummaryInput {
  /** Card network, such as "Visa"; empty when unknown */
  brand: string;
  last4: string;
}

export interface PaymentMethodInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** Card network, such as "Visa"; empty when unknown */
  brand: string;
  last4: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expiryMonth: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expiryYear: number;
  isExpired: boolean;
  isDefault: boolean;
}

export interface PaymentMethodListInput {
  paymentMethods: PaymentMethodInput[];
  postpaidEnabled: boolean;
}

export interface CardSetupRequestInput {
  /** @maxLength 500 */
  returnUrl: string;
}

export interface CardSetupLinkInput {
  id: string;
  /** The hosted card page */
  url: string;
}

export type CardSetupInputState = typeof CardSetupInputState[keyof typeof CardSetupInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CardSetupInputState = {
  pending: 'pending',
  succeeded: 'succeeded',
  failed: 'failed',
} as const;

export type CardSetupInputPaymentMethodId = string | null;

export interface CardSetupInput {
  id: string;
  state: CardSetupInputState;
  paymentMethodId: CardSetupInputPaymentMethodId;
}

export interface PostpaidConsentInput {
  /** True records the consent to monthly charges */
  postpaidEnabled: boolean;
}

export type BilledServiceInput = typeof BilledServiceInput[keyof typeof BilledServiceInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BilledServiceInput = {
  ticket: 'ticket',
  taxi: 'taxi',
  car: 'car',
  bike: 'bike',
  carpool: 'carpool',
} as const;

export type StatementLineInputKind = typeof StatementLineInputKind[keyof typeof StatementLineInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementLineInputKind = {
  fare: 'fare',
  fee: 'fee',
  adjustment: 'adjustment',
  refund: 'refund',
  fare_cap: 'fare_cap',
  credit: 'credit',
} as const;

export type StatementLineInputNote = LocalizedTextInput | null;

export type StatementLineInputSettlement = typeof StatementLineInputSettlement[keyof typeof StatementLineInputSettlement];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementLineInputSettlement = {
  unsettled: 'unsettled',
  charging: 'charging',
  refunding: 'refunding',
  settled: 'settled',
} as const;

export interface StatementLineInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  month: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  sourceId: string;
  service: BilledServiceInput;
  kind: StatementLineInputKind;
  description: LocalizedTextInput;
  note: StatementLineInputNote;
  /**
   * VAT included; negative for a credit
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  amountCents: number;
  vatPercent: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
  settlement: StatementLineInputSettlement;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
}

export interface ServiceTotalInput {
  service: BilledServiceInput;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
}

export type StatementInputState = typeof StatementInputState[keyof typeof StatementInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementInputState = {
  open: 'open',
  closed: 'closed',
  paid: 'paid',
  failed: 'failed',
} as const;

export type StatementInputClosedAt = string | null;

export type StatementInputPaidAt = string | null;

export interface StatementInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  month: string;
  state: StatementInputState;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
  closedAt: StatementInputClosedAt;
  paidAt: StatementInputPaidAt;
  /** In display order */
  services: ServiceTotalInput[];
}

export type StatementPageInputNextCursor = string | null;

export interface StatementPageInput {
  statements: StatementInput[];
  nextCursor: StatementPageInputNextCursor;
}

export interface VatTotalInput {
  vatPercent: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
}

export type StatementDetailInputState = typeof StatementDetailInputState[keyof typeof StatementDetailInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementDetailInputState = {
  open: 'open',
  closed: 'closed',
  paid: 'paid',
  failed: 'failed',
} as const;

export type StatementDetailInputClosedAt = string | null;

export type StatementDetailInputPaidAt = string | null;

/**
 * The card of the last successful payment
 */
export type StatementDetailInputCard = CardSummaryInput | null;

/**
 * The charge that paid the closed statement; it can include lines of other months
 */
export type StatementDetailInputChargedCents = number | null;

export interface StatementDetailInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  month: string;
  state: StatementDetailInputState;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
  closedAt: StatementDetailInputClosedAt;
  paidAt: StatementDetailInputPaidAt;
  /** In display order */
  services: ServiceTotalInput[];
  /**
   * Charged to a card, net of refunds, before the close
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  alreadyPaidCents: number;
  /**
   * totalCents minus alreadyPaidCents
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  billedCents: number;
  /** The card of the last successful payment */
  card: StatementDetailInputCard;
  /** The charge that paid the closed statement; it can include lines of other months */
  chargedCents: StatementDetailInputChargedCents;
  vatTotals: VatTotalInput[];
  /** Oldest first */
  lines: StatementLineInput[];
}

export type HistoryPageInputNextCursor = string | null;

export interface HistoryPageInput {
  /** Newest first */
  lines: StatementLineInput[];
  nextCursor: HistoryPageInputNextCursor;
}

/**
 * The card that settled the line
 */
export type ReceiptInputCard = CardSummaryInput | null;

/**
 * Null for a credit and for an unpaid line
 */
export type ReceiptInputPaidAt = string | null;

export type ReceiptInputTripsItem = {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  ticketId: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  validatedAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  expiresAt: string;
};

export interface ReceiptInput {
  line: StatementLineInput;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  statementId: string;
  /** The card that settled the line */
  card: ReceiptInputCard;
  /** Null for a credit and for an unpaid line */
  paidAt: ReceiptInputPaidAt;
  credits: StatementLineInput[];
  /** The validations of the purchased tickets */
  trips: ReceiptInputTripsItem[];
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
  continue: 'continue',
  slight_left: 'slight_left',
  left: 'left',
  slight_right: 'slight_right',
  right: 'right',
  u_turn: 'u_turn',
} as const;

export type StreetDirectionInputWayType = typeof StreetDirectionInputWayType[keyof typeof StreetDirectionInputWayType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StreetDirectionInputWayType = {
  street: 'street',
  footpath: 'footpath',
  cycle_path: 'cycle_path',
  stairs: 'stairs',
  roundabout: 'roundabout',
} as const;

export type StreetDirectionInputStreetName = string | null;

export interface StreetDirectionInput {
  maneuver: StreetDirectionInputManeuver;
  wayType: StreetDirectionInputWayType;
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

/**
 * The train or service number
 */
export type TransitDetailsInputTripShortName = string | null;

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
  /** The train or service number */
  tripShortName: TransitDetailsInputTripShortName;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  serviceDate: string;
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
  earliest_arrival: 'earliest_arrival',
  cheapest: 'cheapest',
  fewest_changes: 'fewest_changes',
} as const;

/**
 * null: some mode has no emission factor
 */
export type JourneyInputCo2Grams = number | null;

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
  /** null: some mode has no emission factor */
  co2Grams: JourneyInputCo2Grams;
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
  /** @pattern ^(before|after):-?\d{1,10}$ */
  cursor?: string;
}

export type PreferenceRelaxationInputPreference = typeof PreferenceRelaxationInputPreference[keyof typeof PreferenceRelaxationInputPreference];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferenceRelaxationInputPreference = {
  modes: 'modes',
  maxWalkMin: 'maxWalkMin',
  modesAndWalk: 'modesAndWalk',
  stepFree: 'stepFree',
} as const;

/**
 * The preference that leaves a search without results, and its loosened value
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

export type LanguageInput = typeof LanguageInput[keyof typeof LanguageInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LanguageInput = {
  en: 'en',
  fr: 'fr',
} as const;

export type UserInputPaymentMethodId = string | null;

export interface UserInput {
  id: string;
  email: string;
  /** Empty until the user sets it */
  displayName: string;
  language: LanguageInput;
  preferences: PreferencesInput;
  paymentMethodId: UserInputPaymentMethodId;
  postpaidEnabled: boolean;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
}

export interface UserUpdateInput {
  /** @maxLength 80 */
  displayName?: string;
  language?: LanguageInput;
  preferences?: PreferencesInput;
}

export type PushDeviceInputPlatform = typeof PushDeviceInputPlatform[keyof typeof PushDeviceInputPlatform];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PushDeviceInputPlatform = {
  ios: 'ios',
  android: 'android',
} as const;

export interface PushDeviceInput {
  platform: PushDeviceInputPlatform;
  /**
   * The native APNs or FCM token
   * @pattern ^[!-~]{1,1024}$
   */
  token: string;
  language: LanguageInput;
}

/**
 * Everything that is stored about the user
 */
export interface AccountExportInput {[key: string]: unknown}

export interface SignInCodeRequestInput {
  /**
   * @maxLength 254
   * @pattern ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
   */
  email: string;
  language?: LanguageInput;
}

export interface SignInCodeReceiptInput {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expiresInSeconds: number;
}

export interface AccessTokenRequestInput {
  /**
   * @maxLength 254
   * @pattern ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
   */
  email: string;
  /** @pattern ^\d{6}$ */
  code: string;
  /**
   * Generated by the app once per installation
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  deviceId: string;
  /** Stored only when the account is new */
  language?: LanguageInput;
  /** Stored only when the account is new */
  preferences?: PreferencesInput;
}

export interface AccessTokenGrantInput {
  token: string;
  user: UserInput;
  isNewAccount: boolean;
}

export interface DisruptedStopInput {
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
}

export type DisruptionSeverityInput = typeof DisruptionSeverityInput[keyof typeof DisruptionSeverityInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DisruptionSeverityInput = {
  info: 'info',
  warning: 'warning',
  severe: 'severe',
} as const;

/**
 * null: a feed alert that is in effect and gives no start
 */
export type DisruptionInputStartAt = string | null;

export type DisruptionInputEndAt = string | null;

export interface DisruptionInput {
  id: string;
  /** Empty when the disruption concerns stops alone */
  lineIds: string[];
  /** The affected stops and all their platforms; empty when whole lines are affected */
  stopIds: string[];
  lines: LineSummaryInput[];
  stops: DisruptedStopInput[];
  severity: DisruptionSeverityInput;
  title: string;
  /** Plain text with line breaks; may be empty */
  body: string;
  /** null: a feed alert that is in effect and gives no start */
  startAt: DisruptionInputStartAt;
  endAt: DisruptionInputEndAt;
}

export interface DisruptionListInput {
  disruptions: DisruptionInput[];
}

export type ProductInputMaxDistanceMeters = number | null;

export interface ProductInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: LocalizedTextInput;
  description: LocalizedTextInput;
  networkName: LocalizedTextInput;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  /**
   * Validity of each trip, from its validation
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  validityMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  trips: number;
  feedIds: string[];
  maxDistanceMeters: ProductInputMaxDistanceMeters;
}

export type ListedProductInputMaxDistanceMeters = number | null;

/**
 * The daily fare cap of its trips; null when no day pass covers it
 */
export type ListedProductInputCapCents = number | null;

export interface ListedProductInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: LocalizedTextInput;
  description: LocalizedTextInput;
  networkName: LocalizedTextInput;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  /**
   * Validity of each trip, from its validation
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  validityMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  trips: number;
  feedIds: string[];
  maxDistanceMeters: ListedProductInputMaxDistanceMeters;
  /**
   * Compared with as many single tickets
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  savingCents: number;
  /** The daily fare cap of its trips; null when no day pass covers it */
  capCents: ListedProductInputCapCents;
}

export type TariffInputService = typeof TariffInputService[keyof typeof TariffInputService];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TariffInputService = {
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
} as const;

/**
 * Upper bound of the time charge per 24 h
 */
export type TariffInputDailyMaxCents = number | null;

export interface TariffInput {
  service: TariffInputService;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  baseCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  intervalMin: number;
  /**
   * Price of each started interval
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  intervalCents: number;
  /** Upper bound of the time charge per 24 h */
  dailyMaxCents: TariffInputDailyMaxCents;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  perKmCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  minimumCents: number;
}

export type EmissionFactorInputMode = typeof EmissionFactorInputMode[keyof typeof EmissionFactorInputMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EmissionFactorInputMode = {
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

export interface EmissionFactorInput {
  mode: EmissionFactorInputMode;
  gramsPerKm: number;
  source: string;
}

export interface ProductListInput {
  products: ListedProductInput[];
}

export interface TariffListInput {
  tariffs: TariffInput[];
  emissionFactors: EmissionFactorInput[];
}

export type AccessibilityInput = typeof AccessibilityInput[keyof typeof AccessibilityInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccessibilityInput = {
  unknown: 'unknown',
  accessible: 'accessible',
  inaccessible: 'inaccessible',
} as const;

/**
 * null: every direction
 */
export type DepartureFilterInputDirection = string | null;

export interface DepartureFilterInput {
  /**
   * @minLength 1
   * @maxLength 500
   */
  lineId: string;
  /** null: every direction */
  direction: DepartureFilterInputDirection;
}

/**
 * #RRGGBB
 */
export type StopLineInputColor = string | null;

export interface StopLineInput {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitModeInput;
  /** #RRGGBB */
  color: StopLineInputColor;
  /** Most frequent first; empty if the line only arrives here */
  directions: string[];
}

export interface StopDetailInput {
  /** The station's ID, whichever of its stops was requested */
  id: string;
  name: string;
  /** Its names on the other networks */
  aliases: string[];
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
  modes: TransitModeInput[];
  /** unknown unless all its platforms agree */
  accessibility: AccessibilityInput;
  lines: StopLineInput[];
}

/**
 * The train or service number
 */
export type DepartureInputTripShortName = string | null;

/**
 * #RRGGBB
 */
export type DepartureInputColor = string | null;

export type DepartureInputPlatform = string | null;

export interface DepartureInput {
  /** Unique per trip, service date and stop position */
  id: string;
  /** The platform */
  stopId: string;
  stopName: string;
  tripId: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  serviceDate: string;
  /** The train or service number */
  tripShortName: DepartureInputTripShortName;
  /** The line's short name */
  line: string;
  lineId: string;
  mode: TransitModeInput;
  /** #RRGGBB */
  color: DepartureInputColor;
  direction: string;
  /** The trip's first stop */
  origin: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  scheduledAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  expectedAt: string;
  platform: DepartureInputPlatform;
  isPlatformChanged: boolean;
  isRealtime: boolean;
  /** The trip is cancelled or skips this stop */
  isCancelled: boolean;
  /** Of the vehicle */
  accessibility: AccessibilityInput;
}

export interface DepartureBoardInput {
  departures: DepartureInput[];
}

export interface ArrivalBoardInput {
  arrivals: DepartureInput[];
}

export type FavouriteKindInput = typeof FavouriteKindInput[keyof typeof FavouriteKindInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FavouriteKindInput = {
  stop: 'stop',
  line: 'line',
  journey: 'journey',
  place: 'place',
} as const;

/**
 * The origin of a journey; null for the current location
 */
export type FavouriteInputFrom = JourneyLocationInput | null;

/**
 * The destination of a journey, the place or the stop
 */
export type FavouriteInputTo = JourneyLocationInput | null;

export interface FavouriteInput {
  id: string;
  kind: FavouriteKindInput;
  /**
   * A stop ID, a line ID, or a key chosen by the app; the places "home" and "work" are Home and Work
   * @minLength 1
   * @maxLength 500
   */
  refId: string;
  label: string;
  notify: boolean;
  lineFilters: DepartureFilterInput[];
  /** The origin of a journey; null for the current location */
  from: FavouriteInputFrom;
  /** The destination of a journey, the place or the stop */
  to: FavouriteInputTo;
  /** The line, or the lines that serve the stop */
  lines: LineSummaryInput[];
  /** False when the stop or line has left the timetable */
  isAvailable: boolean;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
}

export interface FavouriteListInput {
  favourites: FavouriteInput[];
}

/**
 * Journeys only; omit it for the current location
 */
export type NewFavouriteInputFrom = JourneyLocationInput | null;

/**
 * Required for a journey or a place
 */
export type NewFavouriteInputTo = JourneyLocationInput | null;

export interface NewFavouriteInput {
  kind: FavouriteKindInput;
  /**
   * A stop ID, a line ID, or a key chosen by the app; the places "home" and "work" are Home and Work
   * @minLength 1
   * @maxLength 500
   */
  refId: string;
  /**
   * @minLength 1
   * @maxLength 40
   */
  label: string;
  /** Lines only: push their disruptions */
  notify?: boolean;
  /**
   * Stops only: the departures to show; empty for all
   * @maxItems 100
   */
  lineFilters?: DepartureFilterInput[];
  /** Journeys only; omit it for the current location */
  from?: NewFavouriteInputFrom;
  /** Required for a journey or a place */
  to?: NewFavouriteInputTo;
}

export interface FavouriteUpdateInput {
  /**
   * @minLength 1
   * @maxLength 40
   */
  label?: string;
  /** Lines only: push their disruptions */
  notify?: boolean;
  /**
   * Stops only: the departures to show; empty for all
   * @maxItems 100
   */
  lineFilters?: DepartureFilterInput[];
}

export type FavouriteCardInputStatus = typeof FavouriteCardInputStatus[keyof typeof FavouriteCardInputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FavouriteCardInputStatus = {
  ready: 'ready',
  unavailable: 'unavailable',
  needs_position: 'needs_position',
  at_destination: 'at_destination',
  search_failed: 'search_failed',
} as const;

export type FavouriteCardInputStopAnyOf = {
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
};

/**
 * Where the departures leave from; for a line, its stop nearest to the position
 */
export type FavouriteCardInputStop = FavouriteCardInputStopAnyOf | null;

export interface FavouriteCardInput {
  favouriteId: string;
  status: FavouriteCardInputStatus;
  /** Where the departures leave from; for a line, its stop nearest to the position */
  stop: FavouriteCardInputStop;
  /** Stops and lines: the next two */
  departures: DepartureInput[];
  /** Journeys and places: the two that arrive first */
  journeys: JourneyInput[];
}

export interface FavouriteCardListInput {
  cards: FavouriteCardInput[];
}

export type PoiCategoryInput = typeof PoiCategoryInput[keyof typeof PoiCategoryInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PoiCategoryInput = {
  culture: 'culture',
  attraction: 'attraction',
  park: 'park',
  sport: 'sport',
  education: 'education',
  health: 'health',
  public_service: 'public_service',
  worship: 'worship',
  shopping: 'shopping',
  food: 'food',
  hotel: 'hotel',
  airport: 'airport',
  other: 'other',
} as const;

export type GeocodingResultInputKind = typeof GeocodingResultInputKind[keyof typeof GeocodingResultInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GeocodingResultInputKind = {
  stop: 'stop',
  address: 'address',
  street: 'street',
  poi: 'poi',
  town: 'town',
} as const;

/**
 * The town that contains the result
 */
export type GeocodingResultInputLocality = string | null;

/**
 * The street address of a point of interest
 */
export type GeocodingResultInputAddress = string | null;

export type GeocodingResultInputCategory = PoiCategoryInput | null;

/**
 * From the position in the request, if any
 */
export type GeocodingResultInputDistanceMeters = number | null;

export interface GeocodingResultInput {
  /** For a stop, the ID that /stops/{id} takes */
  id: string;
  kind: GeocodingResultInputKind;
  name: string;
  /** The town that contains the result */
  locality: GeocodingResultInputLocality;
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
  /** The street address of a point of interest */
  address: GeocodingResultInputAddress;
  category: GeocodingResultInputCategory;
  /** From the position in the request, if any */
  distanceMeters: GeocodingResultInputDistanceMeters;
  /** Empty except for a stop */
  modes: TransitModeInput[];
  /** One line per distinct badge of a stop */
  lines: LineSummaryInput[];
}

export interface GeocodingResultsInput {
  results: GeocodingResultInput[];
}

/**
 * Null when nothing named is near
 */
export type ReverseGeocodingResultInputResult = GeocodingResultInput | null;

export interface ReverseGeocodingResultInput {
  /** Null when nothing named is near */
  result: ReverseGeocodingResultInputResult;
}

export const HealthInputValue = {
  status: 'ok',
} as const;
export type HealthInput = typeof HealthInputValue;

export type IncidentTypeInput = typeof IncidentTypeInput[keyof typeof IncidentTypeInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const IncidentTypeInput = {
  accident: 'accident',
  roadworks: 'roadworks',
  closure: 'closure',
  congestion: 'congestion',
  event: 'event',
  hazard: 'hazard',
} as const;

export type TrafficLevelInput = typeof TrafficLevelInput[keyof typeof TrafficLevelInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TrafficLevelInput = {
  fluid: 'fluid',
  slow: 'slow',
  jammed: 'jammed',
} as const;

export interface TrafficSegmentInput {
  /** Encoded polyline with a precision of 5 digits */
  geometry: string;
  level: TrafficLevelInput;
}

export type IncidentInputDelayMin = number | null;

export type IncidentInputEndAt = string | null;

export interface IncidentInput {
  id: string;
  type: IncidentTypeInput;
  road: string;
  text: LocalizedTextInput;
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
  delayMin: IncidentInputDelayMin;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  startAt: string;
  endAt: IncidentInputEndAt;
}

/**
 * The time of the latest road speed; null when none was ever received
 */
export type TrafficInputUpdatedAt = string | null;

export interface TrafficInput {
  /** The time of the latest road speed; null when none was ever received */
  updatedAt: TrafficInputUpdatedAt;
  /** Empty when the speeds are over an hour old */
  segments: TrafficSegmentInput[];
  /** In progress, newest first */
  incidents: IncidentInput[];
}

/**
 * #RRGGBB
 */
export type LineShapeInputColor = string | null;

export interface LineShapeInput {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitModeInput;
  /** #RRGGBB */
  color: LineShapeInputColor;
  /** Encoded polylines, precision 5, of one direction */
  geometries: string[];
}

export interface LineShapeListInput {
  /** The tram and metro lines */
  lines: LineShapeInput[];
}

export interface LineListInput {
  lines: LineSummaryInput[];
}

/**
 * Null at the terminus. Cancelled only when the next three trips all miss the stop
 */
export type LineStopInputNextDeparture = DepartureInput | null;

export interface LineStopInput {
  /** The station's ID. A loop line lists a station twice */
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
  accessibility: AccessibilityInput;
  /** Only some trips serve the stop */
  isBranch: boolean;
  /** The first lines that travellers can change to */
  otherLines: LineSummaryInput[];
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  otherLineCount: number;
  /** Null at the terminus. Cancelled only when the next three trips all miss the stop */
  nextDeparture: LineStopInputNextDeparture;
}

export type LineVehicleInputBearingDegrees = number | null;

export type LineVehicleInputTripId = string | null;

export interface LineVehicleInput {
  id: string;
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
  bearingDegrees: LineVehicleInputBearingDegrees;
  tripId: LineVehicleInputTripId;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export interface LineDirectionInput {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  id: number;
  headsign: string;
  /** Encoded polylines, precision 5: the main route, then its branches */
  geometries: string[];
  stops: LineStopInput[];
  vehicles: LineVehicleInput[];
}

/**
 * #RRGGBB
 */
export type LineDetailInputColor = string | null;

export interface LineDetailInput {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitModeInput;
  /** #RRGGBB */
  color: LineDetailInputColor;
  agencyName: string;
  /** One or two */
  directions: LineDirectionInput[];
}

export type NearbyKindInput = typeof NearbyKindInput[keyof typeof NearbyKindInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NearbyKindInput = {
  stop: 'stop',
  poi: 'poi',
  bike_station: 'bike_station',
  car_station: 'car_station',
  car_park: 'car_park',
  park_and_ride: 'park_and_ride',
} as const;

export interface NearbyStopInput {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'stop';
  modes: TransitModeInput[];
  lines: LineSummaryInput[];
}

export interface PointOfInterestInput {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'poi';
  category: PoiCategoryInput;
}

/**
 * 0 while the station is not returning; null when unlimited
 */
export type BikeStationInputDocks = number | null;

export interface BikeStationInput {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'bike_station';
  /**
   * 0 while the station is not renting
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  bikes: number;
  /** 0 while the station is not returning; null when unlimited */
  docks: BikeStationInputDocks;
  isRenting: boolean;
  isReturning: boolean;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export interface CarStationInput {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'car_station';
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  cars: number;
  isRenting: boolean;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export type CarParkInputKind = typeof CarParkInputKind[keyof typeof CarParkInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CarParkInputKind = {
  car_park: 'car_park',
  park_and_ride: 'park_and_ride',
} as const;

export interface CarParkInput {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: CarParkInputKind;
  /**
   * 0 while the car park is closed
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  free: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  capacity: number;
  isOpen: boolean;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export type NearbyPlaceInput = NearbyStopInput | PointOfInterestInput | BikeStationInput | CarStationInput | CarParkInput;

export interface NearbyInput {
  /** Nearest first */
  places: NearbyPlaceInput[];
  /** The kinds that exist anywhere in the region */
  availableKinds: NearbyKindInput[];
}

export type MobilityServiceInput = typeof MobilityServiceInput[keyof typeof MobilityServiceInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MobilityServiceInput = {
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

export interface BikeOfferRequestInput {
  language: LanguageInput;
  service: 'bike';
  /**
   * Lists the bikes of this station
   * @minLength 1
   * @maxLength 200
   */
  stationId?: string;
  /**
   * @minLength 1
   * @maxLength 40
   */
  bikeNumber?: string;
  /**
   * The text of a scanned QR code
   * @minLength 1
   * @maxLength 8000
   */
  dockCode?: string;
}

export interface CarOfferRequestInput {
  language: LanguageInput;
  service: 'car';
  /**
   * @minLength 1
   * @maxLength 200
   */
  stationId: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  startAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  endAt: string;
}

export interface TaxiOfferRequestInput {
  language: LanguageInput;
  service: 'taxi';
  from: JourneyLocationInput;
  to: JourneyLocationInput;
}

export interface CarpoolOfferRequestInput {
  language: LanguageInput;
  service: 'carpool';
  from: JourneyLocationInput;
  to: JourneyLocationInput;
  /**
   * The earliest departure; defaults to now
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  startAt?: string;
  /**
   * @minimum 1
   * @maximum 4
   */
  seatCount?: number;
}

export type OfferRequestInput = BikeOfferRequestInput | CarOfferRequestInput | TaxiOfferRequestInput | CarpoolOfferRequestInput;

export interface RideLocationInput {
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
  label: string;
  stationId?: string;
}

export type PropulsionInput = typeof PropulsionInput[keyof typeof PropulsionInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PropulsionInput = {
  muscle: 'muscle',
  electric: 'electric',
  hybrid: 'hybrid',
  combustion: 'combustion',
  hydrogen: 'hydrogen',
} as const;

/**
 * Such as "Taxi 218"
 */
export type RideVehicleInputName = string | null;

/**
 * With its brand, such as "Renault Zoe"
 */
export type RideVehicleInputModel = string | null;

/**
 * A word in the language of the offer request
 */
export type RideVehicleInputColour = string | null;

export type RideVehicleInputLicensePlate = string | null;

export type RideVehicleInputDriverName = string | null;

export type RideVehicleInputPropulsion = PropulsionInput | null;

export type RideVehicleInputSeats = number | null;

export type RideVehicleInputRangeKm = number | null;

export interface RideVehicleInput {
  /** For a bike, its number */
  id: string;
  /** Such as "Taxi 218" */
  name: RideVehicleInputName;
  /** With its brand, such as "Renault Zoe" */
  model: RideVehicleInputModel;
  /** A word in the language of the offer request */
  colour: RideVehicleInputColour;
  licensePlate: RideVehicleInputLicensePlate;
  driverName: RideVehicleInputDriverName;
  propulsion: RideVehicleInputPropulsion;
  seats: RideVehicleInputSeats;
  rangeKm: RideVehicleInputRangeKm;
}

export type OfferInputTo = RideLocationInput | null;

export type OfferInputEndAt = string | null;

export type OfferInputVehicle = RideVehicleInput | null;

export type OfferInputDistanceMeters = number | null;

/**
 * Charged on top of priceCents
 */
export type OfferInputPerKmCents = number | null;

/**
 * The driving route as an encoded polyline, precision 5
 */
export type OfferInputGeometry = string | null;

/**
 * When an unavailable car is free again
 */
export type OfferInputBookedUntil = string | null;

export type OfferInputFreeSeats = number | null;

export type OfferInputWaitMin = number | null;

export interface OfferInput {
  service: MobilityServiceInput;
  from: RideLocationInput;
  to: OfferInputTo;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  startAt: string;
  endAt: OfferInputEndAt;
  vehicle: OfferInputVehicle;
  /**
   * The number of travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  seatCount: number;
  distanceMeters: OfferInputDistanceMeters;
  /**
   * The quoted price for all travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  isEstimate: boolean;
  /** Charged on top of priceCents */
  perKmCents: OfferInputPerKmCents;
  /**
   * On an offer, the fee that can apply later. On a session, the fee that applies now
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  cancellationFeeCents: number;
  /** Identifies the vehicle or ride, and is the same in later searches */
  id: string;
  /** Books this offer in POST /sessions */
  token: string;
  /** The driving route as an encoded polyline, precision 5 */
  geometry: OfferInputGeometry;
  isAvailable: boolean;
  /** When an unavailable car is free again */
  bookedUntil: OfferInputBookedUntil;
  freeSeats: OfferInputFreeSeats;
  waitMin: OfferInputWaitMin;
}

export interface OfferListInput {
  offers: OfferInput[];
}

export interface BalancePaymentRequestInput {
  /**
   * Defaults to the default card
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  paymentMethodId?: string;
  /**
   * The balance shown to the user; a mismatch is refused
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expectedAmountCents: number;
}

export type PaymentInputState = typeof PaymentInputState[keyof typeof PaymentInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PaymentInputState = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'declined',
} as const;

export type PaymentInputDeclineReason = 'card_declined' | 'card_authentication_required' | null;

export interface PaymentInput {
  id: string;
  state: PaymentInputState;
  declineReason: PaymentInputDeclineReason;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  amountCents: number;
  card: CardSummaryInput;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
}

/**
 * Set only while blocked
 */
export type BillingSummaryInputLastDeclinedPayment = PaymentInput | null;

export type BillingSummaryInputNextRetryAt = string | null;

/**
 * Null until the month has a line
 */
export type BillingSummaryInputCurrentStatement = StatementInput | null;

export interface BillingSummaryInput {
  /**
   * The unsettled total, which "Pay now" charges
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  balanceCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  creditLimitCents: number;
  /** Purchases answer 402 */
  isBlocked: boolean;
  isPaymentInProgress: boolean;
  /** Set only while blocked */
  lastDeclinedPayment: BillingSummaryInputLastDeclinedPayment;
  nextRetryAt: BillingSummaryInputNextRetryAt;
  failedStatements: StatementInput[];
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  currentMonth: string;
  /** Null until the month has a line */
  currentStatement: BillingSummaryInputCurrentStatement;
  /**
   * When a postpaid purchase made now is charged
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  nextCloseAt: string;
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

/**
 * Shown on every map
 */
export type RegionInputMapCredit = string | null;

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
  maxCarpoolSeatCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxReportMessageLength: number;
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
  /** Shown on every map */
  mapCredit: RegionInputMapCredit;
  /** The services that have a partner */
  services: MobilityServiceInput[];
  /**
   * The last date that any feed covers
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  lastServiceDate: string;
  limits: RegionInputLimits;
}

export type ReportReasonInput = typeof ReportReasonInput[keyof typeof ReportReasonInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportReasonInput = {
  wrong_amount: 'wrong_amount',
  service_not_received: 'service_not_received',
  vehicle_problem: 'vehicle_problem',
  other: 'other',
} as const;

export interface ReportRequestInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  lineId: string;
  reason: ReportReasonInput;
  /**
   * May be empty
   * @maxLength 1000
   */
  message: string;
}

export type ReportKindInput = typeof ReportKindInput[keyof typeof ReportKindInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportKindInput = {
  statement_line: 'statement_line',
  bike_return: 'bike_return',
  missing_price: 'missing_price',
  unconfirmed_start: 'unconfirmed_start',
} as const;

export type ProblemReportInputState = typeof ProblemReportInputState[keyof typeof ProblemReportInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProblemReportInputState = {
  open: 'open',
  resolved: 'resolved',
} as const;

export type ProblemReportInputLineId = string | null;

export type ProblemReportInputSessionId = string | null;

export type ProblemReportInputReason = ReportReasonInput | null;

/**
 * The most that a ride under review can cost
 */
export type ProblemReportInputHeldCents = number | null;

/**
 * As staff wrote it
 */
export type ProblemReportInputAnswer = string | null;

/**
 * The fare that staff set for a ride under review
 */
export type ProblemReportInputChargedCents = number | null;

/**
 * Positive
 */
export type ProblemReportInputCreditedCents = number | null;

export type ProblemReportInputResolvedAt = string | null;

export interface ProblemReportInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  kind: ReportKindInput;
  state: ProblemReportInputState;
  subject: LocalizedTextInput;
  lineId: ProblemReportInputLineId;
  sessionId: ProblemReportInputSessionId;
  reason: ProblemReportInputReason;
  message: string;
  /** The most that a ride under review can cost */
  heldCents: ProblemReportInputHeldCents;
  /** As staff wrote it */
  answer: ProblemReportInputAnswer;
  /** The fare that staff set for a ride under review */
  chargedCents: ProblemReportInputChargedCents;
  /** Positive */
  creditedCents: ProblemReportInputCreditedCents;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
  resolvedAt: ProblemReportInputResolvedAt;
}

export type ReportPageInputNextCursor = string | null;

export interface ReportPageInput {
  /** Newest first */
  reports: ProblemReportInput[];
  nextCursor: ReportPageInputNextCursor;
}

export type SessionActionInput = typeof SessionActionInput[keyof typeof SessionActionInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionActionInput = {
  cancel: 'cancel',
  pick_up: 'pick_up',
  extend: 'extend',
  return: 'return',
  report_return: 'report_return',
} as const;

/**
 * Defaults to "statement" when postpaid is on and paymentMethodId is omitted
 */
export type SessionRequestInputPayWith = typeof SessionRequestInputPayWith[keyof typeof SessionRequestInputPayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionRequestInputPayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface SessionRequestInput {
  /** @maxLength 20000 */
  offerToken: string;
  /** The declaration that a car requires */
  hasDrivingLicence?: boolean;
  /** Defaults to "statement" when postpaid is on and paymentMethodId is omitted */
  payWith?: SessionRequestInputPayWith;
  /**
   * Defaults to the default card
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  paymentMethodId?: string;
}

export interface SessionCancellationInput {
  /**
   * The fee that the traveller was shown
   * @minimum 0
   * @maximum 9007199254740991
   */
  acceptedFeeCents: number;
}

/**
 * Charged on top of priceCents
 */
export type ExtensionQuoteInputPerKmCents = number | null;

export interface ExtensionQuoteInput {
  /**
   * The quoted price for all travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  isEstimate: boolean;
  /** Charged on top of priceCents */
  perKmCents: ExtensionQuoteInputPerKmCents;
}

export interface SessionExtensionInput {
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  endAt: string;
  /**
   * The price that the traveller was shown
   * @minimum 0
   * @maximum 9007199254740991
   */
  acceptedPriceCents: number;
}

export interface BikeReturnReportInput {
  /**
   * May be empty
   * @maxLength 1000
   */
  message: string;
}

/**
 * Until the pickup, as of updatedAt
 */
export type TaxiTrackingInputEtaMin = number | null;

export type TaxiTrackingInputPosition = LatLonInput | null;

export interface TaxiTrackingInput {
  /** Until the pickup, as of updatedAt */
  etaMin: TaxiTrackingInputEtaMin;
  position: TaxiTrackingInputPosition;
}

export interface RunningCostInput {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  amountCents: number;
  /**
   * The ride time that amountCents covers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  untilMin: number;
}

export type SessionStateInput = typeof SessionStateInput[keyof typeof SessionStateInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionStateInput = {
  requested: 'requested',
  confirmed: 'confirmed',
  in_progress: 'in_progress',
  completed: 'completed',
  cancelled: 'cancelled',
  failed: 'failed',
} as const;

export type SessionEndReasonInput = typeof SessionEndReasonInput[keyof typeof SessionEndReasonInput];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionEndReasonInput = {
  cancelled_by_user: 'cancelled_by_user',
  cancelled_by_partner: 'cancelled_by_partner',
  no_taxi_found: 'no_taxi_found',
  not_picked_up: 'not_picked_up',
  return_reported: 'return_reported',
  end_not_reported: 'end_not_reported',
  partner_unavailable: 'partner_unavailable',
  offer_unavailable: 'offer_unavailable',
  price_changed: 'price_changed',
} as const;

export type MobilitySessionInputTo = RideLocationInput | null;

export type MobilitySessionInputEndAt = string | null;

export type MobilitySessionInputVehicle = RideVehicleInput | null;

export type MobilitySessionInputDistanceMeters = number | null;

/**
 * Charged on top of priceCents
 */
export type MobilitySessionInputPerKmCents = number | null;

export type MobilitySessionInputEndReason = SessionEndReasonInput | null;

export type MobilitySessionInputPartnerRef = string | null;

/**
 * The driving route as an encoded polyline, precision 5
 */
export type MobilitySessionInputGeometry = string | null;

export type MobilitySessionInputTracking = TaxiTrackingInput | null;

/**
 * Set during a bike ride
 */
export type MobilitySessionInputRunningCost = RunningCostInput | null;

/**
 * Null when billed on the statement
 */
export type MobilitySessionInputPaymentMethodId = string | null;

/**
 * The billed amount; null until it is known
 */
export type MobilitySessionInputAmountCents = number | null;

/**
 * The statement line of the fare or fee
 */
export type MobilitySessionInputLineId = string | null;

export type MobilitySessionInputReportId = string | null;

export interface MobilitySessionInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  service: MobilityServiceInput;
  from: RideLocationInput;
  to: MobilitySessionInputTo;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  startAt: string;
  endAt: MobilitySessionInputEndAt;
  vehicle: MobilitySessionInputVehicle;
  /**
   * The number of travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  seatCount: number;
  distanceMeters: MobilitySessionInputDistanceMeters;
  /**
   * The quoted price for all travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  isEstimate: boolean;
  /** Charged on top of priceCents */
  perKmCents: MobilitySessionInputPerKmCents;
  /**
   * On an offer, the fee that can apply later. On a session, the fee that applies now
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  cancellationFeeCents: number;
  state: SessionStateInput;
  endReason: MobilitySessionInputEndReason;
  /** The outcome of the creation is not known yet */
  isPending: boolean;
  /** pick_up is accepted only from startAt */
  actions: SessionActionInput[];
  partnerRef: MobilitySessionInputPartnerRef;
  /** The driving route as an encoded polyline, precision 5 */
  geometry: MobilitySessionInputGeometry;
  tracking: MobilitySessionInputTracking;
  /** Set during a bike ride */
  runningCost: MobilitySessionInputRunningCost;
  /** Null when billed on the statement */
  paymentMethodId: MobilitySessionInputPaymentMethodId;
  /** The billed amount; null until it is known */
  amountCents: MobilitySessionInputAmountCents;
  /** Staff have yet to decide amountCents */
  isUnderReview: boolean;
  /** The statement line of the fare or fee */
  lineId: MobilitySessionInputLineId;
  reportId: MobilitySessionInputReportId;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export interface SessionListInput {
  /** The active sessions, by startAt */
  sessions: MobilitySessionInput[];
  /** Completed, with an unknown amount */
  unbilledSessions: MobilitySessionInput[];
}

export interface ValidationInput {
  /**
   * Generated by the app
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  id: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  validatedAt: string;
}

export type TicketInputState = typeof TicketInputState[keyof typeof TicketInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TicketInputState = {
  unused: 'unused',
  active: 'active',
  expired: 'expired',
  refunded: 'refunded',
} as const;

export type TicketInputActivatedAt = string | null;

export type TicketInputExpiresAt = string | null;

export type TicketInputRefundedAt = string | null;

/**
 * 32 bytes in hexadecimal; null on another device
 */
export type TicketInputQrSeed = string | null;

export interface TicketInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  productId: string;
  product: ProductInput;
  /**
   * The statement line of the purchase
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  lineId: string;
  state: TicketInputState;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  purchasedAt: string;
  activatedAt: TicketInputActivatedAt;
  expiresAt: TicketInputExpiresAt;
  refundedAt: TicketInputRefundedAt;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  tripsLeft: number;
  /** Oldest first; tripsLeft accounts for them */
  validations: ValidationInput[];
  /** 32 bytes in hexadecimal; null on another device */
  qrSeed: TicketInputQrSeed;
}

/**
 * Defaults to "statement" when postpaid is on and paymentMethodId is omitted
 */
export type PurchaseRequestInputPayWith = typeof PurchaseRequestInputPayWith[keyof typeof PurchaseRequestInputPayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseRequestInputPayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface PurchaseRequestInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  productId: string;
  /**
   * @minimum 1
   * @maximum 10
   */
  quantity: number;
  /** Defaults to "statement" when postpaid is on and paymentMethodId is omitted */
  payWith?: PurchaseRequestInputPayWith;
  /**
   * Defaults to the default card
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  paymentMethodId?: string;
  /**
   * The total shown to the user; a mismatch is refused
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expectedTotalCents?: number;
}

export type PurchaseSummaryInputState = typeof PurchaseSummaryInputState[keyof typeof PurchaseSummaryInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseSummaryInputState = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'declined',
} as const;

export type PurchaseSummaryInputDeclineReason = 'card_declined' | 'card_authentication_required' | null;

export type PurchaseSummaryInputPayWith = typeof PurchaseSummaryInputPayWith[keyof typeof PurchaseSummaryInputPayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseSummaryInputPayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface PurchaseSummaryInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  idempotencyKey: string;
  state: PurchaseSummaryInputState;
  declineReason: PurchaseSummaryInputDeclineReason;
  product: ProductInput;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  quantity: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  payWith: PurchaseSummaryInputPayWith;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
}

export type PurchaseInputState = typeof PurchaseInputState[keyof typeof PurchaseInputState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseInputState = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'declined',
} as const;

export type PurchaseInputDeclineReason = 'card_declined' | 'card_authentication_required' | null;

export type PurchaseInputPayWith = typeof PurchaseInputPayWith[keyof typeof PurchaseInputPayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseInputPayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface PurchaseInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  idempotencyKey: string;
  state: PurchaseInputState;
  declineReason: PurchaseInputDeclineReason;
  product: ProductInput;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  quantity: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  payWith: PurchaseInputPayWith;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
  tickets: TicketInput[];
}

export interface FareCapInput {
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  date: string;
  networkName: LocalizedTextInput;
  /**
   * The price of the day pass
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  capCents: number;
  /**
   * The value of the non-overlapping trips; it can exceed capCents
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  countedCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  creditedCents: number;
}

export interface WalletInput {
  /** Active and unused tickets, oldest purchase first */
  tickets: TicketInput[];
  pendingPurchases: PurchaseSummaryInput[];
  isOnOtherDevice: boolean;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  movesLeft: number;
  /** Today's progress, for each network with a validation */
  fareCaps: FareCapInput[];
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

export type TransitMode = typeof TransitMode[keyof typeof TransitMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransitMode = {
  train: 'train',
  metro: 'metro',
  tram: 'tram',
  ferry: 'ferry',
  bus: 'bus',
  coach: 'coach',
} as const;

/**
 * #RRGGBB
 */
export type LineSummaryColor = string | null;

export interface LineSummary {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitMode;
  /** #RRGGBB */
  color: LineSummaryColor;
}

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

export interface LocalizedText {
  en: string;
  fr: string;
}

export interface CardSummary {
  /** Card network, such as "Visa"; empty when unknown */
  brand: string;
  last4: string;
}

export interface PaymentMethod {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** Card network, such as "Visa"; empty when unknown */
  brand: string;
  last4: string;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expiryMonth: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expiryYear: number;
  isExpired: boolean;
  isDefault: boolean;
}

export interface PaymentMethodList {
  paymentMethods: PaymentMethod[];
  postpaidEnabled: boolean;
}

export interface CardSetupRequest {
  /** @maxLength 500 */
  returnUrl: string;
}

export interface CardSetupLink {
  id: string;
  /** The hosted card page */
  url: string;
}

export type CardSetupState = typeof CardSetupState[keyof typeof CardSetupState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CardSetupState = {
  pending: 'pending',
  succeeded: 'succeeded',
  failed: 'failed',
} as const;

export type CardSetupPaymentMethodId = string | null;

export interface CardSetup {
  id: string;
  state: CardSetupState;
  paymentMethodId: CardSetupPaymentMethodId;
}

export interface PostpaidConsent {
  /** True records the consent to monthly charges */
  postpaidEnabled: boolean;
}

export type BilledService = typeof BilledService[keyof typeof BilledService];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BilledService = {
  ticket: 'ticket',
  taxi: 'taxi',
  car: 'car',
  bike: 'bike',
  carpool: 'carpool',
} as const;

export type StatementLineKind = typeof StatementLineKind[keyof typeof StatementLineKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementLineKind = {
  fare: 'fare',
  fee: 'fee',
  adjustment: 'adjustment',
  refund: 'refund',
  fare_cap: 'fare_cap',
  credit: 'credit',
} as const;

export type StatementLineNote = LocalizedText | null;

export type StatementLineSettlement = typeof StatementLineSettlement[keyof typeof StatementLineSettlement];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementLineSettlement = {
  unsettled: 'unsettled',
  charging: 'charging',
  refunding: 'refunding',
  settled: 'settled',
} as const;

export interface StatementLine {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  month: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  sourceId: string;
  service: BilledService;
  kind: StatementLineKind;
  description: LocalizedText;
  note: StatementLineNote;
  /**
   * VAT included; negative for a credit
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  amountCents: number;
  vatPercent: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
  settlement: StatementLineSettlement;
  createdAt: string;
}

export interface ServiceTotal {
  service: BilledService;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
}

export type StatementState = typeof StatementState[keyof typeof StatementState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementState = {
  open: 'open',
  closed: 'closed',
  paid: 'paid',
  failed: 'failed',
} as const;

export type StatementClosedAt = string | null;

export type StatementPaidAt = string | null;

export interface Statement {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  month: string;
  state: StatementState;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
  closedAt: StatementClosedAt;
  paidAt: StatementPaidAt;
  /** In display order */
  services: ServiceTotal[];
}

export type StatementPageNextCursor = string | null;

export interface StatementPage {
  statements: Statement[];
  nextCursor: StatementPageNextCursor;
}

export interface VatTotal {
  vatPercent: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
}

export type StatementDetailState = typeof StatementDetailState[keyof typeof StatementDetailState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatementDetailState = {
  open: 'open',
  closed: 'closed',
  paid: 'paid',
  failed: 'failed',
} as const;

export type StatementDetailClosedAt = string | null;

export type StatementDetailPaidAt = string | null;

/**
 * The card of the last successful payment
 */
export type StatementDetailCard = CardSummary | null;

/**
 * The charge that paid the closed statement; it can include lines of other months
 */
export type StatementDetailChargedCents = number | null;

export interface StatementDetail {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  month: string;
  state: StatementDetailState;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  vatCents: number;
  closedAt: StatementDetailClosedAt;
  paidAt: StatementDetailPaidAt;
  /** In display order */
  services: ServiceTotal[];
  /**
   * Charged to a card, net of refunds, before the close
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  alreadyPaidCents: number;
  /**
   * totalCents minus alreadyPaidCents
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  billedCents: number;
  /** The card of the last successful payment */
  card: StatementDetailCard;
  /** The charge that paid the closed statement; it can include lines of other months */
  chargedCents: StatementDetailChargedCents;
  vatTotals: VatTotal[];
  /** Oldest first */
  lines: StatementLine[];
}

export type HistoryPageNextCursor = string | null;

export interface HistoryPage {
  /** Newest first */
  lines: StatementLine[];
  nextCursor: HistoryPageNextCursor;
}

/**
 * The card that settled the line
 */
export type ReceiptCard = CardSummary | null;

/**
 * Null for a credit and for an unpaid line
 */
export type ReceiptPaidAt = string | null;

export type ReceiptTripsItem = {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  ticketId: string;
  validatedAt: string;
  expiresAt: string;
};

export interface Receipt {
  line: StatementLine;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  statementId: string;
  /** The card that settled the line */
  card: ReceiptCard;
  /** Null for a credit and for an unpaid line */
  paidAt: ReceiptPaidAt;
  credits: StatementLine[];
  /** The validations of the purchased tickets */
  trips: ReceiptTripsItem[];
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
  continue: 'continue',
  slight_left: 'slight_left',
  left: 'left',
  slight_right: 'slight_right',
  right: 'right',
  u_turn: 'u_turn',
} as const;

export type StreetDirectionWayType = typeof StreetDirectionWayType[keyof typeof StreetDirectionWayType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StreetDirectionWayType = {
  street: 'street',
  footpath: 'footpath',
  cycle_path: 'cycle_path',
  stairs: 'stairs',
  roundabout: 'roundabout',
} as const;

export type StreetDirectionStreetName = string | null;

export interface StreetDirection {
  maneuver: StreetDirectionManeuver;
  wayType: StreetDirectionWayType;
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

/**
 * The train or service number
 */
export type TransitDetailsTripShortName = string | null;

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
  /** The train or service number */
  tripShortName: TransitDetailsTripShortName;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  serviceDate: string;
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
  earliest_arrival: 'earliest_arrival',
  cheapest: 'cheapest',
  fewest_changes: 'fewest_changes',
} as const;

/**
 * null: some mode has no emission factor
 */
export type JourneyCo2Grams = number | null;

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
  /** null: some mode has no emission factor */
  co2Grams: JourneyCo2Grams;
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
  /** @pattern ^(before|after):-?\d{1,10}$ */
  cursor?: string;
}

export type PreferenceRelaxationPreference = typeof PreferenceRelaxationPreference[keyof typeof PreferenceRelaxationPreference];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PreferenceRelaxationPreference = {
  modes: 'modes',
  maxWalkMin: 'maxWalkMin',
  modesAndWalk: 'modesAndWalk',
  stepFree: 'stepFree',
} as const;

/**
 * The preference that leaves a search without results, and its loosened value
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

export type Language = typeof Language[keyof typeof Language];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Language = {
  en: 'en',
  fr: 'fr',
} as const;

export type UserPaymentMethodId = string | null;

export interface User {
  id: string;
  email: string;
  /** Empty until the user sets it */
  displayName: string;
  language: Language;
  preferences: Preferences;
  paymentMethodId: UserPaymentMethodId;
  postpaidEnabled: boolean;
  createdAt: string;
}

export interface UserUpdate {
  /** @maxLength 80 */
  displayName?: string;
  language?: Language;
  preferences?: Preferences;
}

export type PushDevicePlatform = typeof PushDevicePlatform[keyof typeof PushDevicePlatform];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PushDevicePlatform = {
  ios: 'ios',
  android: 'android',
} as const;

export interface PushDevice {
  platform: PushDevicePlatform;
  /**
   * The native APNs or FCM token
   * @pattern ^[!-~]{1,1024}$
   */
  token: string;
  language: Language;
}

/**
 * Everything that is stored about the user
 */
export interface AccountExport {[key: string]: unknown}

export interface SignInCodeRequest {
  /**
   * @maxLength 254
   * @pattern ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
   */
  email: string;
  language?: Language;
}

export interface SignInCodeReceipt {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expiresInSeconds: number;
}

export interface AccessTokenRequest {
  /**
   * @maxLength 254
   * @pattern ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
   */
  email: string;
  /** @pattern ^\d{6}$ */
  code: string;
  /**
   * Generated by the app once per installation
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  deviceId: string;
  /** Stored only when the account is new */
  language?: Language;
  /** Stored only when the account is new */
  preferences?: Preferences;
}

export interface AccessTokenGrant {
  token: string;
  user: User;
  isNewAccount: boolean;
}

export interface DisruptedStop {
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
}

export type DisruptionSeverity = typeof DisruptionSeverity[keyof typeof DisruptionSeverity];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DisruptionSeverity = {
  info: 'info',
  warning: 'warning',
  severe: 'severe',
} as const;

/**
 * null: a feed alert that is in effect and gives no start
 */
export type DisruptionStartAt = string | null;

export type DisruptionEndAt = string | null;

export interface Disruption {
  id: string;
  /** Empty when the disruption concerns stops alone */
  lineIds: string[];
  /** The affected stops and all their platforms; empty when whole lines are affected */
  stopIds: string[];
  lines: LineSummary[];
  stops: DisruptedStop[];
  severity: DisruptionSeverity;
  title: string;
  /** Plain text with line breaks; may be empty */
  body: string;
  /** null: a feed alert that is in effect and gives no start */
  startAt: DisruptionStartAt;
  endAt: DisruptionEndAt;
}

export interface DisruptionList {
  disruptions: Disruption[];
}

export type ProductMaxDistanceMeters = number | null;

export interface Product {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: LocalizedText;
  description: LocalizedText;
  networkName: LocalizedText;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  /**
   * Validity of each trip, from its validation
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  validityMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  trips: number;
  feedIds: string[];
  maxDistanceMeters: ProductMaxDistanceMeters;
}

export type ListedProductMaxDistanceMeters = number | null;

/**
 * The daily fare cap of its trips; null when no day pass covers it
 */
export type ListedProductCapCents = number | null;

export interface ListedProduct {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  name: LocalizedText;
  description: LocalizedText;
  networkName: LocalizedText;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  /**
   * Validity of each trip, from its validation
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  validityMin: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  trips: number;
  feedIds: string[];
  maxDistanceMeters: ListedProductMaxDistanceMeters;
  /**
   * Compared with as many single tickets
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  savingCents: number;
  /** The daily fare cap of its trips; null when no day pass covers it */
  capCents: ListedProductCapCents;
}

export type TariffService = typeof TariffService[keyof typeof TariffService];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TariffService = {
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
} as const;

/**
 * Upper bound of the time charge per 24 h
 */
export type TariffDailyMaxCents = number | null;

export interface Tariff {
  service: TariffService;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  baseCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  intervalMin: number;
  /**
   * Price of each started interval
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  intervalCents: number;
  /** Upper bound of the time charge per 24 h */
  dailyMaxCents: TariffDailyMaxCents;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  perKmCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  minimumCents: number;
}

export type EmissionFactorMode = typeof EmissionFactorMode[keyof typeof EmissionFactorMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EmissionFactorMode = {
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

export interface EmissionFactor {
  mode: EmissionFactorMode;
  gramsPerKm: number;
  source: string;
}

export interface ProductList {
  products: ListedProduct[];
}

export interface TariffList {
  tariffs: Tariff[];
  emissionFactors: EmissionFactor[];
}

export type Accessibility = typeof Accessibility[keyof typeof Accessibility];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Accessibility = {
  unknown: 'unknown',
  accessible: 'accessible',
  inaccessible: 'inaccessible',
} as const;

/**
 * null: every direction
 */
export type DepartureFilterDirection = string | null;

export interface DepartureFilter {
  /**
   * @minLength 1
   * @maxLength 500
   */
  lineId: string;
  /** null: every direction */
  direction: DepartureFilterDirection;
}

/**
 * #RRGGBB
 */
export type StopLineColor = string | null;

export interface StopLine {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitMode;
  /** #RRGGBB */
  color: StopLineColor;
  /** Most frequent first; empty if the line only arrives here */
  directions: string[];
}

export interface StopDetail {
  /** The station's ID, whichever of its stops was requested */
  id: string;
  name: string;
  /** Its names on the other networks */
  aliases: string[];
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
  modes: TransitMode[];
  /** unknown unless all its platforms agree */
  accessibility: Accessibility;
  lines: StopLine[];
}

/**
 * The train or service number
 */
export type DepartureTripShortName = string | null;

/**
 * #RRGGBB
 */
export type DepartureColor = string | null;

export type DeparturePlatform = string | null;

export interface Departure {
  /** Unique per trip, service date and stop position */
  id: string;
  /** The platform */
  stopId: string;
  stopName: string;
  tripId: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  serviceDate: string;
  /** The train or service number */
  tripShortName: DepartureTripShortName;
  /** The line's short name */
  line: string;
  lineId: string;
  mode: TransitMode;
  /** #RRGGBB */
  color: DepartureColor;
  direction: string;
  /** The trip's first stop */
  origin: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  scheduledAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  expectedAt: string;
  platform: DeparturePlatform;
  isPlatformChanged: boolean;
  isRealtime: boolean;
  /** The trip is cancelled or skips this stop */
  isCancelled: boolean;
  /** Of the vehicle */
  accessibility: Accessibility;
}

export interface DepartureBoard {
  departures: Departure[];
}

export interface ArrivalBoard {
  arrivals: Departure[];
}

export type FavouriteKind = typeof FavouriteKind[keyof typeof FavouriteKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FavouriteKind = {
  stop: 'stop',
  line: 'line',
  journey: 'journey',
  place: 'place',
} as const;

/**
 * The origin of a journey; null for the current location
 */
export type FavouriteFrom = JourneyLocation | null;

/**
 * The destination of a journey, the place or the stop
 */
export type FavouriteTo = JourneyLocation | null;

export interface Favourite {
  id: string;
  kind: FavouriteKind;
  /**
   * A stop ID, a line ID, or a key chosen by the app; the places "home" and "work" are Home and Work
   * @minLength 1
   * @maxLength 500
   */
  refId: string;
  label: string;
  notify: boolean;
  lineFilters: DepartureFilter[];
  /** The origin of a journey; null for the current location */
  from: FavouriteFrom;
  /** The destination of a journey, the place or the stop */
  to: FavouriteTo;
  /** The line, or the lines that serve the stop */
  lines: LineSummary[];
  /** False when the stop or line has left the timetable */
  isAvailable: boolean;
  createdAt: string;
}

export interface FavouriteList {
  favourites: Favourite[];
}

/**
 * Journeys only; omit it for the current location
 */
export type NewFavouriteFrom = JourneyLocation | null;

/**
 * Required for a journey or a place
 */
export type NewFavouriteTo = JourneyLocation | null;

export interface NewFavourite {
  kind: FavouriteKind;
  /**
   * A stop ID, a line ID, or a key chosen by the app; the places "home" and "work" are Home and Work
   * @minLength 1
   * @maxLength 500
   */
  refId: string;
  /**
   * @minLength 1
   * @maxLength 40
   */
  label: string;
  /** Lines only: push their disruptions */
  notify?: boolean;
  /**
   * Stops only: the departures to show; empty for all
   * @maxItems 100
   */
  lineFilters?: DepartureFilter[];
  /** Journeys only; omit it for the current location */
  from?: NewFavouriteFrom;
  /** Required for a journey or a place */
  to?: NewFavouriteTo;
}

export interface FavouriteUpdate {
  /**
   * @minLength 1
   * @maxLength 40
   */
  label?: string;
  /** Lines only: push their disruptions */
  notify?: boolean;
  /**
   * Stops only: the departures to show; empty for all
   * @maxItems 100
   */
  lineFilters?: DepartureFilter[];
}

export type FavouriteCardStatus = typeof FavouriteCardStatus[keyof typeof FavouriteCardStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FavouriteCardStatus = {
  ready: 'ready',
  unavailable: 'unavailable',
  needs_position: 'needs_position',
  at_destination: 'at_destination',
  search_failed: 'search_failed',
} as const;

export type FavouriteCardStopAnyOf = {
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
};

/**
 * Where the departures leave from; for a line, its stop nearest to the position
 */
export type FavouriteCardStop = FavouriteCardStopAnyOf | null;

export interface FavouriteCard {
  favouriteId: string;
  status: FavouriteCardStatus;
  /** Where the departures leave from; for a line, its stop nearest to the position */
  stop: FavouriteCardStop;
  /** Stops and lines: the next two */
  departures: Departure[];
  /** Journeys and places: the two that arrive first */
  journeys: Journey[];
}

export interface FavouriteCardList {
  cards: FavouriteCard[];
}

export type PoiCategory = typeof PoiCategory[keyof typeof PoiCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PoiCategory = {
  culture: 'culture',
  attraction: 'attraction',
  park: 'park',
  sport: 'sport',
  education: 'education',
  health: 'health',
  public_service: 'public_service',
  worship: 'worship',
  shopping: 'shopping',
  food: 'food',
  hotel: 'hotel',
  airport: 'airport',
  other: 'other',
} as const;

export type GeocodingResultKind = typeof GeocodingResultKind[keyof typeof GeocodingResultKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GeocodingResultKind = {
  stop: 'stop',
  address: 'address',
  street: 'street',
  poi: 'poi',
  town: 'town',
} as const;

/**
 * The town that contains the result
 */
export type GeocodingResultLocality = string | null;

/**
 * The street address of a point of interest
 */
export type GeocodingResultAddress = string | null;

export type GeocodingResultCategory = PoiCategory | null;

/**
 * From the position in the request, if any
 */
export type GeocodingResultDistanceMeters = number | null;

export interface GeocodingResult {
  /** For a stop, the ID that /stops/{id} takes */
  id: string;
  kind: GeocodingResultKind;
  name: string;
  /** The town that contains the result */
  locality: GeocodingResultLocality;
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
  /** The street address of a point of interest */
  address: GeocodingResultAddress;
  category: GeocodingResultCategory;
  /** From the position in the request, if any */
  distanceMeters: GeocodingResultDistanceMeters;
  /** Empty except for a stop */
  modes: TransitMode[];
  /** One line per distinct badge of a stop */
  lines: LineSummary[];
}

export interface GeocodingResults {
  results: GeocodingResult[];
}

/**
 * Null when nothing named is near
 */
export type ReverseGeocodingResultResult = GeocodingResult | null;

export interface ReverseGeocodingResult {
  /** Null when nothing named is near */
  result: ReverseGeocodingResultResult;
}

export const HealthValue = {
  status: 'ok',
} as const;
export type Health = typeof HealthValue;

export type IncidentType = typeof IncidentType[keyof typeof IncidentType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const IncidentType = {
  accident: 'accident',
  roadworks: 'roadworks',
  closure: 'closure',
  congestion: 'congestion',
  event: 'event',
  hazard: 'hazard',
} as const;

export type TrafficLevel = typeof TrafficLevel[keyof typeof TrafficLevel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TrafficLevel = {
  fluid: 'fluid',
  slow: 'slow',
  jammed: 'jammed',
} as const;

export interface TrafficSegment {
  /** Encoded polyline with a precision of 5 digits */
  geometry: string;
  level: TrafficLevel;
}

export type IncidentDelayMin = number | null;

export type IncidentEndAt = string | null;

export interface Incident {
  id: string;
  type: IncidentType;
  road: string;
  text: LocalizedText;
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
  delayMin: IncidentDelayMin;
  startAt: string;
  endAt: IncidentEndAt;
}

/**
 * The time of the latest road speed; null when none was ever received
 */
export type TrafficUpdatedAt = string | null;

export interface Traffic {
  /** The time of the latest road speed; null when none was ever received */
  updatedAt: TrafficUpdatedAt;
  /** Empty when the speeds are over an hour old */
  segments: TrafficSegment[];
  /** In progress, newest first */
  incidents: Incident[];
}

/**
 * #RRGGBB
 */
export type LineShapeColor = string | null;

export interface LineShape {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitMode;
  /** #RRGGBB */
  color: LineShapeColor;
  /** Encoded polylines, precision 5, of one direction */
  geometries: string[];
}

export interface LineShapeList {
  /** The tram and metro lines */
  lines: LineShape[];
}

export interface LineList {
  lines: LineSummary[];
}

/**
 * Null at the terminus. Cancelled only when the next three trips all miss the stop
 */
export type LineStopNextDeparture = Departure | null;

export interface LineStop {
  /** The station's ID. A loop line lists a station twice */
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
  accessibility: Accessibility;
  /** Only some trips serve the stop */
  isBranch: boolean;
  /** The first lines that travellers can change to */
  otherLines: LineSummary[];
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  otherLineCount: number;
  /** Null at the terminus. Cancelled only when the next three trips all miss the stop */
  nextDeparture: LineStopNextDeparture;
}

export type LineVehicleBearingDegrees = number | null;

export type LineVehicleTripId = string | null;

export interface LineVehicle {
  id: string;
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
  bearingDegrees: LineVehicleBearingDegrees;
  tripId: LineVehicleTripId;
  updatedAt: string;
}

export interface LineDirection {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  id: number;
  headsign: string;
  /** Encoded polylines, precision 5: the main route, then its branches */
  geometries: string[];
  stops: LineStop[];
  vehicles: LineVehicle[];
}

/**
 * #RRGGBB
 */
export type LineDetailColor = string | null;

export interface LineDetail {
  id: string;
  shortName: string;
  longName: string;
  mode: TransitMode;
  /** #RRGGBB */
  color: LineDetailColor;
  agencyName: string;
  /** One or two */
  directions: LineDirection[];
}

export type NearbyKind = typeof NearbyKind[keyof typeof NearbyKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NearbyKind = {
  stop: 'stop',
  poi: 'poi',
  bike_station: 'bike_station',
  car_station: 'car_station',
  car_park: 'car_park',
  park_and_ride: 'park_and_ride',
} as const;

export interface NearbyStop {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'stop';
  modes: TransitMode[];
  lines: LineSummary[];
}

export interface PointOfInterest {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'poi';
  category: PoiCategory;
}

/**
 * 0 while the station is not returning; null when unlimited
 */
export type BikeStationDocks = number | null;

export interface BikeStation {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'bike_station';
  /**
   * 0 while the station is not renting
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  bikes: number;
  /** 0 while the station is not returning; null when unlimited */
  docks: BikeStationDocks;
  isRenting: boolean;
  isReturning: boolean;
  updatedAt: string;
}

export interface CarStation {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: 'car_station';
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  cars: number;
  isRenting: boolean;
  updatedAt: string;
}

export type CarParkKind = typeof CarParkKind[keyof typeof CarParkKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CarParkKind = {
  car_park: 'car_park',
  park_and_ride: 'park_and_ride',
} as const;

export interface CarPark {
  /** Unique within its kind */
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
  /**
   * In a straight line from the requested position
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  distanceMeters: number;
  kind: CarParkKind;
  /**
   * 0 while the car park is closed
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  free: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  capacity: number;
  isOpen: boolean;
  updatedAt: string;
}

export type NearbyPlace = NearbyStop | PointOfInterest | BikeStation | CarStation | CarPark;

export interface Nearby {
  /** Nearest first */
  places: NearbyPlace[];
  /** The kinds that exist anywhere in the region */
  availableKinds: NearbyKind[];
}

export type MobilityService = typeof MobilityService[keyof typeof MobilityService];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MobilityService = {
  bike: 'bike',
  car: 'car',
  taxi: 'taxi',
  carpool: 'carpool',
} as const;

export interface BikeOfferRequest {
  language: Language;
  service: 'bike';
  /**
   * Lists the bikes of this station
   * @minLength 1
   * @maxLength 200
   */
  stationId?: string;
  /**
   * @minLength 1
   * @maxLength 40
   */
  bikeNumber?: string;
  /**
   * The text of a scanned QR code
   * @minLength 1
   * @maxLength 8000
   */
  dockCode?: string;
}

export interface CarOfferRequest {
  language: Language;
  service: 'car';
  /**
   * @minLength 1
   * @maxLength 200
   */
  stationId: string;
  startAt: string;
  endAt: string;
}

export interface TaxiOfferRequest {
  language: Language;
  service: 'taxi';
  from: JourneyLocation;
  to: JourneyLocation;
}

export interface CarpoolOfferRequest {
  language: Language;
  service: 'carpool';
  from: JourneyLocation;
  to: JourneyLocation;
  /** The earliest departure; defaults to now */
  startAt?: string;
  /**
   * @minimum 1
   * @maximum 4
   */
  seatCount?: number;
}

export type OfferRequest = BikeOfferRequest | CarOfferRequest | TaxiOfferRequest | CarpoolOfferRequest;

export interface RideLocation {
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
  label: string;
  stationId?: string;
}

export type Propulsion = typeof Propulsion[keyof typeof Propulsion];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Propulsion = {
  muscle: 'muscle',
  electric: 'electric',
  hybrid: 'hybrid',
  combustion: 'combustion',
  hydrogen: 'hydrogen',
} as const;

/**
 * Such as "Taxi 218"
 */
export type RideVehicleName = string | null;

/**
 * With its brand, such as "Renault Zoe"
 */
export type RideVehicleModel = string | null;

/**
 * A word in the language of the offer request
 */
export type RideVehicleColour = string | null;

export type RideVehicleLicensePlate = string | null;

export type RideVehicleDriverName = string | null;

export type RideVehiclePropulsion = Propulsion | null;

export type RideVehicleSeats = number | null;

export type RideVehicleRangeKm = number | null;

export interface RideVehicle {
  /** For a bike, its number */
  id: string;
  /** Such as "Taxi 218" */
  name: RideVehicleName;
  /** With its brand, such as "Renault Zoe" */
  model: RideVehicleModel;
  /** A word in the language of the offer request */
  colour: RideVehicleColour;
  licensePlate: RideVehicleLicensePlate;
  driverName: RideVehicleDriverName;
  propulsion: RideVehiclePropulsion;
  seats: RideVehicleSeats;
  rangeKm: RideVehicleRangeKm;
}

export type OfferTo = RideLocation | null;

export type OfferEndAt = string | null;

export type OfferVehicle = RideVehicle | null;

export type OfferDistanceMeters = number | null;

/**
 * Charged on top of priceCents
 */
export type OfferPerKmCents = number | null;

/**
 * The driving route as an encoded polyline, precision 5
 */
export type OfferGeometry = string | null;

/**
 * When an unavailable car is free again
 */
export type OfferBookedUntil = string | null;

export type OfferFreeSeats = number | null;

export type OfferWaitMin = number | null;

export interface Offer {
  service: MobilityService;
  from: RideLocation;
  to: OfferTo;
  startAt: string;
  endAt: OfferEndAt;
  vehicle: OfferVehicle;
  /**
   * The number of travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  seatCount: number;
  distanceMeters: OfferDistanceMeters;
  /**
   * The quoted price for all travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  isEstimate: boolean;
  /** Charged on top of priceCents */
  perKmCents: OfferPerKmCents;
  /**
   * On an offer, the fee that can apply later. On a session, the fee that applies now
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  cancellationFeeCents: number;
  /** Identifies the vehicle or ride, and is the same in later searches */
  id: string;
  /** Books this offer in POST /sessions */
  token: string;
  /** The driving route as an encoded polyline, precision 5 */
  geometry: OfferGeometry;
  isAvailable: boolean;
  /** When an unavailable car is free again */
  bookedUntil: OfferBookedUntil;
  freeSeats: OfferFreeSeats;
  waitMin: OfferWaitMin;
}

export interface OfferList {
  offers: Offer[];
}

export interface BalancePaymentRequest {
  /**
   * Defaults to the default card
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  paymentMethodId?: string;
  /**
   * The balance shown to the user; a mismatch is refused
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expectedAmountCents: number;
}

export type PaymentState = typeof PaymentState[keyof typeof PaymentState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PaymentState = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'declined',
} as const;

export type PaymentDeclineReason = 'card_declined' | 'card_authentication_required' | null;

export interface Payment {
  id: string;
  state: PaymentState;
  declineReason: PaymentDeclineReason;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  amountCents: number;
  card: CardSummary;
  createdAt: string;
}

/**
 * Set only while blocked
 */
export type BillingSummaryLastDeclinedPayment = Payment | null;

export type BillingSummaryNextRetryAt = string | null;

/**
 * Null until the month has a line
 */
export type BillingSummaryCurrentStatement = Statement | null;

export interface BillingSummary {
  /**
   * The unsettled total, which "Pay now" charges
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  balanceCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  creditLimitCents: number;
  /** Purchases answer 402 */
  isBlocked: boolean;
  isPaymentInProgress: boolean;
  /** Set only while blocked */
  lastDeclinedPayment: BillingSummaryLastDeclinedPayment;
  nextRetryAt: BillingSummaryNextRetryAt;
  failedStatements: Statement[];
  /** @pattern ^2\d{3}-(0[1-9]|1[0-2])$ */
  currentMonth: string;
  /** Null until the month has a line */
  currentStatement: BillingSummaryCurrentStatement;
  /** When a postpaid purchase made now is charged */
  nextCloseAt: string;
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

/**
 * Shown on every map
 */
export type RegionMapCredit = string | null;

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
  maxCarpoolSeatCount: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  maxReportMessageLength: number;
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
  /** Shown on every map */
  mapCredit: RegionMapCredit;
  /** The services that have a partner */
  services: MobilityService[];
  /**
   * The last date that any feed covers
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
   */
  lastServiceDate: string;
  limits: RegionLimits;
}

export type ReportReason = typeof ReportReason[keyof typeof ReportReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportReason = {
  wrong_amount: 'wrong_amount',
  service_not_received: 'service_not_received',
  vehicle_problem: 'vehicle_problem',
  other: 'other',
} as const;

export interface ReportRequest {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  lineId: string;
  reason: ReportReason;
  /**
   * May be empty
   * @maxLength 1000
   */
  message: string;
}

export type ReportKind = typeof ReportKind[keyof typeof ReportKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportKind = {
  statement_line: 'statement_line',
  bike_return: 'bike_return',
  missing_price: 'missing_price',
  unconfirmed_start: 'unconfirmed_start',
} as const;

export type ProblemReportState = typeof ProblemReportState[keyof typeof ProblemReportState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProblemReportState = {
  open: 'open',
  resolved: 'resolved',
} as const;

export type ProblemReportLineId = string | null;

export type ProblemReportSessionId = string | null;

export type ProblemReportReason = ReportReason | null;

/**
 * The most that a ride under review can cost
 */
export type ProblemReportHeldCents = number | null;

/**
 * As staff wrote it
 */
export type ProblemReportAnswer = string | null;

/**
 * The fare that staff set for a ride under review
 */
export type ProblemReportChargedCents = number | null;

/**
 * Positive
 */
export type ProblemReportCreditedCents = number | null;

export type ProblemReportResolvedAt = string | null;

export interface ProblemReport {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  kind: ReportKind;
  state: ProblemReportState;
  subject: LocalizedText;
  lineId: ProblemReportLineId;
  sessionId: ProblemReportSessionId;
  reason: ProblemReportReason;
  message: string;
  /** The most that a ride under review can cost */
  heldCents: ProblemReportHeldCents;
  /** As staff wrote it */
  answer: ProblemReportAnswer;
  /** The fare that staff set for a ride under review */
  chargedCents: ProblemReportChargedCents;
  /** Positive */
  creditedCents: ProblemReportCreditedCents;
  createdAt: string;
  resolvedAt: ProblemReportResolvedAt;
}

export type ReportPageNextCursor = string | null;

export interface ReportPage {
  /** Newest first */
  reports: ProblemReport[];
  nextCursor: ReportPageNextCursor;
}

export type SessionAction = typeof SessionAction[keyof typeof SessionAction];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionAction = {
  cancel: 'cancel',
  pick_up: 'pick_up',
  extend: 'extend',
  return: 'return',
  report_return: 'report_return',
} as const;

/**
 * Defaults to "statement" when postpaid is on and paymentMethodId is omitted
 */
export type SessionRequestPayWith = typeof SessionRequestPayWith[keyof typeof SessionRequestPayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionRequestPayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface SessionRequest {
  /** @maxLength 20000 */
  offerToken: string;
  /** The declaration that a car requires */
  hasDrivingLicence?: boolean;
  /** Defaults to "statement" when postpaid is on and paymentMethodId is omitted */
  payWith?: SessionRequestPayWith;
  /**
   * Defaults to the default card
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  paymentMethodId?: string;
}

export interface SessionCancellation {
  /**
   * The fee that the traveller was shown
   * @minimum 0
   * @maximum 9007199254740991
   */
  acceptedFeeCents: number;
}

/**
 * Charged on top of priceCents
 */
export type ExtensionQuotePerKmCents = number | null;

export interface ExtensionQuote {
  /**
   * The quoted price for all travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  isEstimate: boolean;
  /** Charged on top of priceCents */
  perKmCents: ExtensionQuotePerKmCents;
}

export interface SessionExtension {
  endAt: string;
  /**
   * The price that the traveller was shown
   * @minimum 0
   * @maximum 9007199254740991
   */
  acceptedPriceCents: number;
}

export interface BikeReturnReport {
  /**
   * May be empty
   * @maxLength 1000
   */
  message: string;
}

/**
 * Until the pickup, as of updatedAt
 */
export type TaxiTrackingEtaMin = number | null;

export type TaxiTrackingPosition = LatLon | null;

export interface TaxiTracking {
  /** Until the pickup, as of updatedAt */
  etaMin: TaxiTrackingEtaMin;
  position: TaxiTrackingPosition;
}

export interface RunningCost {
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  amountCents: number;
  /**
   * The ride time that amountCents covers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  untilMin: number;
}

export type SessionState = typeof SessionState[keyof typeof SessionState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionState = {
  requested: 'requested',
  confirmed: 'confirmed',
  in_progress: 'in_progress',
  completed: 'completed',
  cancelled: 'cancelled',
  failed: 'failed',
} as const;

export type SessionEndReason = typeof SessionEndReason[keyof typeof SessionEndReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SessionEndReason = {
  cancelled_by_user: 'cancelled_by_user',
  cancelled_by_partner: 'cancelled_by_partner',
  no_taxi_found: 'no_taxi_found',
  not_picked_up: 'not_picked_up',
  return_reported: 'return_reported',
  end_not_reported: 'end_not_reported',
  partner_unavailable: 'partner_unavailable',
  offer_unavailable: 'offer_unavailable',
  price_changed: 'price_changed',
} as const;

export type MobilitySessionTo = RideLocation | null;

export type MobilitySessionEndAt = string | null;

export type MobilitySessionVehicle = RideVehicle | null;

export type MobilitySessionDistanceMeters = number | null;

/**
 * Charged on top of priceCents
 */
export type MobilitySessionPerKmCents = number | null;

export type MobilitySessionEndReason = SessionEndReason | null;

export type MobilitySessionPartnerRef = string | null;

/**
 * The driving route as an encoded polyline, precision 5
 */
export type MobilitySessionGeometry = string | null;

export type MobilitySessionTracking = TaxiTracking | null;

/**
 * Set during a bike ride
 */
export type MobilitySessionRunningCost = RunningCost | null;

/**
 * Null when billed on the statement
 */
export type MobilitySessionPaymentMethodId = string | null;

/**
 * The billed amount; null until it is known
 */
export type MobilitySessionAmountCents = number | null;

/**
 * The statement line of the fare or fee
 */
export type MobilitySessionLineId = string | null;

export type MobilitySessionReportId = string | null;

export interface MobilitySession {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  service: MobilityService;
  from: RideLocation;
  to: MobilitySessionTo;
  startAt: string;
  endAt: MobilitySessionEndAt;
  vehicle: MobilitySessionVehicle;
  /**
   * The number of travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  seatCount: number;
  distanceMeters: MobilitySessionDistanceMeters;
  /**
   * The quoted price for all travellers
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  priceCents: number;
  isEstimate: boolean;
  /** Charged on top of priceCents */
  perKmCents: MobilitySessionPerKmCents;
  /**
   * On an offer, the fee that can apply later. On a session, the fee that applies now
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  cancellationFeeCents: number;
  state: SessionState;
  endReason: MobilitySessionEndReason;
  /** The outcome of the creation is not known yet */
  isPending: boolean;
  /** pick_up is accepted only from startAt */
  actions: SessionAction[];
  partnerRef: MobilitySessionPartnerRef;
  /** The driving route as an encoded polyline, precision 5 */
  geometry: MobilitySessionGeometry;
  tracking: MobilitySessionTracking;
  /** Set during a bike ride */
  runningCost: MobilitySessionRunningCost;
  /** Null when billed on the statement */
  paymentMethodId: MobilitySessionPaymentMethodId;
  /** The billed amount; null until it is known */
  amountCents: MobilitySessionAmountCents;
  /** Staff have yet to decide amountCents */
  isUnderReview: boolean;
  /** The statement line of the fare or fee */
  lineId: MobilitySessionLineId;
  reportId: MobilitySessionReportId;
  createdAt: string;
  updatedAt: string;
}

export interface SessionList {
  /** The active sessions, by startAt */
  sessions: MobilitySession[];
  /** Completed, with an unknown amount */
  unbilledSessions: MobilitySession[];
}

export interface Validation {
  /**
   * Generated by the app
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  id: string;
  validatedAt: string;
}

export type TicketState = typeof TicketState[keyof typeof TicketState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TicketState = {
  unused: 'unused',
  active: 'active',
  expired: 'expired',
  refunded: 'refunded',
} as const;

export type TicketActivatedAt = string | null;

export type TicketExpiresAt = string | null;

export type TicketRefundedAt = string | null;

/**
 * 32 bytes in hexadecimal; null on another device
 */
export type TicketQrSeed = string | null;

export interface Ticket {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  productId: string;
  product: Product;
  /**
   * The statement line of the purchase
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  lineId: string;
  state: TicketState;
  purchasedAt: string;
  activatedAt: TicketActivatedAt;
  expiresAt: TicketExpiresAt;
  refundedAt: TicketRefundedAt;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  tripsLeft: number;
  /** Oldest first; tripsLeft accounts for them */
  validations: Validation[];
  /** 32 bytes in hexadecimal; null on another device */
  qrSeed: TicketQrSeed;
}

/**
 * Defaults to "statement" when postpaid is on and paymentMethodId is omitted
 */
export type PurchaseRequestPayWith = typeof PurchaseRequestPayWith[keyof typeof PurchaseRequestPayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseRequestPayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface PurchaseRequest {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  productId: string;
  /**
   * @minimum 1
   * @maximum 10
   */
  quantity: number;
  /** Defaults to "statement" when postpaid is on and paymentMethodId is omitted */
  payWith?: PurchaseRequestPayWith;
  /**
   * Defaults to the default card
   * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
   */
  paymentMethodId?: string;
  /**
   * The total shown to the user; a mismatch is refused
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  expectedTotalCents?: number;
}

export type PurchaseSummaryState = typeof PurchaseSummaryState[keyof typeof PurchaseSummaryState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseSummaryState = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'declined',
} as const;

export type PurchaseSummaryDeclineReason = 'card_declined' | 'card_authentication_required' | null;

export type PurchaseSummaryPayWith = typeof PurchaseSummaryPayWith[keyof typeof PurchaseSummaryPayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseSummaryPayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface PurchaseSummary {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  idempotencyKey: string;
  state: PurchaseSummaryState;
  declineReason: PurchaseSummaryDeclineReason;
  product: Product;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  quantity: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  payWith: PurchaseSummaryPayWith;
  createdAt: string;
}

export type PurchaseState = typeof PurchaseState[keyof typeof PurchaseState];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchaseState = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'declined',
} as const;

export type PurchaseDeclineReason = 'card_declined' | 'card_authentication_required' | null;

export type PurchasePayWith = typeof PurchasePayWith[keyof typeof PurchasePayWith];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PurchasePayWith = {
  card: 'card',
  statement: 'statement',
} as const;

export interface Purchase {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$ */
  id: string;
  idempotencyKey: string;
  state: PurchaseState;
  declineReason: PurchaseDeclineReason;
  product: Product;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  quantity: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  totalCents: number;
  payWith: PurchasePayWith;
  createdAt: string;
  tickets: Ticket[];
}

export interface FareCap {
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  date: string;
  networkName: LocalizedText;
  /**
   * The price of the day pass
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  capCents: number;
  /**
   * The value of the non-overlapping trips; it can exceed capCents
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  countedCents: number;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  creditedCents: number;
}

export interface Wallet {
  /** Active and unused tickets, oldest purchase first */
  tickets: Ticket[];
  pendingPurchases: PurchaseSummary[];
  isOnOtherDevice: boolean;
  /**
   * @minimum -9007199254740991
   * @maximum 9007199254740991
   */
  movesLeft: number;
  /** Today's progress, for each network with a validation */
  fareCaps: FareCap[];
}

export type SearchLocationsParams = {
/**
 * @maxLength 200
 */
query: string;
/**
 * @minimum -90
 * @maximum 90
 */
lat?: number;
/**
 * @minimum -180
 * @maximum 180
 */
lon?: number;
};

export type ReverseGeocodeParams = {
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
};

export type ListDeparturesParams = {
/**
 * Defaults to now. The board covers the next 7 days
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
 */
dateTime?: string;
/**
 * @minimum 1
 * @maximum 500
 */
limit?: number;
/**
 * @minLength 1
 * @maxLength 500
 */
lineId?: string;
mode?: TransitModeInput;
};

export type ListArrivalsParams = {
/**
 * Defaults to now. The board covers the next 7 days
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
 */
dateTime?: string;
/**
 * @minimum 1
 * @maximum 500
 */
limit?: number;
/**
 * @minLength 1
 * @maxLength 500
 */
lineId?: string;
mode?: TransitModeInput;
};

export type ListLinesParams = {
/**
 * Such as "C2", "tram 1" or a terminus. Empty for all lines
 * @maxLength 200
 */
query?: string;
/**
 * @minimum 1
 * @maximum 9007199254740991
 */
limit?: number;
};

export type GetNearbyParams = {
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
/**
 */
radiusMeters?: number;
/**
 * Comma-separated NearbyKind values; all kinds by default
 */
kinds?: string;
/**
 * The maximum number of places of each kind
 * @minimum 1
 * @maximum 1000
 */
limit?: number;
};

export type IngestCarParksBodyCarParksItem = {
  /**
   * @minLength 1
   * @maxLength 100
   */
  id: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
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
  /**
   * @minimum 0
   * @maximum 100000
   */
  free: number;
  /**
   * @minimum 1
   * @maximum 100000
   */
  capacity: number;
  isParkAndRide?: boolean;
  isOpen?: boolean;
  /**
   * When the spaces were counted
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  updatedAt: string;
};

export type IngestCarParksBody = {
  /** @maxItems 1000 */
  carParks: IngestCarParksBodyCarParksItem[];
};

/**
 * `forward` follows the order of the way's nodes
 */
export type IngestRoadSpeedsBodySpeedsItemDirection = typeof IngestRoadSpeedsBodySpeedsItemDirection[keyof typeof IngestRoadSpeedsBodySpeedsItemDirection];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const IngestRoadSpeedsBodySpeedsItemDirection = {
  forward: 'forward',
  backward: 'backward',
} as const;

export type IngestRoadSpeedsBodySpeedsItem = {
  /**
   * The ID of a way in the region's OSM extract
   * @maximum 9007199254740991
   */
  wayId: number;
  /** `forward` follows the order of the way's nodes */
  direction: IngestRoadSpeedsBodySpeedsItemDirection;
  /**
   * @minimum 0
   * @maximum 250
   */
  speedKph: number;
};

export type IngestRoadSpeedsBody = {
  /**
   * When the speeds were measured
   * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
   */
  updatedAt: string;
  /** @maxItems 10000 */
  speeds: IngestRoadSpeedsBodySpeedsItem[];
};

export type IngestRoadSpeeds200 = {
  /** Ways that are not main roads of the region; their speeds were ignored */
  unmatchedWayIds: number[];
};

export type IngestIncidentsBodyIncidentsItemTextAnyOf = {
  /** @maxLength 1000 */
  en: string;
  /** @maxLength 1000 */
  fr: string;
};

/**
 * A plain string is shown in both languages
 */
export type IngestIncidentsBodyIncidentsItemText = string | IngestIncidentsBodyIncidentsItemTextAnyOf;

export type IngestIncidentsBodyIncidentsItemDelayMin = number | null;

export type IngestIncidentsBodyIncidentsItemEndAt = string | null;

export type IngestIncidentsBodyIncidentsItem = {
  /**
   * @minLength 1
   * @maxLength 100
   */
  id: string;
  type: IncidentTypeInput;
  /**
   * @minLength 1
   * @maxLength 200
   */
  road: string;
  /** A plain string is shown in both languages */
  text: IngestIncidentsBodyIncidentsItemText;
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
  delayMin?: IngestIncidentsBodyIncidentsItemDelayMin;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  startAt: string;
  endAt?: IngestIncidentsBodyIncidentsItemEndAt;
};

export type IngestIncidentsBody = {
  /** @maxItems 1000 */
  incidents: IngestIncidentsBodyIncidentsItem[];
};

export type ListDisruptionsParams = {
language?: LanguageInput;
};

export type GetDisruptionParams = {
language?: LanguageInput;
};

export type ListFavouriteCardsParams = {
/**
 * @minimum -90
 * @maximum 90
 */
lat?: number;
/**
 * @minimum -180
 * @maximum 180
 */
lon?: number;
};

export type PayBalanceHeaders = {
/**
 * @pattern ^[\w-]{8,100}$
 */
'idempotency-key': string;
};

export type PurchaseTicketsHeaders = {
/**
 * @pattern ^[\w-]{8,100}$
 */
'idempotency-key': string;
};

export type CreateSessionHeaders = {
/**
 * @pattern ^[\w-]{8,100}$
 */
'idempotency-key': string;
};

export type GetExtensionQuoteParams = {
/**
 * @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
 */
endAt: string;
};

export type ListHistoryParams = {
/**
 * @pattern ^\d{1,15}$
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
};

export type ListStatementsParams = {
/**
 * @pattern ^2\d{3}-(0[1-9]|1[0-2])$
 */
cursor?: string;
};

export type GetStatementPdfParams = {
language?: GetStatementPdfLanguage;
};

export type GetStatementPdfLanguage = typeof GetStatementPdfLanguage[keyof typeof GetStatementPdfLanguage];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetStatementPdfLanguage = {
  en: 'en',
  fr: 'fr',
} as const;

export type ListReportsParams = {
/**
 * @pattern ^\d{1,15}$
 */
cursor?: string;
/**
 * @minimum 1
 * @maximum 100
 */
limit?: number;
/**
 * @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
 */
lineId?: string;
};


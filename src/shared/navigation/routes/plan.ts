import type {
  Journey,
  JourneyLocation,
  PreferenceMode,
} from '../../api/generated/endpoints.schemas';

/** `current` stands for the device's position at the time of each search. */
export type JourneyEndpoint = JourneyLocation | 'current';

export interface TravelTime {
  timeMode: 'depart_at' | 'arrive_by';
  dateTime: string;
}

export type PlanRoutes = {
  Plan: undefined;
  LocationSearch: { pickId: number; title: string; hasTimetableLinks?: boolean };
  LocationMap: { pickId: number; title: string };
  JourneyResults: {
    /** Defaults to `current`. */
    from?: JourneyEndpoint;
    to: JourneyEndpoint;
    /** Defaults to leaving now. */
    time?: TravelTime;
    /** Removed from the preferences for this search only. */
    excludedModes?: PreferenceMode[];
  };
  JourneyDetail: {
    journey: Journey;
    /** The `dataUpdatedAt` of the query that returned the journey. Defaults to now. */
    updatedAt?: number;
    isFromCurrentPosition?: boolean;
    isToCurrentPosition?: boolean;
  };
  /** The unvalidated query parameters of a `vialo://journey` link. */
  SharedJourney: Record<string, string> | undefined;
};

import { difference, intersection } from 'es-toolkit';
import { MOBILITY_SERVICES } from '../../gateways/partner-gateway.ts';
import {
  DEFAULT_PREFERENCES,
  PREFERENCE_MODES,
  type PreferenceMode,
} from '../../routing/planner/preferences.ts';
import type { AppContext } from '../context.ts';
import { findCarpoolOffers } from '../offers/find-carpool-offers.ts';
import { listPartnerServices } from '../offers/partners.ts';
import { LIMITS } from '../region/limits.ts';
import { parseCursor } from './cursor.ts';
import { toEpochSeconds } from './epoch-seconds.ts';
import type { JourneyPage, JourneySearch } from './schemas.ts';

/** A leg of a service without a partner could not be booked. */
function listAvailableModes(context: AppContext): PreferenceMode[] {
  return difference(PREFERENCE_MODES, difference(MOBILITY_SERVICES, listPartnerServices(context)));
}

export async function searchJourneys(
  context: AppContext,
  search: JourneySearch,
): Promise<JourneyPage> {
  return JSON.parse(await searchJourneysAsJson(context, search)) as JourneyPage;
}

export async function searchJourneysAsJson(
  context: AppContext,
  search: JourneySearch,
): Promise<string> {
  const { liveData, clock } = context;
  const { from, to, timeMode, dateTime, cursor, preferences = DEFAULT_PREFERENCES } = search;
  const availableModes = listAvailableModes(context);
  const modes = intersection(preferences.modes, availableModes);
  const now = clock.now();
  const request = {
    from: { lat: from.lat, lon: from.lon, name: from.label },
    to: { lat: to.lat, lon: to.lon, name: to.label },
    timeMode,
    time: toEpochSeconds(dateTime ?? now),
    now: toEpochSeconds(now),
    preferences: { ...preferences, modes },
    availableModes,
    cursor: cursor ? parseCursor(cursor) : undefined,
  };
  const needsCarpools = modes.includes('carpool') && !cursor;
  return context.planner.run({
    ...request,
    carpoolOffers: needsCarpools ? await findCarpoolOffers(context, request) : [],
    carLeadTimeSeconds: LIMITS.carLeadTimeMin * 60,
    fareTable: context.fares.getTable(),
    realtime: liveData.getRealtimeSnapshot(),
    roadSpeeds: liveData.getRoadSpeeds() ?? null,
    bikeStations: modes.includes('bike') ? liveData.getFreshVehicleStations('bike') : [],
    carStations: modes.includes('car') ? liveData.getFreshVehicleStations('car') : [],
  });
}

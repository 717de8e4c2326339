import { DEFAULT_PREFERENCES } from '../../routing/planner/preferences.ts';
import type { AppContext } from '../context.ts';
import { LIMITS } from '../region/limits.ts';
import { parseCursor } from './cursor.ts';
import { toEpochSeconds } from './epoch-seconds.ts';
import type { JourneyPage, JourneySearch } from './schemas.ts';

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
  const { modes } = preferences;
  const now = clock.now();
  return context.planner.run({
    from: { lat: from.lat, lon: from.lon, name: from.label },
    to: { lat: to.lat, lon: to.lon, name: to.label },
    timeMode,
    time: toEpochSeconds(dateTime ?? now),
    now: toEpochSeconds(now),
    preferences,
    cursor: cursor ? parseCursor(cursor) : undefined,
    carLeadTimeSeconds: LIMITS.carLeadTimeMin * 60,
    fareTable: context.fares.getTable(),
    realtime: liveData.getRealtimeSnapshot(),
    roadSpeeds: liveData.getRoadSpeeds() ?? null,
    bikeStations: modes.includes('bike') ? liveData.getFreshVehicleStations('bike') : [],
    carStations: modes.includes('car') ? liveData.getFreshVehicleStations('car') : [],
    carpoolOffers: [],
  });
}

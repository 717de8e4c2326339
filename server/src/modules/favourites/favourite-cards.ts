import { minBy, sortBy, without } from 'es-toolkit';
import { ApiError } from '../../http/problem.ts';
import { getDistanceMeters, type LatLon } from '../../routing/geo.ts';
import type { Preferences } from '../../routing/planner/preferences.ts';
import {
  findLine,
  findStation,
  getStopStation,
  listLinePatterns,
  listPatternStops,
} from '../../routing/timetable/lookups.ts';
import type { Station } from '../../routing/timetable/timetable.ts';
import { getUser } from '../account/users.ts';
import type { AppContext } from '../context.ts';
import type { Journey } from '../journeys/schemas.ts';
import { searchJourneys } from '../journeys/search-journeys.ts';
import { listNextDepartures } from '../stops/departures.ts';
import type { DepartureFilter } from '../stops/schemas.ts';
import { listFavourites, resolveFavourite } from './favourites.ts';
import type { Favourite, FavouriteCard } from './schemas.ts';

const OPTION_COUNT = 2;
const ARRIVAL_RADIUS_METERS = 100;

type CardContent = Partial<FavouriteCard> & Pick<FavouriteCard, 'status'>;

/** Returns the next two departures or journeys of each of the user's favourites. */
export async function listFavouriteCards(
  context: AppContext,
  userId: string,
  position: LatLon | null,
): Promise<FavouriteCard[]> {
  const { database, region } = context;
  const [{ preferences }, rows] = await Promise.all([
    getUser(database, userId),
    listFavourites(database, userId),
  ]);
  return Promise.all(
    rows.map(async (row) => {
      const content = await getCardContent(
        context,
        resolveFavourite(region.timetable, row),
        position,
        preferences,
      );
      return { favouriteId: row.id, stop: null, departures: [], journeys: [], ...content };
    }),
  );
}

async function getCardContent(
  context: AppContext,
  favourite: Favourite,
  position: LatLon | null,
  preferences: Preferences,
): Promise<CardContent> {
  const { kind, refId, lineFilters } = favourite;
  if (kind === 'stop')
    return getDepartures(context, findStation(context.region.timetable, refId), lineFilters);
  if (kind === 'line')
    return getDepartures(context, findNearestStation(context, refId, position), [
      { lineId: refId, direction: null },
    ]);
  return getJourneys(context, favourite, position, preferences);
}

function getDepartures(
  context: AppContext,
  station: Station | undefined,
  lineFilters: DepartureFilter[],
): CardContent {
  if (!station) return { status: 'unavailable' };
  const departures = listNextDepartures(context, station, lineFilters, OPTION_COUNT);
  return { status: 'ready', stop: station, departures };
}

function findNearestStation(
  { region: { timetable, center } }: AppContext,
  lineId: string,
  position: LatLon | null,
): Station | undefined {
  const line = findLine(timetable, lineId);
  if (!line) return undefined;
  const stops = listLinePatterns(timetable, line).flatMap((pattern) =>
    listPatternStops(timetable, pattern),
  );
  const nearestStop = minBy(stops, (stop) => getDistanceMeters(stop, position ?? center));
  return nearestStop && getStopStation(timetable, nearestStop);
}

async function getJourneys(
  context: AppContext,
  favourite: Favourite,
  position: LatLon | null,
  preferences: Preferences,
): Promise<CardContent> {
  const from = favourite.from ?? (position && { ...position, label: '' });
  const { to } = favourite;
  if (!from || !to) return { status: 'needs_position' };
  if (!favourite.from && getDistanceMeters(from, to) <= ARRIVAL_RADIUS_METERS)
    return { status: 'at_destination' };
  try {
    const { journeys } = await searchJourneys(context, {
      from,
      to,
      // Cards are polled, and each carpool search sends `from` and `to` to the partner.
      preferences: { ...preferences, modes: without(preferences.modes, 'carpool') },
      timeMode: 'depart_at',
    });
    return { status: 'ready', journeys: selectNextJourneys(journeys) };
  } catch (error) {
    // A busy planner must not take the departures of the other cards with it.
    if (error instanceof ApiError) return { status: 'search_failed' };
    throw error;
  }
}

/** A taxi would always arrive first, so direct rides are shown only when nothing else exists. */
function selectNextJourneys(journeys: Journey[]): Journey[] {
  const preferred = journeys.filter(
    ({ directMode }) => directMode === null || directMode === 'walk',
  );
  const candidates = preferred.length > 0 ? preferred : journeys;
  return sortBy(candidates, [({ arriveAt }) => Date.parse(arriveAt)]).slice(0, OPTION_COUNT);
}

import { and, eq, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/client.ts';
import { favourites, type FavouriteRow } from '../../db/schema/favourites.ts';
import { ApiError } from '../../http/problem.ts';
import { findStation, listStationLines } from '../../routing/timetable/lookups.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { lockUser } from '../account/users.ts';
import type { AppContext } from '../context.ts';
import { findLines } from '../disruptions/timetable-lookup.ts';
import { toLineSummary } from '../lines/line-summary.ts';
import { getStation } from '../stops/stop-detail.ts';
import type { Favourite, FavouriteUpdate, NewFavourite } from './schemas.ts';

// Each journey and place costs a search whenever the cards refresh.
const MAX_COUNT_BY_KIND: Record<Favourite['kind'], number> = {
  stop: 30,
  line: 30,
  journey: 8,
  place: 8,
};

export async function listFavourites(database: Queryable, userId: string): Promise<FavouriteRow[]> {
  return database
    .select()
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .orderBy(favourites.sortOrder);
}

/** Updates the favourite with the same kind and `refId` if there is one, so a retry is harmless. */
export async function saveFavourite(
  { database, region, clock }: AppContext,
  userId: string,
  favourite: NewFavourite,
): Promise<FavouriteRow> {
  const { kind, from, to, label, notify, lineFilters } = favourite;
  validateSettings(kind, favourite);
  const refId = resolveReference(region.timetable, favourite);
  const values = {
    label,
    notify,
    lineFilters,
    origin: kind === 'journey' ? (from ?? null) : null,
    destination: to,
  };
  return database.transaction(async (transaction) => {
    // The row lock keeps concurrent requests within the limit.
    await lockUser(transaction, userId);
    const rows = await transaction
      .insert(favourites)
      .values({ ...values, userId, kind, refId, createdAt: clock.now() })
      .onConflictDoUpdate({
        target: [favourites.userId, favourites.kind, favourites.refId],
        set: values,
      })
      .returning();
    const count = await transaction.$count(
      favourites,
      and(eq(favourites.userId, userId), eq(favourites.kind, kind)),
    );
    const maxCount = MAX_COUNT_BY_KIND[kind];
    if (count > maxCount) {
      throw new ApiError(
        409,
        'too_many_favourites',
        `At most ${maxCount} favourites can have kind="${kind}"`,
        { maxCount },
      );
    }
    return getOnlyRow(rows);
  });
}

export async function updateFavourite(
  database: Queryable,
  userId: string,
  id: string,
  update: FavouriteUpdate,
): Promise<FavouriteRow> {
  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .select()
      .from(favourites)
      .where(isOwnFavourite(userId, id))
      .for('update');
    if (!row) throw new ApiError(404, 'favourite_not_found', `No favourite has id="${id}"`);
    validateSettings(row.kind, update);
    const { label, notify, lineFilters } = { ...row, ...update };
    return getOnlyRow(
      await transaction
        .update(favourites)
        .set({ label, notify, lineFilters })
        .where(eq(favourites.id, id))
        .returning(),
    );
  });
}

export async function deleteFavourite(
  database: Queryable,
  userId: string,
  id: string,
): Promise<void> {
  await database.delete(favourites).where(isOwnFavourite(userId, id));
}

/** Adds what the current timetable says about the favourite's stop or line. */
export function resolveFavourite(timetable: Timetable, row: FavouriteRow): Favourite {
  if (row.kind === 'line') {
    const lines = findLines(timetable, [row.refId]).map(toLineSummary);
    return { ...row, from: null, to: null, lines, isAvailable: lines.length > 0 };
  }
  if (row.kind === 'stop') {
    const station = findStation(timetable, row.refId);
    if (!station) return { ...row, from: null, to: null, lines: [], isAvailable: false };
    const lines = listStationLines(timetable, station).map(toLineSummary);
    // A filter on a line that no longer serves the stop would hide every departure.
    const lineFilters = row.lineFilters.filter(({ lineId }) =>
      lines.some(({ id }) => id === lineId),
    );
    const to = { lat: station.lat, lon: station.lon, label: station.name };
    return { ...row, refId: station.id, from: null, to, lines, lineFilters, isAvailable: true };
  }
  return { ...row, from: row.origin, to: row.destination, lines: [], isAvailable: true };
}

/** Returns the `refId` to store: all stops of a station are one favourite. */
function resolveReference(timetable: Timetable, { kind, refId, to }: NewFavourite): string {
  if (kind === 'stop') return getStation(timetable, refId).id;
  if (kind === 'line' && !timetable.lineIndexById.has(refId)) {
    throw new ApiError(404, 'line_not_found', `No line has id="${refId}"`);
  }
  if ((kind === 'journey' || kind === 'place') && !to) {
    throw new ApiError(400, 'invalid_request', `"to" is required when kind="${kind}"`);
  }
  return refId;
}

function validateSettings(kind: Favourite['kind'], { notify, lineFilters }: FavouriteUpdate): void {
  if (notify && kind !== 'line') {
    throw new ApiError(400, 'invalid_request', `"notify" needs kind="line", not kind="${kind}"`);
  }
  if (lineFilters?.length && kind !== 'stop') {
    throw new ApiError(
      400,
      'invalid_request',
      `"lineFilters" needs kind="stop", not kind="${kind}"`,
    );
  }
}

function isOwnFavourite(userId: string, id: string): SQL | undefined {
  return and(eq(favourites.id, id), eq(favourites.userId, userId));
}

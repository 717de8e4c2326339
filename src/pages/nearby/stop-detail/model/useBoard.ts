import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  getPersistOptions,
  listArrivals,
  listDepartures,
  usePollingOptions,
  type Departure,
  type TransitMode,
} from '@/shared/api';

export interface BoardFilter {
  isArrival?: boolean;
  mode?: TransitMode;
  lineId?: string;
}

export interface Board {
  query: UseQueryResult<Departure[]>;
  filter: BoardFilter;
  setFilter: (filter: BoardFilter) => void;
  /** Null when the timetable has no later rows. */
  loadLaterRows: (() => void) | null;
}

const PAGE_SIZE = 20;
const MAX_ROW_COUNT = 500;

/** Later rows extend the one polled request, so that a delay can reorder the whole board. */
export function useBoard(stopId: string, initialFilter: BoardFilter): Board {
  const [{ filter, limit }, setRequest] = useState({ filter: initialFilter, limit: PAGE_SIZE });
  const { isArrival = false, mode, lineId } = filter;
  const parameters = { mode, lineId, limit };
  const query = useQuery({
    queryKey: ['board', stopId, isArrival, parameters],
    queryFn: async ({ signal }) =>
      isArrival
        ? (await listArrivals(stopId, parameters, { signal })).arrivals
        : (await listDepartures(stopId, parameters, { signal })).departures,
    ...usePollingOptions(),
    ...(limit === PAGE_SIZE ? getPersistOptions('boards') : { placeholderData: keepPreviousData }),
  });
  const hasLaterRows =
    query.isPlaceholderData || (query.data?.length === limit && limit < MAX_ROW_COUNT);

  return {
    query,
    filter,
    setFilter: (nextFilter) => setRequest({ filter: nextFilter, limit: PAGE_SIZE }),
    loadLaterRows: hasLaterRows ? () => setRequest({ filter, limit: limit + PAGE_SIZE }) : null,
  };
}

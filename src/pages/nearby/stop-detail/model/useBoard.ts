import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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

type BoardResponse = Pick<UseQueryResult<Departure[]>, 'data' | 'dataUpdatedAt'>;

interface BoardRequest {
  filter: BoardFilter;
  limit: number;
  /** The response for the previous `limit`. */
  previousResponse?: BoardResponse;
}

export interface Board {
  query: UseQueryResult<Departure[]>;
  /** Keeps the earlier rows while later ones are loading or have failed to load. */
  response: BoardResponse;
  filter: BoardFilter;
  setFilter: (filter: BoardFilter) => void;
  /** Null when the timetable has no later rows. */
  loadLaterRows: (() => void) | null;
}

const PAGE_SIZE = 20;
const MAX_ROW_COUNT = 500;

/** Later rows extend the one polled request, so that a delay can reorder the whole board. */
export function useBoard(stopId: string, initialFilter: BoardFilter): Board {
  const [request, setRequest] = useState<BoardRequest>({ filter: initialFilter, limit: PAGE_SIZE });
  const { filter, limit, previousResponse } = request;
  const { isArrival = false, mode, lineId } = filter;
  const parameters = { mode, lineId, limit };
  const query = useQuery({
    queryKey: ['board', stopId, isArrival, parameters],
    queryFn: async ({ signal }) =>
      isArrival
        ? (await listArrivals(stopId, parameters, { signal })).arrivals
        : (await listDepartures(stopId, parameters, { signal })).departures,
    ...usePollingOptions(),
    ...(limit === PAGE_SIZE && getPersistOptions('boards')),
  });
  const { data, dataUpdatedAt } = query;
  const isExtending = !data && previousResponse !== undefined;
  const response = isExtending ? previousResponse : { data, dataUpdatedAt };
  const hasLaterRows = isExtending || (data?.length === limit && limit < MAX_ROW_COUNT);

  function loadLaterRows(): void {
    if (isExtending) void query.refetch();
    else setRequest({ filter, limit: limit + PAGE_SIZE, previousResponse: response });
  }

  return {
    query,
    response,
    filter,
    setFilter: (nextFilter) => setRequest({ filter: nextFilter, limit: PAGE_SIZE }),
    loadLaterRows: hasLaterRows ? loadLaterRows : null,
  };
}

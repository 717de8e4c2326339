import { memoize } from 'es-toolkit';
import type { Timetable, Transfers } from '../timetable/timetable.ts';
import type { TransitQuery } from './transit-query.ts';

/** The transfer edges in search direction. */
export interface Changes extends Pick<Transfers, 'offsets' | 'stopIndexes'> {
  /** By edge. Without stairs in a step-free search. */
  walkSeconds: Int32Array;
  /** By edge: the longest of the walk, the timetable's minimum and the query's. */
  changeSeconds: Int32Array;
}

export function createChangeCache(timetable: Timetable): (query: TransitQuery) => Changes {
  return memoize((query: TransitQuery) => buildChanges(timetable, query), {
    getCacheKey: (query) => `${query.timeMode} ${query.isStepFree} ${query.minChangeSeconds}`,
  });
}

function buildChanges(timetable: Timetable, query: TransitQuery): Changes {
  const transfers =
    query.timeMode === 'depart_at' ? timetable.outgoingTransfers : timetable.incomingTransfers;
  const { offsets, stopIndexes, minChangeSeconds } = transfers;
  const walkSeconds = query.isStepFree ? transfers.stepFreeSeconds : transfers.walkSeconds;
  const changeSeconds = walkSeconds.map((seconds, edge) =>
    Math.max(seconds, minChangeSeconds[edge]!, query.minChangeSeconds),
  );
  return { offsets, stopIndexes, walkSeconds, changeSeconds };
}

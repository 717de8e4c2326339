import type { QueryClient } from '@tanstack/react-query';
import { compareAsc } from 'date-fns';

import {
  getGetSessionQueryKey,
  getListActiveSessionsQueryKey,
  type MobilitySession,
  type SessionList,
} from '@/shared/api';

import { isSessionActive, isSessionUnbilled } from './sessionState';

export function flattenSessionList(list: SessionList | undefined): MobilitySession[] {
  return list ? [...list.sessions, ...list.unbilledSessions] : [];
}

/** The list is the only persisted copy, so every newer version of a session is written to it. */
export function updateSessionList(queryClient: QueryClient, session: MobilitySession): void {
  queryClient.setQueryData<SessionList>(getListActiveSessionsQueryKey(), (list) => {
    const otherSessions = flattenSessionList(list).filter(({ id }) => id !== session.id);
    const sessions = [...otherSessions, session].sort((first, second) =>
      compareAsc(first.startAt, second.startAt),
    );
    return {
      sessions: sessions.filter(isSessionActive),
      unbilledSessions: sessions.filter(isSessionUnbilled),
    };
  });
}

/** Caches the response to an action. A poll that was sent before the action must not overwrite it. */
export async function cacheSession(
  queryClient: QueryClient,
  session: MobilitySession,
): Promise<void> {
  const queryKey = getGetSessionQueryKey(session.id);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.cancelQueries({ queryKey: getListActiveSessionsQueryKey() });
  queryClient.setQueryData(queryKey, session);
  updateSessionList(queryClient, session);
}

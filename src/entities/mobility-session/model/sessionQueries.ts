import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getGetSessionQueryKey,
  getPersistOptions,
  getSession,
  useListActiveSessions,
  usePollingOptions,
  type MobilitySession,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';

import { flattenSessionList, updateSessionList } from './sessionCache';
import { isSessionActive, isSessionUnbilled } from './sessionState';

const PERSIST_OPTIONS = getPersistOptions('sessions', 1);
const SESSION_POLLING_INTERVAL_MS = 4_000;
const LIST_POLLING_INTERVAL_MS = 10_000;

/** False for a session that waits for its start time, for the traveller or for staff. */
function isChangingOften(session: MobilitySession): boolean {
  if (!isSessionActive(session)) return isSessionUnbilled(session) && !session.isUnderReview;
  return session.state === 'requested' || session.service === 'bike' || session.service === 'taxi';
}

/** Returns the active sessions by start time, then the completed ones that have no price yet. */
export function useUnfinishedSessions(): MobilitySession[] {
  const { refetchInterval, subscribed } = usePollingOptions();
  const { data } = useListActiveSessions({
    query: {
      ...PERSIST_OPTIONS,
      enabled: useIsSignedIn(),
      subscribed,
      refetchInterval: ({ state }) =>
        state.data?.sessions.some(isChangingOften) ? LIST_POLLING_INTERVAL_MS : refetchInterval,
    },
  });
  return flattenSessionList(data);
}

export function useActiveSessions(): MobilitySession[] {
  return useUnfinishedSessions().filter(isSessionActive);
}

/** Observes the unfinished sessions without requesting them. */
export function useCachedSessions(): { sessions: MobilitySession[]; updatedAt: number } {
  const { data, dataUpdatedAt } = useListActiveSessions({
    query: { ...PERSIST_OPTIONS, enabled: false },
  });
  return { sessions: flattenSessionList(data), updatedAt: dataUpdatedAt };
}

export interface SessionQuery {
  session: MobilitySession | undefined;
  /** Device time of the response that `session` comes from, in epoch milliseconds. */
  updatedAt: number;
  error: unknown;
  refetch: () => void;
}

/** Polls one session, and returns its copy in the persisted list while that one is newer. */
export function useSession(sessionId: string): SessionQuery {
  const queryClient = useQueryClient();
  const list = useCachedSessions();
  const { refetchInterval, subscribed } = usePollingOptions();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: getGetSessionQueryKey(sessionId),
    queryFn: async ({ signal }) => {
      const session = await getSession(sessionId, undefined, signal);
      updateSessionList(queryClient, session);
      return session;
    },
    enabled: useIsSignedIn(),
    staleTime: SESSION_POLLING_INTERVAL_MS,
    subscribed,
    refetchInterval({ state: { data: session } }) {
      if (!session) return refetchInterval;
      if (session.amountCents !== null) return false;
      return isChangingOften(session) ? SESSION_POLLING_INTERVAL_MS : refetchInterval;
    },
  });

  const listedSession = list.sessions.find(({ id }) => id === sessionId);
  const latest =
    listedSession && list.updatedAt > dataUpdatedAt
      ? { session: listedSession, updatedAt: list.updatedAt }
      : { session: data, updatedAt: dataUpdatedAt };
  return { ...latest, error, refetch: () => void refetch() };
}

import { useQueryClient } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import { invalidateBilling } from '@/entities/billing';
import { useCachedSessions } from '@/entities/mobility-session';

/** A session leaves the unfinished ones when it is billed, which changes the history and balance. */
export function useSessionBillingSync(): void {
  const queryClient = useQueryClient();
  const { sessions } = useCachedSessions();
  const previousSessionsRef = useRef(sessions);

  useEffect(() => {
    const finishedSessions = differenceBy(previousSessionsRef.current, sessions, ({ id }) => id);
    previousSessionsRef.current = sessions;
    if (finishedSessions.length > 0) void invalidateBilling(queryClient);
  }, [queryClient, sessions]);
}

import { useEffect, useRef } from 'react';

import type { SessionState } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';

export function useStateChangeHaptic(state: SessionState | undefined): void {
  const previousStateRef = useRef(state);
  useEffect(() => {
    if (previousStateRef.current && state && state !== previousStateRef.current) {
      triggerHaptic(state === 'cancelled' || state === 'failed' ? 'warning' : 'success');
    }
    previousStateRef.current = state;
  }, [state]);
}

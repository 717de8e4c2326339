import type { UseQueryResult } from '@tanstack/react-query';
import { addHours } from 'date-fns';

import {
  getPersistOptions,
  useListDisruptions,
  usePollingOptions,
  type Disruption,
  type DisruptionList,
} from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { useLanguage } from '@/shared/i18n';

import { selectDisruptions, type DisruptionTarget } from './selectDisruptions';

/** All current and upcoming disruptions, the most severe first. Every screen shares this query. */
export function useDisruptions(): UseQueryResult<DisruptionList> {
  return useListDisruptions<DisruptionList>(
    { language: useLanguage() },
    { query: { ...usePollingOptions(), ...getPersistOptions('disruptions', 1) } },
  );
}

export function useTargetDisruptions(target: DisruptionTarget, lookaheadHours = 0): Disruption[] {
  const { data } = useDisruptions();
  return useClockValue((now) =>
    selectDisruptions(data?.disruptions ?? [], target, {
      startAt: now,
      endAt: addHours(now, lookaheadHours),
    }),
  );
}

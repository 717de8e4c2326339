import { useLineLabel } from '@/entities/line';
import { useListLines, type LineSummary } from '@/shared/api';

import { getFoldedWords } from './textMatching';

const MAX_LINE_COUNT = 3;
const LINES_STALE_TIME_MS = 60 * 60 * 1000;

/** The lines that `query` names exactly, with or without their mode: "C2" or "bus c2". */
export function useMatchingLines(query: string, isEnabled: boolean): LineSummary[] {
  const getLineLabel = useLineLabel();
  const { data } = useListLines(undefined, {
    query: { enabled: isEnabled, staleTime: LINES_STALE_TIME_MS },
  });
  if (!isEnabled || !data) return [];

  const foldedQuery = getFoldedWords(query).join(' ');
  return data.lines
    .filter((line) =>
      [line.shortName, getLineLabel(line.mode, line.shortName)].some(
        (label) => getFoldedWords(label).join(' ') === foldedQuery,
      ),
    )
    .slice(0, MAX_LINE_COUNT);
}

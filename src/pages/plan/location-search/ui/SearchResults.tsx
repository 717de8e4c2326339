import { keepPreviousData } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { LineBadge, useLineLabel } from '@/entities/line';
import type { RecentLocation } from '@/entities/location';
import { useListLines, useRegion, type LineSummary } from '@/shared/api';
import { joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState, ErrorState, ListCard, ListRow, ListSkeleton } from '@/shared/ui';

import { toRecentLocation } from '../model/resultText';
import { getFoldedWords } from '../model/textMatching';
import { useLocationResults } from '../model/useLocationResults';
import { LocationRow } from './LocationRow';
import { RecentLocations } from './RecentLocations';

const DEBOUNCE_MS = 150;
const MAX_LINE_COUNT = 3;

function isNamedByQuery(line: LineSummary, query: string): boolean {
  const queryWords = getFoldedWords(query);
  return getFoldedWords(line.shortName).every((word) => queryWords.includes(word));
}

function LineResults({ lines }: { lines: LineSummary[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const getLineLabel = useLineLabel();
  if (lines.length === 0) return null;

  return (
    <ListCard>
      {lines.map((line) => (
        <ListRow
          key={line.id}
          aria-label={joinSpoken([getLineLabel(line.mode, line.shortName), line.longName])}
          leading={<LineBadge mode={line.mode} name={line.shortName} color={line.color} />}
          title={getLineLabel(line.mode, line.shortName)}
          subtitle={line.longName}
          hasChevron
          onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
        />
      ))}
    </ListCard>
  );
}

interface SearchResultsProps {
  query: string;
  hasTimetableLinks: boolean;
  onSelect: (location: RecentLocation) => void;
}

export function SearchResults({
  query,
  hasTimetableLinks,
  onSelect,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation('plan');
  const region = useRegion();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const { data: results, error, refetch, isFetching } = useLocationResults(debouncedQuery);
  const { data: lines = [] } = useListLines(
    { query: debouncedQuery, limit: MAX_LINE_COUNT },
    {
      query: {
        enabled: hasTimetableLinks,
        placeholderData: keepPreviousData,
        select: (response) => response.lines,
      },
    },
  );
  // A line that matches only by its terminus is less relevant than the terminus itself.
  const [namedLines, otherLines] = partition(lines, (line) => isNamedByQuery(line, debouncedQuery));

  if (!results) {
    return error ? (
      <>
        <RecentLocations onSelect={onSelect} />
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      </>
    ) : (
      <ListSkeleton />
    );
  }
  if (results.length === 0 && lines.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('search.emptyTitle', { query })}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <>
      <LineResults lines={namedLines} />
      {results.length > 0 && (
        <ListCard>
          {results.map((result) => (
            <LocationRow
              key={result.id}
              result={result}
              query={query}
              hasTimetableLink={hasTimetableLinks}
              onPress={() => onSelect(toRecentLocation(result, region.name))}
            />
          ))}
        </ListCard>
      )}
      <LineResults lines={otherLines} />
    </>
  );
}

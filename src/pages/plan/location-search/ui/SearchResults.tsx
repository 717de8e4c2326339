import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge, useLineLabel } from '@/entities/line';
import type { RecentLocation } from '@/entities/location';
import type { GeocodingResult, LineSummary } from '@/shared/api';
import { joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState, ErrorState, ListCard, ListRow, ListSkeleton } from '@/shared/ui';

import { useLocationResults } from '../model/useLocationResults';
import { useMatchingLines } from '../model/useMatchingLines';
import { describeResult, LocationRow } from './LocationRow';

function LineResults({ lines }: { lines: LineSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  const getLineLabel = useLineLabel();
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
  const { data: results, error, refetch, isFetching } = useLocationResults(query);
  const lines = useMatchingLines(query, hasTimetableLinks);

  function selectResult(result: GeocodingResult): void {
    const { id, lat, lon, name } = result;
    onSelect({ id, lat, lon, label: name, description: describeResult(result) });
  }

  if (!results) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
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
      {lines.length > 0 && <LineResults lines={lines} />}
      {results.length > 0 && (
        <ListCard>
          {results.map((result) => (
            <LocationRow
              key={result.id}
              result={result}
              query={query}
              hasTimetableLink={hasTimetableLinks}
              onPress={() => selectResult(result)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

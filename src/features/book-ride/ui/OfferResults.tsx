import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { RefreshErrorNotice, ResponseStatus } from '@/entities/live-data';
import { useIsOffline, type Offer } from '@/shared/api';
import { EmptyState, ErrorState, ListSkeleton, SectionHeader } from '@/shared/ui';

interface OfferResultsProps {
  title: string;
  query: UseQueryResult<Offer[]>;
  emptyState: ComponentProps<typeof EmptyState>;
  renderOffers: (offers: Offer[]) => ReactNode;
}

export function OfferResults({
  title,
  query,
  emptyState,
  renderOffers,
}: OfferResultsProps): ReactElement {
  const { data: offers, dataUpdatedAt, error, isFetching } = query;
  const isOffline = useIsOffline();
  const refetchOffers = (): void => void query.refetch();

  if (error && !offers)
    return <ErrorState error={error} isRetrying={isFetching} onRetry={refetchOffers} />;
  if (offers?.length === 0) return <EmptyState {...emptyState} />;
  return (
    <>
      <SectionHeader title={title} />
      {offers && isOffline && <ResponseStatus dataUpdatedAt={dataUpdatedAt} />}
      <RefreshErrorNotice error={error} hasData onRetry={refetchOffers} />
      {offers ? renderOffers(offers) : <ListSkeleton rowCount={3} />}
    </>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import type { Offer } from '@/shared/api';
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
  const { data: offers, error, refetch } = query;
  if (error && !offers) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (offers?.length === 0) return <EmptyState {...emptyState} />;
  return (
    <>
      <SectionHeader title={title} />
      {offers ? renderOffers(offers) : <ListSkeleton rowCount={3} />}
    </>
  );
}

import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/shared/ui';

export function BalanceSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-16 w-16 rounded-full" />
      <Skeleton className="mt-1 h-8 w-3/5" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-2/3" />
      <Skeleton className="mt-4 h-5 w-20" />
      <Skeleton className="h-32 rounded-card" />
    </SkeletonGroup>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSignedIn, useRequireSignIn } from '@/shared/auth';
import { EmptyState, ErrorState, ListSkeleton } from '@/shared/ui';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactElement;
}

/** Stands in for a personal query that has no data: sign-in, the error, or a skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation('wallet');
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();

  if (!isSignedIn) {
    return (
      <EmptyState
        icon="account-outline"
        title={t('signedOut.title')}
        message={t('signedOut.message')}
        action={{ label: t('signedOut.action'), onPress: () => requireSignIn('account') }}
      />
    );
  }
  if (!query.error) return skeleton ?? <ListSkeleton />;
  return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionQuery } from '@/entities/mobility-session';
import { hasErrorCode } from '@/shared/api';
import { useIsSignedIn, useRequireSignIn } from '@/shared/auth';
import { useOpenTab } from '@/shared/navigation';
import {
  EmptyState,
  ErrorState,
  NavigationHeader,
  Screen,
  Skeleton,
  SkeletonGroup,
  useBottomClearance,
} from '@/shared/ui';

// A truncated link has an ID that is not a UUID, which the API refuses as `invalid_request`.
const NOT_FOUND_CODES = ['session_not_found', 'invalid_request'];

function SheetSkeleton(): ReactElement {
  const bottomClearance = useBottomClearance();
  return (
    <View
      className="rounded-t-sheet bg-surface px-5 pt-7"
      style={{ paddingBottom: bottomClearance + 12 }}
    >
      <SkeletonGroup>
        <Skeleton className="h-6 w-3/5" />
        <Skeleton className="h-3.5 w-2/5" />
        <View className="flex-row gap-2">
          <Skeleton className="h-16 flex-1 rounded-control" />
          <Skeleton className="h-16 flex-1 rounded-control" />
        </View>
        <Skeleton className="h-[52px] rounded-control" />
      </SkeletonGroup>
    </View>
  );
}

function FallbackMessage({ query: { error, refetch } }: { query: SessionQuery }): ReactElement {
  const { t } = useTranslation('mobility');
  const requireSignIn = useRequireSignIn();
  const openTab = useOpenTab();

  if (!useIsSignedIn()) {
    return (
      <EmptyState
        icon="account-lock-outline"
        title={t('session.guestTitle')}
        message={t('session.guestMessage')}
        action={{ label: t('session.signIn'), onPress: () => requireSignIn('booking') }}
      />
    );
  }
  if (NOT_FOUND_CODES.some((code) => hasErrorCode(error, code))) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('session.notFoundTitle')}
        message={t('errors.session_not_found')}
        action={{ label: t('session.openWallet'), onPress: () => openTab('Wallet') }}
      />
    );
  }
  return <ErrorState error={error} onRetry={refetch} />;
}

/** The screen while `query` has no session. */
export function SessionFallback({ query }: { query: SessionQuery }): ReactElement {
  const isLoading = useIsSignedIn() && !query.error;
  return (
    <Screen header={<NavigationHeader icon="close" />} footer={isLoading && <SheetSkeleton />}>
      <View className="grow justify-center pb-16">
        {!isLoading && <FallbackMessage query={query} />}
      </View>
    </Screen>
  );
}

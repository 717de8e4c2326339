import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisruptions } from '@/entities/disruption';
import { hasErrorCode, useGetDisruption, usePollingOptions } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useOpenTab, type ScreenProps } from '@/shared/navigation';
import {
  EmptyState,
  ErrorState,
  NavigationHeader,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/shared/ui';

import { DisruptionContent } from './DisruptionContent';

function DisruptionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-6 w-28 rounded-full" />
      <Skeleton className="h-8 w-4/5" />
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-24 rounded-card" />
    </SkeletonGroup>
  );
}

export function DisruptionDetailPage({ route }: ScreenProps<'DisruptionDetail'>): ReactElement {
  const { disruptionId } = route.params;
  const { t } = useTranslation('live');
  const openTab = useOpenTab();
  const { data, error, refetch } = useGetDisruption(
    disruptionId,
    { language: useLanguage() },
    { query: usePollingOptions() },
  );
  // The persisted list shows the disruption at once, and offline.
  const listedDisruption = useDisruptions().data?.disruptions.find(({ id }) => id === disruptionId);
  const disruption = data ?? listedDisruption;

  function renderContent(): ReactElement {
    if (hasErrorCode(error, 'disruption_not_found')) {
      const action = { label: t('disruption.seeAll'), onPress: () => openTab('Traffic') };
      return (
        <EmptyState
          icon="check-circle-outline"
          color="success"
          title={t('disruption.removedTitle')}
          message={t('disruption.removedMessage')}
          action={action}
        />
      );
    }
    if (disruption) return <DisruptionContent disruption={disruption} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <DisruptionSkeleton />;
  }

  return (
    <Screen header={<NavigationHeader title={t('disruption.title')} />} onRefresh={refetch}>
      {renderContent()}
    </Screen>
  );
}

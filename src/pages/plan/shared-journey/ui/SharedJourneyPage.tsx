import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseJourneyLink } from '@/entities/journey';
import { dropPastTime } from '@/features/search-journeys';
import { getNow } from '@/shared/clock';
import { useOpenTab, type ScreenProps } from '@/shared/navigation';
import { EmptyState, NavigationHeader, Screen } from '@/shared/ui';

/** Validates a shared link and opens its results in the Plan tab. */
export function SharedJourneyPage({
  route,
  navigation,
}: ScreenProps<'SharedJourney'>): ReactElement {
  const { t } = useTranslation('plan');
  const openTab = useOpenTab();
  const link = useMemo(() => parseJourneyLink(route.params), [route.params]);

  useEffect(() => {
    if (!link) return;
    const params = { ...link, time: dropPastTime(link.time, getNow()) };
    navigation.popTo('Tabs', {
      screen: 'PlanTab',
      params: { screen: 'JourneyResults', params, initial: false },
    });
  }, [link, navigation]);

  return (
    <Screen header={<NavigationHeader icon="close" />}>
      {!link && (
        <EmptyState
          icon="link-variant-off"
          title={t('share.invalidTitle')}
          message={t('share.invalidMessage')}
          action={{ label: t('share.planJourney'), onPress: () => openTab('Plan') }}
        />
      )}
    </Screen>
  );
}

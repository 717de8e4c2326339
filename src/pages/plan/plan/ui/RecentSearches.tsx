import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  clearRecentSearches,
  dropPastTime,
  getEndpointLabel,
  getOriginCaption,
  useRecentSearchesStore,
  type RecentSearch,
} from '@/features/search-journeys';
import { useIsOffline } from '@/shared/api';
import { getNow } from '@/shared/clock';
import { useAppNavigation } from '@/shared/navigation';
import { IconCircle, ListCard, ListRow, SectionHeader } from '@/shared/ui';

export function RecentSearches(): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const searches = useRecentSearchesStore((state) => state.searches);
  if (searches.length === 0) return null;

  function repeatSearch(search: RecentSearch): void {
    // Offline, only the unchanged search has cached results.
    const time = isOffline ? search.time : dropPastTime(search.time, getNow());
    navigation.navigate('JourneyResults', { ...search, time });
  }

  return (
    <>
      <SectionHeader
        title={t('recentSearches.title')}
        action={{ label: t('form.clear'), onPress: clearRecentSearches }}
      />
      <ListCard>
        {searches.map((search, index) => (
          <ListRow
            key={index}
            leading={<IconCircle name="history" color="text-secondary" />}
            title={getEndpointLabel(t, search.to)}
            subtitle={getOriginCaption(t, search.from)}
            hasChevron
            onPress={() => repeatSearch(search)}
          />
        ))}
      </ListCard>
    </>
  );
}

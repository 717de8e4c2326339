import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveSessionBar } from '@/entities/mobility-session';
import { FavouritesSection } from '@/features/browse-favourites';
import { ActiveTripBar } from '@/features/guide-trip';
import { LargeHeader, Screen } from '@/shared/ui';

import { RecentSearches } from './RecentSearches';
import { SearchForm } from './SearchForm';

export function PlanPage(): ReactElement {
  const { t } = useTranslation('plan');
  const queryClient = useQueryClient();
  return (
    <Screen
      header={<LargeHeader title={t('form.title')} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <ActiveTripBar />
      <ActiveSessionBar />
      <SearchForm />
      <FavouritesSection />
      <RecentSearches />
    </Screen>
  );
}

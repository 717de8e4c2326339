import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveTripBar, useActiveTrip } from '@/features/guide-trip';
import { LargeHeader, Screen } from '@/shared/ui';

import { RecentSearches } from './RecentSearches';
import { SearchForm } from './SearchForm';

export function PlanPage(): ReactElement {
  const { t } = useTranslation('plan');
  const trip = useActiveTrip();
  return (
    <Screen header={<LargeHeader title={t('form.title')} />}>
      {trip && <ActiveTripBar trip={trip} />}
      <SearchForm />
      <RecentSearches />
    </Screen>
  );
}

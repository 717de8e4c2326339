import { JOURNEY_LINK_PATH } from '@/entities/journey';
import { clearRecentLocations } from '@/entities/location';
import { clearRecentSearches } from '@/features/search-journeys';
import { JourneyDetailPage } from '@/pages/plan/journey-detail';
import { JourneyResultsPage } from '@/pages/plan/journey-results';
import { LocationMapPage } from '@/pages/plan/location-map';
import { LocationSearchPage } from '@/pages/plan/location-search';
import { PlanPage } from '@/pages/plan/plan';
import { SharedJourneyPage } from '@/pages/plan/shared-journey';
import { useSignOutHandler } from '@/shared/auth';

import type { AppArea } from './appArea';

function PlanEffects(): null {
  useSignOutHandler({
    clear: () => {
      clearRecentLocations();
      clearRecentSearches();
    },
  });
  return null;
}

export const planArea: AppArea = {
  screens: [
    { name: 'Plan', component: PlanPage },
    { name: 'LocationSearch', component: LocationSearchPage, options: { animation: 'fade' } },
    { name: 'LocationMap', component: LocationMapPage },
    { name: 'JourneyResults', component: JourneyResultsPage, hasTabBar: true },
    { name: 'JourneyDetail', component: JourneyDetailPage },
    { name: 'SharedJourney', component: SharedJourneyPage, path: JOURNEY_LINK_PATH },
  ],
  Effects: PlanEffects,
};

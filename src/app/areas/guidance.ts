import { TripTracker } from '@/features/guide-trip';
import { TripGuidancePage } from '@/pages/plan/trip-guidance';

import type { AppArea } from './appArea';

export const guidanceArea: AppArea = {
  screens: [
    {
      name: 'TripGuidance',
      component: TripGuidancePage,
      options: { animation: 'slide_from_bottom' },
    },
  ],
  Effects: TripTracker,
  openPush({ reminderId }, navigation) {
    if (reminderId) navigation.navigate('TripGuidance', undefined, { pop: true });
  },
};

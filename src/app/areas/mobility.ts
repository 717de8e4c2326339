import { BikeCheckoutPage, BikeUnlockPage } from '@/pages/mobility/bike-unlock';
import { CarBookingPage } from '@/pages/mobility/car-booking';
import { CarpoolBookingPage } from '@/pages/mobility/carpool-booking';
import { SessionPage } from '@/pages/mobility/session';
import { TaxiOrderPage } from '@/pages/mobility/taxi-order';

import { useSessionBillingSync } from '../sync/useSessionBillingSync';
import type { AppArea } from './appArea';

function MobilityEffects(): null {
  useSessionBillingSync();
  return null;
}

export const mobilityArea: AppArea = {
  screens: [
    { name: 'BikeUnlock', component: BikeUnlockPage },
    { name: 'BikeCheckout', component: BikeCheckoutPage },
    { name: 'CarBooking', component: CarBookingPage },
    { name: 'TaxiOrder', component: TaxiOrderPage },
    { name: 'CarpoolBooking', component: CarpoolBookingPage },
    {
      name: 'MobilitySession',
      component: SessionPage,
      path: 'sessions/:sessionId',
      options: { animation: 'slide_from_bottom' },
    },
  ],
  Effects: MobilityEffects,
  openPush({ sessionId }, navigation) {
    if (typeof sessionId === 'string') navigation.navigate('MobilitySession', { sessionId });
  },
};

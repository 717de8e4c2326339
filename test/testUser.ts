import type { User } from '@/shared/api';

import { testRegion } from './testRegion';

export const TEST_TOKEN = 'test-token';

export const testUser: User = {
  id: '7b0e6c1e-5d0a-4b5e-9a55-0c1f6a2d3e41',
  email: 'camille@example.org',
  displayName: '',
  language: 'en',
  preferences: testRegion.defaultPreferences,
  paymentMethodId: null,
  postpaidEnabled: false,
  createdAt: '2027-01-04T09:00:00+01:00',
};

import { DEFAULT_PREFERENCES } from '@/entities/preferences';
import type { User } from '@/shared/api';

export const TEST_TOKEN = 'test-token';

export const testUser: User = {
  id: '7b0e6c1e-5d0a-4b5e-9a55-0c1f6a2d3e41',
  email: 'camille@example.org',
  displayName: '',
  language: 'en',
  preferences: DEFAULT_PREFERENCES,
  paymentMethodId: null,
  postpaidEnabled: false,
  createdAt: '2027-01-04T09:00:00+01:00',
};

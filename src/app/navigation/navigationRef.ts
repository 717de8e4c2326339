import { createNavigationContainerRef } from '@react-navigation/native';

import type { AppRoutes } from '@/shared/navigation';

export const navigationRef = createNavigationContainerRef<AppRoutes>();

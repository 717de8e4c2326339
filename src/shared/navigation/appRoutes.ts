import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { GuidanceRoutes } from './routes/guidance';
import type { LiveRoutes } from './routes/live';
import type { MobilityRoutes } from './routes/mobility';
import type { PlanRoutes } from './routes/plan';
import type { WalletRoutes } from './routes/wallet';

export const TAB_NAMES = ['Plan', 'Nearby', 'Traffic', 'Wallet', 'Account'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export type ScreenRoutes = PlanRoutes &
  LiveRoutes &
  AccountRoutes &
  WalletRoutes &
  MobilityRoutes &
  GuidanceRoutes;

export type TabRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<ScreenRoutes> | undefined>;

export type AppRoutes = ScreenRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof ScreenRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export { TAB_NAMES } from './appRoutes';
export type { AppRoutes, ScreenProps, ScreenRoutes, TabName, TabRoutes } from './appRoutes';
export type * from './routes/account';
export type * from './routes/guidance';
export type * from './routes/live';
export type * from './routes/mobility';
export type * from './routes/plan';
export type * from './routes/wallet';
export { useAppNavigation, useOpenTab } from './useAppNavigation';

export type MobilityRoutes = Record<never, never>;

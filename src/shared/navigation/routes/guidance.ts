export type GuidanceRoutes = Record<never, never>;

export type GuidanceRoutes = {
  TripGuidance: undefined;
};

export type LiveRoutes = {
  Nearby: undefined;
  Traffic: undefined;
};

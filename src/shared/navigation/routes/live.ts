export type LiveRoutes = {
  Nearby: undefined;
  Traffic: undefined;
  StopDetail: { stopId: string };
  /** `headsign` selects the direction that is shown first. */
  LineDetail: { lineId: string; headsign?: string };
};

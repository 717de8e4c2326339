import type { TransitMode } from '../../api/generated/endpoints.schemas';

export type LiveRoutes = {
  Nearby: undefined;
  Traffic: undefined;
  /** At a railway station, `mode` replaces trains as the first filter of the board. */
  StopDetail: { stopId: string; mode?: TransitMode };
  /** `headsign` selects the direction that is shown first. */
  LineDetail: { lineId: string; headsign?: string };
};

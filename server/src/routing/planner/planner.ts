import { createTransitRouter, type TransitRouter } from '../raptor/router.ts';
import type { StreetGraph, StreetProfile } from '../streets/street-graph.ts';
import { createStreetRouter, type StreetRouter } from '../streets/street-router.ts';
import type { StreetTargets } from '../streets/street-targets.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { createStationNetworkProvider, type StationNetworkProvider } from './station-network.ts';

export interface PlannerData {
  timetable: Timetable;
  streets: StreetGraph;
  stopTargets: Record<StreetProfile, StreetTargets>;
}

/** The routers of one thread. */
export interface Planner extends PlannerData {
  transitRouter: TransitRouter;
  streetRouter: StreetRouter;
  getBikeNetwork: StationNetworkProvider;
  getCarNetwork: StationNetworkProvider;
}

export function createPlanner(data: PlannerData): Planner {
  const streetRouter = createStreetRouter(data.streets);
  return {
    ...data,
    streetRouter,
    transitRouter: createTransitRouter(data.timetable),
    getBikeNetwork: createStationNetworkProvider(streetRouter, data.stopTargets),
    getCarNetwork: createStationNetworkProvider(streetRouter, data.stopTargets),
  };
}

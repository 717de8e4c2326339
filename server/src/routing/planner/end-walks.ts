import type { StreetPath } from '../streets/street-path.ts';
import type { TargetSearch } from '../streets/street-router.ts';
import type { NamedPoint, StreetSegment } from './itinerary.ts';
import type { PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { getMaxWalkSeconds, getWalkProfile } from './preferences.ts';
import { orderEnds, type Direction } from '../streets/search-direction.ts';
import { getJourneyEnd } from './street-segments.ts';

export interface TargetWalk {
  targetIndex: number;
  walk: StreetSegment;
}

/** The walks within the walk limit between one end of the journey and each kind of target. */
export type EndWalks = Record<'stops' | 'bikeStations' | 'carStations', TargetWalk[]>;

export function findEndWalks(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
): EndWalks {
  const point = getJourneyEnd(request, direction);
  const profile = getWalkProfile(request.preferences);
  const [stopSearch, bikeSearch, carSearch] = planner.streetRouter.searchTargetSets(
    { point, direction, maxDurationSeconds: getMaxWalkSeconds(request.preferences) },
    [
      planner.stopTargets[profile],
      planner.getBikeNetwork(request.bikeStations).getTargets(profile),
      planner.getCarNetwork(request.carStations).getTargets(profile),
    ],
  );

  const listWalks = (search: TargetSearch, targetPoints: NamedPoint[]): TargetWalk[] =>
    search.reachedTargets.map(({ targetIndex, durationSeconds }) => {
      const { from, to } = orderEnds(direction, point, targetPoints[targetIndex]!);
      const getPath = (): StreetPath => search.getPath(targetIndex);
      return { targetIndex, walk: { mode: 'walk', from, to, durationSeconds, getPath } };
    });
  return {
    stops: listWalks(stopSearch!, planner.timetable.stops),
    bikeStations: listWalks(bikeSearch!, request.bikeStations),
    carStations: listWalks(carSearch!, request.carStations),
  };
}

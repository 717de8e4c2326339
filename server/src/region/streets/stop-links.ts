import type { LatLon } from '../../routing/geo.ts';
import type { StreetGraph, StreetProfile } from '../../routing/streets/street-graph.ts';
import { createStreetRouter } from '../../routing/streets/street-router.ts';
import type { StreetTargets } from '../../routing/streets/street-targets.ts';

interface StopLinks {
  /** A target's index is its stop's index. */
  stopTargets: Record<StreetProfile, StreetTargets>;
  /** The stops that only straight-line walks reach. */
  unlinkedStopIndexes: number[];
}

export function linkStops(graph: StreetGraph, stops: readonly LatLon[]): StopLinks {
  const router = createStreetRouter(graph);
  const walk = router.linkTargets(stops, 'walk');
  return {
    stopTargets: {
      walk,
      stepFree: router.linkTargets(stops, 'stepFree'),
      bike: router.linkTargets(stops, 'bike'),
      car: router.linkTargets(stops, 'car'),
    },
    unlinkedStopIndexes: [...stops.keys()].filter((index) => walk.points[index]!.isOutsideExtract),
  };
}

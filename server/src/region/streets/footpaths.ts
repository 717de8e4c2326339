import type { LatLon } from '../../routing/geo.ts';
import type { StreetGraph } from '../../routing/streets/street-graph.ts';
import { createStreetRouter } from '../../routing/streets/street-router.ts';
import type { StreetTargets } from '../../routing/streets/street-targets.ts';

interface StopFootpath {
  fromStopIndex: number;
  toStopIndex: number;
  walkSeconds: number;
  /** Null when no step-free path is short enough. */
  stepFreeSeconds: number | null;
}

const MAX_WALK_SECONDS = 7 * 60;
// The way round by a ramp or an elevator is longer than the stairs.
const MAX_STEP_FREE_SECONDS = 10 * 60;

/** Computes the walk between each ordered pair of nearby stops. */
export function computeFootpaths(graph: StreetGraph, stops: readonly LatLon[]): StopFootpath[] {
  const router = createStreetRouter(graph);
  const walkTargets = router.linkTargets(stops, 'walk');
  const stepFreeTargets = router.linkTargets(stops, 'stepFree');

  function findDurations(
    targets: StreetTargets,
    stopIndex: number,
    maxDurationSeconds: number,
  ): Map<number, number> {
    const point = targets.points[stopIndex]!;
    const search = router.searchTargets({
      point,
      direction: 'forward',
      targets,
      maxDurationSeconds,
    });
    return new Map(
      search.reachedTargets.map((target) => [target.targetIndex, target.durationSeconds]),
    );
  }

  return stops.flatMap((_, fromStopIndex) => {
    const stepFreeDurations = findDurations(stepFreeTargets, fromStopIndex, MAX_STEP_FREE_SECONDS);
    return [...findDurations(walkTargets, fromStopIndex, MAX_WALK_SECONDS)]
      .filter(([toStopIndex]) => toStopIndex !== fromStopIndex)
      .map(([toStopIndex, walkSeconds]) => ({
        fromStopIndex,
        toStopIndex,
        walkSeconds,
        stepFreeSeconds: stepFreeDurations.get(toStopIndex) ?? null,
      }));
  });
}

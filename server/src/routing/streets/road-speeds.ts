import { copyToSharedMemory } from '../shared-memory.ts';
import type { StreetGraph, Weights } from './street-graph.ts';

/** `forward` follows the order of the way's nodes. */
export type WayDirection = 'forward' | 'backward';

interface RoadSpeed {
  wayId: number;
  direction: WayDirection;
  speedKph: number;
}

/** The car profile's arrays under live traffic, in memory that worker threads can share. */
export type RoadSpeeds = Pick<Weights, 'arcCosts' | 'arcDurationsSeconds'>;

// A standstill is slow, not impassable.
const MIN_SPEED_KPH = 3;

/** Applies measured speeds. They only ever slow an arc, which keeps the A* heuristic admissible. */
export function createRoadSpeeds(graph: StreetGraph, speeds: readonly RoadSpeed[]): RoadSpeeds {
  const speedsByWayId = { forward: new Map<number, number>(), backward: new Map<number, number>() };
  for (const { wayId, direction, speedKph } of speeds)
    speedsByWayId[direction].set(wayId, speedKph);
  const arcCosts = copyToSharedMemory(graph.weights.car.arcCosts);
  const arcDurationsSeconds = copyToSharedMemory(graph.weights.car.arcDurationsSeconds);

  for (let arc = 0; arc < arcCosts.length; arc++) {
    if (arcCosts[arc] === Infinity) continue;
    const speedKph = speedsByWayId[arc & 1 ? 'backward' : 'forward'].get(
      graph.edgeWayIds[arc >> 1]!,
    );
    if (speedKph === undefined) continue;
    const metersPerSecond = Math.max(speedKph, MIN_SPEED_KPH) / 3.6;
    const liveSeconds = graph.network.edgeLengthsMeters[arc >> 1]! / metersPerSecond;
    const delaySeconds = Math.max(0, liveSeconds - arcDurationsSeconds[arc]!);
    arcCosts[arc]! += delaySeconds;
    arcDurationsSeconds[arc]! += delaySeconds;
  }
  return { arcCosts, arcDurationsSeconds };
}

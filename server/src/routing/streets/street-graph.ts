import type { SegmentSet } from './segment-set.ts';

export type WalkProfile = 'walk' | 'stepFree';
export type StreetProfile = WalkProfile | 'bike' | 'car';

export const WALK_SPEED_METERS_PER_SECOND = 4.8 / 3.6;

export const POTENTIAL_COUNT = 16;

export const WAY_TYPES = ['street', 'footpath', 'cycle_path', 'stairs', 'roundabout'] as const;
export type WayType = (typeof WAY_TYPES)[number];

/**
 * A network in compressed sparse row form.
 *
 * A vertex is a junction, and an edge is the part of one way between two junctions. Edge `e` has two
 * arcs: `2e` follows the way's node order and `2e + 1` opposes it. So `arc >> 1` is an arc's edge
 * and `arc ^ 1` is its opposite arc.
 */
export interface Network {
  /** The arcs leaving vertex `v` are `outgoingArcs[arcOffsets[v] .. arcOffsets[v + 1])`. */
  arcOffsets: Int32Array;
  outgoingArcs: Int32Array;
  /** The vertex at which each arc ends. */
  arcHeads: Int32Array;
  /** The bearing at the start of each arc, in 256ths of a full turn. */
  arcBearings: Uint8Array;

  edgeLengthsMeters: Float32Array;
  /** The geometry of edge `e` is points `pointOffsets[e] .. pointOffsets[e + 1]`, exclusive. */
  pointOffsets: Int32Array;
  /** The latitude and longitude of each point, interleaved. */
  pointCoordinates: Float64Array;
  /** A serialized spatial index of the edges' bounding boxes. */
  edgeIndexData: Uint8Array;
}

/** What one kind of traveller pays to use a network. A search minimizes cost and reports duration. */
export interface Weights {
  /** Per arc: the duration, scaled by how undesirable the way is. Infinity forbids the arc. */
  arcCosts: Float32Array;
  arcDurationsSeconds: Float32Array;
  /** Per edge: 1 when a point may link to it. */
  linkableEdges: Uint8Array;
  maxSpeedMetersPerSecond: number;
  /**
   * `POTENTIAL_COUNT` values per vertex, for the A* heuristic. No path costs less than the increase
   * of any one potential along it.
   */
  potentials: Float32Array | null;
  /** Null when turns are free, which allows a search with one label per vertex, not per arc. */
  turns: TurnRules | null;
}

export interface TurnRules {
  /** Indexed by the clockwise change of bearing, in 256ths of a full turn. */
  costsByAngle: Float32Array;
  /** For each arc, the sequences of preceding arcs (latest first) after which it is forbidden. */
  forwardRestrictions: Map<number, number[][]>;
  /** The same restrictions, as a search from the destination meets them. */
  reverseRestrictions: Map<number, number[][]>;
  /** Per edge: 1 when either map has an entry for one of its arcs. */
  restrictedEdges: Uint8Array;
}

export interface StreetGraph {
  network: Network;
  weights: Record<StreetProfile, Weights>;
  /** Per edge. No path joins two edges with different values, in any profile. */
  edgeComponents: Int32Array;
  edgeWayIds: Float64Array;
  /** Per edge: an index into `WAY_TYPES`. */
  edgeWayTypes: Uint8Array;
  /** Per edge: an index into `names`, or -1. */
  edgeNameIndexes: Int32Array;
  names: string[];
  /** The centre lines of rivers, which no straight-line walk may cross. */
  rivers: SegmentSet;
}

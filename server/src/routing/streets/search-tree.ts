import type { ArcPath, StreetLink } from './edge-geometry.ts';

/**
 * The paths that a search found. A label is one path: the path of its parent label, then its arc.
 * A negative parent is the bitwise complement of the index of the source at which the path starts.
 */
export interface SearchTree {
  sources: readonly StreetLink[];
  isReverse: boolean;
  labelArcs: Int32Array;
  labelParents: Int32Array;
}

/** The cheapest path to a link: the path of `parent`, then `arc` as far as the link. */
export interface Arrival {
  link: StreetLink;
  parent: number;
  arc: number;
  cost: number;
  durationSeconds: number;
  distanceMeters: number;
}

/** Returns the path of `arrival` in travel order. */
export function getArcPath(tree: SearchTree, arrival: Arrival): ArcPath {
  const arcs = [arrival.arc];
  let label = arrival.parent;
  for (; label >= 0; label = tree.labelParents[label]!) arcs.push(tree.labelArcs[label]!);
  const source = tree.sources[~label]!;
  return tree.isReverse
    ? { start: arrival.link, arcs: arcs.map((arc) => arc ^ 1), end: source }
    : { start: source, arcs: arcs.reverse(), end: arrival.link };
}

/** Tests whether the path of `label` ends with `arcs`, which are listed latest first. */
export function endsWithArcs(tree: SearchTree, label: number, arcs: readonly number[]): boolean {
  let ancestor = label;
  for (const arc of arcs) {
    if (ancestor < 0 || tree.labelArcs[ancestor] !== arc) return false;
    ancestor = tree.labelParents[ancestor]!;
  }
  return true;
}

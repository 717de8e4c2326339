import { getDistanceMeters } from '../../routing/geo.ts';
import { UNREACHABLE, type Timetable, type Transfers } from '../../routing/timetable/timetable.ts';
import type { FeedStop } from './read-stops.ts';
import type { TransferRule } from './read-transfers.ts';
import { packRows } from './sparse-rows.ts';

export interface Footpath {
  fromStopIndex: number;
  toStopIndex: number;
  walkSeconds: number;
  /** Null when every path has stairs. */
  stepFreeSeconds: number | null;
}

interface Edge extends Footpath {
  minChangeSeconds: number;
}

/** Walking speed along the straight line, which allows for detours. */
const STRAIGHT_LINE_METERS_PER_SECOND = 1;

/** To cross the station and be on the platform before the doors close. */
const TRAIN_BOARDING_SECONDS = 4 * 60;

export function buildTransfers(
  stops: FeedStop[],
  footpaths: Footpath[],
  rules: TransferRule[],
  trainStops: Set<FeedStop>,
): Pick<Timetable, 'outgoingTransfers' | 'incomingTransfers'> {
  const edges = new Map<number, Edge>();
  const getKey = (from: number, to: number): number => from * stops.length + to;
  const sameStopPaths = stops.map((_, stopIndex) => createFootpath(stopIndex, stopIndex, 0));
  for (const path of [...sameStopPaths, ...footpaths]) {
    const { fromStopIndex: from, toStopIndex: to } = path;
    const minChangeSeconds = getMinChangeSeconds(stops[from]!, stops[to]!, path, trainStops);
    edges.set(getKey(from, to), { ...path, minChangeSeconds });
  }

  for (const { from, to, rule } of expandRules(stops, rules)) {
    const key = getKey(from, to);
    const { isForbidden, minChangeSeconds } = rule;
    const path =
      edges.get(key) ??
      createFootpath(from, to, estimateWalkSeconds(stops[from]!, stops[to]!, rule));
    if (isForbidden) edges.delete(key);
    else edges.set(key, { ...path, minChangeSeconds });
  }

  const sortedEdges = [...edges.values()].sort((a, b) => a.walkSeconds - b.walkSeconds);
  return {
    outgoingTransfers: packEdges(stops.length, sortedEdges, 'fromStopIndex', 'toStopIndex'),
    incomingTransfers: packEdges(stops.length, sortedEdges, 'toStopIndex', 'fromStopIndex'),
  };
}

/** Applies where transfers.txt has no rule. */
function getMinChangeSeconds(
  from: FeedStop,
  to: FeedStop,
  { walkSeconds }: Footpath,
  trainStops: Set<FeedStop>,
): number {
  if (!trainStops.has(to)) return 0;
  if (!trainStops.has(from)) return walkSeconds + TRAIN_BOARDING_SECONDS;
  // A train stop without a platform code stands for the whole station.
  const isSamePlatform = from === to && to.platform !== null;
  return isSamePlatform ? 0 : TRAIN_BOARDING_SECONDS;
}

function createFootpath(fromStopIndex: number, toStopIndex: number, walkSeconds: number): Footpath {
  return { fromStopIndex, toStopIndex, walkSeconds, stepFreeSeconds: walkSeconds };
}

function estimateWalkSeconds(from: FeedStop, to: FeedStop, rule: TransferRule): number {
  const seconds = Math.ceil(getDistanceMeters(from, to) / STRAIGHT_LINE_METERS_PER_SECOND);
  return rule.minChangeSeconds > 0 ? Math.min(seconds, rule.minChangeSeconds) : seconds;
}

/** Returns one rule per pair of stop indexes. A rule for a stop overrides that of its station. */
function expandRules(
  stops: FeedStop[],
  rules: TransferRule[],
): Iterable<{ from: number; to: number; rule: TransferRule }> {
  const stopIndexesByLocation = new Map<FeedStop, number[]>();
  stops.forEach((stop, stopIndex) => {
    for (const location of stop.parent ? [stop, stop.parent] : [stop]) {
      stopIndexesByLocation.set(location, [
        ...(stopIndexesByLocation.get(location) ?? []),
        stopIndex,
      ]);
    }
  });
  const getSpecificity = ({ from, to }: TransferRule): number =>
    Number(from.parent !== undefined) + Number(to.parent !== undefined);

  const pairs = new Map<string, { from: number; to: number; rule: TransferRule }>();
  for (const rule of rules.toSorted((a, b) => getSpecificity(a) - getSpecificity(b))) {
    for (const from of stopIndexesByLocation.get(rule.from) ?? []) {
      for (const to of stopIndexesByLocation.get(rule.to) ?? []) {
        pairs.set(`${from} ${to}`, { from, to, rule });
      }
    }
  }
  return pairs.values();
}

function packEdges(
  stopCount: number,
  edges: Edge[],
  rowEnd: 'fromStopIndex' | 'toStopIndex',
  otherEnd: 'fromStopIndex' | 'toStopIndex',
): Transfers {
  const { offsets, sortedEntries } = packRows(stopCount, edges, (edge) => edge[rowEnd]);
  return {
    offsets,
    stopIndexes: Int32Array.from(sortedEntries, (edge) => edge[otherEnd]),
    walkSeconds: Int32Array.from(sortedEntries, (edge) => edge.walkSeconds),
    stepFreeSeconds: Int32Array.from(sortedEntries, (edge) => edge.stepFreeSeconds ?? UNREACHABLE),
    minChangeSeconds: Int32Array.from(sortedEntries, (edge) => edge.minChangeSeconds),
  };
}

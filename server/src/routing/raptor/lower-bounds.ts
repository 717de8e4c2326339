import FlatQueue from 'flatqueue';
import { UNREACHABLE, type Timetable } from '../timetable/timetable.ts';
import { MinimumMap } from './minimum-map.ts';
import { listStopRows, type RouteTable } from './route-table.ts';
import type { SearchBuffers } from './search-state.ts';

/** The fastest hop or walk into each station from its neighbours, as compressed sparse rows. */
export interface StationGraph {
  offsets: Int32Array;
  neighbours: Int32Array;
  edgeSeconds: Int32Array;
  stationsByStop: Int32Array;
  // Reused by every search.
  secondsByStation: Int32Array;
  queue: FlatQueue<number>;
}

export function buildStationGraph(timetable: Timetable, table: RouteTable): StationGraph {
  const { stations } = timetable;
  const transfers =
    table.view.direction === 1 ? timetable.incomingTransfers : timetable.outgoingTransfers;
  const stationsByStop = new Int32Array(timetable.stops.map((stop) => stop.stationIndex));
  const offsets = [0];
  const neighbours: number[] = [];
  const edgeSeconds: number[] = [];
  const edges = new MinimumMap(stations.length);
  stations.forEach(({ stopIndexes }, station) => {
    for (const stop of stopIndexes) {
      for (const row of listStopRows(table, stop)) {
        if (row > 0)
          edges.offerValue(stationsByStop[table.stopIndexes[row - 1]!]!, table.minHopSeconds[row]!);
      }
      for (let edge = transfers.offsets[stop]!; edge < transfers.offsets[stop + 1]!; edge++) {
        const seconds = Math.max(transfers.walkSeconds[edge]!, transfers.minChangeSeconds[edge]!);
        edges.offerValue(stationsByStop[transfers.stopIndexes[edge]!]!, seconds);
      }
    }
    for (const neighbour of edges.listIndexes()) {
      if (neighbour === station) continue;
      neighbours.push(neighbour);
      edgeSeconds.push(edges.values[neighbour]!);
    }
    offsets.push(neighbours.length);
    edges.clear();
  });
  return {
    offsets: new Int32Array(offsets),
    neighbours: new Int32Array(neighbours),
    edgeSeconds: new Int32Array(edgeSeconds),
    stationsByStop,
    secondsByStation: new Int32Array(stations.length),
    queue: new FlatQueue(neighbours.length + stationsByStop.length),
  };
}

/**
 * Fills `remainingSeconds` with each stop's time to the target if no vehicle were ever waited for.
 * Dijkstra's search ends at the source, whose distance then bounds all unsettled stations.
 */
export function computeLowerBounds(graph: StationGraph, buffers: SearchBuffers): void {
  const { stationsByStop, secondsByStation } = graph;
  const { sourceStops, targetStops, remainingSeconds } = buffers;
  secondsByStation.fill(UNREACHABLE);
  graph.queue.clear();
  for (const stop of targetStops.listIndexes()) {
    relaxStation(graph, stationsByStop[stop]!, targetStops.values[stop]!);
  }
  const radiusSeconds = settleStations(graph, stationsByStop[sourceStops.indexes[0]!]!);
  for (let stop = 0; stop < remainingSeconds.length; stop++) {
    remainingSeconds[stop] = Math.min(radiusSeconds, secondsByStation[stationsByStop[stop]!]!);
  }
}

/** Returns the distance of `lastStation`, or UNREACHABLE. */
function settleStations(graph: StationGraph, lastStation: number): number {
  const { offsets, neighbours, edgeSeconds, secondsByStation, queue } = graph;
  while (queue.length > 0) {
    const queuedSeconds = queue.peekValue()!;
    const station = queue.pop()!;
    const seconds = secondsByStation[station]!;
    if (queuedSeconds > seconds) continue;
    if (station === lastStation) return seconds;
    for (let edge = offsets[station]!, endEdge = offsets[station + 1]!; edge < endEdge; edge++) {
      relaxStation(graph, neighbours[edge]!, seconds + edgeSeconds[edge]!);
    }
  }
  return UNREACHABLE;
}

function relaxStation(
  { secondsByStation, queue }: StationGraph,
  station: number,
  seconds: number,
): void {
  if (seconds >= secondsByStation[station]!) return;
  secondsByStation[station] = seconds;
  queue.push(station, seconds);
}

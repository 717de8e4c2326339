import { maxBy } from 'es-toolkit';
import { getMetersPerDegreeLon, getPointAt, METERS_PER_DEGREE_LAT } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { projectOntoEdge } from '../../routing/streets/edge-geometry.ts';
import type { StreetLink } from '../../routing/streets/edge-geometry.ts';
import { runSearch } from '../../routing/streets/graph-search.ts';
import { createSearchBuffers } from '../../routing/streets/search-state.ts';
import { POTENTIAL_COUNT } from '../../routing/streets/street-graph.ts';
import type { Network, Weights } from '../../routing/streets/street-graph.ts';

// Stands for an unreachable vertex. Infinity would make the difference of two potentials NaN.
const MAX_POTENTIAL = 1e6;

/**
 * Computes `Weights.potentials`: the cost from each landmark, and the negated cost to it. A landmark
 * is the outermost edge of each component in one compass direction.
 */
export function computePotentials(
  network: Network,
  weights: Weights,
  components: readonly number[][],
): Float32Array {
  const vertexCount = network.arcOffsets.length - 1;
  const potentials = new Float32Array(vertexCount * POTENTIAL_COUNT);
  const buffers = createSearchBuffers(network);
  // Turns only add cost, so the bounds hold without them, and each state is then a vertex.
  const turnFreeWeights = { ...weights, turns: null };

  for (let index = 0; index < POTENTIAL_COUNT; index += 2) {
    const angleRadians = (2 * Math.PI * index) / POTENTIAL_COUNT;
    const sources = components.map((edges) => findOutermostLink(network, edges, angleRadians));
    for (const isReverse of [false, true]) {
      runSearch(buffers, { weights: turnFreeWeights, sources, isReverse });
      for (let vertex = 0; vertex < vertexCount; vertex++) {
        const cost = Math.min(buffers.stateCosts[vertex]!, MAX_POTENTIAL);
        potentials[vertex * POTENTIAL_COUNT + index + Number(isReverse)] = isReverse ? -cost : cost;
      }
    }
  }
  return potentials;
}

function findOutermostLink(
  network: Network,
  edges: readonly number[],
  angleRadians: number,
): StreetLink {
  const getStart = (edge: number): LatLon =>
    getPointAt(network.pointCoordinates, network.pointOffsets[edge]!);
  const latFactor = Math.cos(angleRadians) * METERS_PER_DEGREE_LAT;
  const lonFactor = Math.sin(angleRadians) * getMetersPerDegreeLon(getStart(edges[0]!).lat);
  const outermostEdge = maxBy(edges, (edge) => {
    const { lat, lon } = getStart(edge);
    return lat * latFactor + lon * lonFactor;
  })!;
  return projectOntoEdge(network, outermostEdge, getStart(outermostEdge));
}

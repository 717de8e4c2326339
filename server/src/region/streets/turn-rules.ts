import { groupBy } from 'es-toolkit';
import type { TurnRules } from '../../routing/streets/street-graph.ts';
import { findNodeIndex } from '../osm/osm-extract.ts';
import type { OsmRelation, OsmTags } from '../osm/osm-extract.ts';
import type { SourceNetwork } from './build-network.ts';
import type { ProfileRules } from './profiles/profile-rules.ts';

/** Consecutive arcs, in travel order. */
type ArcSequence = number[];

interface RestrictionContext extends SourceNetwork {
  edgesByWayId: Record<number, number[]>;
}

export function buildTurnRules(
  source: SourceNetwork,
  { getCost, modeKeys }: NonNullable<ProfileRules['turns']>,
): TurnRules {
  const edgesByWayId = groupBy([...source.edges.keys()], (edge) => source.edges[edge]!.way.id);
  const context = { ...source, edgesByWayId };
  const sequences = source.osm.relations.flatMap((relation) =>
    findForbiddenSequences(context, relation, modeKeys),
  );
  const restrictedEdges = new Uint8Array(source.edges.length);
  for (const arcs of sequences) {
    restrictedEdges[arcs[0]! >> 1] = 1;
    restrictedEdges[arcs.at(-1)! >> 1] = 1;
  }
  return {
    costsByAngle: new Float32Array(256).map((_, angle) =>
      getCost((Math.min(angle, 256 - angle) / 256) * 360),
    ),
    forwardRestrictions: indexByLastArc(sequences),
    reverseRestrictions: indexByLastArc(sequences.map(reverseSequence)),
    restrictedEdges,
  };
}

function reverseSequence(arcs: ArcSequence): ArcSequence {
  return arcs.map((arc) => arc ^ 1).reverse();
}

function indexByLastArc(sequences: readonly ArcSequence[]): Map<number, number[][]> {
  const groups = Object.entries(groupBy(sequences, (arcs) => arcs.at(-1)!));
  return new Map(
    groups.map(([arc, group]) => [Number(arc), group.map((arcs) => arcs.slice(0, -1).reverse())]),
  );
}

function getRestrictionValue(tags: OsmTags, modeKeys: readonly string[]): string | undefined {
  if (tags.type !== 'restriction') return undefined;
  if (tags.except?.split(';').some((mode) => modeKeys.includes(mode.trim()))) return undefined;
  return modeKeys.map((mode) => tags[`restriction:${mode}`]).find(Boolean) ?? tags.restriction;
}

function findForbiddenSequences(
  context: RestrictionContext,
  relation: OsmRelation,
  modeKeys: readonly string[],
): ArcSequence[] {
  const value = getRestrictionValue(relation.tags, modeKeys);
  if (value?.startsWith('no_')) return findManeuvers(context, relation);
  if (!value?.startsWith('only_')) return [];
  return findManeuvers(context, relation).flatMap((arcs) => findDeviations(context, arcs));
}

/** Finds the sequences from the last arc of a `from` way to the first arc of a `to` way. */
function findManeuvers(context: RestrictionContext, { members }: OsmRelation): ArcSequence[] {
  const getWays = (role: string): ArcSequence[][] =>
    members
      .filter((member) => member.type === 'way' && member.role === role)
      .map((member) => getWayDirections(context, member.ref));
  const viaNode = members.find((member) => member.type === 'node' && member.role === 'via');
  const fromArcs = getWays('from')
    .flat()
    .map((arcs) => arcs.slice(-1))
    .filter(
      ([arc]) => !viaNode || getHeadNode(context, arc!) === findNodeIndex(context.osm, viaNode.ref),
    );
  const toArcs = getWays('to')
    .flat()
    .map((arcs) => arcs.slice(0, 1));

  const { arcHeads } = context.network;
  let maneuvers = fromArcs;
  for (const continuations of [...getWays('via'), toArcs]) {
    maneuvers = maneuvers.flatMap((arcs) =>
      continuations
        .filter((next) => arcHeads[next[0]! ^ 1] === arcHeads[arcs.at(-1)!])
        .map((next) => [...arcs, ...next]),
    );
  }
  return maneuvers;
}

/** Returns the arcs of a way in each direction, or nothing when the network lacks the way. */
function getWayDirections(context: RestrictionContext, wayId: number): ArcSequence[] {
  const forwardArcs = context.edgesByWayId[wayId]?.map((edge) => 2 * edge);
  return forwardArcs ? [forwardArcs, reverseSequence(forwardArcs)] : [];
}

function getHeadNode({ edges }: SourceNetwork, arc: number): number {
  return edges[arc >> 1]!.nodeIndexes.at(arc & 1 ? 0 : -1)!;
}

/** Finds every sequence that starts like `mandatoryArcs` and then leaves it. */
function findDeviations({ network }: SourceNetwork, mandatoryArcs: ArcSequence): ArcSequence[] {
  const { arcHeads, arcOffsets, outgoingArcs } = network;
  return mandatoryArcs.slice(0, -1).flatMap((arc, position) => {
    const vertex = arcHeads[arc]!;
    return [...outgoingArcs.subarray(arcOffsets[vertex], arcOffsets[vertex + 1])]
      .filter((next) => next !== mandatoryArcs[position + 1])
      .map((next) => [...mandatoryArcs.slice(0, position + 1), next]);
  });
}

import { groupBy } from 'es-toolkit';
import { getCentroid, getDistanceMeters } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { getNodePoint } from './osm-extract.ts';
import type { OsmExtract, OsmMember, OsmTags } from './osm-extract.ts';

/** A node, way or multipolygon reduced to one point. */
export interface OsmFeature extends LatLon {
  id: string;
  tags: OsmTags;
}

export function getFeatureId(type: OsmMember['type'], osmId: number): string {
  return `osm:${type.charAt(0)}${osmId}`;
}

export function findFeatures(
  osm: OsmExtract | null,
  isMatch: (tags: OsmTags) => boolean,
): OsmFeature[] {
  if (!osm) return [];
  const features: OsmFeature[] = osm.taggedNodes
    .filter((node) => isMatch(node.tags))
    .map(({ id, lat, lon, tags }) => ({ id: getFeatureId('node', id), lat, lon, tags }));
  const addArea = (id: string, tags: OsmTags, nodeIndexes: readonly number[]): void => {
    if (nodeIndexes.length > 0) features.push({ id, ...getMeanPoint(osm, nodeIndexes), tags });
  };
  for (const { id, tags, nodeIndexes } of osm.ways) {
    if (isMatch(tags)) addArea(getFeatureId('way', id), tags, nodeIndexes);
  }
  for (const { id, tags, members } of osm.relations) {
    if (tags.type !== 'multipolygon' || !isMatch(tags)) continue;
    const outerNodeIndexes = members
      .filter((member) => member.type === 'way' && member.role !== 'inner')
      .flatMap((member) => osm.waysById.get(member.ref)?.nodeIndexes ?? []);
    addArea(getFeatureId('relation', id), tags, outerNodeIndexes);
  }
  return features;
}

function getMeanPoint(osm: OsmExtract, nodeIndexes: readonly number[]): LatLon {
  return getCentroid([...new Set(nodeIndexes)].map((nodeIndex) => getNodePoint(osm, nodeIndex)));
}

/** Keeps the first of the nearby items that share a name: OSM often has a node and an outline. */
export function removeNearbyDuplicates<Item extends LatLon & { name: string }>(
  items: readonly Item[],
  radiusMeters: number,
): Item[] {
  return Object.values(groupBy(items, (item) => item.name.toUpperCase())).flatMap((group) =>
    group.filter(
      (item) => item === group.find((other) => getDistanceMeters(item, other) <= radiusMeters),
    ),
  );
}

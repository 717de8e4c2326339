import Flatbush from 'flatbush';
import {
  getDistanceMeters,
  getMetersPerDegreeLon,
  interpolatePoint,
  METERS_PER_DEGREE_LAT,
} from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { findFeatures } from '../osm/features.ts';
import { groupBy } from '../osm/group-by.ts';
import { getNodePoint, splitWayAtGaps } from '../osm/osm-extract.ts';
import type { OsmExtract, OsmRelation, OsmTags } from '../osm/osm-extract.ts';
import { isOneOf } from '../osm/way-tags.ts';
import { buildSpatialIndexData, createSpatialIndex } from '../../routing/streets/spatial-index.ts';
import { getNameKey } from './text.ts';

export type LocalityFinder = (point: LatLon) => string | null;

/** A point known to be in `town`. */
interface TownPoint extends LatLon {
  town: string;
}

interface Segment {
  from: LatLon;
  to: LatLon;
}

const MUNICIPALITY_ADMIN_LEVEL = '8';
const CELL_DEGREES = 0.004;
const MAX_CANDIDATE_COUNT = 24;

export function isTown(tags: OsmTags): boolean {
  return tags.name !== undefined && isOneOf(tags.place, ['city', 'town', 'village']);
}

/**
 * Creates the function that names the town of a point.
 *
 * An extract cuts most boundaries open, so a point-in-polygon test cannot work. Instead, a point is
 * in a town when the line to a known point of that town crosses its boundary an even number of
 * times. Without boundaries, that selects the town of the nearest known point.
 */
export function createLocalityFinder(osm: OsmExtract): LocalityFinder {
  const municipalities = osm.relations.filter(
    ({ tags }) =>
      tags.boundary === 'administrative' &&
      tags.admin_level === MUNICIPALITY_ADMIN_LEVEL &&
      tags.name,
  );
  const townPoints = findTownPoints(osm, municipalities);
  if (townPoints.length === 0) return () => null;

  const lonScale = getMetersPerDegreeLon(townPoints[0]!.lat) / METERS_PER_DEGREE_LAT;
  const townPointIndex = new Flatbush(townPoints.length);
  for (const { lat, lon } of townPoints) townPointIndex.add(lon * lonScale, lat);
  townPointIndex.finish();

  const segments = municipalities.flatMap((relation) => getBoundarySegments(osm, relation));
  const segmentIndex = createSpatialIndex(
    buildSpatialIndexData(segments.length, (index) => [segments[index]!.from, segments[index]!.to]),
  );

  function isInSameTown(from: LatLon, to: TownPoint): boolean {
    const crossings = segmentIndex
      .findItems(interpolatePoint(from, to, 0.5), getDistanceMeters(from, to) / 2)
      .filter(
        (index) => segments[index]!.town === to.town && intersects(segments[index]!, { from, to }),
      );
    return crossings.length % 2 === 0;
  }

  const findTown = (point: LatLon, candidateCount: number): string | undefined =>
    townPointIndex
      .neighbors(point.lon * lonScale, point.lat, candidateCount)
      .map((index) => townPoints[index]!)
      .find((townPoint) => isInSameTown(point, townPoint))?.town;

  return (point) => findTown(point, 1) ?? findTown(point, MAX_CANDIDATE_COUNT) ?? null;
}

/** Returns the town centres, and in each grid cell one address with the commonest `addr:city`. */
function findTownPoints(osm: OsmExtract, municipalities: readonly OsmRelation[]): TownPoint[] {
  const centers = osm.taggedNodes.filter((node) => isTown(node.tags));
  const townsByKey = new Map(
    [...centers, ...municipalities].map(({ tags }) => [getNameKey(tags.name!), tags.name!]),
  );
  const addresses = findFeatures(osm, (tags) => tags['addr:city'] !== undefined);
  const addressPoints = [...groupBy(addresses, ({ tags }) => tags['addr:city']!)].flatMap(
    ([city, group]) => {
      const town = townsByKey.size === 0 ? city : townsByKey.get(getNameKey(city));
      return town === undefined ? [] : group.map(({ lat, lon }) => ({ lat, lon, town }));
    },
  );
  const cells = groupBy(
    addressPoints,
    ({ lat, lon }) => `${Math.floor(lat / CELL_DEGREES)},${Math.floor(lon / CELL_DEGREES)}`,
  );
  return [
    ...centers.map(({ lat, lon, tags }) => ({ lat, lon, town: tags.name! })),
    ...[...cells.values()].map(selectCommonestTown),
  ];
}

function selectCommonestTown(points: readonly TownPoint[]): TownPoint {
  const groups = [...groupBy(points, (point) => point.town).values()];
  const largest = groups.reduce((best, group) => (group.length > best.length ? group : best));
  return largest[largest.length >> 1]!;
}

function getBoundarySegments(
  osm: OsmExtract,
  relation: OsmRelation,
): (Segment & { town: string })[] {
  return relation.members
    .flatMap((member) => (member.type === 'way' ? (osm.waysById.get(member.ref) ?? []) : []))
    .flatMap(splitWayAtGaps)
    .flatMap((nodeIndexes) =>
      nodeIndexes.slice(1).map((nodeIndex, position) => ({
        from: getNodePoint(osm, nodeIndexes[position]!),
        to: getNodePoint(osm, nodeIndex),
        town: relation.tags.name!,
      })),
    );
}

function intersects(first: Segment, second: Segment): boolean {
  return (
    isLeftOf(first, second.from) !== isLeftOf(first, second.to) &&
    isLeftOf(second, first.from) !== isLeftOf(second, first.to)
  );
}

function isLeftOf({ from, to }: Segment, point: LatLon): boolean {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) > (to.lat - from.lat) * (point.lon - from.lon)
  );
}

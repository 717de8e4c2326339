import { groupBy, maxBy, memoize } from 'es-toolkit';
import Flatbush from 'flatbush';
import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { buildSegmentSet, createCrossingCounter } from '../../routing/streets/segment-set.ts';
import type { CrossingCounter } from '../../routing/streets/segment-set.ts';
import { findFeatures } from '../osm/features.ts';
import { getWayPaths } from '../osm/osm-extract.ts';
import type { OsmExtract, OsmRelation, OsmTags } from '../osm/osm-extract.ts';
import { isOneOf } from '../osm/way-tags.ts';
import { getNameKey } from './text.ts';

export type LocalityFinder = (point: LatLon) => string | null;

/** A point known to be in `town`. */
interface TownPoint extends LatLon {
  town: string;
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
  const municipalities = osm.relations.filter(isMunicipality);
  const townPoints = findTownPoints(osm, municipalities);
  if (townPoints.length === 0) return () => null;

  const lonScale = getMetersPerDegreeLon(townPoints[0]!.lat) / METERS_PER_DEGREE_LAT;
  const townPointIndex = new Flatbush(townPoints.length);
  for (const { lat, lon } of townPoints) townPointIndex.add(lon * lonScale, lat);
  townPointIndex.finish();
  const crossingCounters = new Map(
    municipalities.map((relation) => [relation.tags.name, createBoundaryCounter(osm, relation)]),
  );

  const findTown = (point: LatLon, candidateCount: number): string | undefined =>
    townPointIndex
      .neighbors(point.lon * lonScale, point.lat, candidateCount)
      .map((index) => townPoints[index]!)
      .find((known) => (crossingCounters.get(known.town)?.(point, known) ?? 0) % 2 === 0)?.town;

  return (point) => findTown(point, 1) ?? findTown(point, MAX_CANDIDATE_COUNT) ?? null;
}

function isMunicipality({ tags, members }: OsmRelation): boolean {
  const { boundary, admin_level: adminLevel, name } = tags;
  return (
    boundary === 'administrative' &&
    adminLevel === MUNICIPALITY_ADMIN_LEVEL &&
    name !== undefined &&
    members.some((member) => member.type === 'way')
  );
}

function createBoundaryCounter(osm: OsmExtract, { members }: OsmRelation): CrossingCounter {
  const ways = members.flatMap(({ type, ref }) =>
    type === 'way' ? (osm.waysById.get(ref) ?? []) : [],
  );
  return createCrossingCounter(buildSegmentSet(ways.flatMap((way) => getWayPaths(osm, way))));
}

/** Returns the town centres, and in each grid cell one address with the commonest `addr:city`. */
function findTownPoints(osm: OsmExtract, municipalities: readonly OsmRelation[]): TownPoint[] {
  const centers = osm.taggedNodes.filter((node) => isTown(node.tags));
  const townsByKey = new Map(
    [...centers, ...municipalities].map(({ tags }) => [getNameKey(tags.name!), tags.name!]),
  );
  // `addr:city` is free text, so it counts only when it spells a mapped town.
  const resolveTown = memoize((city: string) =>
    townsByKey.size === 0 ? city : townsByKey.get(getNameKey(city)),
  );
  const addressPoints = findFeatures(osm, (tags) => tags['addr:city'] !== undefined).flatMap(
    ({ lat, lon, tags }) => {
      const town = resolveTown(tags['addr:city']!);
      return town === undefined ? [] : [{ lat, lon, town }];
    },
  );
  return [
    ...centers.map(({ lat, lon, tags }) => ({ lat, lon, town: tags.name! })),
    ...Object.values(groupBy(addressPoints, getCellKey)).map(selectCommonestTown),
  ];
}

function getCellKey({ lat, lon }: LatLon): string {
  return `${Math.floor(lat / CELL_DEGREES)},${Math.floor(lon / CELL_DEGREES)}`;
}

function selectCommonestTown(points: readonly TownPoint[]): TownPoint {
  const groups = Object.values(groupBy(points, (point) => point.town));
  const largestGroup = maxBy(groups, (group) => group.length)!;
  return largestGroup[largestGroup.length >> 1]!;
}

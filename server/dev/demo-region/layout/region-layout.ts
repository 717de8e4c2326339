import { TOWNS, type Town } from '../definition/geography.ts';
import { createRandom } from '../random.ts';
import { createAirport } from './airport.ts';
import { createCountryRoads } from './country-roads.ts';
import { createCountryside } from './countryside.ts';
import type { Feature } from './feature.ts';
import { insertJunctions, splitIntoWays } from './junctions.ts';
import { createRailway } from './railway.ts';
import { createRiver } from './river.ts';
import { createTown, type TownLayout } from './town.ts';

export interface RegionLayout {
  towns: Map<Town, TownLayout>;
  /** Features with a `highway` tag. Roads that meet share a vertex. */
  roads: Feature[];
  otherFeatures: Feature[];
}

export function createRegionLayout(seed: number): RegionLayout {
  // One generator per town, so that editing a town leaves the others unchanged.
  const towns = new Map(
    TOWNS.map((town, index) => [town, createTown(town, createRandom(seed + index))]),
  );
  const townLayouts = [...towns.values()];
  const builtFeatures = [
    ...townLayouts.flatMap(({ features }) => features),
    ...createCountryRoads(towns),
    ...createAirport(),
    ...createRailway(),
  ];
  const countryside = createCountryside(
    townLayouts.flatMap(({ blockCenters }) => blockCenters),
    createRandom(seed),
  );
  const features = [...countryside, ...createRiver(builtFeatures), ...builtFeatures].filter(
    ({ points }) => points.length > 0,
  );
  return {
    towns,
    roads: insertJunctions(features.filter(({ tags }) => tags.highway)).flatMap(splitIntoWays),
    otherFeatures: features.filter(({ tags }) => !tags.highway),
  };
}

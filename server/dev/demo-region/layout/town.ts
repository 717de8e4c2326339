import { BELRIVE, type Town } from '../definition/geography.ts';
import { BELRIVE_DISTRICTS } from '../definition/landmarks.ts';
import { SURNAMES } from '../definition/names.ts';
import type { Random } from '../random.ts';
import { createBlocks } from './blocks.ts';
import { createBuildings } from './buildings.ts';
import type { Feature, Tags } from './feature.ts';
import { createMainRoads, type JunctionGrid } from './main-roads.ts';
import { getCenter } from './polygon.ts';
import { createLandmark, createPark } from './public-spaces.ts';
import { createStreetNameGenerator } from './street-names.ts';
import { addVector, getUnitVector, type Point } from './vector.ts';

export interface TownLayout {
  junctions: JunctionGrid;
  blockCenters: Point[];
  features: Feature[];
}

const BUILDINGS_PER_BUSINESS = 90;

const BUSINESS_TYPES: [namePrefix: string, tags: Tags][] = [
  ['Boulangerie', { shop: 'bakery' }],
  ['Pharmacie', { amenity: 'pharmacy' }],
  ['Café', { amenity: 'cafe' }],
  ['Brasserie', { amenity: 'restaurant' }],
  ['Supérette', { shop: 'supermarket' }],
  ['Hôtel', { tourism: 'hotel' }],
  ['Librairie', { shop: 'books' }],
];

function createBusinesses(buildings: Feature[], random: Random): Feature[] {
  const candidates = random.shuffleItems(
    buildings.filter(({ tags }) => tags.building === 'apartments'),
  );
  const surnames = random.shuffleItems(SURNAMES);
  return candidates
    .slice(0, Math.ceil(candidates.length / BUILDINGS_PER_BUSINESS))
    .map((building, index) => {
      const [namePrefix, tags] = BUSINESS_TYPES[index % BUSINESS_TYPES.length]!;
      return {
        points: [getCenter(building.points.slice(1))],
        tags: {
          ...tags,
          name: `${namePrefix} ${surnames[index % surnames.length]!}`,
          'addr:city': building.tags['addr:city']!,
        },
      };
    });
}

function createPlaceNodes(town: Town): Feature[] {
  const districts = town === BELRIVE ? BELRIVE_DISTRICTS : [];
  return [
    {
      points: [town.center],
      tags: { place: town.place, name: town.name, population: String(town.population) },
    },
    ...districts.map(([name, angleDegrees, radius]) => ({
      points: [addVector(town.center, getUnitVector(angleDegrees), radius)],
      tags: { place: 'suburb', name },
    })),
  ];
}

export function createTown(town: Town, random: Random): TownLayout {
  const generateName = createStreetNameGenerator(random);
  const { junctions, roads, cells } = createMainRoads(town, random, generateName);
  const { blocks, streets } = createBlocks(town, cells, random, generateName);
  const buildings = createBuildings(town, blocks, roads, random);
  const publicSpaces = blocks.flatMap(({ outline, use }) => {
    if (use === 'square')
      return createPark(outline, { leisure: 'park', name: generateName('Square') }, random);
    return typeof use === 'object' ? createLandmark(outline, use, town.name, random) : [];
  });
  return {
    junctions,
    blockCenters: blocks.map(({ outline }) => getCenter(outline)),
    features: [
      ...createPlaceNodes(town),
      ...roads,
      ...streets,
      ...publicSpaces,
      ...buildings,
      ...createBusinesses(buildings, random),
    ],
  };
}

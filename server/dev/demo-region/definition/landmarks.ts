import type { Tags } from '../layout/feature.ts';
import { addVector, getUnitVector, type Point } from '../layout/vector.ts';
import { BELRIVE, TOWNS, VALMONT, type Town } from './geography.ts';

interface LandmarkType {
  /** A monument is one building, a campus several, and grounds have none. */
  layout: 'monument' | 'campus' | 'park' | 'grounds';
  /** The landmark takes the first cell around its position that is smaller than this. */
  maxArea: number;
  tags: Tags;
}

export interface Landmark extends Point, LandmarkType {
  name: string;
}

function defineMonument(tags: Tags): LandmarkType {
  return { layout: 'monument', maxArea: 12_000, tags };
}

const TYPES = {
  townHall: defineMonument({ amenity: 'townhall' }),
  church: defineMonument({ amenity: 'place_of_worship', religion: 'christian' }),
  theatre: defineMonument({ amenity: 'theatre' }),
  cinema: defineMonument({ amenity: 'cinema' }),
  library: defineMonument({ amenity: 'library' }),
  market: defineMonument({ amenity: 'marketplace' }),
  court: defineMonument({ amenity: 'courthouse' }),
  museum: defineMonument({ tourism: 'museum' }),
  sportsCentre: defineMonument({ leisure: 'sports_centre' }),
  castle: defineMonument({ historic: 'castle', tourism: 'attraction' }),
  mall: { layout: 'monument', maxArea: 70_000, tags: { shop: 'mall' } },
  school: { layout: 'campus', maxArea: 36_000, tags: { amenity: 'school' } },
  hospital: { layout: 'campus', maxArea: 120_000, tags: { amenity: 'hospital' } },
  university: { layout: 'campus', maxArea: 260_000, tags: { amenity: 'university' } },
  industry: { layout: 'campus', maxArea: 240_000, tags: { landuse: 'industrial' } },
  garden: { layout: 'park', maxArea: 110_000, tags: { leisure: 'park' } },
  park: { layout: 'park', maxArea: 520_000, tags: { leisure: 'park' } },
  stadium: { layout: 'grounds', maxArea: 80_000, tags: { leisure: 'stadium' } },
  cemetery: { layout: 'grounds', maxArea: 110_000, tags: { landuse: 'cemetery' } },
} satisfies Record<string, LandmarkType>;

type LandmarkRow = [name: string, type: keyof typeof TYPES, angleDegrees: number, radius: number];

function locateLandmarks(town: Town, rows: LandmarkRow[]): Landmark[] {
  return rows.map(([name, type, angleDegrees, radius]) => ({
    name,
    ...TYPES[type],
    ...addVector(town.center, getUnitVector(angleDegrees), radius),
  }));
}

export const LANDMARKS: Landmark[] = [
  ...locateLandmarks(BELRIVE, [
    ['Hôtel de Ville', 'townHall', 45, 70],
    ['Cathédrale Saint-Étienne', 'church', 150, 400],
    ['Grand Théâtre', 'theatre', 352, 400],
    ['Halles Centrales', 'market', 215, 230],
    ['Musée des Beaux-Arts', 'museum', 72, 440],
    ['Château de Belrive', 'castle', 198, 560],
    ['Médiathèque George Sand', 'library', 268, 580],
    ['Palais de Justice', 'court', 300, 640],
    ['Cinéma Le Rex', 'cinema', 110, 560],
    ['Jardin des Plantes', 'garden', 32, 1020],
    ['Jardin des Carmes', 'garden', 155, 1080],
    ['Jardin des Tanneurs', 'garden', 258, 1150],
    ["Muséum d'Histoire Naturelle", 'museum', 12, 1250],
    ['Lycée Camille Claudel', 'school', 228, 1250],
    ['Collège Jules Verne', 'school', 75, 2050],
    ['Église Sainte-Anne', 'church', 292, 1350],
    ['CHU de Belrive', 'hospital', 318, 1450],
    ['Université de Belrive', 'university', 92, 2450],
    ['Parc de Beaulieu', 'park', 133, 2200],
    ['Parc des Oblates', 'park', 238, 2200],
    ['Parc de la Roseraie', 'park', 14, 2250],
    ['Stade des Deux Rives', 'stadium', 330, 2450],
    ['Piscine des Dervallons', 'sportsCentre', 176, 1900],
    ['Cimetière de la Chesnaie', 'cemetery', 58, 2300],
    ['Centre Commercial Grand Sud', 'mall', 278, 2600],
    ['Technopole', 'industry', 37, 2950],
    ["Zone d'Activités des Forges", 'industry', 200, 2500],
  ]),
  ...locateLandmarks(VALMONT, [
    ['Musée de la Faïence', 'museum', 250, 300],
    ['Parc des Thermes', 'garden', 150, 800],
    ['Hôpital de Valmont', 'hospital', 340, 1050],
  ]),
  ...TOWNS.filter((town) => town !== BELRIVE).flatMap((town) =>
    locateLandmarks(town, [
      [`Mairie de ${town.name}`, 'townHall', 50, 60],
      [`Église de ${town.name}`, 'church', 185, 130],
      [`Collège de ${town.name}`, 'school', 320, 400],
    ]),
  ),
];

export const BELRIVE_DISTRICTS: [name: string, angleDegrees: number, radius: number][] = [
  ['Vieux Belrive', 135, 380],
  ['Saint-Clair', 22, 1300],
  ['Les Carmes', 148, 1200],
  ['Les Tanneries', 235, 1150],
  ['Sainte-Anne', 302, 1200],
  ['La Roseraie', 22, 2350],
  ['La Chesnaie', 64, 2200],
  ['Montplaisir', 104, 2100],
  ['Beaulieu', 146, 2400],
  ['Les Dervallons', 178, 2200],
  ['Les Oblates', 226, 2350],
  ['Bellevue', 266, 2200],
  ['Champfleury', 306, 2300],
];

import type { LatLon } from '../../routing/geo.ts';
import { findFeatures, removeNearbyDuplicates } from './features.ts';
import type { OsmExtract, OsmTags } from './osm-extract.ts';

export const POI_CATEGORIES = [
  'culture',
  'attraction',
  'park',
  'sport',
  'education',
  'health',
  'public_service',
  'worship',
  'shopping',
  'food',
  'hotel',
  'airport',
  'other',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export interface PointOfInterest extends LatLon {
  id: string;
  name: string;
  category: PoiCategory;
  /** True for a destination of the whole town, as opposed to a shop or a surgery. */
  isLandmark: boolean;
}

interface PoiFeature extends PointOfInterest {
  /** The tag value that selected the category, such as "museum". */
  type: string;
  tags: OsmTags;
}

interface CategoryRule {
  category: PoiCategory;
  key: string;
  values: RegExp;
  isLandmark?: boolean;
}

const ANY_VALUE = /^(?!no$|vacant$)/;

// The first matching rule applies.
const CATEGORY_RULES: readonly CategoryRule[] = [
  { category: 'airport', key: 'aeroway', values: /^(aerodrome|terminal)$/, isLandmark: true },
  { category: 'culture', key: 'tourism', values: /^museum$/, isLandmark: true },
  {
    category: 'culture',
    key: 'amenity',
    values: /^(theatre|cinema|library|(arts|conference|exhibition)_centre|concert_hall)$/,
    isLandmark: true,
  },
  { category: 'park', key: 'leisure', values: /^(park|nature_reserve)$/, isLandmark: true },
  { category: 'worship', key: 'amenity', values: /^place_of_worship$/ },
  {
    category: 'attraction',
    key: 'tourism',
    values: /^(attraction|zoo|aquarium|theme_park)$/,
    isLandmark: true,
  },
  {
    category: 'sport',
    key: 'leisure',
    values: /^(stadium|water_park|ice_rink)$/,
    isLandmark: true,
  },
  { category: 'education', key: 'amenity', values: /^university$/, isLandmark: true },
  { category: 'health', key: 'amenity', values: /^hospital$/, isLandmark: true },
  {
    category: 'public_service',
    key: 'amenity',
    values: /^(townhall|courthouse)$/,
    isLandmark: true,
  },
  { category: 'shopping', key: 'shop', values: /^(mall|department_store)$/, isLandmark: true },
  { category: 'shopping', key: 'amenity', values: /^marketplace$/, isLandmark: true },
  { category: 'culture', key: 'tourism', values: /^gallery$/ },
  { category: 'culture', key: 'amenity', values: /^((events|music)_venue|nightclub|planetarium)$/ },
  { category: 'park', key: 'leisure', values: /^(garden|playground)$/ },
  {
    category: 'sport',
    key: 'leisure',
    values: /^(sports_|fitness_centre|swimming_pool|golf|pitch|track)/,
  },
  {
    category: 'education',
    key: 'amenity',
    values: /^(college|kindergarten|(music_|language_)?school)$/,
  },
  { category: 'health', key: 'amenity', values: /^(clinic|doctors|dentist|pharmacy|veterinary)$/ },
  { category: 'health', key: 'healthcare', values: ANY_VALUE },
  {
    category: 'public_service',
    key: 'amenity',
    values: /^(post_office|police|community_centre|social_)/,
  },
  { category: 'public_service', key: 'office', values: /^government$/ },
  {
    category: 'food',
    key: 'amenity',
    values: /^(restaurant|cafe|bar|pub|fast_food|food_court|ice_cream)$/,
  },
  { category: 'hotel', key: 'tourism', values: /^(hotel|hostel|motel|guest_house|camp_site)$/ },
  { category: 'shopping', key: 'shop', values: ANY_VALUE },
  { category: 'attraction', key: 'tourism', values: /^(viewpoint|artwork)$/ },
  { category: 'attraction', key: 'historic', values: ANY_VALUE },
  { category: 'other', key: 'amenity', values: /^(bank|fuel|car_rental|parking|coworking_space)$/ },
  { category: 'other', key: 'landuse', values: /^cemetery$/ },
  { category: 'other', key: 'office', values: ANY_VALUE },
  { category: 'other', key: 'craft', values: ANY_VALUE },
  { category: 'other', key: 'leisure', values: ANY_VALUE },
  {
    category: 'other',
    key: 'building',
    values: /^(?!no$|train_station$|transportation$|service$|roof$)/,
  },
];

const DUPLICATE_RADIUS_METERS = 250;

function findCategoryRule(tags: OsmTags): CategoryRule | undefined {
  return CATEGORY_RULES.find(
    ({ key, values }) => tags[key] !== undefined && values.test(tags[key]),
  );
}

export function findPoiFeatures(osm: OsmExtract | null): PoiFeature[] {
  // The timetable supplies stops and stations.
  const isCandidate = (tags: OsmTags): boolean =>
    tags.name !== undefined && tags.public_transport === undefined;
  const features = findFeatures(osm, isCandidate).flatMap((feature): PoiFeature[] => {
    const { tags } = feature;
    const rule = findCategoryRule(tags);
    if (!rule) return [];
    const { category, key } = rule;
    const isNotable =
      tags.wikipedia !== undefined && ['worship', 'park', 'culture'].includes(category);
    const isLandmark = rule.isLandmark ?? isNotable;
    return [{ ...feature, name: tags.name!, type: tags[key]!, category, isLandmark }];
  });
  features.sort((left, right) => Number(right.isLandmark) - Number(left.isLandmark));
  return removeNearbyDuplicates(features, DUPLICATE_RADIUS_METERS);
}

export function extractPointsOfInterest(osm: OsmExtract | null): PointOfInterest[] {
  return findPoiFeatures(osm).map(({ id, name, category, lat, lon, isLandmark }) => ({
    id,
    name,
    category,
    lat,
    lon,
    isLandmark,
  }));
}

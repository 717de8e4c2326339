import { uniqBy } from 'es-toolkit';
import { getDistanceMeters } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { createPointIndex } from '../../routing/streets/spatial-index.ts';
import type { Station } from '../../routing/timetable/timetable.ts';
import {
  findAddressInStreet,
  findNearestAddress,
  findNearestIndex,
  findNearestStreet,
} from './addresses.ts';
import type { GeocodingData, NamedLocation } from './geocoding-data.ts';
import { findAddressQueries } from './house-numbers.ts';
import { toStationLocation } from './station-locations.ts';
import { buildTextIndex } from './text-index.ts';
import { searchText } from './text-search.ts';
import { expandAbbreviation, splitWords } from './text.ts';
import { isDistinctive } from './vocabulary.ts';
import { createWordMatcher } from './word-matching.ts';
import type { WordMatcher } from './word-matching.ts';

export interface Geocoder {
  /** Returns the best matches for a possibly unfinished query, favouring those near `focus`. */
  searchLocations: (query: string, focus: LatLon) => NamedLocation[];
  findLocationAt: (point: LatLon) => NamedLocation | null;
}

interface SearchContext {
  data: GeocodingData;
  /** Streets come first, so a street's index here is its index in `data.streets`. */
  locations: NamedLocation[];
  matchWord: WordMatcher;
  focus: LatLon;
}

interface Match {
  location: NamedLocation;
  locationIndex: number;
  score: number;
}

const MAX_RESULT_COUNT = 10;
const MAX_WORD_COUNT = 14;
const MAX_ADDRESS_STREET_COUNT = 30;
const POSTCODE_PATTERN = /^\d{5}$/;

const PENALTY_PER_DISTANCE_DOUBLING = 0.15;
const MAX_LOCAL_DOUBLINGS = 3;
const DISTANCE_SCALE_METERS = 1500;
const EXACT_ADDRESS_BONUS = 0.4;
const CLOSEST_ADDRESS_BONUS = 0.01;
// A result this far behind the best one is noise, such as a typo match beside an exact match.
const MAX_SCORE_GAP = 1.1;

const REVERSE_RADIUS_METERS = {
  address: 40,
  street: 60,
  poi: 100,
  distantStreet: 200,
  stop: 500,
  town: 2000,
};

export function createGeocoder(data: GeocodingData, stations: readonly Station[]): Geocoder {
  const stops = stations.map((station) => toStationLocation(station, data));
  const locations = [...data.streets, ...stops, ...data.towns, ...data.pointsOfInterest];
  const textIndex = buildTextIndex(locations);
  const findNearestPoi = createNearestFinder(data.pointsOfInterest, REVERSE_RADIUS_METERS.poi);
  const findNearestStop = createNearestFinder(stops, REVERSE_RADIUS_METERS.stop);
  const findNearestTown = createNearestFinder(data.towns, REVERSE_RADIUS_METERS.town);

  return {
    searchLocations(query, focus) {
      const words = splitWords(query).filter((word) => !POSTCODE_PATTERN.test(word));
      const context = { data, locations, matchWord: createWordMatcher(textIndex), focus };
      return searchWords(context, words.slice(0, MAX_WORD_COUNT));
    },
    findLocationAt: (point) =>
      findNearestAddress(data, point, REVERSE_RADIUS_METERS.address) ??
      findNearestStreet(data, point, REVERSE_RADIUS_METERS.street) ??
      findNearestPoi(point) ??
      findNearestStreet(data, point, REVERSE_RADIUS_METERS.distantStreet) ??
      findNearestStop(point) ??
      findNearestTown(point),
  };
}

function createNearestFinder(
  locations: readonly NamedLocation[],
  radiusMeters: number,
): (point: LatLon) => NamedLocation | null {
  const spatialIndex = createPointIndex(locations);
  const getLocation = (index: number): NamedLocation => locations[index]!;
  return (point) =>
    locations[findNearestIndex(spatialIndex, getLocation, point, radiusMeters)] ?? null;
}

function searchWords(context: SearchContext, words: readonly string[]): NamedLocation[] {
  const matches = selectBest(
    [...matchNames(context, words), ...matchAddresses(context, words)],
    2 * MAX_RESULT_COUNT,
  );
  if (matches.length === 0) {
    // The query may end with a town or country that the data does not record for the location.
    const leadingWords = words.slice(0, -1);
    return leadingWords.some(isNameWord) ? searchWords(context, leadingWords) : [];
  }
  const minScore = matches[0]!.score - MAX_SCORE_GAP;
  const locations = matches
    .filter(({ score }) => score >= minScore)
    .map(({ location }) => location);
  return uniqBy(locations, getDisplayKey).slice(0, MAX_RESULT_COUNT);
}

/** Two results with one key would look the same in a list. Stops differ by their lines. */
function getDisplayKey({ id, kind, name, locality, address }: NamedLocation): string {
  return kind === 'stop' ? id : [kind, name, locality, address].join('|');
}

function isNameWord(word: string): boolean {
  return /^\D{4}/.test(word) && isDistinctive(expandAbbreviation(word));
}

function matchNames(
  { locations, matchWord, focus }: SearchContext,
  words: readonly string[],
  locationCount = locations.length,
): Match[] {
  const matches: Match[] = [];
  searchText(matchWord, words, locationCount).forEach(({ score, alias }, locationIndex) => {
    const location = locations[locationIndex]!;
    matches.push({
      // Travellers know the stops of a grouped station by their own names.
      location:
        alias !== null && location.kind === 'stop' ? { ...location, name: alias } : location,
      locationIndex,
      score: score + getPriorScore(location, focus),
    });
  });
  return matches;
}

/** Beyond the metropolis, distance counts against a bus stop but hardly against a main station. */
function getPriorScore(location: NamedLocation, focus: LatLon): number {
  const doublings = Math.log2(1 + getDistanceMeters(location, focus) / DISTANCE_SCALE_METERS);
  const waivedDoublings = Math.max(0, doublings - MAX_LOCAL_DOUBLINGS) * location.importance;
  return location.importance - PENALTY_PER_DISTANCE_DOUBLING * (doublings - waivedDoublings);
}

function matchAddresses(context: SearchContext, words: readonly string[]): Match[] {
  return findAddressQueries(words).flatMap(({ houseNumberKey, streetWords }) => {
    const streets = matchNames(context, streetWords, context.data.streets.length);
    return selectBest(streets, MAX_ADDRESS_STREET_COUNT).flatMap((street) => {
      const result = findAddressInStreet(context.data, street.locationIndex, houseNumberKey);
      if (!result) return [street];
      const bonus = result.isExact ? EXACT_ADDRESS_BONUS : CLOSEST_ADDRESS_BONUS;
      const address = { ...street, location: result.address, score: street.score + bonus };
      return result.isExact ? [address] : [address, street];
    });
  });
}

/** Returns the `count` best matches in order. One letter matches thousands, too many to sort. */
function selectBest(matches: readonly Match[], count: number): Match[] {
  const best: Match[] = [];
  for (const match of matches) {
    if (best.length === count && match.score <= best[count - 1]!.score) continue;
    best.splice(best.findLastIndex((other) => other.score >= match.score) + 1, 0, match);
    if (best.length > count) best.pop();
  }
  return best;
}

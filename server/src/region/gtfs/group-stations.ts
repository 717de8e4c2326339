import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { getCentroid, getDistanceMeters, type LatLon } from '../../routing/geo.ts';
import { expandAbbreviation, splitWords } from '../geocoding/text.ts';
import type { FeedStop } from './read-stops.ts';

/** Stops that travellers see as one location. */
interface StopGroup extends LatLon {
  id: string;
  name: string;
  aliases: string[];
  stops: FeedStop[];
}

/** A parent station with its stops, or a stop that has no parent. */
interface Candidate {
  location: FeedStop;
  stops: FeedStop[];
  words: string[];
  hasTrains: boolean;
}

const MAX_DISTANCE_METERS = 250;
const SAME_POLE_METERS = 30;
const STATION_WORDS = new Set(['gare', 'station', 'bahnhof', 'hbf', 'estacion', 'stazione']);

/**
 * Each group forms around one anchor, so that similar names do not chain along a street. Train
 * stations are anchors first; then the order of `stops` decides, which is stable across builds.
 */
export function groupStations(stops: FeedStop[], trainStops: Set<FeedStop>): StopGroup[] {
  const candidates = listCandidates(stops, trainStops);
  const spatialIndex = new KDBush(candidates.length);
  for (const { location } of candidates) spatialIndex.add(location.lon, location.lat);
  spatialIndex.finish();

  const ungrouped = new Set(candidates);
  const groups: StopGroup[] = [];
  for (const anchor of ungrouped) {
    ungrouped.delete(anchor);
    const { lat, lon } = anchor.location;
    const members = around(spatialIndex, lon, lat, Infinity, MAX_DISTANCE_METERS / 1000)
      .map((index) => candidates[index]!)
      .filter((candidate) => ungrouped.has(candidate) && isSameLocation(anchor, candidate));
    for (const member of members) ungrouped.delete(member);
    groups.push(mergeCandidates(anchor, members));
  }
  return groups;
}

function listCandidates(stops: FeedStop[], trainStops: Set<FeedStop>): Candidate[] {
  const candidates = new Map<FeedStop, Candidate>();
  for (const stop of stops) {
    const location = stop.parent ?? stop;
    const candidate = candidates.get(location) ?? {
      location,
      stops: [],
      words: splitWords(location.name).map(expandAbbreviation),
      hasTrains: false,
    };
    candidate.stops.push(stop);
    candidate.hasTrains ||= trainStops.has(stop);
    candidates.set(location, candidate);
  }
  return [...candidates.values()].sort((a, b) => Number(b.hasTrains) - Number(a.hasTrains));
}

function containsName(outer: Candidate, inner: Candidate): boolean {
  return inner.words.length > 0 && inner.words.every((word) => outer.words.includes(word));
}

function isSameLocation(anchor: Candidate, other: Candidate): boolean {
  if (anchor.location.feedId === other.location.feedId) {
    return containsName(anchor, other) && containsName(other, anchor);
  }
  return (
    containsName(anchor, other) ||
    // A train station has its town's name, which the names of unrelated stops also contain.
    (containsName(other, anchor) && !anchor.hasTrains) ||
    (anchor.hasTrains &&
      (other.hasTrains || other.words.some((word) => STATION_WORDS.has(word)))) ||
    getDistanceMeters(anchor.location, other.location) <= SAME_POLE_METERS
  );
}

function mergeCandidates(anchor: Candidate, members: Candidate[]): StopGroup {
  const { id, name } = anchor.location;
  const stops = [anchor, ...members].flatMap((candidate) => candidate.stops);
  const aliases = members
    .filter((member) => !containsName(anchor, member))
    .map((member) => member.location.name);
  const center = getCentroid(anchor.hasTrains ? anchor.stops : stops);
  return { id, name, aliases: [...new Set(aliases)], stops, ...center };
}

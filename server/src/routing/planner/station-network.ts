import type { LatLon } from '../geo.ts';
import type { Direction } from '../streets/search-direction.ts';
import type { StreetProfile, WalkProfile } from '../streets/street-graph.ts';
import type { ReachedTarget, StreetRouter } from '../streets/street-router.ts';
import type { StreetTargets } from '../streets/street-targets.ts';

const MAX_FEEDER_RIDE_SECONDS = 20 * 60;
const MAX_WALK_TO_STOP_SECONDS = 4 * 60;

/** Travel times that depend only on where the stations are. Each is computed on first use. */
interface StationNetwork {
  getTargets(profile: StreetProfile): StreetTargets;
  getStationsInBikeRange(stationIndex: number, direction: Direction): ReachedTarget[];
  getStopsInWalkRange(stationIndex: number, profile: WalkProfile): ReachedTarget[];
}

export type StationNetworkProvider = (stations: LatLon[]) => StationNetwork;

/** Stations come from a live feed, so the network is replaced when their locations change. */
export function createStationNetworkProvider(
  streetRouter: StreetRouter,
  stopTargets: Record<StreetProfile, StreetTargets>,
): StationNetworkProvider {
  let current: { stations: LatLon[]; network: StationNetwork } | undefined;
  const emptyNetwork = createStationNetwork(streetRouter, stopTargets, []);
  return (stations) => {
    // A search that excludes the service has no stations, and must not discard the travel times.
    if (stations.length === 0) return emptyNetwork;
    if (!current || !hasSameLocations(current.stations, stations)) {
      current = { stations, network: createStationNetwork(streetRouter, stopTargets, stations) };
    }
    return current.network;
  };
}

function hasSameLocations(left: LatLon[], right: LatLon[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ lat, lon }, index) => lat === right[index]!.lat && lon === right[index]!.lon)
  );
}

function createStationNetwork(
  streetRouter: StreetRouter,
  stopTargets: Record<StreetProfile, StreetTargets>,
  stations: LatLon[],
): StationNetwork {
  const stationTargets: Partial<Record<StreetProfile, StreetTargets>> = {};
  const stationsInRange: Record<Direction, ReachedTarget[][]> = { forward: [], reverse: [] };
  const stopsInRange: Record<WalkProfile, ReachedTarget[][]> = { walk: [], stepFree: [] };

  function getTargets(profile: StreetProfile): StreetTargets {
    return (stationTargets[profile] ??= streetRouter.linkTargets(stations, profile));
  }

  return {
    getTargets,
    getStationsInBikeRange: (stationIndex, direction) =>
      (stationsInRange[direction][stationIndex] ??= streetRouter.searchTargets({
        point: stations[stationIndex]!,
        direction,
        targets: getTargets('bike'),
        maxDurationSeconds: MAX_FEEDER_RIDE_SECONDS,
      }).reachedTargets),
    getStopsInWalkRange: (stationIndex, profile) =>
      (stopsInRange[profile][stationIndex] ??= streetRouter.searchTargets({
        point: stations[stationIndex]!,
        direction: 'forward',
        targets: stopTargets[profile],
        maxDurationSeconds: MAX_WALK_TO_STOP_SECONDS,
      }).reachedTargets),
  };
}

import { keepPreviousData } from '@tanstack/react-query';
import { round } from 'es-toolkit';

import {
  getPersistOptions,
  useGetNearby,
  usePollingOptions,
  type BikeStation,
  type CarStation,
} from '@/shared/api';
import { getDistanceMeters, type MapPoint } from '@/shared/map';

export type LiveStation = BikeStation | CarStation;

export interface StationQuery {
  /** Nearest first; undefined until the first response. */
  stations: LiveStation[] | undefined;
  error: unknown;
  refetch: () => void;
}

const SEARCH_LIMITS = { radiusMeters: 50_000, limit: 1000 };
/** About 1 km: the request does not carry the exact position, and GPS noise does not repeat it. */
const COORDINATE_DECIMALS = 2;

/** Loads the stations around `center`. A moving `position` sorts them again without a request. */
export function useVehicleStations(
  kind: LiveStation['kind'],
  center: MapPoint,
  position: MapPoint = center,
): StationQuery {
  const { data, error, refetch } = useGetNearby(
    {
      lat: round(center.lat, COORDINATE_DECIMALS),
      lon: round(center.lon, COORDINATE_DECIMALS),
      kinds: kind,
      ...SEARCH_LIMITS,
    },
    {
      query: {
        ...getPersistOptions(kind, 2),
        ...usePollingOptions(),
        placeholderData: keepPreviousData,
      },
    },
  );
  const stations = data?.places
    .filter((place) => place.kind === 'bike_station' || place.kind === 'car_station')
    .map((station) => ({ ...station, distanceMeters: getDistanceMeters(position, station) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return { stations, error, refetch: () => void refetch() };
}

import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRegionPosition } from '@/entities/location';
import { useSearchLocations, type GeocodingResult } from '@/shared/api';

// About 10 m: GPS noise below that would otherwise change the query key.
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(4));
}

export function useLocationResults(query: string): UseQueryResult<GeocodingResult[], unknown> {
  const { position } = useRegionPosition();
  const bias = position && {
    lat: roundCoordinate(position.lat),
    lon: roundCoordinate(position.lon),
  };
  return useSearchLocations(
    { query, ...bias },
    {
      query: {
        placeholderData: keepPreviousData,
        select: (response) => response.results,
      },
    },
  );
}

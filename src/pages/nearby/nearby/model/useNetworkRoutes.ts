import { getLineStroke } from '@/entities/line';
import { getPersistOptions, useListLineShapes } from '@/shared/api';
import type { MapRoute } from '@/shared/map';
import { useTheme } from '@/shared/ui';

const STALE_TIME_MS = 60 * 60_000;
// A lane is relative to the direction of travel, so lanes 1 and -1 could coincide.
const LANES = [1, 0, 2];

/** Returns the tram and metro lines in their colours. Without a response, the map omits them. */
export function useNetworkRoutes(): MapRoute[] {
  const theme = useTheme();
  const { data } = useListLineShapes({
    query: { ...getPersistOptions('lineShapes', 1), staleTime: STALE_TIME_MS },
  });
  return (data?.lines ?? []).flatMap(({ mode, color, geometries }, lineIndex) =>
    geometries.map((geometry) => ({
      geometry,
      pattern: 'network',
      color: getLineStroke(mode, color, theme),
      lane: LANES[lineIndex % LANES.length],
    })),
  );
}

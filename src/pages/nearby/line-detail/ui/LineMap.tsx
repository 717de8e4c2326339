import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getModeIcon } from '@/entities/line';
import { isLiveAt } from '@/entities/live-data';
import { useRegionPosition } from '@/entities/location';
import { useRegion, type LineDetail, type LineDirection } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { getRouteBounds, MapView, type MapPin, type MapRoute } from '@/shared/map';
import { MAP_CONTROLS_HEIGHT } from '@/shared/ui';

interface LineMapProps {
  line: LineDetail;
  direction: LineDirection;
  color: string;
  coveredHeight: number;
}

export function LineMap({ line, direction, color, coveredHeight }: LineMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { position } = useRegionPosition();
  const { limits } = useRegion();
  const liveVehicles = useClockValue((now) =>
    direction.vehicles.filter(({ updatedAt }) => isLiveAt(updatedAt, now, limits)),
  );
  const routes = useMemo(() => createRoutes(direction, color), [direction, color]);
  const bounds = useMemo(() => getRouteBounds(routes), [routes]);
  const pins = liveVehicles.map(({ id, lat, lon }): MapPin => ({
    id,
    lat,
    lon,
    color,
    kind: 'vehicle',
    icon: getModeIcon(line.mode),
  }));

  return (
    <MapView
      camera={{ bounds }}
      padding={{ top: insets.top + MAP_CONTROLS_HEIGHT, bottom: coveredHeight }}
      routes={routes}
      pins={pins}
      userPosition={position}
    />
  );
}

function createRoutes({ geometries, stops }: LineDirection, color: string): MapRoute[] {
  const firstStop = stops.find((stop) => !stop.isBranch);
  const lastStop = stops.findLast((stop) => !stop.isBranch);
  const mainRoute: Partial<MapRoute> = {
    hasRingEnds: true,
    endNames: [firstStop?.name, lastStop?.name],
    stops: stops
      .filter((stop) => stop !== firstStop && stop !== lastStop)
      .map(({ lat, lon, name }) => ({ lat, lon, name })),
  };
  return geometries.map((geometry, index) => ({
    geometry,
    color,
    pattern: 'solid',
    ...(index === 0 && mainRoute),
  }));
}

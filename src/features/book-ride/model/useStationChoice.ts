import { useState } from 'react';

import { useRegionPosition } from '@/entities/location';
import {
  useVehicleStations,
  type LiveStation,
  type StationQuery,
} from '@/entities/vehicle-station';
import { useRegion } from '@/shared/api';
import type { MapPoint } from '@/shared/map';
import type { VehicleStation } from '@/shared/navigation';

export interface StationChoice {
  service: 'bike' | 'car';
  station: VehicleStation | undefined;
  selectStation: (station: VehicleStation) => void;
  query: StationQuery;
  position: MapPoint | null;
  isSheetOpen: boolean;
  setIsSheetOpen: (isOpen: boolean) => void;
}

function hasVehicles(station: LiveStation): boolean {
  return station.isRenting && (station.kind === 'bike_station' ? station.bikes : station.cars) > 0;
}

/** Without `initialStation`, selects the nearest station that has a vehicle, once. */
export function useStationChoice(
  service: StationChoice['service'],
  initialStation?: VehicleStation,
): StationChoice {
  const { center } = useRegion();
  const { position, status } = useRegionPosition();
  const query = useVehicleStations(`${service}_station`, initialStation ?? position ?? center);
  const [station, selectStation] = useState(initialStation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const nearestStation = query.stations?.find(hasVehicles) ?? query.stations?.[0];
  if (!station && nearestStation && status !== 'locating') selectStation(nearestStation);

  return { service, station, selectStation, query, position, isSheetOpen, setIsSheetOpen };
}

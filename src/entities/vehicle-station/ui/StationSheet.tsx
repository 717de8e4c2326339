import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDistanceMeters, type MapPoint } from '@/shared/map';
import { ErrorState, ListSkeleton, ModalSheet } from '@/shared/ui';

import type { CountKind } from '../model/useCountText';
import type { LiveStation, StationQuery } from '../model/useVehicleStations';
import { StationOption } from './StationOption';

/** A bike is taken or returned close by, but a car can be booked across town. */
const MAX_ROW_COUNTS: Record<CountKind, number> = { bikes: 8, docks: 8, cars: 60 };

interface StationSheetProps {
  isOpen: boolean;
  countKind: CountKind;
  query: StationQuery;
  /** The traveller's position, from which distances are shown. */
  position: MapPoint | null;
  selectedId: string | undefined;
  onSelect: (station: LiveStation) => void;
  onClose: () => void;
}

export function StationSheet({
  isOpen,
  countKind,
  query,
  position,
  selectedId,
  onSelect,
  onClose,
}: StationSheetProps): ReactElement {
  const { t } = useTranslation('mobility');

  function renderStation(station: LiveStation): ReactElement {
    return (
      <StationOption
        key={station.id}
        station={station}
        countKind={countKind}
        distanceMeters={position && getDistanceMeters(position, station)}
        isSelected={station.id === selectedId}
        onPress={() => {
          onSelect(station);
          onClose();
        }}
      />
    );
  }

  function renderContent(): ReactElement {
    if (query.stations)
      return <View>{query.stations.slice(0, MAX_ROW_COUNTS[countKind]).map(renderStation)}</View>;
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <ListSkeleton />
    );
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={t(`station.title.${countKind}`)}>
      {renderContent()}
    </ModalSheet>
  );
}

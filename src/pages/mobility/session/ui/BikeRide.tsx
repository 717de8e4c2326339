import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastUpdatedText } from '@/entities/live-data';
import { useRegionPosition } from '@/entities/location';
import { RideScreen, useSessionStatus, useVehicleText } from '@/entities/mobility-session';
import { StationSheet, useCountText, useVehicleStations } from '@/entities/vehicle-station';
import type { BikeStation, MobilitySession } from '@/shared/api';
import { joinDetails, joinSpoken } from '@/shared/lib';
import { getBounds, type MapPin } from '@/shared/map';
import { Badge, IconCircle, ListRow, Spinner, Text } from '@/shared/ui';

import type { ActiveRideProps } from './activeRideProps';
import { BikeMeter } from './BikeMeter';
import { ReportReturnButton } from './ReportReturnButton';

const MAX_PIN_COUNT = 60;
const FRAMED_STATION_COUNT = 3;

/** Null for a station without a dock limit. */
function getFreeDockCount({ isReturning, docks }: BikeStation): number | null {
  return isReturning ? docks : 0;
}

function BikeHeading({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const { getVehicleName } = useVehicleText();
  const { title, subtitle } = useSessionStatus(session);
  const isRiding = session.state === 'in_progress';
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle name="bike" color="mode-bike" size={44} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="heading" className="shrink">
            {isRiding ? getVehicleName(session) : title}
          </Text>
          {isRiding ? <Badge tone="success" label={t('bike.riding')} /> : <Spinner />}
        </View>
        <Text variant="caption" color="text-secondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

export function BikeRide({ session, notices }: ActiveRideProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { position } = useRegionPosition({ isWatching: true });
  const getCountText = useCountText('docks');
  const riderPoint = position ?? session.from;
  const query = useVehicleStations('bike_station', session.from, riderPoint);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);

  const stations = query.stations?.filter((station) => station.kind === 'bike_station') ?? [];
  const returnStation =
    stations.find(({ id }) => id === selectedId) ??
    stations.find((station) => getFreeDockCount(station) !== 0);
  const framedStations = compact([...stations.slice(0, FRAMED_STATION_COUNT), returnStation]);
  const lastUpdatedText = useLastUpdatedText(returnStation?.updatedAt);

  function toPin(station: BikeStation): MapPin {
    const { id, lat, lon, name } = station;
    return {
      id,
      lat,
      lon,
      kind: 'dock',
      count: getFreeDockCount(station) ?? undefined,
      label: joinSpoken([name, getCountText(station)]),
    };
  }

  return (
    <RideScreen
      map={{
        camera: { bounds: getBounds([riderPoint, ...framedStations]) },
        pins: stations.slice(0, MAX_PIN_COUNT).map(toPin),
        selectedPinId: selectedId,
        showsCyclePaths: true,
        onPinPress: setSelectedId,
        onMapPress: () => setSelectedId(null),
      }}
    >
      <BikeHeading session={session} />
      {notices}
      {session.state === 'in_progress' && <BikeMeter session={session} />}
      <View className="-my-2">
        <ListRow
          isInset={false}
          leading={<IconCircle name="lock-open-variant" color="mode-bike" />}
          title={
            returnStation
              ? joinDetails([returnStation.name, getCountText(returnStation)])
              : t('station.title.docks')
          }
          subtitle={joinDetails([t('bike.dockHint'), lastUpdatedText])}
          hasChevron
          onPress={() => setIsListOpen(true)}
        />
      </View>
      {session.actions.includes('report_return') && <ReportReturnButton sessionId={session.id} />}
      <StationSheet
        isOpen={isListOpen}
        countKind="docks"
        query={query}
        position={position}
        selectedId={returnStation?.id}
        onSelect={({ id }) => setSelectedId(id)}
        onClose={() => setIsListOpen(false)}
      />
    </RideScreen>
  );
}

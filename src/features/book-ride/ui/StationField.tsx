import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getModeColor } from '@/entities/line';
import { StationSheet } from '@/entities/vehicle-station';
import { joinDetails, useFormatters } from '@/shared/lib';
import { getDistanceMeters } from '@/shared/map';
import {
  Card,
  EmptyState,
  ErrorState,
  IconCircle,
  ListRow,
  ListSkeleton,
  TextButton,
} from '@/shared/ui';

import type { StationChoice } from '../model/useStationChoice';

/** Above this scale, a station's name would break mid-word beside the button. */
const MAX_ROW_FONT_SCALE = 1.4;

interface StationFieldProps {
  choice: StationChoice;
  onChange?: () => void;
}

export function StationField({ choice, onChange }: StationFieldProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const { formatDistance } = useFormatters();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  const { service, station, query, position } = choice;

  if (!station) {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.stations?.length !== 0) return <ListSkeleton rowCount={1} />;
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('station.emptyTitle')}
        message={t('station.emptyMessage')}
        action={{ label: t('ui:action.retry'), onPress: query.refetch }}
      />
    );
  }

  const distance =
    position &&
    t('station.distance', { distance: formatDistance(getDistanceMeters(position, station)) });
  const changeButton = (
    <TextButton
      label={t('station.change')}
      aria-label={t('station.changeSpoken')}
      onPress={() => choice.setIsSheetOpen(true)}
    />
  );
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconCircle name="map-marker" color={getModeColor(service)} />}
        title={station.name}
        subtitle={upperFirst(joinDetails([distance, service === 'car' && t('car.roundTrip')]))}
        trailing={!isStacked && changeButton}
      />
      {isStacked && changeButton}
      <StationSheet
        isOpen={choice.isSheetOpen}
        countKind={`${service}s`}
        query={query}
        position={position}
        selectedId={station.id}
        onSelect={(nextStation) => {
          choice.selectStation(nextStation);
          onChange?.();
        }}
        onClose={() => choice.setIsSheetOpen(false)}
      />
    </Card>
  );
}

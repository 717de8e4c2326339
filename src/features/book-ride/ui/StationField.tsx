import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  Text,
  TextButton,
  useIsLargeText,
} from '@/shared/ui';

import type { StationChoice } from '../model/useStationChoice';

function StationCaption({
  choice: { service, station, position },
}: {
  choice: StationChoice;
}): ReactElement | null {
  const { t } = useTranslation('mobility');
  const { formatDistance, formatSpokenDistance } = useFormatters();

  function getCaption(formatMeters: (distanceMeters: number) => string): string {
    const distance = position && station && formatMeters(getDistanceMeters(position, station));
    return upperFirst(
      joinDetails([
        distance && t('station.distance', { distance }),
        service === 'car' && t('car.roundTrip'),
      ]),
    );
  }

  const caption = getCaption(formatDistance);
  return caption ? (
    <Text variant="caption" color="text-secondary" aria-label={getCaption(formatSpokenDistance)}>
      {caption}
    </Text>
  ) : null;
}

interface StationFieldProps {
  choice: StationChoice;
  onChange?: () => void;
}

export function StationField({ choice, onChange }: StationFieldProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const isStacked = useIsLargeText();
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
        subtitle={<StationCaption choice={choice} />}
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

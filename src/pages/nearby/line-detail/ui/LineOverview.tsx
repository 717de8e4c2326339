import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisruptionNotices } from '@/entities/disruption';
import { getLineStroke, LineBadge, useLineLabel } from '@/entities/line';
import { RefreshErrorNotice, ResponseStatus } from '@/entities/live-data';
import type { LineDetail } from '@/shared/api';
import { joinDetails } from '@/shared/lib';
import { MapSheet, SegmentedControl, Text, useTheme } from '@/shared/ui';

import { findDirectionByHeadsign } from '../model/directions';
import { useSheetHeight } from '../model/useSheetHeight';
import { LineControls } from './LineControls';
import { LineMap } from './LineMap';
import { LineStops } from './LineStops';

interface LineOverviewProps {
  line: LineDetail;
  headsign: string | undefined;
  query: UseQueryResult<LineDetail, unknown>;
}

export function LineOverview({ line, headsign, query }: LineOverviewProps): ReactElement | null {
  const { t } = useTranslation('live');
  const sheetHeight = useSheetHeight();
  const color = getLineStroke(line.mode, line.color, useTheme());
  const { directions } = line;
  const [directionId, setDirectionId] = useState(
    () => findDirectionByHeadsign(directions, headsign)?.id,
  );
  const direction = directions.find(({ id }) => id === directionId) ?? directions[0];
  if (!direction) return null;

  return (
    <View className="flex-1">
      <LineMap line={line} direction={direction} color={color} coveredHeight={sheetHeight} />
      <LineControls line={line} />
      <MapSheet collapsedHeight={sheetHeight}>
        <LineHeading line={line} dataUpdatedAt={query.dataUpdatedAt} />
        {directions.length > 1 && (
          <SegmentedControl
            options={directions.map((option) => ({
              value: option.id,
              label: t('departure.to', { direction: option.headsign }),
            }))}
            value={direction.id}
            onChange={setDirectionId}
          />
        )}
        <DisruptionNotices target={{ lineId: line.id }} />
        <RefreshErrorNotice error={query.error} hasData onRetry={() => void query.refetch()} />
        <LineStops
          stops={direction.stops}
          color={color}
          dataUpdatedAt={query.dataUpdatedAt}
          mode={line.mode}
        />
      </MapSheet>
    </View>
  );
}

function LineHeading({
  line,
  dataUpdatedAt,
}: {
  line: LineDetail;
  dataUpdatedAt: number;
}): ReactElement {
  const getLineLabel = useLineLabel();
  const hasLiveData = line.directions.some(({ stops }) =>
    stops.some((stop) => stop.nextDeparture?.isRealtime),
  );
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <LineBadge mode={line.mode} name={line.shortName} color={line.color} />
        <Text role="heading" variant="title" className="shrink grow">
          {getLineLabel(line.mode, line.shortName)}
        </Text>
        {hasLiveData && <ResponseStatus dataUpdatedAt={dataUpdatedAt} />}
      </View>
      <Text variant="caption" color="text-secondary">
        {joinDetails([line.longName, line.agencyName])}
      </Text>
    </View>
  );
}

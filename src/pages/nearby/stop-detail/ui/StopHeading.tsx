import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResponseStatus } from '@/entities/live-data';
import { useRegionPosition } from '@/entities/location';
import type { StopDetail } from '@/shared/api';
import { joinDetails, useFormatters } from '@/shared/lib';
import { getDistanceMeters } from '@/shared/map';
import { Icon, Text } from '@/shared/ui';

import type { Board } from '../model/useBoard';

interface StopHeadingProps extends Pick<Board, 'response'> {
  stop: StopDetail;
}

export function StopHeading({ stop, response }: StopHeadingProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDistance } = useFormatters();
  const { position } = useRegionPosition();
  const hasLiveData = response.data?.some((departure) => departure.isRealtime);
  const details = joinDetails([
    stop.accessibility === 'unknown'
      ? t(`stop.kind.${stop.modes[0] ?? 'bus'}`)
      : t(`stop.accessibility.${stop.accessibility}`),
    position && formatDistance(getDistanceMeters(position, stop)),
  ]);

  return (
    <View className="gap-0.5">
      <Text role="heading" variant="display">
        {stop.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1">
        {stop.accessibility === 'accessible' && (
          <Icon name="wheelchair-accessibility" size={14} color="text-secondary" />
        )}
        <Text variant="caption" color="text-secondary" className="mr-1.5">
          {details}
        </Text>
        {hasLiveData && <ResponseStatus dataUpdatedAt={response.dataUpdatedAt} />}
      </View>
    </View>
  );
}

import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DepartureCountdown, useSpokenTime } from '@/entities/departure';
import { LineBadgeList, useLineLabel } from '@/entities/line';
import type { Departure, LineStop, TransitMode } from '@/shared/api';
import { joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Text, Touchable } from '@/shared/ui';

const MAX_BADGE_COUNT = 2;

interface StopRowProps {
  stop: LineStop;
  departure: Departure | undefined;
  mode: TransitMode;
  color: string;
  /** The stops of a branch can follow it. */
  isMainTerminus: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const LineStopRow = memo(function LineStopRow(props: StopRowProps): ReactElement {
  const { t } = useTranslation('live');
  const { departure, isLast, isMainTerminus } = props;
  if (departure?.isCancelled) {
    const label = t('line.notServed');
    return (
      <StopRow {...props} spokenStatus={label} status={<Badge label={label} tone="danger" />} />
    );
  }
  if (departure) return <ServedStopRow {...props} departure={departure} />;
  const isTerminus = isLast || isMainTerminus;
  const label = isTerminus ? t('line.terminus') : '';
  return <StopRow {...props} spokenStatus={label} status={isTerminus && <Badge label={label} />} />;
});

function ServedStopRow(props: StopRowProps & { departure: Departure }): ReactElement {
  const spokenTime = useSpokenTime(props.departure);
  return (
    <StopRow
      {...props}
      spokenStatus={spokenTime}
      status={<DepartureCountdown departure={props.departure} />}
    />
  );
}

function StopRow(props: StopRowProps & { status: ReactNode; spokenStatus: string }): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const getLineLabel = useLineLabel();
  const { stop, mode, departure, status, spokenStatus } = props;
  const lines = joinSpoken(stop.otherLines.map((line) => getLineLabel(line.mode, line.shortName)));
  const branchNote = stop.isBranch && t('line.branch');

  return (
    <Touchable
      aria-label={joinSpoken([
        stop.name,
        spokenStatus,
        branchNote,
        lines && t('line.changeTo', { lines }),
      ])}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id, mode })}
      className="min-h-12 flex-row items-center gap-3"
    >
      <Rail {...props} />
      <View className="flex-1 py-1.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text
            weight="semibold"
            color={departure?.isCancelled ? 'text-secondary' : 'text'}
            className={`shrink ${departure?.isCancelled ? 'line-through' : ''}`}
          >
            {stop.name}
          </Text>
          <LineBadgeList
            lines={stop.otherLines}
            maxCount={MAX_BADGE_COUNT}
            totalCount={stop.otherLineCount}
          />
        </View>
        {stop.isBranch && (
          <Text variant="caption" color="text-secondary">
            {branchNote}
          </Text>
        )}
      </View>
      {status}
    </Touchable>
  );
}

function Rail({ color, isFirst, isLast }: StopRowProps): ReactElement {
  return (
    <View className="w-[18px] items-center justify-center self-stretch">
      <View
        className="absolute w-1.5"
        style={{ backgroundColor: color, top: isFirst ? '50%' : 0, bottom: isLast ? '50%' : 0 }}
      />
      <View
        className="h-[18px] w-[18px] rounded-full border-4 bg-surface"
        style={{ borderColor: color }}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisruptionNotices } from '@/entities/disruption';
import type { StopDetail, TransitMode } from '@/shared/api';
import { SegmentedControl } from '@/shared/ui';

import { useBoard } from '../model/useBoard';
import { BoardFilterChips } from './BoardFilterChips';
import { BoardList } from './BoardList';
import { StopHeading } from './StopHeading';

interface StopBoardProps {
  stop: StopDetail;
  initialMode?: TransitMode;
}

export function StopBoard({ stop, initialMode = 'train' }: StopBoardProps): ReactElement {
  const { t } = useTranslation('live');
  const hasTrains = stop.modes.includes('train');
  // Unfiltered, the frequent buses and trams at a station would push its trains off the screen.
  const board = useBoard(stop.id, hasTrains ? { mode: initialMode } : {});

  const header = (
    <View className="gap-3 pb-3">
      <StopHeading stop={stop} response={board.response} />
      {hasTrains && (
        <SegmentedControl
          options={[
            { value: 'departures', label: t('stop.departures') },
            { value: 'arrivals', label: t('stop.arrivals') },
          ]}
          value={board.filter.isArrival ? 'arrivals' : 'departures'}
          onChange={(value) => board.setFilter({ isArrival: value === 'arrivals', mode: 'train' })}
        />
      )}
      <DisruptionNotices target={{ stopId: stop.id, lineIds: stop.lines.map(({ id }) => id) }} />
      <BoardFilterChips stop={stop} filter={board.filter} onChange={board.setFilter} />
    </View>
  );

  return (
    <BoardList board={board} header={header} stationName={stop.name} isStationBoard={hasTrains} />
  );
}

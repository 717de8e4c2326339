import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getModeIcon, useLineLabel } from '@/entities/line';
import type { StopDetail, StopLine } from '@/shared/api';
import { Chip } from '@/shared/ui';

import type { BoardFilter } from '../model/useBoard';

interface BoardFilterChipsProps {
  stop: StopDetail;
  filter: BoardFilter;
  onChange: (filter: BoardFilter) => void;
}

/** One row of chips: everything, then each mode of the stop, then the lines of the selected mode. */
export function BoardFilterChips({
  stop,
  filter,
  onChange,
}: BoardFilterChipsProps): ReactElement | null {
  const { t } = useTranslation('live');
  const getLineLabel = useLineLabel();
  const { isArrival, mode, lineId } = filter;
  const modes = isArrival || stop.modes.length === 1 ? [] : stop.modes;
  const lines = stop.lines.filter(
    (line) => (!mode || line.mode === mode) && (isArrival || line.directions.length > 0),
  );
  const widestFilter = modes.length > 0 ? {} : { isArrival, mode };
  if (modes.length + lines.length < 2) return null;

  return (
    <View className="-mx-4 -my-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-4">
          <Chip
            label={t('stop.allLines')}
            isSelected={!lineId && mode === widestFilter.mode}
            onPress={() => onChange(widestFilter)}
          />
          {modes.map((chipMode) => (
            <Chip
              key={chipMode}
              label={t(`stop.modeFilter.${chipMode}`)}
              isSelected={!lineId && mode === chipMode}
              onPress={() => onChange({ mode: chipMode })}
            />
          ))}
          {lines.map((line) => (
            <Chip
              key={line.id}
              icon={getModeIcon(line.mode)}
              label={getDistinctName(line, lines)}
              aria-label={getLineLabel(line.mode, getDistinctName(line, lines))}
              isSelected={lineId === line.id}
              onPress={() =>
                onChange({ ...filter, lineId: lineId === line.id ? undefined : line.id })
              }
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** Railway feeds often give every line the same short name. */
function getDistinctName(line: StopLine, lines: StopLine[]): string {
  const isShared = lines.some(
    ({ id, mode, shortName }) =>
      id !== line.id && mode === line.mode && shortName === line.shortName,
  );
  return isShared && line.longName ? line.longName : line.shortName;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadge, useLineLabel } from '@/entities/line';
import { useGetStop, type Favourite, type StopLine } from '@/shared/api';
import {
  ErrorState,
  Icon,
  ListCard,
  ListRow,
  ListSkeleton,
  SectionHeader,
  Text,
} from '@/shared/ui';

interface LineFilterFieldProps {
  stopId: string;
  lineFilters: Favourite['lineFilters'];
  onChange: (lineFilters: Favourite['lineFilters']) => void;
}

export function LineFilterField({
  stopId,
  lineFilters,
  onChange,
}: LineFilterFieldProps): ReactElement {
  const { t } = useTranslation('account');
  const getLineLabel = useLineLabel();
  const { data: stop, error, isLoading, isLoadingError, refetch } = useGetStop(stopId);
  const hasFilters = lineFilters.length > 0;

  function renderDirection(line: StopLine, direction: string): ReactElement {
    const otherFilters = lineFilters.filter(
      (filter) => filter.lineId !== line.id || filter.direction !== direction,
    );
    const isChecked = otherFilters.length < lineFilters.length;
    return (
      <ListRow
        key={`${line.id} ${direction}`}
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('editFavourite.direction', {
          line: getLineLabel(line.mode, line.shortName),
          direction,
        })}
        leading={
          <View className="min-w-12 items-start">
            <LineBadge mode={line.mode} name={line.shortName} color={line.color} />
          </View>
        }
        title={direction}
        trailing={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isChecked ? 'brand' : 'text-secondary'}
          />
        }
        onPress={() =>
          onChange(isChecked ? otherFilters : [...otherFilters, { lineId: line.id, direction }])
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('editFavourite.lines')}
        action={
          hasFilters
            ? { label: t('editFavourite.showAll'), onPress: () => onChange([]) }
            : undefined
        }
      />
      <Text variant="caption" color="text-secondary">
        {t(hasFilters ? 'editFavourite.someLines' : 'editFavourite.allLines')}
      </Text>
      {isLoading && <ListSkeleton />}
      {isLoadingError && <ErrorState error={error} onRetry={refetch} />}
      {stop && (
        <ListCard>
          {stop.lines.flatMap((line) =>
            line.directions.map((direction) => renderDirection(line, direction)),
          )}
        </ListCard>
      )}
    </>
  );
}

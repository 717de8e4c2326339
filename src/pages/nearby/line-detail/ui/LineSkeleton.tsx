import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/shared/ui';

import { useSheetHeight } from '../model/useSheetHeight';
import { LineControls } from './LineControls';

const ROW_COUNT = 6;

export function LineSkeleton(): ReactElement {
  const height = useSheetHeight();
  return (
    <View className="flex-1 justify-end bg-surface-muted">
      <LineControls />
      <View className="overflow-hidden rounded-t-sheet bg-surface px-5 pt-6" style={{ height }}>
        <SkeletonGroup>
          <Skeleton className="h-7 w-2/5" />
          <Skeleton className="h-3 w-3/5" />
          <Skeleton className="h-11 rounded-control" />
          {range(ROW_COUNT).map((index) => (
            <View key={index} className="h-9 flex-row items-center gap-3">
              <Skeleton className="h-[18px] w-[18px] rounded-full" />
              <Skeleton className="h-3.5 w-2/5" />
              <Skeleton className="ml-auto h-3.5 w-12" />
            </View>
          ))}
        </SkeletonGroup>
      </View>
    </View>
  );
}

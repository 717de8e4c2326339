import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/shared/ui';

const PLACEHOLDER_INDEXES = [0, 1, 2, 3];

export function ResultsSkeleton(): ReactElement {
  return (
    <View className="flex-1 overflow-hidden px-4 pt-1">
      <SkeletonGroup>
        <View className="mb-8 flex-row gap-2">
          {PLACEHOLDER_INDEXES.map((index) => (
            <Card key={index} isPadded={false} className="flex-1 items-center gap-1.5 py-3">
              <Skeleton className="h-6 w-6 rounded-full" />
              <Skeleton className="h-3.5 w-12" />
              <Skeleton className="h-2.5 w-8" />
            </Card>
          ))}
        </View>
        {PLACEHOLDER_INDEXES.map((index) => (
          <Card key={index} className="gap-3.5">
            <View className="flex-row justify-between">
              <Skeleton className="h-5 w-32" />
              <Skeleton className="h-5 w-12" />
            </View>
            <Skeleton className="h-7 rounded-lg" />
            <Skeleton className="h-7 w-40" />
          </Card>
        ))}
      </SkeletonGroup>
    </View>
  );
}

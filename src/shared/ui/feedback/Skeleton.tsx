import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ListCard } from '../layout/Card';

/** A placeholder block. `className` sets its size and, optionally, its radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const radiusClass = className.includes('rounded') ? '' : 'rounded-md';
  return <View className={`bg-border ${radiusClass} ${className}`} />;
}

/** Pulses its skeletons together and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('state.loading')}
      style={[{ gap: 12 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

// Reanimated skips layout animations when the system reduces motion.
const ENTERING_ANIMATION = FadeIn.duration(180);

/** Fades in as it mounts. `className` lays out the children, inside the animated view. */
export function FadeInView(props: Pick<ViewProps, 'children' | 'className'>): ReactElement {
  return (
    <Animated.View entering={ENTERING_ANIMATION}>
      <View {...props} />
    </Animated.View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const FEEDBACK_CLASSES = {
  fade: 'active:opacity-60',
  highlight: 'active:bg-surface-muted',
  scale: 'active:scale-[0.98] active:opacity-80',
};

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** `scale` suits a filled shape, `highlight` a full-width row, and `fade` bare text or icons. */
  feedback?: keyof typeof FEEDBACK_CLASSES;
}

/** A `Pressable` with press feedback. Its default role is `button`. */
export function Touchable({
  onPress,
  feedback = 'fade',
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  // NativeWind evaluates the `motion-safe:` variant only in a browser.
  const isMotionReduced = useReducedMotion();
  const feedbackClass =
    FEEDBACK_CLASSES[isMotionReduced && feedback === 'scale' ? 'fade' : feedback];
  return (
    <Pressable
      role="button"
      // Callers pass functions such as `refetch`, which must not receive the press event.
      onPress={() => onPress()}
      className={`${feedbackClass} ${className}`}
      {...pressableProps}
    />
  );
}

import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/ui';

import { TIME_STEP_SECONDS } from '../model/qrPayload';

const STROKE_WIDTH = 5;
const RADIUS = 20;

/** Keeps the corners of square content inside the rounded stroke. */
export const FRAME_INSET = 11;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A rounded square that starts at the top centre and runs clockwise. */
function getOutline(size: number): { path: string; length: number } {
  const side = size - STROKE_WIDTH - 2 * RADIUS;
  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  const path = [
    `M${size / 2} ${STROKE_WIDTH / 2}`,
    `h${side / 2} ${arc} ${RADIUS} ${RADIUS}`,
    `v${side} ${arc} ${-RADIUS} ${RADIUS}`,
    `h${-side} ${arc} ${-RADIUS} ${-RADIUS}`,
    `v${-side} ${arc} ${RADIUS} ${-RADIUS} z`,
  ].join(' ');
  return { path, length: 4 * side + 2 * Math.PI * RADIUS };
}

/** Fills its outline over one time step. With reduced motion it advances once a second. */
export function ProgressFrame({
  size,
  elapsedSeconds,
  children,
}: PropsWithChildren<{ size: number; elapsedSeconds: number }>): ReactElement {
  const { colors } = useTheme();
  const { path, length } = getOutline(size);
  const progress = useSharedValue(elapsedSeconds / TIME_STEP_SECONDS);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(elapsedSeconds / TIME_STEP_SECONDS);
    progress.set(
      withTiming((elapsedSeconds + 1) / TIME_STEP_SECONDS, {
        duration: 1000,
        easing: Easing.linear,
      }),
    );
  }, [elapsedSeconds, progress]);

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Path d={path} fill="white" stroke={colors.border} strokeWidth={STROKE_WIDTH} />
          <AnimatedPath
            d={path}
            fill="none"
            stroke={colors.brand}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length, length]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

import { range } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useIsScreenActive } from '@/shared/clock';

import { TICKET_COLORS } from './ticketColors';

const STRIPE_WIDTH = 28;
const PATTERN_WIDTH = 2 * STRIPE_WIDTH;
const SLANT_RATIO = 0.55;
const CYCLE_DURATION_MS = 4000;

function getStripesPath(width: number, height: number): string {
  const slant = height * SLANT_RATIO;
  return range(0, width + slant, PATTERN_WIDTH)
    .map((x) => `M${x} 0 h${STRIPE_WIDTH} l${-slant} ${height} h${-STRIPE_WIDTH} z`)
    .join(' ');
}

/** Fills its parent. The movement distinguishes the app from a screenshot. */
export function TicketStripes(): ReactElement {
  const isScreenActive = useIsScreenActive();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const offset = useSharedValue(-PATTERN_WIDTH);
  const movementStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const width = size.width + PATTERN_WIDTH;

  useEffect(() => {
    if (!isScreenActive) return undefined;
    offset.set(-PATTERN_WIDTH);
    offset.set(
      withRepeat(withTiming(0, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(offset);
  }, [isScreenActive, offset]);

  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{ backgroundColor: TICKET_COLORS.fill }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Animated.View style={[{ width }, movementStyle]}>
        <Svg width={width} height={size.height}>
          <Path
            d={getStripesPath(width, size.height)}
            fill={TICKET_COLORS.text}
            fillOpacity={0.06}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

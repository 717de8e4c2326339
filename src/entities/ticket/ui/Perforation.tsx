import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

export function Perforation({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden className="h-0.5 w-full">
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={color}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      </Svg>
    </View>
  );
}

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ActionBar, IconCircle, NavigationHeader, Screen, Text } from '@/shared/ui';

// Reanimated skips layout animations when the system reduces motion.
const ICON_ANIMATION = ZoomIn.duration(260);

interface SuccessScreenProps {
  title: string;
  message: string;
  /** The buttons for the next step. */
  actions: ReactNode;
  children?: ReactNode;
}

export function SuccessScreen({
  title,
  message,
  actions,
  children,
}: SuccessScreenProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen header={<NavigationHeader icon="close" />} footer={<ActionBar>{actions}</ActionBar>}>
      <View className="grow justify-center gap-6 pb-12">
        <View className="items-center gap-2 px-4">
          <Animated.View entering={ICON_ANIMATION}>
            <IconCircle name="check-bold" color="success" size={88} />
          </Animated.View>
          <Text role="heading" variant="display" className="mt-3 text-center">
            {title}
          </Text>
          <Text color="text-secondary" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

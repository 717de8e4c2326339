import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import {
  IconButton,
  Text,
  useBackButton,
  useBottomClearance,
  useIsLargeText,
  useTheme,
} from '../ui';

const BOTTOM_MARGIN = 4;
const ENTERING_ANIMATION = FadeInDown.duration(200);

export interface MapCardHandlers {
  onClose: () => void;
  /** Receives the height of the map that is covered, from the bottom of the screen. */
  onCoveredHeightChange: (height: number) => void;
}

interface MapCardProps extends MapCardHandlers {
  leading: ReactNode;
  title: string;
  subtitle: string;
  buttons: ReactNode;
  children: ReactNode;
}

/** The details of the selected pin, floating above the tab bar. Android's back button closes it. */
export function MapCard({
  leading,
  title,
  subtitle,
  buttons,
  onClose,
  onCoveredHeightChange,
  children,
}: MapCardProps): ReactElement {
  const { t } = useTranslation('ui');
  const { shadows } = useTheme();
  const bottom = useBottomClearance() + BOTTOM_MARGIN;
  // With large text, pinned buttons would leave no room for the content.
  const areButtonsPinned = !useIsLargeText();
  const buttonRow = <View className="flex-row flex-wrap gap-2.5 px-4 pb-4">{buttons}</View>;

  useBackButton(true, onClose);
  // A live region would repeat every countdown on Android, and say nothing on iOS.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      onAccessibilityEscape={onClose}
      onLayout={(event) => onCoveredHeightChange(bottom + event.nativeEvent.layout.height)}
      style={[styles.container, { bottom }]}
    >
      <View
        className="shrink rounded-sheet border border-border bg-surface"
        style={{ boxShadow: shadows.floating }}
      >
        <ScrollView alwaysBounceVertical={false} className="rounded-sheet">
          <View className="gap-3 p-4 pb-3">
            <View className="-mr-2 flex-row items-center gap-3">
              {leading}
              <View className="flex-1">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                <Text variant="caption" color="text-secondary">
                  {subtitle}
                </Text>
              </View>
              <IconButton
                icon="close"
                color="text-secondary"
                label={t('action.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
          {!areButtonsPinned && buttonRow}
        </ScrollView>
        {areButtonsPinned && buttonRow}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 16, right: 16, maxHeight: '55%' },
});

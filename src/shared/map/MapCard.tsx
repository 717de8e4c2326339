import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { IconButton, Text, useBackButton, useBottomClearance, useTheme } from '../ui';

const BOTTOM_MARGIN = 4;

export interface MapCardHandlers {
  onClose: () => void;
  /** Receives the height of the map that is covered, from the bottom of the screen. */
  onCoveredHeightChange: (height: number) => void;
}

interface MapCardProps extends MapCardHandlers {
  leading: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The details of the selected pin, floating above the tab bar. Android's back button closes it. */
export function MapCard({
  leading,
  title,
  subtitle,
  onClose,
  onCoveredHeightChange,
  children,
}: MapCardProps): ReactElement {
  const { t } = useTranslation('ui');
  const { shadows } = useTheme();
  const bottom = useBottomClearance() + BOTTOM_MARGIN;

  useBackButton(true, onClose);
  // A live region would repeat every countdown on Android, and say nothing on iOS.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      onAccessibilityEscape={onClose}
      onLayout={(event) => onCoveredHeightChange(bottom + event.nativeEvent.layout.height)}
      className="absolute inset-x-4 max-h-[55%] rounded-sheet bg-surface"
      style={{ bottom, boxShadow: shadows.floating }}
    >
      <ScrollView alwaysBounceVertical={false}>
        <View className="gap-3 p-4">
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
      </ScrollView>
    </View>
  );
}

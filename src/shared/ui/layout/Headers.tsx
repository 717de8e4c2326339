import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton, type Action } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { MAX_PINNED_FONT_SCALE, useIsLargeText } from './useIsLargeText';

interface LargeHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function LargeHeader({ title, trailing }: LargeHeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-1">
      <Text role="heading" variant="display" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface NavigationHeaderProps {
  title?: string;
  /** A caption above the title. */
  overline?: string;
  icon?: 'back' | 'close';
  onBack?: () => void;
  trailing?: ReactNode;
  customColor?: string;
  /** Content in the position of the title, such as a search field. */
  children?: ReactNode;
}

export function NavigationHeader({
  title,
  overline,
  icon = 'back',
  onBack,
  trailing,
  customColor,
  children,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`min-h-14 flex-row items-center gap-0.5 py-1 pl-1 ${trailing ? 'pr-1.5' : 'pr-4'}`}
    >
      <IconButton
        icon={icon === 'back' ? 'chevron-left' : 'close'}
        label={t(`action.${icon}`)}
        customColor={customColor}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {overline ? (
          <Text
            variant="caption"
            color="text-secondary"
            numberOfLines={isLargeText ? 2 : 1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text role="heading" variant="heading" customColor={customColor} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  action?: Action;
  /** A total for the section, such as an amount. */
  value?: string;
}

export function SectionHeader({ title, action, value }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-2.5 min-h-11 flex-row items-center gap-3">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {value ? (
        <Text weight="semibold" isTabular>
          {value}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </View>
  );
}

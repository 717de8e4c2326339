import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useIsLargeText } from './useIsLargeText';

export interface RowContentProps {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  isDisabled?: boolean;
  /** False removes the horizontal padding, for a row inside a padded parent. */
  isInset?: boolean;
  'aria-label'?: string;
}

interface ListRowProps extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  isInset = true,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isValueStacked = useIsLargeText();
  const className = `min-h-[52px] flex-row items-center gap-3 py-2.5 ${isInset ? 'px-4' : ''} ${isDisabled ? 'opacity-50' : ''}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text weight="semibold" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="caption" color="text-secondary">
                {subtitle}
              </Text>
            )
          : subtitle}
        {value && isValueStacked ? (
          <Text variant="caption" color="text-secondary">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isValueStacked ? (
        <Text variant="caption" color="text-secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="text-secondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityProps['aria-label'] !== undefined}
        className={className}
        {...accessibilityProps}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      feedback={isInset ? 'highlight' : 'fade'}
      disabled={isDisabled}
      onPress={onPress}
      className={className}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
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

function Caption({ children }: PropsWithChildren): ReactNode {
  if (typeof children !== 'string') return children;
  return children === '' ? null : (
    <Text variant="caption" color="text-secondary">
      {children}
    </Text>
  );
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
  const className = `min-h-[52px] flex-row items-center gap-3 py-2.5 ${isInset ? 'px-4' : ''}`;
  const enabledColor = isDestructive ? 'danger' : 'text';
  // Texts keep their contrast, because the subtitle of a disabled row gives the reason.
  const content = (
    <>
      {leading && isDisabled ? <View className="opacity-40">{leading}</View> : leading}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text weight="semibold" color={isDisabled ? 'text-secondary' : enabledColor}>
            {title}
          </Text>
        ) : (
          title
        )}
        <Caption>{subtitle}</Caption>
        {isValueStacked && <Caption>{value}</Caption>}
      </View>
      {value && !isValueStacked ? (
        <Text variant="caption" color="text-secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" color={isDisabled ? 'border-strong' : 'text-secondary'} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View
        // An accessible view hides its children, and `trailing` may be a control.
        accessible={accessibilityProps['aria-label'] !== undefined || !trailing}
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

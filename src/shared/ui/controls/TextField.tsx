import tokens from '@vialo/design-tokens/tokens.json';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useLiveRegion } from '../feedback/useLiveRegion';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';

export function FieldError({ message }: { message: string }): ReactElement {
  const liveRegionProps = useLiveRegion(message);
  return (
    <View
      accessible
      role="alert"
      {...liveRegionProps}
      className="shrink flex-row items-start gap-1.5"
    >
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <Text variant="caption" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-2 border-danger';
  // The padding offsets the thinner border, so the text does not move on focus.
  return isFocused ? 'border-2 border-brand' : 'border border-border-strong p-px';
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" weight="semibold" color="text-secondary">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center rounded-control bg-surface ${getBorderClass(Boolean(error), isFocused)}`}
      >
        {icon && (
          <View className="pl-3">
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          keyboardAppearance={scheme}
          placeholderTextColor={colors['text-secondary']}
          cursorColor={colors.brand}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3 py-2.5 ${inputProps.multiline ? 'min-h-28' : 'min-h-12'}`}
          style={{
            color: colors.text,
            fontFamily: tokens.fonts.regular,
            fontSize: 16,
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="text-secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

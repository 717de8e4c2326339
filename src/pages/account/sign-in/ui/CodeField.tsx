import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/shared/ui';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChangeCode: (code: string) => void;
}

/** One invisible input lies over the boxes, so paste, autofill and screen readers see one field. */
export function CodeField({ code, hasError, onChangeCode }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('account');
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (isFocused && index === code.length)
      return `border-2 ${hasError ? 'border-danger' : 'border-brand'}`;
    return `border ${hasError ? 'border-danger' : 'border-border-strong'}`;
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[62px] flex-1 items-center justify-center rounded-control bg-surface ${getBorderClass(index)}`}
          >
            <Text variant="display" isTabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

// iOS delivers no touches to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ input: { opacity: 0.02, color: 'transparent' } });

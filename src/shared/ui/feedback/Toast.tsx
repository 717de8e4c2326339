import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { triggerHaptic } from '@/shared/lib';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { THEMES } from '../theme/theme';
import { TONES } from '../theme/tones';
import { TONE_ICONS } from './Notice';

interface ToastContent {
  tone: 'success' | 'danger' | 'neutral';
  message: string;
}

// Dark in both colour schemes, so that it stands out from cards and maps.
const { colors } = THEMES.dark;

function ToastCard({ tone, message }: ToastContent): ReactElement {
  return (
    <Touchable
      role="none"
      onPress={Toast.hide}
      className="mx-4 flex-row items-center gap-2.5 self-stretch rounded-card px-4 py-3.5"
      style={{ backgroundColor: colors.border }}
    >
      <Icon name={TONE_ICONS[tone]} size={22} customColor={colors[TONES[tone].color]} />
      <Text weight="semibold" customColor={colors.text} className="flex-1">
        {message}
      </Text>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 = '' }) => <ToastCard tone="success" message={text1} />,
  danger: ({ text1 = '' }) => <ToastCard tone="danger" message={text1} />,
  neutral: ({ text1 = '' }) => <ToastCard tone="neutral" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}

export function showToast({ tone, message }: ToastContent): void {
  if (tone !== 'neutral') triggerHaptic(tone === 'danger' ? 'error' : 'success');
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: tone, text1: message });
}

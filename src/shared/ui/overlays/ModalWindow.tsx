import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ThemeVariables } from '../theme/ThemeProvider';

const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.5)';

interface ModalWindowProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A native modal contains the screen reader's focus and receives Android's back button. */
export function ModalWindow({ isOpen, onClose, children }: ModalWindowProps): ReactElement {
  const { t } = useTranslation('ui');
  // A native modal would also cover a screen that opens above its own, such as sign-in after a 401.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: BACKDROP_COLOR }}>
        <ThemeVariables>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <View className="flex-1 justify-center" onAccessibilityEscape={onClose}>
              <Pressable
                role="button"
                aria-label={t('action.dismiss')}
                onPress={onClose}
                className="absolute inset-0"
              />
              {/* The modal covers the tab bar, so its content needs no clearance for it. */}
              <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
            </View>
          </KeyboardAvoidingView>
        </ThemeVariables>
      </GestureHandlerRootView>
    </Modal>
  );
}

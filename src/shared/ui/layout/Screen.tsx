import { type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from './useBottomClearance';
import { useRefreshControl } from './useRefreshControl';

/** Leaves room above the keyboard for a field's error and a button below the field. */
const FOCUSED_FIELD_MARGIN = 120;

interface ScreenSlots {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function ScrollContent({ footer, children }: ScreenSlots): ReactElement {
  const bottomClearance = useBottomClearance();
  return (
    <View
      className="grow gap-3 px-4 pt-1"
      style={{ paddingBottom: 16 + (footer ? 0 : bottomClearance) }}
    >
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenSlots {
  /** False renders `children` unpadded, for a screen that has its own list. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  header,
  footer,
  children,
  isScrollable = true,
  onRefresh,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={{ flexGrow: 1 }}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <ScrollContent footer={footer}>{children}</ScrollContent>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer}
    </View>
  );
}

/** A screen that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({ header, footer, children }: ScreenSlots): ReactElement {
  const bottomClearance = useBottomClearance();
  const stickyFooter = footer && (
    <KeyboardStickyView offset={{ opened: Math.max(bottomClearance - 8, 0) }}>
      {footer}
    </KeyboardStickyView>
  );
  return (
    <Screen header={header} footer={stickyFooter} isScrollable={false}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
      >
        <ScrollContent footer={footer}>{children}</ScrollContent>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextButton, type Action } from '../controls/Button';
import { ActionBar } from '../layout/ActionBar';
import { Text } from '../primitives/Text';
import { ModalWindow } from './ModalWindow';
import { SHEET_PROPS } from './sheetProps';

/** Exceeds the 10 pt after which a wheel of the iOS date picker claims the drag. */
const DRAG_THRESHOLD = 16;

interface ModalSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  action?: Action;
  /** Buttons, which the sheet pins below its content in an `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet as tall as its content. The content is mounted only while the sheet is open. */
export function ModalSheet({
  isOpen,
  onClose,
  title,
  action,
  footer,
  children,
}: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow isOpen={isOpen} onClose={onClose}>
      <View style={styles.sheetArea}>
        <BottomSheet
          {...SHEET_PROPS}
          enablePanDownToClose
          activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
          topInset={insets.top + 8}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              className="gap-3 px-5"
              style={{ paddingBottom: 16 + (footer ? 0 : insets.bottom) }}
            >
              <View className="-mb-1 min-h-11 flex-row items-center gap-3">
                <Text role="heading" variant="title" className="flex-1">
                  {title}
                </Text>
                {action && <TextButton {...action} />}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer && <ActionBar>{footer}</ActionBar>}
    </ModalWindow>
  );
}

const styles = StyleSheet.create({ sheetArea: { flex: 1, pointerEvents: 'box-none' } });

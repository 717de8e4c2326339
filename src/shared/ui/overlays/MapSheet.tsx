import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../layout/ActionBar';
import { useBottomClearance } from '../layout/useBottomClearance';
import { useTheme } from '../theme/theme';
import { SHEET_PROPS, SheetHandle } from './sheetProps';
import { useBackButton } from './useBackButton';

/** The height of `MapControls` below the top safe area inset. */
export const MAP_CONTROLS_HEIGHT = 60;

/** From the top edge of a `MapSheet` to its first child. */
export const SHEET_CONTENT_OFFSET = 24;

/** A row of floating buttons at the top of a full-bleed map. */
export function MapControls({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 flex-row items-center justify-between gap-2 px-4 py-2"
      style={[styles.controls, { top: insets.top }]}
    >
      {children}
    </View>
  );
}

const IsExpandedContext = createContext(false);

/** The content scrolls only in the expanded sheet, and a screen reader cannot drag it there. */
function HandleButton(): ReactElement {
  const { t } = useTranslation('ui');
  const { collapse, expand } = useBottomSheet();
  const isExpanded = useContext(IsExpandedContext);
  return (
    <Pressable
      role="button"
      aria-label={t(isExpanded ? 'action.collapseSheet' : 'action.expandSheet')}
      hitSlop={12}
      onPress={() => (isExpanded ? collapse() : expand())}
    >
      <SheetHandle />
    </Pressable>
  );
}

interface MapSheetProps {
  /** The height of the map that the collapsed sheet covers, including `footer`. */
  collapsedHeight: number;
  /** From the top of the screen to the expanded sheet. Defaults to below `MapControls`. */
  expandedTop?: number;
  /** Buttons, which the sheet pins to the bottom of the screen in an `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A permanent sheet over a map. */
export function MapSheet({
  collapsedHeight,
  expandedTop,
  footer,
  children,
}: MapSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { shadows } = useTheme();
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);
  useBackButton(isExpanded, () => sheetRef.current?.collapse());

  return (
    <IsExpandedContext value={isExpanded}>
      <BottomSheet
        {...SHEET_PROPS}
        handleComponent={HandleButton}
        ref={sheetRef}
        onChange={(index) => setIsExpanded(index > 0)}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={[collapsedHeight, '100%']}
        topInset={expandedTop ?? insets.top + MAP_CONTROLS_HEIGHT}
      >
        <BottomSheetScrollView>
          <View
            className="gap-3 px-5 pt-1"
            style={{ paddingBottom: 16 + (footer ? footerHeight : bottomClearance) }}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {footer && (
        <View
          className="absolute inset-x-0 bottom-0"
          style={{ boxShadow: shadows.floating }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ActionBar>{footer}</ActionBar>
        </View>
      )}
    </IsExpandedContext>
  );
}

const styles = StyleSheet.create({ controls: { pointerEvents: 'box-none' } });

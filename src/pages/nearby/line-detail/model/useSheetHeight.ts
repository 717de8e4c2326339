import { useWindowDimensions } from 'react-native';

const SHEET_HEIGHT_RATIO = 0.54;

export function useSheetHeight(): number {
  return Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);
}

const MIN_VISIBLE_MAP_HEIGHT = 150;
/** Enough for the handle and a heading. */
const MIN_SHEET_HEIGHT = 96;

/** Limits the collapsed sheet, which shares `availableHeight` with the visible part of the map. */
export function getSheetHeight(preferredHeight: number, availableHeight: number): number {
  const maxHeight = Math.max(availableHeight - MIN_VISIBLE_MAP_HEIGHT, MIN_SHEET_HEIGHT);
  return Math.round(Math.min(preferredHeight, maxHeight));
}

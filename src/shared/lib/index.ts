export { addAlpha, getContrastRatio, getReadableTextColor } from './color';
export { FormattersProvider, useFormatters } from './format/FormattersProvider';
export { useStartOfToday } from './format/useStartOfToday';
export { triggerHaptic } from './haptics';
export { foldText, joinDetails, joinSpoken } from './text';
export {
  ceilToMinute,
  formatTimer,
  getDelayMinutes,
  getEpochMs,
  getMinutesUntil,
  MAX_COUNTDOWN_MINUTES,
  type Instant,
} from './time';

export { addAlpha, getContrastRatio, getReadableTextColor } from './color';
export { FormattersProvider, useFormatters } from './format/FormattersProvider';
export { triggerHaptic } from './haptics';
export { joinDetails, joinSpoken } from './text';
export { ceilToMinute, formatTimer, getDelayMinutes, getEpochMs, getMinutesUntil } from './time';

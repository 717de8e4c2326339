export { getNow, recordServerTime, useClockStore } from './serverClock';
export { useDataAgeMs } from './useDataAgeMs';
export { useIsScreenActive } from './useIsScreenActive';
export { useNow } from './useNow';

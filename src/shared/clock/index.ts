export { getNow, recordServerTime, useClockStore } from './serverClock';
export { useIsScreenActive } from './useIsScreenActive';
export { useNow } from './useNow';

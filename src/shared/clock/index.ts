export { getNow, recordServerTime, useClockStore } from './serverClock';
export { useClockValue } from './useClockValue';
export { useDataAgeValue } from './useDataAgeValue';
export { useIsScreenActive } from './useIsScreenActive';
export { useNow } from './useNow';

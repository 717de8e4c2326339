export { getDistanceMeters, METERS_PER_DEGREE } from './distance';
export { getBounds, getRouteBounds, isInsideBounds } from './mapBounds';
export { MapCard, type MapCardHandlers } from './MapCard';
export type * from './mapTypes';
export { MapView } from './MapView';
export { useFollowingCamera } from './useFollowingCamera';

export { getBounds, getRouteBounds } from './mapBounds';
export type * from './mapTypes';
export { MapView } from './MapView';

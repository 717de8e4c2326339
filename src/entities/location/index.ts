export { completeLocationPick, releaseLocationPick, usePickLocation } from './model/locationPicker';
export {
  addRecentLocation,
  clearRecentLocations,
  useRecentLocationsStore,
  type RecentLocation,
} from './model/recentLocationsStore';
export { POI_ICONS } from './model/poiIcons';
export { useRegionPosition } from './model/useRegionPosition';
export { useWalkText } from './model/useWalkText';
export { PositionNotice } from './ui/PositionNotice';

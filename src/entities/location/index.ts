export { completeLocationPick, usePickLocation } from './model/locationPicker';
export {
  addRecentLocation,
  clearRecentLocations,
  useRecentLocationsStore,
  type RecentLocation,
} from './model/recentLocationsStore';
export { useRegionPosition } from './model/useRegionPosition';
export { PositionNotice } from './ui/PositionNotice';

export { getEndpointLabel, getOriginCaption, isSameEndpoint } from './model/endpoints';
export {
  addRecentSearch,
  clearRecentSearches,
  useRecentSearchesStore,
  type RecentSearch,
} from './model/recentSearchesStore';
export { dropPastTime } from './model/travelTime';
export { TimeChip } from './ui/TimeChip';
export { useEndpointForm } from './model/useEndpointForm';
export { EndpointFields } from './ui/EndpointFields';

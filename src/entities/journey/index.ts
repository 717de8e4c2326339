export { createJourneyLink, JOURNEY_LINK_PATH, parseJourneyLink } from './model/journeyLink';
export { getDepartureDelayMinutes, getLegFill, getLegMinutes, isRide } from './model/legs';
export { expireLiveData } from './model/liveData';
export { useJourneyLayers } from './model/useJourneyLayers';
export { useJourneyText } from './model/useJourneyText';
export { JourneyTimeline } from './ui/JourneyTimeline';
export { LegBar } from './ui/LegBar';
export { StaleDataNotice, StaleResponseNotice } from './ui/StaleDataNotice';

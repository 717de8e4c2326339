export {
  BOOKING_ROUTE_NAMES,
  useLegBookingAction,
  useStationBookingAction,
} from './model/bookingActions';
export { getRideMap } from './model/rideMap';
export { cacheSession } from './model/sessionCache';
export {
  useActiveSessions,
  useCachedSessions,
  useSession,
  type SessionQuery,
} from './model/sessionQueries';
export { getPickupEtaMin, hasDriver, isSessionActive } from './model/sessionState';
export { usePriceText } from './model/usePriceText';
export { useRideTimeText } from './model/useRideTimeText';
export { useSessionStatus } from './model/useSessionStatus';
export { useVehicleText } from './model/useVehicleText';
export { ActiveSessionBar } from './ui/ActiveSessionBar';
export { ActiveSessionCards } from './ui/ActiveSessionCards';
export { RideScreen } from './ui/RideScreen';
export { RideStops } from './ui/RideStops';
export { ServiceShortcuts } from './ui/ServiceShortcuts';

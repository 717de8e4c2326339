export { useSpokenTime } from './model/useSpokenDeparture';
export { useUpcomingDepartures } from './model/useUpcomingDepartures';
export { DepartureCountdown } from './ui/DepartureCountdown';
export { DepartureRow } from './ui/DepartureRow';
export { StationRow } from './ui/StationRow';

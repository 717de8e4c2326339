export { TripGuidancePage } from './ui/TripGuidancePage';

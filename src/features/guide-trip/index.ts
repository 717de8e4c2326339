export {
  endTrip,
  getTripProgress,
  startTrip,
  useActiveTrip,
  type ActiveTrip,
} from './model/activeTripStore';
export { getExpectedArrivalMs } from './model/instruction';
export { getLegPath } from './model/legPath';
export { getEffectiveLagMs } from './model/progress';
export { hasStartedLeg } from './model/routePoint';
export { findTripProblem } from './model/tripProblem';
export { getTripStage, type TripStage } from './model/tripStage';
export { useInstructionText } from './model/useInstructionText';
export { useTripColors } from './model/useTripColors';
export { ActiveTripBar } from './ui/ActiveTripBar';
export { InstructionContent } from './ui/InstructionContent';
export { StartTripButton } from './ui/StartTripButton';
export { TripTracker } from './ui/TripTracker';

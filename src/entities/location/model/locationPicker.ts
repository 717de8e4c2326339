import type { JourneyLocation } from '@/shared/api';
import { useAppNavigation, type ScreenRoutes } from '@/shared/navigation';

type PickHandler = (location: JourneyLocation, isCurrentPosition: boolean) => void;

type PickRequest = Omit<ScreenRoutes['LocationSearch'], 'pickId'> & { onPick: PickHandler };

// Navigation parameters must be serializable, so the callbacks are held here. There can be
// several, since a search can open a stop, which can open another search.
const handlersByPickId = new Map<number, PickHandler>();
let lastPickId = 0;

/** Returns a function that opens the location search and calls `onPick` with the selection. */
export function usePickLocation(): (request: PickRequest) => void {
  const navigation = useAppNavigation();
  return ({ onPick, ...params }) =>
    navigation.navigate('LocationSearch', { ...params, pickId: registerHandler(onPick) });
}

function registerHandler(handler: PickHandler): number {
  lastPickId += 1;
  handlersByPickId.set(lastPickId, handler);
  return lastPickId;
}

export function releaseLocationPick(pickId: number): void {
  handlersByPickId.delete(pickId);
}

export function completeLocationPick(
  pickId: number,
  { lat, lon, label }: JourneyLocation,
  isCurrentPosition = false,
): void {
  const handler = handlersByPickId.get(pickId);
  releaseLocationPick(pickId);
  handler?.({ lat, lon, label }, isCurrentPosition);
}

import type { JourneyLocation } from '@/shared/api';
import { useAppNavigation, type ScreenRoutes } from '@/shared/navigation';

type PickHandler = (location: JourneyLocation, isCurrentPosition: boolean) => void;

type PickRequest = ScreenRoutes['LocationSearch'] & { onPick: PickHandler };

// Navigation parameters must be serializable, so the open picker's callback is held here.
let pendingHandler: PickHandler | null = null;

/** Returns a function that opens the location search and calls `onPick` with the selection. */
export function usePickLocation(): (request: PickRequest) => void {
  const navigation = useAppNavigation();
  return ({ onPick, ...params }) => {
    pendingHandler = onPick;
    navigation.navigate('LocationSearch', params);
  };
}

export function completeLocationPick(
  { lat, lon, label }: JourneyLocation,
  isCurrentPosition = false,
): void {
  const handler = pendingHandler;
  pendingHandler = null;
  handler?.({ lat, lon, label }, isCurrentPosition);
}

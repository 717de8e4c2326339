import { queryClient } from '@/app/entrypoint/queryClient';
import { getGetRegionQueryKey, type Region } from '@/shared/api';
import type { LocationService, Position } from '@/shared/device';

import { answerPermissionPrompt, useFakeDeviceStore } from './fakeDeviceStore';

// About 500 m, so that a map centred on the user differs from one centred on the city.
const CENTER_OFFSET_DEGREES = 0.004;

function getFakePosition(): Position {
  const { position } = useFakeDeviceStore.getState();
  if (position) return position;
  const region = queryClient.getQueryData<Region>(getGetRegionQueryKey());
  if (!region) throw new Error('The default fake position requires a loaded region');
  return {
    lat: region.center.lat + CENTER_OFFSET_DEGREES,
    lon: region.center.lon - CENTER_OFFSET_DEGREES,
    accuracyMeters: 15,
  };
}

export const fakeLocation: LocationService = {
  getPermissionState: async () => useFakeDeviceStore.getState().locationPermission,
  requestPermission: async () => answerPermissionPrompt('locationPermission'),
  getPosition: async () => getFakePosition(),
  watchPosition: (onPosition) =>
    useFakeDeviceStore.subscribe((state, previousState) => {
      if (state.position !== previousState.position) onPosition(getFakePosition());
    }),
};

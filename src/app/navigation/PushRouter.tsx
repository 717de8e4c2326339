import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceServices } from '@/shared/device';
import { useAppNavigation } from '@/shared/navigation';

import { areas } from '../areas';

/** A push announces changed server data; a tap also opens the screen of the area that it names. */
export function PushRouter(): null {
  const { push } = useDeviceServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      push.onMessage(({ data, isOpened }) => {
        void queryClient.invalidateQueries();
        if (isOpened) areas.forEach((area) => area.openPush?.(data, navigation));
      }),
    [navigation, push, queryClient],
  );
  return null;
}

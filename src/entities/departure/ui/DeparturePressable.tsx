import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Departure } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';

import { useSpokenDeparture } from '../model/useSpokenDeparture';

interface DeparturePressableProps {
  departure: Departure;
  isArrival?: boolean;
  children: ReactNode;
}

/** A row that has one spoken label and opens its line. */
export function DeparturePressable({
  departure,
  isArrival,
  children,
}: DeparturePressableProps): ReactElement {
  const navigation = useAppNavigation();
  const spokenLabel = useSpokenDeparture(departure, isArrival);
  const { lineId, direction } = departure;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => navigation.navigate('LineDetail', { lineId, headsign: direction })}
      className="min-h-11 flex-row items-center gap-2.5 py-1 active:opacity-60"
    >
      {children}
    </Pressable>
  );
}

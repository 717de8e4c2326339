import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Departure } from '@/shared/api';
import { joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Touchable } from '@/shared/ui';

import { useSpokenDeparture } from '../model/useSpokenDeparture';

interface DeparturePressableProps {
  departure: Departure;
  isArrival?: boolean;
  showsStopName?: boolean;
  children: ReactNode;
}

/** A row that has one spoken label and opens its line. */
export function DeparturePressable({
  departure,
  isArrival,
  showsStopName,
  children,
}: DeparturePressableProps): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const spokenLabel = useSpokenDeparture(departure, isArrival);
  const { lineId, direction, stopName } = departure;
  return (
    <Touchable
      aria-label={joinSpoken([spokenLabel, showsStopName && t('departure.atStop', { stopName })])}
      onPress={() => navigation.navigate('LineDetail', { lineId, headsign: direction })}
      className="min-h-11 flex-row items-center gap-2.5 py-1"
    >
      {children}
    </Touchable>
  );
}

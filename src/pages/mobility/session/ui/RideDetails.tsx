import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModeCircle } from '@/entities/line';
import { RideStops, useVehicleText } from '@/entities/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, ListCard, ListRow } from '@/shared/ui';

/** Counts started minutes, as the statement line does. */
function getDurationMin({ startAt, endAt }: MobilitySession): number {
  return Math.max(1, differenceInMinutes(endAt ?? startAt, startAt, { roundingMethod: 'ceil' }));
}

function useRideSubtitle(session: MobilitySession): { written: string; spoken: string } {
  const { t } = useTranslation('mobility');
  const { formatDistance, formatDuration, formatSpokenDistance, formatSpokenDuration } =
    useFormatters();
  const { service, state, from, to, distanceMeters } = session;

  if (state !== 'completed') {
    const hasDestination = to?.label && service !== 'car';
    const location = hasDestination ? t('session.destination', { address: to.label }) : from.label;
    return { written: location, spoken: location };
  }
  const durationMin = getDurationMin(session);
  return {
    written: joinDetails([
      formatDuration(durationMin),
      distanceMeters ? formatDistance(distanceMeters) : null,
    ]),
    spoken: joinSpoken([
      formatSpokenDuration(durationMin),
      distanceMeters ? formatSpokenDistance(distanceMeters) : null,
    ]),
  };
}

/** The vehicle, the stops and the receipt of a session that has ended. */
export function RideDetails({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { service, state, from, startAt, lineId } = session;
  const name = useVehicleText().getVehicleName(session);
  const day = useFormatters().formatDay(startAt, useStartOfToday());
  const details = useRideSubtitle(session);

  return (
    <ListCard>
      <ListRow
        leading={<ModeCircle mode={service} />}
        title={name}
        subtitle={joinDetails([day, details.written])}
        aria-label={joinSpoken([name, day, details.spoken])}
      />
      {state === 'completed' && (
        <View className="px-4 py-2.5">
          <RideStops isCompleted ride={service === 'car' ? { ...session, to: from } : session} />
        </View>
      )}
      {lineId !== null && (
        <ListRow
          leading={<Icon name="receipt-text-outline" size={22} />}
          title={t('summary.receipt')}
          hasChevron
          onPress={() => navigation.navigate('Receipt', { lineId })}
        />
      )}
    </ListCard>
  );
}

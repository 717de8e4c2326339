import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModeCircle } from '@/entities/line';
import { BOOKING_ROUTE_NAMES, RideStops, useVehicleText } from '@/entities/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { joinDetails, useFormatters, useStartOfToday } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { ActionBar, Button, Icon, ListCard, ListRow, NavigationHeader, Screen } from '@/shared/ui';

import { SessionOutcome } from './SessionOutcome';

function RideDetails({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatDay, formatDistance, formatDuration } = useFormatters();
  const { getVehicleName } = useVehicleText();
  const { service, state, from, to, startAt, endAt, distanceMeters } = session;
  const day = formatDay(startAt, useStartOfToday());
  const isCompleted = state === 'completed';
  const durationMin = Math.max(
    1,
    differenceInMinutes(endAt ?? startAt, startAt, { roundingMethod: 'ceil' }),
  );
  const details = isCompleted
    ? [formatDuration(durationMin), distanceMeters ? formatDistance(distanceMeters) : null]
    : [to && service !== 'car' ? t('session.destination', { address: to.label }) : from.label];

  return (
    <ListCard>
      <ListRow
        leading={<ModeCircle mode={service} />}
        title={getVehicleName(session)}
        subtitle={joinDetails([day, ...details])}
      />
      {isCompleted && (
        <View className="px-4 py-2.5">
          <RideStops ride={service === 'car' ? { ...session, to: from } : session} />
        </View>
      )}
    </ListCard>
  );
}

/** Ways to travel after a booking that fell through. */
function Alternatives({
  session: { service, from, to },
}: {
  session: MobilitySession;
}): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const hasDriver = service === 'taxi' || service === 'carpool';

  function openBooking(): void {
    if (hasDriver) navigation.replace(BOOKING_ROUTE_NAMES[service], { from, to: to ?? undefined });
    else navigation.replace(BOOKING_ROUTE_NAMES[service]);
  }

  return (
    <ListCard>
      <ListRow
        leading={<Icon name="refresh" size={22} />}
        title={t(`${service}.title`)}
        hasChevron
        onPress={openBooking}
      />
      {hasDriver && to && (
        <ListRow
          leading={<Icon name="directions" size={22} />}
          title={t('summary.otherWays')}
          hasChevron
          onPress={() =>
            navigation.navigate('JourneyResults', { from, to, excludedModes: [service] })
          }
        />
      )}
    </ListCard>
  );
}

export function SessionSummary({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { state, endReason, lineId } = session;

  return (
    <Screen
      header={<NavigationHeader icon="close" />}
      footer={
        <ActionBar>
          <Button label={t('summary.done')} onPress={navigation.goBack} />
        </ActionBar>
      }
    >
      <SessionOutcome session={session} />
      <RideDetails session={session} />
      {lineId !== null && (
        <ListCard>
          <ListRow
            leading={<Icon name="receipt-text-outline" size={22} />}
            title={t('summary.receipt')}
            hasChevron
            onPress={() => navigation.navigate('Receipt', { lineId })}
          />
        </ListCard>
      )}
      {state !== 'completed' && endReason !== 'cancelled_by_user' && (
        <Alternatives session={session} />
      )}
    </Screen>
  );
}

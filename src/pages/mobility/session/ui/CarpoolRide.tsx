import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getRideMap,
  RideScreen,
  RideStops,
  useRideTimeText,
  useSessionStatus,
} from '@/entities/mobility-session';
import { Divider } from '@/shared/ui';

import { CancelButton } from './CancelButton';
import { PriceRow, RideHeading, VehicleRow, type ActiveRideProps } from './sheetParts';

export function CarpoolRide({ session, notices }: ActiveRideProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatInlineDateTime } = useRideTimeText();
  const status = useSessionStatus(session);
  const { state, from, startAt } = session;

  return (
    <RideScreen map={getRideMap(session)}>
      {state === 'in_progress' ? (
        <RideHeading {...status} />
      ) : (
        <RideHeading
          title={t(state === 'requested' ? 'session.awaitingConfirmation' : 'carpool.confirmed')}
          subtitle={t('carpool.leaves', { time: formatInlineDateTime(startAt) })}
          meetingPoint={from}
        />
      )}
      {notices}
      <View className="rounded-control bg-surface-muted px-3.5 py-2">
        <RideStops ride={session} />
      </View>
      <View className="-my-2">
        <VehicleRow session={session} />
        <Divider />
        <PriceRow session={session} />
      </View>
      <CancelButton session={session} />
    </RideScreen>
  );
}

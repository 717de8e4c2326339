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

import type { ActiveRideProps } from './activeRideProps';
import { BookingRows } from './BookingRows';
import { CancelButton } from './CancelButton';
import { RideHeading } from './RideHeading';

export function CarpoolRide({ session, notices }: ActiveRideProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatInlineDateTime } = useRideTimeText();
  const status = useSessionStatus(session);
  const { state, from, startAt, actions } = session;

  return (
    <RideScreen
      map={getRideMap(session)}
      footer={actions.includes('cancel') && <CancelButton session={session} />}
    >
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
      <BookingRows session={session} />
    </RideScreen>
  );
}

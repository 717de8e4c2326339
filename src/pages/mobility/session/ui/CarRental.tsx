import { isBefore } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRideMap, RideScreen, useRideTimeText } from '@/entities/mobility-session';
import { useClockValue } from '@/shared/clock';
import { getMinutesUntil, joinDetails, useFormatters } from '@/shared/lib';
import { Notice } from '@/shared/ui';

import type { ActiveRideProps } from './activeRideProps';
import { BookingRows } from './BookingRows';
import { CarActions } from './CarActions';
import { FigureTile } from './FigureTile';
import { RideHeading } from './RideHeading';

function TimeTile({ label, time }: { label: string; time: string }): ReactElement {
  const { formatTime } = useFormatters();
  const { formatInlineDay } = useRideTimeText();
  return (
    <FigureTile value={formatTime(time)} label={joinDetails([label, formatInlineDay(time)])} />
  );
}

function RemainingTimeTile({ endAt }: { endAt: string }): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const remainingMin = useClockValue((now) => getMinutesUntil(endAt, now));
  return (
    <FigureTile
      value={formatDuration(Math.abs(remainingMin))}
      spokenValue={formatSpokenDuration(Math.abs(remainingMin))}
      label={t(remainingMin < 0 ? 'car.timeOverdue' : 'car.timeLeft')}
    />
  );
}

export function CarRental({ session, notices }: ActiveRideProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatShortDateTime } = useRideTimeText();
  const { state, from, startAt, endAt, actions } = session;
  const isInUse = state === 'in_progress';
  const isOverdue = useClockValue((now) => isInUse && endAt !== null && isBefore(endAt, now));
  const isEarly = useClockValue((now) => isBefore(now, startAt), 1000);

  function getTitle(): string {
    if (state === 'requested') return t('session.awaitingConfirmation');
    if (isInUse && endAt) return t('car.returnBy', { time: formatShortDateTime(endAt) });
    return t(isEarly ? 'car.confirmed' : 'car.ready');
  }

  return (
    <RideScreen
      map={{
        ...getRideMap(session),
        pins: [{ id: 'station', kind: 'car', lat: from.lat, lon: from.lon, text: from.label }],
      }}
      footer={actions.length > 0 && <CarActions session={session} isEarly={isEarly} />}
    >
      <RideHeading
        title={getTitle()}
        subtitle={t(isInUse ? 'car.returnTo' : 'car.pickUpAt', { station: from.label })}
        meetingPoint={isInUse ? undefined : from}
      />
      {notices}
      {isOverdue && (
        <Notice tone="warning" title={t('car.overdue')} message={t('car.overdueHint')} />
      )}
      <View className="flex-row gap-2">
        <TimeTile label={t('car.startAt')} time={startAt} />
        {endAt !== null && !isInUse && <TimeTile label={t('car.endAt')} time={endAt} />}
        {endAt !== null && isInUse && <RemainingTimeTile endAt={endAt} />}
      </View>
      <BookingRows session={session} />
    </RideScreen>
  );
}

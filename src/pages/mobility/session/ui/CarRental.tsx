import { isBefore } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRideMap, RideScreen, useRideTimeText } from '@/entities/mobility-session';
import { useClockValue } from '@/shared/clock';
import { joinDetails, useFormatters } from '@/shared/lib';
import { Divider, Notice } from '@/shared/ui';

import { CarActions } from './CarActions';
import { FigureTile, PriceRow, RideHeading, VehicleRow, type ActiveRideProps } from './sheetParts';

export function CarRental({ session, notices }: ActiveRideProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatTime } = useFormatters();
  const { formatInlineDay, formatShortDateTime } = useRideTimeText();
  const { state, from, startAt, endAt } = session;
  const isInUse = state === 'in_progress';
  const isOverdue = useClockValue((now) => isInUse && endAt !== null && isBefore(endAt, now));
  const isEarly = useClockValue((now) => isBefore(now, startAt));

  function getTitle(): string {
    if (state === 'requested') return t('session.awaitingConfirmation');
    if (isInUse && endAt) return t('car.returnBy', { time: formatShortDateTime(endAt) });
    return t(isEarly ? 'car.confirmed' : 'car.ready');
  }

  function renderTime(label: string, time: string): ReactElement {
    return (
      <FigureTile value={formatTime(time)} label={joinDetails([label, formatInlineDay(time)])} />
    );
  }

  return (
    <RideScreen
      map={{
        ...getRideMap(session),
        pins: [{ id: 'station', kind: 'car', lat: from.lat, lon: from.lon, text: from.label }],
      }}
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
      {!isInUse && (
        <View className="flex-row gap-2.5">
          {renderTime(t('car.startAt'), startAt)}
          {endAt !== null && renderTime(t('car.endAt'), endAt)}
        </View>
      )}
      <View className="-my-2">
        <VehicleRow session={session} />
        <Divider />
        <PriceRow session={session} />
      </View>
      <CarActions session={session} />
    </RideScreen>
  );
}

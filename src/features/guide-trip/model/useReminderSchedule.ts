import { captureException } from '@sentry/react-native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isRide } from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import type { Leg } from '@/shared/api';
import { getNow, useIsScreenActive } from '@/shared/clock';
import { useDeviceServices, usePermission, type LocalNotification } from '@/shared/device';
import { useFormatters } from '@/shared/lib';

import { useActiveTripStore, type ActiveTrip } from './activeTripStore';

type TimedNotification = Omit<LocalNotification, 'delaySeconds'> & { timeMs: number };

function useReminderNotifications({ journey, reminders }: ActiveTrip): TimedNotification[] {
  const { t } = useTranslation('guidance');
  const { formatTime } = useFormatters();
  const getLineLabel = useLineLabel();

  function getLeaveText(): Pick<LocalNotification, 'title' | 'body'> {
    const ride = journey.legs.find(isRide);
    const time = formatTime(journey.departAt);
    const body = ride
      ? t('reminder.leaveForRide', {
          time,
          line: getLineLabel(ride.mode, ride.line),
          stop: ride.fromName,
        })
      : t('reminder.leaveOnFoot', { time, destination: journey.to.label });
    return { title: t('reminder.leaveTitle'), body };
  }

  function getAlightText(leg: Leg): Pick<LocalNotification, 'title' | 'body'> {
    return {
      title: t('reminder.alightTitle'),
      body: t('reminder.alightBody', { line: getLineLabel(leg.mode, leg.line), stop: leg.toName }),
    };
  }

  return reminders.flatMap(({ kind, legIndex, timeMs }) => {
    const leg = journey.legs[legIndex];
    return leg
      ? {
          id: `${kind}-${legIndex}`,
          timeMs,
          ...(kind === 'leave' ? getLeaveText() : getAlightText(leg)),
        }
      : [];
  });
}

/** Mirrors the trip's reminders into the system's schedule, and clears it when the trip ends. */
export function useReminderSchedule(trip: ActiveTrip): void {
  const { localNotifications } = useDeviceServices();
  const { permission } = usePermission('localNotifications');
  const isActive = useIsScreenActive();
  const notifications = useReminderNotifications(trip);
  const scheduleKey = JSON.stringify(notifications);

  const writeSchedule = useEffectEvent(() => {
    const nowMs = getNow().getTime();
    const pendingNotifications = notifications
      .filter(({ timeMs }) => timeMs > nowMs)
      .map(({ timeMs, ...content }) => ({ ...content, delaySeconds: (timeMs - nowMs) / 1000 }));
    localNotifications.replaceSchedule(pendingNotifications).catch(captureException);
  });

  // Also on return to the foreground: Android makes an alarm exact only when it is scheduled.
  useEffect(() => {
    if (permission === 'granted' && isActive) writeSchedule();
  }, [scheduleKey, permission, isActive]);

  useEffect(
    () =>
      useActiveTripStore.subscribe((state) => {
        if (!state.trip) localNotifications.replaceSchedule([]).catch(captureException);
      }),
    [localNotifications],
  );
}

import { captureException } from '@sentry/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices, usePermission } from '@/shared/device';
import { Notice } from '@/shared/ui';

import { useReminderSettingsStore } from '../model/reminderSettingsStore';

/** Asks for the most useful missing permission. Guidance works without any of them. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { openExactAlarmSettings } = useDeviceServices().localNotifications;
  const notifications = usePermission('localNotifications');
  const location = usePermission('location');
  const { hasOpenedExactAlarmSettings } = useReminderSettingsStore();
  if (!notifications.permission || !location.permission) return null;

  if (notifications.permission !== 'granted') {
    const message = t(
      notifications.permission === 'blocked'
        ? 'permission.notificationsBlocked'
        : 'permission.notificationsMessage',
    );
    return (
      <Notice
        tone="brand"
        icon="bell-ring-outline"
        title={t('permission.notificationsTitle')}
        message={message}
        onPress={notifications.requestPermission}
      />
    );
  }
  if (openExactAlarmSettings && !hasOpenedExactAlarmSettings) {
    const openSettings = (): void => {
      useReminderSettingsStore.setState({ hasOpenedExactAlarmSettings: true });
      openExactAlarmSettings().catch(captureException);
    };
    return (
      <Notice
        tone="brand"
        icon="alarm"
        title={t('permission.exactAlarmsTitle')}
        message={t('permission.exactAlarmsMessage')}
        onPress={openSettings}
      />
    );
  }
  if (location.permission !== 'granted') {
    return (
      <Notice
        tone="neutral"
        icon="map-marker-off-outline"
        title={t('permission.locationTitle')}
        message={t('permission.locationMessage')}
        onPress={location.requestPermission}
      />
    );
  }
  return null;
}

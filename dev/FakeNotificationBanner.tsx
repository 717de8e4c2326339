import tokens from '@vialo/design-tokens/tokens.json';
import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/shared/ui';

import { dismissNotification, openNotification, useFakePushStore } from './fakePush';

/** Draws the latest fake push as the system would. Pressing it opens the notification. */
export function FakeNotificationBanner(): ReactElement | null {
  const notification = useFakePushStore((state) => state.notification);
  if (!notification) return null;
  return (
    <View style={styles.banner}>
      <Pressable
        role="button"
        aria-label={`Notification: ${notification.title}`}
        onPress={() => openNotification(notification)}
        style={styles.content}
      >
        <Image source={require('../assets/brand/icon.png')} style={styles.icon} />
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={1}>
            {notification.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {notification.body}
          </Text>
        </View>
      </Pressable>
      <IconButton icon="close" label="Dismiss the notification" onPress={dismissNotification} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 52,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: tokens.radii.sheet,
    backgroundColor: tokens.colors.light.surface,
    boxShadow: tokens.shadows.light.floating,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  icon: { width: 38, height: 38, borderRadius: 9 },
  text: { flex: 1 },
});

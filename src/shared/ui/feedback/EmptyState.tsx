import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, useIsOffline } from '@/shared/api';

import { Button, type Action } from '../controls/Button';
import { IconCircle, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  color?: ColorName;
}

export function EmptyState({ icon, title, message, action, color }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center px-6 py-10">
      <IconCircle name={icon} size={72} color={color} />
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="text-secondary" className="mt-1.5 text-center">
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" size="small" className="mt-5" />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('ui');
  const isOffline = useIsOffline();
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      color={isOffline ? 'text-secondary' : 'danger'}
      title={t(isOffline ? 'state.offlineTitle' : 'state.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('action.retry'), onPress: onRetry, isPending: isRetrying }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '@/shared/api';
import { useClockStore } from '@/shared/clock';
import { Icon, LiveIcon, Text } from '@/shared/ui';

import { useLastUpdatedText } from '../model/useLastUpdatedText';

export function LiveStatus({ updatedAt }: { updatedAt: string | number }): ReactElement {
  const { t } = useTranslation('live');
  const lastUpdatedText = useLastUpdatedText(updatedAt, { isOffline: useIsOffline() });
  return (
    <View className="flex-row items-center gap-1">
      {lastUpdatedText ? <Icon name="history" size={14} color="warning" /> : <LiveIcon />}
      <Text variant="caption" color={lastUpdatedText ? 'warning' : 'success'} className="shrink">
        {lastUpdatedText ?? t('status.live')}
      </Text>
    </View>
  );
}

/** A query's `dataUpdatedAt` comes from the uncorrected device clock. */
export function ResponseStatus({ dataUpdatedAt }: { dataUpdatedAt: number }): ReactElement {
  const offsetMs = useClockStore((state) => state.offsetMs);
  return <LiveStatus updatedAt={dataUpdatedAt + offsetMs} />;
}

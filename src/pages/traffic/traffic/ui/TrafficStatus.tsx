import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveStatus, RefreshErrorNotice } from '@/entities/live-data';
import type { Traffic } from '@/shared/api';
import { Spinner, Text, useTheme } from '@/shared/ui';

interface TrafficStatusProps {
  query: UseQueryResult<Traffic, unknown>;
  top: number;
}

export function TrafficStatus({ query, top }: TrafficStatusProps): ReactElement {
  const { shadows } = useTheme();
  const { data, error, refetch } = query;
  return (
    <View className={`absolute left-4 gap-2 ${error ? 'right-4' : ''}`} style={{ top }}>
      {(data || !error) && (
        <View
          className="flex-row items-center gap-2 self-start rounded-full border border-border bg-surface px-3 py-1.5"
          style={{ boxShadow: shadows.card }}
        >
          <SpeedStatus traffic={data} />
        </View>
      )}
      <RefreshErrorNotice
        error={error}
        hasData={data !== undefined}
        onRetry={() => void refetch()}
      />
    </View>
  );
}

function SpeedStatus({ traffic }: { traffic: Traffic | undefined }): ReactElement {
  const { t } = useTranslation('live');
  if (traffic?.updatedAt && traffic.segments.length > 0) {
    return <LiveStatus updatedAt={traffic.updatedAt} />;
  }
  return (
    <>
      {!traffic && <Spinner />}
      <Text variant="caption" color="text-secondary">
        {t(traffic ? 'traffic.noSpeeds' : 'traffic.loading')}
      </Text>
    </>
  );
}

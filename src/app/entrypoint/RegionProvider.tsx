import { useIsRestoring } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPersistOptions, RegionContext, useGetRegion } from '@/shared/api';
import { FormattersProvider } from '@/shared/lib';
import { EmptyState, Spinner } from '@/shared/ui';

import { FallbackLayout } from './FallbackLayout';

const { gcTime, meta } = getPersistOptions('region', 1);
const QUERY_OPTIONS = { gcTime, meta: { ...meta, isAccountIndependent: true } };

/** Times and prices need the region's time zone and currency, so no screen renders without it. */
export function RegionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation(['common', 'ui']);
  const isRestoring = useIsRestoring();
  const { data: region, isError, refetch } = useGetRegion({ query: QUERY_OPTIONS });

  if (isRestoring) return null;
  if (!region) {
    const retryAction = { label: t('ui:action.retry'), onPress: () => void refetch() };
    return (
      <FallbackLayout>
        {isError ? (
          <EmptyState
            icon="cloud-off-outline"
            title={t('firstLaunch.title')}
            message={t('firstLaunch.message')}
            action={retryAction}
          />
        ) : (
          <Spinner color="brand" />
        )}
      </FallbackLayout>
    );
  }
  return (
    <RegionContext value={region}>
      <FormattersProvider timeZone={region.timeZone} currency={region.currency}>
        {children}
      </FormattersProvider>
    </RegionContext>
  );
}

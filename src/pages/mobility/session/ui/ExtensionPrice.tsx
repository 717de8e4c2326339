import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePriceText } from '@/entities/mobility-session';
import { getErrorMessage, type ExtensionQuote } from '@/shared/api';
import { Notice, Skeleton, SkeletonGroup, Text, useLiveRegion } from '@/shared/ui';

export function ExtensionPrice({
  query: { data: quote, error, isFetching, refetch },
}: {
  query: UseQueryResult<ExtensionQuote, unknown>;
}): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const formatPrice = usePriceText();
  const spokenPrice = quote ? formatPrice(quote, 'spoken') : '';
  const liveRegionProps = useLiveRegion(spokenPrice);

  if (error && !quote) {
    const action = {
      label: t('ui:action.retry'),
      onPress: () => void refetch(),
      isPending: isFetching,
    };
    return <Notice tone="danger" title={getErrorMessage(error)} action={action} />;
  }
  return (
    <View accessible {...liveRegionProps}>
      <Text variant="caption" color="text-secondary">
        {t('car.extend.total')}
      </Text>
      {quote ? (
        <Text variant="heading" aria-label={spokenPrice}>
          {formatPrice(quote)}
        </Text>
      ) : (
        <SkeletonGroup>
          <Skeleton className="h-[23px] w-3/5" />
        </SkeletonGroup>
      )}
    </View>
  );
}

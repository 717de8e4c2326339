import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RefreshErrorNotice } from '@/entities/live-data/@x/billing';
import { getErrorMessage } from '@/shared/api';
import { FieldError, TextButton, useBottomClearance, useRefreshControl } from '@/shared/ui';

import { QueryFallback } from './QueryFallback';

interface PaginatedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

/** A list of statements or statement lines that loads its next page near the end. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
}: PaginatedListProps<Item>): ReactElement {
  const { t } = useTranslation('wallet');
  const refreshControl = useRefreshControl(query.refetch);
  const bottomClearance = useBottomClearance();
  // After an error only the button loads, so that scrolling does not repeat a failing request.
  const loadsOnScroll = query.hasNextPage && !query.isFetching && !query.isError;

  function loadNextPage(): void {
    void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomClearance + 16 }}
      onEndReached={loadsOnScroll ? loadNextPage : undefined}
      ListHeaderComponent={
        query.isRefetchError ? (
          <RefreshErrorNotice error={query.error} hasData onRetry={() => void query.refetch()} />
        ) : null
      }
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View className="items-center pt-2">
            {query.isFetchNextPageError && <FieldError message={getErrorMessage(query.error)} />}
            <TextButton
              label={t('history.showOlder')}
              isPending={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          </View>
        ) : null
      }
    />
  );
}

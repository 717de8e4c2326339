import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExpiredNotice } from '@/entities/account';
import {
  createPlaceFavourite,
  FavouriteRow,
  useChangeFavourite,
  useFavourites,
} from '@/entities/favourite';
import { usePickLocation } from '@/entities/location';
import type { ScreenProps } from '@/shared/navigation';
import {
  Button,
  EmptyState,
  ErrorState,
  ListCard,
  ListSkeleton,
  NavigationHeader,
  Screen,
} from '@/shared/ui';

export function FavouriteListPage({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation('account');
  const { favourites, query } = useFavourites();
  const { changeFavourite } = useChangeFavourite();
  const pickLocation = usePickLocation();

  function addPlace(): void {
    pickLocation({
      title: t('favourites.addPlace'),
      onPick: (location) =>
        changeFavourite({ type: 'save', favourite: createPlaceFavourite(location) }),
    });
  }

  function renderContent(): ReactElement {
    const addAction = { label: t('favourites.addPlace'), icon: 'plus', onPress: addPlace } as const;
    if (query.isLoading) return <ListSkeleton />;
    if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (favourites.length === 0) {
      return (
        <EmptyState
          icon="star-outline"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <>
        <ListCard>
          {favourites.map((favourite) => (
            <FavouriteRow
              key={favourite.id}
              favourite={favourite}
              hasChevron
              onPress={() => navigation.navigate('EditFavourite', { favourite })}
            />
          ))}
        </ListCard>
        <Button {...addAction} variant="tonal" />
      </>
    );
  }

  return (
    <Screen header={<NavigationHeader title={t('favourites.title')} />} onRefresh={query.refetch}>
      <SessionExpiredNotice />
      {renderContent()}
    </Screen>
  );
}

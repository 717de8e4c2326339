import { millisecondsToMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionExpiredNotice } from '@/entities/account';
import { findFavourite, getShortcut, SHORTCUTS, useFavourites } from '@/entities/favourite';
import { getErrorMessage } from '@/shared/api';
import { useAccountId } from '@/shared/auth';
import { useDataAgeValue } from '@/shared/clock';
import { useFormatters } from '@/shared/lib';
import { useAppNavigation, useOpenTab } from '@/shared/navigation';
import {
  Card,
  Icon,
  IconCircle,
  ListRow,
  ListSkeleton,
  Notice,
  SectionHeader,
  Text,
} from '@/shared/ui';

import { useFavouriteCards } from '../model/useFavouriteCards';
import { LiveFavouriteCard } from './LiveFavouriteCard';
import { ShortcutTile } from './ShortcutTile';

function DataAge({ dataUpdatedAt }: { dataUpdatedAt: number }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDuration } = useFormatters();
  const ageMinutes = useDataAgeValue(dataUpdatedAt, millisecondsToMinutes);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="history" size={16} color="warning" />
      <Text variant="caption" color="warning" className="flex-1">
        {t('favourites.updatedAgo', {
          age: formatDuration(Math.max(1, ageMinutes)),
        })}
      </Text>
    </View>
  );
}

function FirstFavouritePrompt(): ReactElement {
  const { t } = useTranslation('account');
  const openTab = useOpenTab();
  return (
    <Card isPadded={false} className="py-1">
      <ListRow
        leading={<IconCircle name="star" color="star" />}
        title={t('favourites.promptTitle')}
        subtitle={t('favourites.promptMessage')}
        hasChevron
        onPress={() => openTab('Nearby')}
      />
    </Card>
  );
}

/** Home, Work and a live card for every other favourite. */
export function FavouritesSection(): ReactElement {
  const { t } = useTranslation(['account', 'ui']);
  const navigation = useAppNavigation();
  const hasAccount = useAccountId() !== null;
  const { favourites, query } = useFavourites();
  const cards = useFavouriteCards(favourites.length > 0);
  const listedFavourites = favourites.filter((favourite) => !getShortcut(favourite));
  const editAction = {
    label: t('favourites.edit'),
    'aria-label': t('favourites.editAll'),
    onPress: () => navigation.navigate('Favourites'),
  };

  function renderCards(): ReactElement {
    if (query.isLoading) return <ListSkeleton rowCount={2} />;
    if (query.isLoadingError) {
      return (
        <Notice
          tone="neutral"
          title={getErrorMessage(query.error)}
          action={{ label: t('ui:action.retry'), onPress: query.refetch }}
        />
      );
    }
    if (listedFavourites.length === 0) return <FirstFavouritePrompt />;
    return (
      <>
        {!cards.isLive && cards.hasData && <DataAge dataUpdatedAt={cards.updatedAt} />}
        {listedFavourites.map((favourite) => (
          <LiveFavouriteCard key={favourite.id} favourite={favourite} cards={cards} />
        ))}
      </>
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {SHORTCUTS.map((shortcut) => (
          <ShortcutTile
            key={shortcut}
            shortcut={shortcut}
            favourite={findFavourite(favourites, { kind: 'place', refId: shortcut })}
            cards={cards}
          />
        ))}
      </View>
      <SessionExpiredNotice />
      <SectionHeader title={t('favourites.title')} action={hasAccount ? editAction : undefined} />
      {renderCards()}
    </>
  );
}

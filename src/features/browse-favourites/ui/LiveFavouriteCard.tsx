import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DepartureRow, useUpcomingDepartures } from '@/entities/departure';
import { expireLiveData } from '@/entities/journey';
import type { Favourite, Journey } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { useAppNavigation } from '@/shared/navigation';
import { Card, Skeleton, SkeletonGroup, Text } from '@/shared/ui';

import type { FavouriteCards } from '../model/useFavouriteCards';
import { CardHeader } from './CardHeader';
import { JourneyOption } from './JourneyOption';

interface LiveFavouriteCardProps {
  favourite: Favourite;
  cards: FavouriteCards;
}

function EmptyCardBody({ favourite, cards }: LiveFavouriteCardProps): ReactElement {
  const { t } = useTranslation('account');
  const card = cards.findCard(favourite.id);

  function getReason(): string {
    if (!favourite.isAvailable) return t('favourites.unavailable');
    if (!card || !cards.isLive) return t('favourites.outdated');
    if (card.status !== 'ready') return t(`favourites.status.${card.status}`);
    return t(card.stop ? 'favourites.noDepartures' : 'favourites.noJourneys');
  }

  const isLoading = favourite.isAvailable && cards.isFetching && (!card || !cards.isLive);
  return (
    <View className="pb-2">
      {isLoading ? (
        <SkeletonGroup>
          <Skeleton className="h-6" />
          <Skeleton className="h-6" />
        </SkeletonGroup>
      ) : (
        <Text color="text-secondary">{getReason()}</Text>
      )}
    </View>
  );
}

export function LiveFavouriteCard({ favourite, cards }: LiveFavouriteCardProps): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const card = cards.findCard(favourite.id);
  // An update time of 0 expires the live data, so offline rows show the schedule.
  const departures = useUpcomingDepartures(card?.departures, cards.isLive ? cards.updatedAt : 0);
  const journeys = useClockValue((now) =>
    (card?.journeys ?? []).filter(
      ({ departAt, directMode }) => directMode !== null || differenceInMinutes(now, departAt) < 1,
    ),
  );

  function openJourney(journey: Journey): void {
    const from = favourite.from ?? { ...journey.from, label: t('favourites.currentLocation') };
    navigation.navigate('JourneyDetail', {
      journey: { ...journey, from },
      updatedAt: cards.updatedAt,
      isFromCurrentPosition: favourite.from === null,
    });
  }

  return (
    <Card isPadded={false} className="px-4 pb-2">
      <CardHeader favourite={favourite} card={card} />
      {departures.map((departure) => (
        <DepartureRow key={departure.id} departure={departure} isCompact />
      ))}
      {journeys.map((journey) => (
        <JourneyOption
          key={journey.id}
          journey={cards.isLive ? journey : expireLiveData(journey)}
          onPress={() => openJourney(journey)}
        />
      ))}
      {departures.length + journeys.length === 0 && (
        <EmptyCardBody favourite={favourite} cards={cards} />
      )}
    </Card>
  );
}

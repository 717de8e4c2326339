import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHORTCUT_ICONS, useChangeFavourite, type Shortcut } from '@/entities/favourite';
import { usePickLocation } from '@/entities/location';
import type { Favourite } from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { Card, IconCircle, Text, useIsLargeText } from '@/shared/ui';

import type { FavouriteCards } from '../model/useFavouriteCards';
import { useOpenFavourite } from '../model/useOpenFavourite';

interface ShortcutTileProps {
  shortcut: Shortcut;
  favourite: Favourite | undefined;
  cards: FavouriteCards;
}

export function ShortcutTile({ shortcut, favourite, cards }: ShortcutTileProps): ReactElement {
  const { t } = useTranslation('account');
  const isLargeText = useIsLargeText();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const { changeFavourite } = useChangeFavourite();
  const openFavourite = useOpenFavourite();
  const pickLocation = usePickLocation();
  const requireSignIn = useRequireSignIn();
  const label = favourite?.label ?? t(`favourites.shortcut.${shortcut}`);

  function describeDestination(formatMinutes: (minutes: number) => string): string {
    if (!favourite) return t('favourites.shortcut.add');
    const card = cards.isLive ? cards.findCard(favourite.id) : undefined;
    if (card?.status === 'at_destination') return t('favourites.status.at_destination');
    const journey = card?.journeys[0];
    return journey ? formatMinutes(journey.durationMin) : (favourite.to?.label ?? '');
  }

  function pickAddress(): void {
    pickLocation({
      title: t(`favourites.shortcut.${shortcut}Address`),
      onPick: (to) =>
        changeFavourite({ type: 'save', favourite: { kind: 'place', refId: shortcut, label, to } }),
    });
  }

  return (
    <Card
      isPadded={false}
      className={`grow flex-row items-center gap-2.5 px-3 py-2.5 ${isLargeText ? 'basis-full' : 'basis-2/5'}`}
      aria-label={joinSpoken([label, describeDestination(formatSpokenDuration)])}
      onPress={() =>
        favourite ? openFavourite(favourite) : requireSignIn('favourite', pickAddress)
      }
    >
      <IconCircle name={SHORTCUT_ICONS[shortcut]} size={36} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="caption" color="text-secondary" numberOfLines={1}>
          {describeDestination(formatDuration)}
        </Text>
      </View>
    </Card>
  );
}

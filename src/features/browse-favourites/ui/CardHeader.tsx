import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeverityBadge, useTargetDisruptions } from '@/entities/disruption';
import { useRegionPosition, useWalkText } from '@/entities/location';
import type { Favourite, FavouriteCard } from '@/shared/api';
import { Text, Touchable } from '@/shared/ui';

import { getDisruptionTarget } from '../model/getDisruptionTarget';
import { useOpenFavourite } from '../model/useOpenFavourite';

interface CardHeaderProps {
  favourite: Favourite;
  card: FavouriteCard | undefined;
}

export function CardHeader({ favourite, card }: CardHeaderProps): ReactElement {
  const { t } = useTranslation('account');
  const { position } = useRegionPosition();
  const walk = useWalkText(position, card?.stop ?? null);
  const openFavourite = useOpenFavourite();
  const [disruption] = useTargetDisruptions(getDisruptionTarget(favourite, card));
  const originName = favourite.kind === 'line' ? card?.stop?.name : favourite.from?.label;

  return (
    <Touchable
      onPress={() => openFavourite(favourite)}
      className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-1 pt-3"
    >
      <View className="shrink">
        <Text weight="semibold">{favourite.label}</Text>
        {originName ? (
          <Text variant="caption" color="text-secondary">
            {t('favourites.fromOrigin', { from: originName })}
          </Text>
        ) : null}
      </View>
      {disruption && <SeverityBadge severity={disruption.severity} />}
      {!disruption && walk && (
        <Text variant="caption" color="text-secondary" aria-label={walk.spokenText}>
          {walk.text}
        </Text>
      )}
    </Touchable>
  );
}

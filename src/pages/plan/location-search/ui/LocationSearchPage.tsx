import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addRecentLocation,
  completeLocationPick,
  PositionNotice,
  releaseLocationPick,
  type RecentLocation,
} from '@/entities/location';
import { FavouriteLocations } from '@/features/browse-favourites';
import { useRegion, type JourneyLocation } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { Chip, EmptyState, FormScreen, IconButton, NavigationHeader, TextField } from '@/shared/ui';

import { MyLocationChip } from './MyLocationChip';
import { RecentLocations } from './RecentLocations';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 100;

function SearchIntro(): ReactElement {
  const { t } = useTranslation('plan');
  const region = useRegion();
  return (
    <EmptyState
      icon="magnify"
      title={t('search.introTitle', { region: region.name })}
      message={t('search.introMessage')}
    />
  );
}

export function LocationSearchPage({
  route,
  navigation,
}: ScreenProps<'LocationSearch'>): ReactElement {
  const { pickId, title, hasTimetableLinks = false } = route.params;
  const { t } = useTranslation('plan');
  const [text, setText] = useState('');
  const [isPositionRequested, setIsPositionRequested] = useState(false);
  const query = text.trim();

  useEffect(() => () => releaseLocationPick(pickId), [pickId]);

  function changeText(nextText: string): void {
    setIsPositionRequested(false);
    setText(nextText);
  }

  function openMap(): void {
    setIsPositionRequested(false);
    navigation.navigate('LocationMap', { pickId, title });
  }

  function finishPick(location: JourneyLocation, isCurrentPosition = false): void {
    navigation.goBack();
    completeLocationPick(pickId, location, isCurrentPosition);
  }

  function selectLocation(location: RecentLocation): void {
    addRecentLocation(location);
    finishPick(location);
  }

  const header = (
    <NavigationHeader>
      <TextField
        label={title}
        isLabelHidden
        placeholder={title}
        icon="magnify"
        value={text}
        onChangeText={changeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle"
              color="text-secondary"
              label={t('search.clearText')}
              onPress={() => changeText('')}
            />
          )
        }
      />
    </NavigationHeader>
  );

  return (
    <FormScreen header={header}>
      <View className="flex-row flex-wrap gap-x-2">
        <MyLocationChip
          isRequested={isPositionRequested}
          onRequest={() => setIsPositionRequested(true)}
          onLocate={(location) => finishPick(location, true)}
        />
        <Chip icon="map-outline" label={t('search.chooseOnMap')} onPress={openMap} />
      </View>
      {isPositionRequested && <PositionNotice />}
      <FavouriteLocations query={query} onSelect={finishPick} />
      {query ? (
        <SearchResults
          query={query}
          hasTimetableLinks={hasTimetableLinks}
          onSelect={selectLocation}
        />
      ) : (
        <RecentLocations onSelect={selectLocation} fallback={<SearchIntro />} />
      )}
    </FormScreen>
  );
}

import { hashKey } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePickLocation } from '@/entities/location';
import { setPreferences, usePreferencesStore } from '@/entities/preferences';
import { PreferencesChip } from '@/features/edit-preferences';
import {
  addRecentSearch,
  EndpointFields,
  getEndpointLabel,
  getOriginCaption,
  isSameEndpoint,
  TimeChip,
} from '@/features/search-journeys';
import type { PreferenceRelaxation } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import {
  Card,
  Chip,
  EmptyState,
  FadeInView,
  IconButton,
  NavigationHeader,
  Screen,
} from '@/shared/ui';

import { MessageScrollView } from './MessageScrollView';
import { SearchOutcome } from './SearchOutcome';

function SameEndpoints({ onPickDestination }: { onPickDestination: () => void }): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <MessageScrollView>
      <EmptyState
        icon="map-marker-check-outline"
        title={t('results.sameEndpoints')}
        message={t('form.sameEndpoints')}
        action={{ label: t('results.changeDestination'), onPress: onPickDestination }}
      />
    </MessageScrollView>
  );
}

export function JourneyResultsPage({
  route,
  navigation,
}: ScreenProps<'JourneyResults'>): ReactElement {
  const { from = 'current', to, time, excludedModes } = route.params;
  const { t } = useTranslation('plan');
  const pickLocation = usePickLocation();
  const [isEditing, setIsEditing] = useState(false);
  const savedPreferences = usePreferencesStore((state) => state.preferences);
  const modes = savedPreferences.modes.filter((mode) => !excludedModes?.includes(mode));
  const criteria = { from, to, time, preferences: { ...savedPreferences, modes } };
  const hasSameEndpoints = isSameEndpoint(from, to);

  useEffect(() => {
    if (!hasSameEndpoints) addRecentSearch({ from, to, time });
  }, [from, hasSameEndpoints, time, to]);

  function applyRelaxation({ preference, preferences }: PreferenceRelaxation): void {
    // The modes of this search lack `excludedModes`, so they are saved only when they are relaxed.
    const relaxesModes = preference === 'modes' || preference === 'modesAndWalk';
    setPreferences(relaxesModes ? preferences : { ...preferences, modes: savedPreferences.modes });
    if (relaxesModes) navigation.setParams({ excludedModes: undefined });
  }

  function enableTransit(): void {
    setPreferences({ ...savedPreferences, modes: [...savedPreferences.modes, 'transit'] });
  }

  function pickEndpoint(field: 'from' | 'to'): void {
    pickLocation({
      title: t(`form.${field}.title`),
      onPick: (location, isCurrentPosition) =>
        navigation.setParams({ [field]: isCurrentPosition ? 'current' : location }),
    });
  }

  function swapEndpoints(): void {
    navigation.setParams({ from: to, to: from });
  }

  function resetTime(): void {
    navigation.setParams({ time: undefined });
  }

  const header = (
    <NavigationHeader
      overline={getOriginCaption(t, from)}
      title={getEndpointLabel(t, to)}
      trailing={
        <>
          <IconButton
            icon={isEditing ? 'chevron-up' : 'pencil-outline'}
            label={t('results.editEndpoints')}
            isSelected={isEditing}
            onPress={() => setIsEditing(!isEditing)}
          />
          {!isEditing && (
            <IconButton icon="swap-vertical" label={t('form.swap')} onPress={swapEndpoints} />
          )}
        </>
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {isEditing && (
        <FadeInView className="px-4 pb-2">
          <Card>
            <EndpointFields
              form={{ from, to, hasSameEndpoints: false, pickEndpoint, swapEndpoints }}
            />
          </Card>
        </FadeInView>
      )}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
        <View className="flex-row gap-2 px-4 pb-1">
          <TimeChip time={time} onChange={(nextTime) => navigation.setParams({ time: nextTime })} />
          {excludedModes && (
            <Chip
              icon="car-off"
              label={t('results.withoutCar')}
              isSelected
              onPress={() => navigation.setParams({ excludedModes: undefined })}
            />
          )}
          <PreferencesChip />
        </View>
      </ScrollView>
      {hasSameEndpoints ? (
        <SameEndpoints onPickDestination={() => pickEndpoint('to')} />
      ) : (
        <SearchOutcome
          // Discards the earlier and later pages of the previous criteria.
          key={hashKey([criteria])}
          criteria={criteria}
          actions={{ applyRelaxation, enableTransit, pickEndpoint, resetTime }}
        />
      )}
    </Screen>
  );
}

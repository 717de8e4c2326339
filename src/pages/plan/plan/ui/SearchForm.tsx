import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PositionNotice, usePickLocation, useRegionPosition } from '@/entities/location';
import { PreferencesChip } from '@/features/edit-preferences';
import { isSameEndpoint, TimeChip } from '@/features/search-journeys';
import { useAppNavigation, type JourneyEndpoint, type TravelTime } from '@/shared/navigation';
import { Button, Card, FieldError, IconButton } from '@/shared/ui';

import { EndpointField } from './EndpointField';

type Endpoints = Record<'from' | 'to', JourneyEndpoint | null>;

export function SearchForm(): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const pickLocation = usePickLocation();
  const { status } = useRegionPosition();
  const [endpoints, setEndpoints] = useState<Endpoints>({ from: 'current', to: null });
  const [time, setTime] = useState<TravelTime>();

  const canUsePosition = status === 'available' || status === 'locating';
  const from = endpoints.from === 'current' && !canUsePosition ? null : endpoints.from;
  const to = endpoints.to === 'current' && !canUsePosition ? null : endpoints.to;
  const hasSameEndpoints = from !== null && to !== null && isSameEndpoint(from, to);

  function pickEndpoint(field: keyof Endpoints): void {
    pickLocation({
      title: t(`form.${field}.title`),
      hasTimetableLinks: true,
      onPick: (location, isCurrentPosition) =>
        setEndpoints((previous) => ({
          ...previous,
          [field]: isCurrentPosition ? 'current' : location,
        })),
    });
  }

  function submitSearch(): void {
    if (!from) pickEndpoint('from');
    else if (!to) pickEndpoint('to');
    else navigation.navigate('JourneyResults', { from, to, time });
  }

  return (
    <>
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-1.5 rounded-control bg-surface-muted pr-2">
          <View className="flex-1">
            <EndpointField field="from" endpoint={from} onPress={() => pickEndpoint('from')} />
            <View className="ml-[42px] h-px bg-border-strong" />
            <EndpointField field="to" endpoint={to} onPress={() => pickEndpoint('to')} />
          </View>
          <IconButton
            icon="swap-vertical"
            variant="surface"
            label={t('form.swap')}
            onPress={() => setEndpoints({ from: endpoints.to, to: endpoints.from })}
          />
        </View>
        {hasSameEndpoints && <FieldError message={t('form.sameEndpoints')} />}
        <View className="flex-row flex-wrap gap-x-2">
          <TimeChip time={time} onChange={setTime} />
          <PreferencesChip />
        </View>
        <Button label={t('form.search')} isDisabled={hasSameEndpoints} onPress={submitSearch} />
      </Card>
      {!from && <PositionNotice />}
    </>
  );
}

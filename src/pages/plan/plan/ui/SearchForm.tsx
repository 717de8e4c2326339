import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PositionNotice } from '@/entities/location';
import { PreferencesChip } from '@/features/edit-preferences';
import { EndpointFields, TimeChip, useEndpointForm } from '@/features/search-journeys';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Card } from '@/shared/ui';

import { useTravelTime } from '../model/useTravelTime';

export function SearchForm(): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const form = useEndpointForm({ hasTimetableLinks: true });
  const [time, setTime] = useTravelTime();
  const { from, to } = form;

  function submitSearch(): void {
    if (!from) form.pickEndpoint('from');
    else if (!to) form.pickEndpoint('to');
    else navigation.navigate('JourneyResults', { from, to, time });
  }

  return (
    <>
      <Card className="gap-2.5">
        <EndpointFields form={form} />
        <View className="flex-row flex-wrap gap-x-2">
          <TimeChip time={time} onChange={setTime} />
          <PreferencesChip />
        </View>
        <Button
          label={t('form.search')}
          isDisabled={form.hasSameEndpoints}
          onPress={submitSearch}
        />
      </Card>
      {!from && <PositionNotice />}
    </>
  );
}

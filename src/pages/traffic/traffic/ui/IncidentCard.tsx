import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePickLocation } from '@/entities/location';
import type { Incident } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { MapCard, type MapCardHandlers } from '@/shared/map';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Button, IconCircle, Text } from '@/shared/ui';

import { INCIDENT_ICONS } from '../model/incidents';
import { useIncidentText } from '../model/useIncidentText';

interface IncidentCardProps extends MapCardHandlers {
  incident: Incident;
}

export function IncidentCard({ incident, ...handlers }: IncidentCardProps): ReactElement {
  const { t } = useTranslation('live');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const pickLocation = usePickLocation();
  const { title, start, end, delay } = useIncidentText(incident);
  const icon = INCIDENT_ICONS[incident.type];

  function planWithoutCar(): void {
    pickLocation({
      title: t('plan.destination'),
      onPick: (to) =>
        navigation.navigate('JourneyResults', { to, excludedModes: ['car', 'taxi', 'carpool'] }),
    });
  }

  return (
    <MapCard
      {...handlers}
      leading={<IconCircle {...icon} size={44} />}
      title={title}
      subtitle={incident.road}
      buttons={
        <Button
          label={t('traffic.planWithoutCar')}
          variant="secondary"
          onPress={planWithoutCar}
          className="flex-1"
        />
      }
    >
      <Text>{incident.text[language]}</Text>
      <View className="flex-row flex-wrap gap-2">
        {delay !== null && <Badge label={delay} tone={icon.color} icon="timer-sand" />}
        <Badge label={start} />
        {end !== null && <Badge label={end} />}
      </View>
    </MapCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisruptionRow, useDisruptions } from '@/entities/disruption';
import type { Incident } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, EmptyState, IconCircle, ListRow, ModalSheet, Text } from '@/shared/ui';

import { INCIDENT_ICONS } from '../model/incidents';
import { useIncidentText } from '../model/useIncidentText';

interface IncidentSheetProps {
  isOpen: boolean;
  incidents: Incident[];
  onSelect: (incident: Incident) => void;
  onClose: () => void;
}

export function IncidentSheet({
  isOpen,
  incidents,
  onSelect,
  onClose,
}: IncidentSheetProps): ReactElement {
  const { t } = useTranslation('live');
  return (
    <ModalSheet isOpen={isOpen} title={t('traffic.listTitle')} onClose={onClose}>
      <View>
        {incidents.map((incident) => (
          <IncidentRow key={incident.id} incident={incident} onPress={() => onSelect(incident)} />
        ))}
        {incidents.length === 0 && (
          <EmptyState
            icon="road-variant"
            color="success"
            title={t('traffic.empty.title')}
            message={t('traffic.empty.message')}
            action={{ label: t('traffic.empty.action'), onPress: onClose }}
          />
        )}
      </View>
      <TransitDisruptions onClose={onClose} />
    </ModalSheet>
  );
}

function TransitDisruptions({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const disruptions = useDisruptions().data?.disruptions ?? [];
  if (disruptions.length === 0) return null;

  function openDisruption(disruptionId: string): void {
    onClose();
    navigation.navigate('DisruptionDetail', { disruptionId });
  }

  return (
    <View className="-mx-4">
      <Text role="heading" variant="heading" className="px-4">
        {t('traffic.transitTitle')}
      </Text>
      {disruptions.map((disruption) => (
        <DisruptionRow
          key={disruption.id}
          disruption={disruption}
          onPress={() => openDisruption(disruption.id)}
        />
      ))}
    </View>
  );
}

function IncidentRow({
  incident,
  onPress,
}: {
  incident: Incident;
  onPress: () => void;
}): ReactElement {
  const { title, subtitle, delay, spokenLabel } = useIncidentText(incident);
  const icon = INCIDENT_ICONS[incident.type];
  return (
    <ListRow
      isInset={false}
      leading={<IconCircle {...icon} />}
      title={title}
      subtitle={subtitle}
      trailing={delay !== null && <Badge label={delay} tone={icon.color} />}
      aria-label={spokenLabel}
      onPress={onPress}
    />
  );
}

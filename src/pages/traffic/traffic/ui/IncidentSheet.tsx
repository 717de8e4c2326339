import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisruptionRow } from '@/entities/disruption';
import type { Disruption, Incident } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, EmptyState, IconCircle, ListRow, ModalSheet, Notice, Text } from '@/shared/ui';

import { INCIDENT_ICONS } from '../model/incidents';
import { useIncidentText } from '../model/useIncidentText';

interface IncidentSheetProps {
  isOpen: boolean;
  /** Undefined while the road incidents are unknown. */
  incidents: Incident[] | undefined;
  disruptions: Disruption[];
  onSelect: (incident: Incident) => void;
  onClose: () => void;
}

export function IncidentSheet({
  isOpen,
  incidents,
  disruptions,
  onSelect,
  onClose,
}: IncidentSheetProps): ReactElement {
  const { t } = useTranslation('live');
  const emptyText = { title: t('traffic.empty.title'), message: t('traffic.empty.message') };
  const emptyState =
    disruptions.length > 0 ? (
      <Notice {...emptyText} tone="success" />
    ) : (
      <EmptyState
        {...emptyText}
        icon="road-variant"
        color="success"
        action={{ label: t('traffic.empty.action'), onPress: onClose }}
      />
    );

  return (
    <ModalSheet isOpen={isOpen} title={t('traffic.listTitle')} onClose={onClose}>
      <View>
        {incidents?.map((incident) => (
          <IncidentRow key={incident.id} incident={incident} onPress={() => onSelect(incident)} />
        ))}
        {incidents?.length === 0 && emptyState}
      </View>
      {disruptions.length > 0 && <TransitDisruptions disruptions={disruptions} onClose={onClose} />}
    </ModalSheet>
  );
}

function TransitDisruptions({
  disruptions,
  onClose,
}: Pick<IncidentSheetProps, 'disruptions' | 'onClose'>): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();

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
  const { title, start, delay, spokenLabel } = useIncidentText(incident);
  const icon = INCIDENT_ICONS[incident.type];
  return (
    <ListRow
      isInset={false}
      leading={<IconCircle {...icon} />}
      title={title}
      subtitle={`${incident.road}\n${start}`}
      trailing={delay !== null && <Badge label={delay} tone={icon.color} />}
      aria-label={spokenLabel}
      onPress={onPress}
    />
  );
}

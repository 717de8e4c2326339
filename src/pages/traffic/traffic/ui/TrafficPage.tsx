import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisruptions } from '@/entities/disruption';
import { useRegionPosition } from '@/entities/location';
import { useGetTraffic, usePollingOptions, useRegion, type Incident } from '@/shared/api';
import { joinSpoken } from '@/shared/lib';
import { getRouteBounds, MapView, type MapCamera } from '@/shared/map';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, MAP_CONTROLS_HEIGHT, MapControls, useBottomClearance } from '@/shared/ui';

import { createIncidentPin } from '../model/incidents';
import { useDisruptionPins } from '../model/useDisruptionPins';
import { IncidentCard } from './IncidentCard';
import { IncidentListButton } from './IncidentListButton';
import { IncidentSheet } from './IncidentSheet';
import { SpeedLegend } from './SpeedLegend';
import { TrafficStatus } from './TrafficStatus';

const CITY_ZOOM = 12;
const DISTRICT_ZOOM = 13.5;

export function TrafficPage(): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const region = useRegion();
  const { position } = useRegionPosition();
  const query = useGetTraffic({ query: usePollingOptions() });
  const { segments = [], incidents = [] } = query.data ?? {};
  const [camera, setCamera] = useState<MapCamera>({ center: region.center, zoom: CITY_ZOOM });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedIncident = incidents.find((incident) => incident.id === selectedId);
  const disruptions = useDisruptions().data?.disruptions ?? [];
  const disruptionPins = useDisruptionPins(disruptions);
  const incidentPins = incidents.map((incident) =>
    createIncidentPin(incident, joinSpoken([t(`traffic.type.${incident.type}`), incident.road])),
  );

  const top = useSafeAreaInsets().top + MAP_CONTROLS_HEIGHT;
  const bottomClearance = useBottomClearance();
  const [cardHeight, setCardHeight] = useState(bottomClearance);
  const bottom = selectedIncident ? cardHeight : bottomClearance;

  function moveCamera(target: MapCamera): void {
    setCamera(({ revision = 0 }) => ({ ...target, revision: revision + 1 }));
  }

  function openPin(pinId: string): void {
    if (incidents.some((incident) => incident.id === pinId)) setSelectedId(pinId);
    else navigation.navigate('DisruptionDetail', { disruptionId: pinId });
  }

  function showIncident({ id, lat, lon }: Incident): void {
    setIsListOpen(false);
    setSelectedId(id);
    moveCamera({ center: { lat, lon }, zoom: DISTRICT_ZOOM });
  }

  return (
    <View className="flex-1">
      <MapView
        camera={camera}
        padding={{ top, bottom }}
        traffic={segments}
        pins={[...disruptionPins, ...incidentPins]}
        isClustered
        selectedPinId={selectedId}
        userPosition={position}
        onPinPress={openPin}
        onMapPress={() => setSelectedId(null)}
      />
      <MapControls>
        <SpeedLegend />
        {(query.data || disruptions.length > 0) && (
          <IncidentListButton
            count={incidents.length + disruptions.length}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </MapControls>
      <TrafficStatus query={query} top={top} />
      <View className="absolute right-4 mb-3 gap-2.5" style={{ bottom }}>
        {segments.length > 0 && (
          <IconButton
            variant="floating"
            icon="arrow-expand-all"
            label={t('traffic.showRegion')}
            onPress={() => moveCamera({ bounds: getRouteBounds(segments) })}
          />
        )}
        {position && (
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            label={t('nearby.recenter')}
            onPress={() => moveCamera({ center: position, zoom: DISTRICT_ZOOM })}
          />
        )}
      </View>
      {selectedIncident && (
        <IncidentCard
          key={selectedIncident.id}
          incident={selectedIncident}
          onClose={() => setSelectedId(null)}
          onCoveredHeightChange={setCardHeight}
        />
      )}
      <IncidentSheet
        isOpen={isListOpen}
        incidents={query.data?.incidents}
        disruptions={disruptions}
        onSelect={showIncident}
        onClose={() => setIsListOpen(false)}
      />
    </View>
  );
}

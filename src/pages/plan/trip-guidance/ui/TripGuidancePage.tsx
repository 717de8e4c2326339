import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DisruptionNotices } from '@/entities/disruption';
import { JourneyTimeline } from '@/entities/journey';
import { usePreferencesStore } from '@/entities/preferences';
import { getTripStage, useActiveTrip, type TripStage } from '@/features/guide-trip';
import { useOpenTab } from '@/shared/navigation';
import {
  EmptyState,
  MapSheet,
  NavigationHeader,
  Screen,
  SHEET_CONTENT_OFFSET,
  useBottomClearance,
} from '@/shared/ui';

import { GuidanceMap } from './GuidanceMap';
import { InstructionBanner } from './InstructionBanner';
import { TripPanel } from './TripPanel';

const MAX_SHEET_HEIGHT_RATIO = 0.6;
/** Used until the first layout. */
const ESTIMATED_HEIGHTS = { banner: 130, panel: 180 };

function Guidance({ stage }: { stage: TripStage }): ReactElement {
  const { journey } = stage;
  const { height: windowHeight } = useWindowDimensions();
  const bottomClearance = useBottomClearance();
  const isStepFree = usePreferencesStore((state) => state.preferences.stepFree);
  const [bannerHeight, setBannerHeight] = useState(ESTIMATED_HEIGHTS.banner);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_HEIGHTS.panel);
  const sheetHeight = Math.round(
    Math.min(panelHeight + SHEET_CONTENT_OFFSET, windowHeight * MAX_SHEET_HEIGHT_RATIO),
  );

  return (
    <View className="flex-1 bg-background">
      <GuidanceMap journey={journey} bannerHeight={bannerHeight} sheetHeight={sheetHeight} />
      <InstructionBanner onHeightChange={setBannerHeight} />
      <MapSheet collapsedHeight={sheetHeight} expandedTop={bannerHeight + 8}>
        <View
          className="gap-3"
          style={{ paddingBottom: Math.max(bottomClearance, 16) }}
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        >
          <TripPanel stage={stage} />
        </View>
        <DisruptionNotices target={{ legs: journey.legs.slice(stage.legIndex) }} />
        <JourneyTimeline journey={journey} showsAccessibility={isStepFree} />
      </MapSheet>
    </View>
  );
}

export function TripGuidancePage(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const stage = useActiveTrip(getTripStage);
  if (stage) return <Guidance stage={stage} />;
  // The trip has just ended and the screen is closing.
  if (!isFocused) return null;

  return (
    <Screen header={<NavigationHeader icon="close" />}>
      <EmptyState
        icon="flag-checkered"
        title={t('finished.title')}
        message={t('finished.message')}
        action={{ label: t('finished.action'), onPress: () => openTab('Plan') }}
      />
    </Screen>
  );
}

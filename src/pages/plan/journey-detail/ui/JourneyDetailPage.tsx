import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DisruptionNotices } from '@/entities/disruption';
import { createJourneyFavourite } from '@/entities/favourite';
import {
  JourneyTimeline,
  StaleResponseNotice,
  useJourneyLayers,
  useJourneyText,
} from '@/entities/journey';
import { usePreferencesStore } from '@/entities/preferences';
import { useLegAction } from '@/features/book-leg';
import { StartTripButton } from '@/features/guide-trip';
import { FavouriteStar } from '@/features/toggle-favourite';
import { useUserLocation } from '@/shared/device';
import { getRouteBounds, MapView } from '@/shared/map';
import type { ScreenProps } from '@/shared/navigation';
import { IconButton, MAP_CONTROLS_HEIGHT, MapControls, MapSheet, Notice } from '@/shared/ui';

import { useNamedDestination } from '../model/useNamedDestination';
import { useRefreshedJourney } from '../model/useRefreshedJourney';
import { useShareJourney } from '../model/useShareJourney';
import { JourneyFacts } from './JourneyFacts';
import { JourneySummary } from './JourneySummary';
import { MainAction } from './MainAction';
import { RideFooter } from './RideFooter';

const SHEET_HEIGHT_RATIO = 0.58;

export function JourneyDetailPage({
  route,
  navigation,
}: ScreenProps<'JourneyDetail'>): ReactElement {
  const {
    journey: plannedJourney,
    updatedAt,
    isFromCurrentPosition = false,
    isToCurrentPosition = false,
  } = route.params;
  const { t } = useTranslation(['plan', 'ui']);
  const insets = useSafeAreaInsets();
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);
  const { position } = useUserLocation();
  const isStepFree = usePreferencesStore((state) => state.preferences.stepFree);
  const { formatProblem } = useJourneyText();
  const { journey, problem, dataUpdatedAt, hasRefreshFailed } = useRefreshedJourney(
    plannedJourney,
    updatedAt,
  );
  const namedJourney = useNamedDestination(journey, isToCurrentPosition);
  const shareJourney = useShareJourney(namedJourney, isFromCurrentPosition);
  const getLegAction = useLegAction(journey.legs);
  const firstAction = journey.legs.map(getLegAction).find(Boolean);
  const layers = useJourneyLayers(plannedJourney);
  const bounds = useMemo(() => getRouteBounds(plannedJourney.legs), [plannedJourney]);

  return (
    <View className="flex-1 bg-background">
      <MapView
        {...layers}
        camera={{ bounds }}
        padding={{ top: insets.top + MAP_CONTROLS_HEIGHT, bottom: sheetHeight }}
        userPosition={position}
      />
      <MapControls>
        <IconButton
          icon="chevron-left"
          variant="floating"
          label={t('ui:action.back')}
          onPress={navigation.goBack}
        />
        <View className="flex-row gap-2">
          <IconButton
            icon={Platform.OS === 'android' ? 'share-variant' : 'export-variant'}
            variant="floating"
            label={t('share.action')}
            onPress={shareJourney}
          />
          <FavouriteStar
            variant="floating"
            favourite={createJourneyFavourite(
              isFromCurrentPosition ? null : journey.from,
              namedJourney.to,
            )}
          />
        </View>
      </MapControls>
      <MapSheet
        collapsedHeight={sheetHeight}
        footer={firstAction && !problem && <MainAction action={firstAction} />}
      >
        <View className="flex-row flex-wrap items-center gap-3 pb-1">
          <JourneySummary journey={journey} />
          {/* Fills its line when it wraps below the summary. */}
          <View className="grow">
            <StartTripButton
              journey={journey}
              dataUpdatedAt={dataUpdatedAt}
              variant={firstAction ? 'secondary' : 'primary'}
            />
          </View>
        </View>
        {problem && (
          <Notice
            tone="danger"
            title={formatProblem(problem, journey)}
            action={{ label: t('detail.otherJourneys'), onPress: navigation.goBack }}
          />
        )}
        {hasRefreshFailed && <StaleResponseNotice dataUpdatedAt={dataUpdatedAt} />}
        <DisruptionNotices target={{ legs: journey.legs }} />
        <JourneyTimeline
          journey={journey}
          showsAccessibility={isStepFree}
          renderRideFooter={(leg) => <RideFooter leg={leg} action={getLegAction(leg)} />}
        />
        <JourneyFacts journey={journey} />
      </MapSheet>
    </View>
  );
}

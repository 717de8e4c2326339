import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJourneyLayers } from '@/entities/journey';
import { getLegPath, useActiveTrip, type ActiveTrip } from '@/features/guide-trip';
import type { Journey } from '@/shared/api';
import { useUserLocation } from '@/shared/device';
import { getBounds, MapView, useFollowingCamera, type MapCamera } from '@/shared/map';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton } from '@/shared/ui';

const STREET_ZOOM = 15.5;
const MIN_FRAMED_METERS = 400;
/** The camera moves in steps, so that it is not in constant motion. */
const CAMERA_STEP_METERS = 100;

/** Frames the rest of the current leg, without zooming in beyond street level. Null on arrival. */
function getTargetCamera({ journey, progress }: ActiveTrip): MapCamera | null {
  const leg = journey.legs[progress.legIndex];
  if (!leg) return null;
  const path = getLegPath(leg);
  const startMeters = Math.floor(progress.distanceMeters / CAMERA_STEP_METERS) * CAMERA_STEP_METERS;
  if (path.lengthMeters - startMeters < MIN_FRAMED_METERS) {
    return { center: path.getPoint((startMeters + path.lengthMeters) / 2), zoom: STREET_ZOOM };
  }
  return {
    bounds: getBounds([
      path.getPoint(startMeters),
      ...path.vertices.filter(({ distanceMeters }) => distanceMeters > startMeters),
    ]),
  };
}

interface GuidanceMapProps {
  journey: Journey;
  bannerHeight: number;
  sheetHeight: number;
}

export function GuidanceMap({
  journey,
  bannerHeight,
  sheetHeight,
}: GuidanceMapProps): ReactElement {
  const { t } = useTranslation('guidance');
  const navigation = useAppNavigation();
  const { position } = useUserLocation();
  const layers = useJourneyLayers(journey);
  const targetCamera = useActiveTrip(getTargetCamera) ?? { center: journey.to, zoom: STREET_ZOOM };
  const { camera, isPaused, resumeFollowing, onViewportChange } = useFollowingCamera(targetCamera);

  return (
    <>
      <MapView
        {...layers}
        camera={camera}
        padding={{ top: bannerHeight, bottom: sheetHeight }}
        userPosition={position}
        onViewportChange={onViewportChange}
      />
      <View className="absolute left-4" style={{ top: bannerHeight + 12 }}>
        <IconButton
          icon="chevron-down"
          variant="floating"
          label={t('minimize')}
          onPress={navigation.goBack}
        />
      </View>
      {isPaused && (
        <View className="absolute right-4" style={{ top: bannerHeight + 12 }}>
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            label={t('recentre')}
            onPress={resumeFollowing}
          />
        </View>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisruptionNotices } from '@/entities/disruption';
import { useWalkText } from '@/entities/location';
import type { NearbyPlace } from '@/shared/api';
import { joinDetails } from '@/shared/lib';
import { MapCard, type MapCardHandlers, type MapPoint } from '@/shared/map';
import { IconCircle } from '@/shared/ui';

import { getPlaceIcon } from '../model/places';
import { describeKind } from '../model/placeText';
import { PlaceActions } from './PlaceActions';
import { PlaceCounts } from './PlaceCounts';
import { StopDepartures } from './StopDepartures';

interface PlaceCardProps extends MapCardHandlers {
  place: NearbyPlace;
  position: MapPoint | null;
}

export function PlaceCard({ place, position, ...handlers }: PlaceCardProps): ReactElement {
  const { t } = useTranslation('live');
  const walk = useWalkText(position, place);
  return (
    <MapCard
      {...handlers}
      leading={<IconCircle {...getPlaceIcon(place)} size={44} />}
      title={place.name}
      subtitle={joinDetails([describeKind(place, t), walk?.text])}
      buttons={<PlaceActions place={place} />}
    >
      {place.kind === 'stop' && (
        <>
          <DisruptionNotices
            target={{ stopId: place.id, lineIds: place.lines.map(({ id }) => id) }}
            maxCount={1}
          />
          <StopDepartures stopId={place.id} />
        </>
      )}
      {'updatedAt' in place && <PlaceCounts place={place} />}
    </MapCard>
  );
}

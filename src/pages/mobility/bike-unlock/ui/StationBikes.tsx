import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeCircle } from '@/entities/line';
import { useVehicleText } from '@/entities/mobility-session';
import { OfferResults, useOffers } from '@/features/book-ride';
import type { Offer } from '@/shared/api';
import { joinDetails, joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { ListCard, ListRow } from '@/shared/ui';

interface StationBikesProps {
  stationId: string;
  onChangeStation: () => void;
}

export function StationBikes({ stationId, onChangeStation }: StationBikesProps): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { getVehicleName, listVehicleFeatures } = useVehicleText();
  const query = useOffers({ service: 'bike', stationId });

  function renderBike(offer: Offer): ReactElement {
    const name = getVehicleName(offer);
    return (
      <ListRow
        key={offer.id}
        leading={<ModeCircle mode="bike" />}
        title={name}
        subtitle={joinDetails(listVehicleFeatures(offer))}
        aria-label={joinSpoken([name, ...listVehicleFeatures(offer, 'spoken')])}
        hasChevron
        isDisabled={!offer.isAvailable}
        onPress={() => navigation.navigate('BikeCheckout', { offer })}
      />
    );
  }

  return (
    <OfferResults
      title={t('bike.choose')}
      query={query}
      emptyState={{
        icon: 'bike',
        color: 'mode-bike',
        title: t('bike.emptyTitle'),
        message: t('bike.emptyMessage'),
        action: { label: t('station.changeSpoken'), onPress: onChangeStation },
      }}
      renderOffers={(offers) => <ListCard>{offers.map(renderBike)}</ListCard>}
    />
  );
}

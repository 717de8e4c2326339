import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PositionNotice } from '@/entities/location';
import { getRideMap, RideScreen, useRideTimeText } from '@/entities/mobility-session';
import {
  ActiveRideNotice,
  findSelectedOffer,
  useBookingHandlers,
  useOffers,
  useRideLocations,
} from '@/features/book-ride';
import { PaymentChoiceRow, useCheckout } from '@/features/checkout';
import { EndpointFields, useEndpointForm } from '@/features/search-journeys';
import { useRegion, type JourneyLocation, type Offer } from '@/shared/api';
import { getBounds, type MapCamera, type MapPin } from '@/shared/map';
import type { ScreenProps } from '@/shared/navigation';
import { Button, Notice } from '@/shared/ui';

import { OrderFooter } from './OrderFooter';
import { TaxiQuote } from './TaxiQuote';

const DISTRICT_ZOOM = 14;
const MAX_EARLY_PICKUP_MIN = 10;

function getEndpointMap(
  from: JourneyLocation | null,
  to: JourneyLocation | null,
): { camera: MapCamera; pins: MapPin[] } | null {
  const pins: MapPin[] = [];
  if (from) pins.push({ id: 'from', kind: 'origin', lat: from.lat, lon: from.lon });
  if (to) pins.push({ id: 'to', kind: 'destination', lat: to.lat, lon: to.lon });
  if (from && to) return { pins, camera: { bounds: getBounds(pins) } };
  const center = from ?? to;
  return center && { pins, camera: { center, zoom: DISTRICT_ZOOM } };
}

/** Taxis are ordered for now, whereas the leg of a journey can start much later. */
function EarlyPickupNotice({
  offer,
  departAt,
}: {
  offer: Offer;
  departAt: string;
}): ReactElement | null {
  const { t } = useTranslation('mobility');
  const { formatShortDateTime } = useRideTimeText();
  if (differenceInMinutes(departAt, offer.startAt) <= MAX_EARLY_PICKUP_MIN) return null;
  const message = t('taxi.immediateOnlyHint', { time: formatShortDateTime(departAt) });
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('taxi.immediateOnly')}
      message={message}
    />
  );
}

export function TaxiOrderPage({ route: { params = {} } }: ScreenProps<'TaxiOrder'>): ReactElement {
  const { t } = useTranslation('mobility');
  const { center } = useRegion();
  const checkout = useCheckout('createSession', useBookingHandlers());
  const form = useEndpointForm({ from: params.from, to: params.to });
  const { from, to } = useRideLocations(form);
  const query = useOffers(
    from && to && !form.hasSameEndpoints ? { service: 'taxi', from, to } : null,
  );
  const offer = findSelectedOffer(query.data);
  const map = offer ? getRideMap(offer) : getEndpointMap(from, to);

  const footer =
    form.from && form.to ? (
      <OrderFooter checkout={checkout} offer={offer} />
    ) : (
      <Button
        label={t(form.from ? 'taxi.chooseTo' : 'taxi.chooseFrom')}
        onPress={() => form.pickEndpoint(form.from ? 'to' : 'from')}
      />
    );

  return (
    <RideScreen
      exit="back"
      title={t('taxi.title')}
      map={map ?? { camera: { center, zoom: DISTRICT_ZOOM } }}
      footer={footer}
    >
      {!checkout.isBusy && <ActiveRideNotice service="taxi" />}
      {offer && params.departAt && <EarlyPickupNotice offer={offer} departAt={params.departAt} />}
      {/* The quote names the address that the driver receives for the current location. */}
      <EndpointFields form={offer?.from.label ? { ...form, from: offer.from } : form} />
      {!form.from && <PositionNotice />}
      {form.from && form.to && !form.hasSameEndpoints && <TaxiQuote query={query} offer={offer} />}
      {offer && (
        <View className="-my-1.5">
          <PaymentChoiceRow checkout={checkout} />
        </View>
      )}
    </RideScreen>
  );
}
